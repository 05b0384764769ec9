import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createPhoto, createPlace, createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/startStore';
import { startTestApi } from '../../../dev/testing/startTestApi';
import type { Place } from '../../api/generatedApi';

async function openPlace(place: Place, session = createSession()): Promise<TestApp & { api: InMemoryApi }> {
  const api = await startTestApi();
  api.overrides.get(`/places/${place.id}`, (_request, response) => response.json(place));
  const app = await renderApp({ api, session });
  navigateTo('PlaceDetail', { placeId: place.id });
  await screen.findByRole('heading', { name: place.name });
  return { ...app, api };
}

async function openRefusedPlace(status: number, code: string): Promise<void> {
  const { id } = createPlace();
  const api = await startTestApi();
  api.overrides.get(`/places/${id}`, (_request, response) =>
    response.status(status).json({ error: { code, message: code } }),
  );
  await renderApp({ api });
  navigateTo('PlaceDetail', { placeId: id });
}

describe('content', () => {
  it('shows the safety banner', async () => {
    await openPlace(createPlace());

    expect(screen.getByText('View from public ground only')).toBeOnTheScreen();
  });

  it('credits the source of an imported place', async () => {
    await openPlace(createPlace({ sourceCredit: 'Heritage register' }));

    expect(screen.getByText('Source: Heritage register')).toBeOnTheScreen();
  });

  it('dates the condition history', async () => {
    await openPlace(
      createPlace({ conditionHistory: [{ condition: 'intact', recordedAt: '2019-06-15T12:00:00' }] }),
    );

    expect(screen.getByText('Jun 15, 2019')).toBeOnTheScreen();
  });

  it('counts the photos that do not fit in the row of their year', async () => {
    await openPlace(createPlace({ photos: Array.from({ length: 14 }, () => createPhoto()) }));

    expect(screen.getByText('+12')).toBeOnTheScreen();
  });

  it('shows earlier years on request', async () => {
    await openPlace(
      createPlace({ photos: [2025, 2020, 2015, 2010, 2005].map(takenYear => createPhoto({ takenYear })) }),
    );
    expect(screen.queryByText('2005')).toBeNull();

    await pressButton('Show earlier years');

    expect(screen.getByText('2005')).toBeOnTheScreen();
  });
});

describe('rating', () => {
  it('shows a rating at once while offline', async () => {
    const { services } = await openPlace(createPlace({ ownStars: 2 }));
    act(() => services.network.setOnline(false));

    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  it('restores the previous rating when a refused one is discarded', async () => {
    const { api } = await openPlace(createPlace({ ownStars: 2 }));
    api.overrides.post('/places/:id/ratings', (_request, response) =>
      response.status(403).json({ error: { code: 'forbidden', message: 'suspended' } }),
    );
    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await screen.findByText('Your rating wasn’t sent');

    await pressButton('Discard');

    await waitFor(() => expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked());
  });
});

describe('sharing', () => {
  it('shares the link with the name', async () => {
    const place = createPlace({ name: 'Old Brickworks' });
    const { services, api } = await openPlace(place);

    await pressButton('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      message: 'Old Brickworks on Vestige',
      url: `${api.url}/p/${place.id}`,
    });
  });

  it('omits the name of a Pro-only place', async () => {
    const { services } = await openPlace(createPlace({ proOnly: true }));

    await pressButton('Share');

    expect(services.sharing.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'A place on Vestige' }),
    );
  });
});

describe('location', () => {
  it('copies the coordinates with the safety reminder', async () => {
    const { services } = await openPlace(createPlace({ lat: 53.04, lng: 13.31 }));

    await pressButton(/Copy coordinates/);

    expect(services.sharing.copyText).toHaveBeenCalledWith('53.04000, 13.31000');
    expect(screen.getByText('Coordinates copied. View from public ground only.')).toBeOnTheScreen();
  });

  it('opens the maps app only after the safety reminder is confirmed', async () => {
    const { services } = await openPlace(createPlace({ lat: 53.04, lng: 13.31, name: 'Old Brickworks' }));
    await pressButton('Open in maps');
    await screen.findByText(/Abandoned buildings can collapse/);
    expect(services.links.openInMaps).not.toHaveBeenCalled();

    await pressButton('Open in maps');

    await waitFor(() =>
      expect(services.links.openInMaps).toHaveBeenCalledWith({
        lat: 53.04,
        lng: 13.31,
        name: 'Old Brickworks',
      }),
    );
  });
});

describe('status', () => {
  it('offers Edit instead of the public actions on an own pending place', async () => {
    const session = createSession();
    await openPlace(createPlace({ status: 'pending', submittedBy: session.user.id }), session);

    expect(screen.getByRole('button', { name: 'Edit submission' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share|Add photos|Save place/ })).toBeNull();
  });

  it('shows the reason of a rejection', async () => {
    await openPlace(createPlace({ status: 'rejected', rejectReason: 'The building is still in use.' }));

    expect(screen.getByText('The building is still in use.')).toBeOnTheScreen();
  });

  it('shows the locked state for pro_required', async () => {
    await openRefusedPlace(402, 'pro_required');

    // The paywall opens above this screen.
    expect(await screen.findByText('This is a Pro place', { includeHiddenElements: true })).toBeTruthy();
  });

  it('shows the removed state for not_found', async () => {
    await openRefusedPlace(404, 'not_found');

    expect(await screen.findByText('This place is no longer on the map')).toBeOnTheScreen();
  });
});
