import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createProSession, createSession } from '../../../dev/testing/factories';
import { createMapMarkers, createPin } from '../../../dev/testing/mapFixtures';
import { START_CAMERA, startMapApi } from '../../../dev/testing/mapScreen';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import type { TileLayer } from '../../services/mapView';
import { filtersChanged, NO_FILTERS, selectFilters } from '../../store/mapSlice';

const settings = { lastViewedArea: START_CAMERA };
const pins = [
  createPin({ name: 'Old Mill' }),
  createPin({ name: 'Fever Ward', categoryId: 'medical', lat: 52.6 }),
];

/** The sheet repeats the category chips of the map, and is rendered after them. */
async function pressSheetCheckbox(name: string): Promise<void> {
  await screen.findByRole('button', { name: 'Reset' });
  fireEvent.press(screen.getAllByRole('checkbox', { name }).at(-1)!);
}

function getTileSources(): string {
  const layers: TileLayer[] = screen.getByTestId('map-view').props.tileLayers;
  return JSON.stringify(layers.map(layer => layer.source));
}

describe('free filters', () => {
  it('filters by a category chip', async () => {
    await renderApp({ api: await startMapApi(pins), settings });
    await screen.findByLabelText(/Old Mill/);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Medical' }));

    await waitFor(() => expect(screen.getAllByLabelText(/Old Mill|Fever Ward/)).toHaveLength(1));
    expect(screen.getByLabelText(/Fever Ward/)).toBeOnTheScreen();
  });

  it('counts the matches of the draft', async () => {
    await renderApp({ api: await startMapApi(pins), settings });
    await pressButton('Filters');

    await pressSheetCheckbox('Medical');

    expect(await screen.findByRole('button', { name: 'Show 1 place' })).toBeEnabled();
  });

  it('disables the button when nothing matches', async () => {
    await renderApp({ api: await startMapApi(pins), settings });
    await pressButton('Filters');

    await pressSheetCheckbox('Civic');

    expect(await screen.findByRole('button', { name: 'No places match' })).toBeDisabled();
  });

  it('removes a filter through its active chip', async () => {
    const { store } = await renderApp({ api: await startMapApi(pins), settings });
    act(() => void store.dispatch(filtersChanged({ minRating: 4, conditions: ['ruined'] })));

    fireEvent.press(screen.getByRole('checkbox', { name: '4+ stars' }));

    expect(selectFilters(store.getState())).toEqual({ ...NO_FILTERS, conditions: ['ruined'] });
  });

  it('resets every filter', async () => {
    const { store } = await renderApp({ api: await startMapApi(pins), settings });
    act(() => void store.dispatch(filtersChanged({ minRating: 4, categoryIds: ['medical'] })));
    await pressButton(/^Filters/);

    await pressButton('Reset');
    await pressButton('Show 2 places');

    expect(selectFilters(store.getState())).toEqual(NO_FILTERS);
  });
});

describe('Pro filters', () => {
  it('sends a radius with a rounded position and without the session token', async () => {
    const api = await startMapApi();
    const services = createFakeServices();
    Object.assign(services.location, { permission: 'granted', position: { lat: 52.391234, lng: 13.064567 } });
    const { store } = await renderApp({ api, services, settings, session: createProSession() });

    act(() => void store.dispatch(filtersChanged({ radiusKilometers: 50 })));

    const findRequest = () => api.requests.find(request => request.originalUrl.includes('radius'));
    await waitFor(() => expect(findRequest()).toBeDefined());
    expect(findRequest()?.query.filters).toBe('{"radius":{"lat":52.39,"lng":13.06,"kilometers":50}}');
    expect(findRequest()?.get('Authorization')).toBe('Bearer anonymous-pro');
  });

  it('sends "not visited" as excluded ids without the session token', async () => {
    const api = await startMapApi();
    const receiveQuery = jest.fn();
    api.overrides.get(
      '/me/visited-place-ids',
      (_request, response) => void response.json({ placeIds: [pins[0].id] }),
    );
    api.overrides.post('/places/query', (request, response) => {
      receiveQuery(request.body.excludedPlaceIds, request.get('Authorization'));
      response.json(createMapMarkers(START_CAMERA.zoom, []));
    });
    const { store } = await renderApp({ api, settings, session: createProSession() });

    act(() => void store.dispatch(filtersChanged({ excludesVisited: true })));

    await waitFor(() => expect(receiveQuery).toHaveBeenCalledWith([pins[0].id], 'Bearer anonymous-pro'));
  });
});

describe('Pro gates', () => {
  async function expectPaywall(trigger: string): Promise<void> {
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { trigger } }),
    );
  }

  it('opens the paywall when a free member chooses satellite', async () => {
    await renderApp({ settings, session: createSession() });
    await pressButton('Map layer');

    fireEvent.press(await screen.findByRole('radio', { name: 'Satellite' }));

    await expectPaywall('satellite');
  });

  it('shows imagery when a Pro member chooses satellite', async () => {
    await renderApp({ settings, session: createProSession() });
    await pressButton('Map layer');

    fireEvent.press(await screen.findByRole('radio', { name: 'Satellite' }));

    await waitFor(() =>
      expect(getTileSources()).toContain('/tiles/satellite/{z}/{x}/{y}?token=anonymous-pro'),
    );
  });

  it('opens the paywall from the locked filters', async () => {
    await renderApp({ settings, session: createSession() });
    await pressButton('Filters');

    await pressButton('Unlock more filters with Pro');

    await expectPaywall('filters');
  });

  it('opens the paywall from a locked pin', async () => {
    await renderApp({ api: await startMapApi([createPin({ locked: true, name: null })]), settings });

    await pressButton('Locked Pro place');

    await expectPaywall('lockedPlace');
  });
});
