import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createViewport } from '../../../dev/fakes/fakeMap';
import { SIMULATED_POSITION } from '../../../dev/fakes/FakeLocation';
import { createCluster, createPin, createPlaceSummary } from '../../../dev/testing/mapFixtures';
import { getMapCamera, panMap, START_CAMERA, startMapApi } from '../../../dev/testing/mapScreen';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { MIN_ZOOM } from '../../components/map/tileLayers';
import { navigateToTab } from '../../navigation/navigateToTab';
import { navigationRef } from '../../navigation/navigationRef';
import { selectLastViewedArea } from '../../store/settingsSlice';

const settings = { lastViewedArea: START_CAMERA };
const LISBON = { lat: 38.72, lng: -9.14, zoom: 7 };

describe('selection', () => {
  it('opens a preview card for a pin', async () => {
    const pin = createPin();
    const api = await startMapApi([pin]);
    api.overrides.get(`/places/${pin.id}`, (_request, response) => {
      response.json(
        createPlaceSummary({ id: pin.id, photoCount: 24, firstPhotoYear: 2009, lastPhotoYear: 2026 }),
      );
    });
    await renderApp({ api, settings });

    await pressButton('Old Mill, Industrial');

    expect(await screen.findByText('24 photos · 2009–2026')).toBeOnTheScreen();
  });

  it('closes the preview card', async () => {
    await renderApp({ api: await startMapApi([createPin()]), settings });
    await pressButton('Old Mill, Industrial');

    await pressButton('Close preview');

    expect(screen.queryByRole('button', { name: 'Open Old Mill' })).toBeNull();
  });

  it('zooms to the members of a cluster', async () => {
    const cluster = createCluster({ bbox: [13, 52.35, 13.1, 52.4] });
    await renderApp({ api: await startMapApi([], [cluster]), settings });

    await pressButton('Group of 2 places');

    expect(getMapCamera().lng).toBeCloseTo(13.05);
    expect(getMapCamera().zoom).toBeGreaterThan(START_CAMERA.zoom);
  });

  it('lists the two places of a cluster at one coordinate', async () => {
    const api = await startMapApi([], [createCluster()]);
    const items = [createPlaceSummary({ name: 'East Wing' }), createPlaceSummary({ name: 'West Wing' })];
    api.overrides.post(
      '/places/list',
      (_request, response) => void response.json({ items, nextCursor: null }),
    );
    await renderApp({ api, settings });

    await pressButton('Group of 2 places');

    expect(await screen.findAllByText(/Wing$/)).toHaveLength(2);
  });

  it('counts the locked places on screen', async () => {
    const pin = createPin({ locked: true, name: null, lat: 52.6 });
    await renderApp({
      api: await startMapApi([pin], [createCluster({ placeCount: 9, lockedCount: 3 })]),
      settings,
    });

    expect(await screen.findByText('4 more here with Pro')).toBeOnTheScreen();
  });

  it('says that the area is empty when its only marker is just off screen', async () => {
    const pin = createPin({ lng: createViewport(START_CAMERA).bbox.east + 0.001 });

    await renderApp({ api: await startMapApi([pin]), settings });

    expect(await screen.findByText('No places recorded here yet')).toBeOnTheScreen();
  });
});

describe('list view', () => {
  it('appends the next page on "Show more"', async () => {
    const api = await startMapApi();
    api.overrides.post('/places/list', (request, response) => {
      const name = request.body.cursor ? 'Second Page Mill' : 'First Page Mill';
      response.json({
        items: [createPlaceSummary({ name })],
        nextCursor: request.body.cursor ? null : 'next',
      });
    });
    await renderApp({ api, settings });
    await pressButton('Show as a list');

    await pressButton('Show more');

    await waitFor(() => expect(screen.getAllByText(/Page Mill$/)).toHaveLength(2));
  });

  it('lists the cached pins when the server is unreachable', async () => {
    const api = await startMapApi([createPin()]);
    await renderApp({ api, settings });
    await screen.findByLabelText(/Old Mill/);
    api.isReachable = false;

    await pressButton('Show as a list');

    expect(await screen.findByText('Old Mill')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('starts at the last viewed area', async () => {
    await renderApp({ settings: { lastViewedArea: LISBON } });

    expect(getMapCamera()).toEqual(LISBON);
  });

  it('remembers the viewed area', async () => {
    const { store } = await renderApp({ settings });

    panMap(LISBON);

    expect(selectLastViewedArea(store.getState())).toEqual(LISBON);
  });

  it('goes to the device position on the first launch', async () => {
    const services = createFakeServices();
    services.location.permission = 'granted';

    await renderApp({ services });

    await waitFor(() => expect(getMapCamera()).toMatchObject(SIMULATED_POSITION));
  });

  it('goes to the device position on "Go to my location"', async () => {
    await renderApp({ settings: { lastViewedArea: LISBON } });

    await pressButton('Go to my location');

    await waitFor(() => expect(getMapCamera()).toMatchObject(SIMULATED_POSITION));
  });

  it('offers the settings when location is blocked', async () => {
    const services = createFakeServices();
    services.location.permission = 'blocked';
    await renderApp({ services, settings });

    await pressButton('Go to my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('disables "Zoom out" at the lowest zoom', async () => {
    await renderApp({ settings });

    panMap({ ...LISBON, zoom: MIN_ZOOM });

    expect(screen.getByRole('button', { name: 'Zoom out', disabled: true })).toBeOnTheScreen();
  });

  it('goes to the focus parameter', async () => {
    await renderApp({ settings });

    act(() => navigateToTab(navigationRef, { screen: 'Map', params: { focus: LISBON } }));

    await waitFor(() => expect(getMapCamera()).toEqual(LISBON));
  });
});
