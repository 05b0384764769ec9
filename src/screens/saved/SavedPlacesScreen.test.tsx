import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../../dev/testing/factories';
import { createPlaceSummary } from '../../../dev/testing/mapFixtures';
import { startMapApi } from '../../../dev/testing/mapScreen';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp, type TestApp } from '../../../dev/testing/renderApp';

const place = createPlaceSummary({ name: 'Old Mill' });

async function openSavedPlaces(): Promise<TestApp & { savedIds: Set<string> }> {
  const api = await startMapApi();
  const savedIds = new Set([place.id]);
  api.overrides.get('/me/marks/:type', (request, response) => {
    const isListed = request.params.type === 'saved' && savedIds.has(place.id);
    response.json({ items: isListed ? [place] : [], nextCursor: null });
  });
  api.overrides.put('/places/:id/marks/saved', (request, response) => {
    savedIds[request.body.isMarked ? 'add' : 'delete'](request.params.id);
    response.sendStatus(204);
  });
  const app = await renderApp({ api, session: createSession() });
  navigateTo('SavedPlaces');
  await screen.findByText('Old Mill');
  return { ...app, savedIds };
}

describe('SavedPlacesScreen', () => {
  it('removes the mark on the server', async () => {
    const { savedIds } = await openSavedPlaces();

    await pressButton('Remove Old Mill from saved places');

    await waitFor(() => expect(savedIds.size).toBe(0));
  });

  it('hides a place that is removed offline', async () => {
    const { services } = await openSavedPlaces();
    act(() => services.network.setOnline(false));

    await pressButton('Remove Old Mill from saved places');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('restores a removed place on Undo', async () => {
    const { savedIds } = await openSavedPlaces();
    await pressButton('Remove Old Mill from saved places');
    await waitFor(() => expect(savedIds.size).toBe(0));

    await pressButton('Undo');

    await waitFor(() => expect(savedIds.size).toBe(1));
    expect(await screen.findByText('Old Mill')).toBeOnTheScreen();
  });

  it('shows the visited places in their own list', async () => {
    await openSavedPlaces();

    fireEvent.press(screen.getByText('Visited'));

    expect(await screen.findByText('No visits marked yet')).toBeOnTheScreen();
  });
});
