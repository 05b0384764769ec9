import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { fakeMap } from '../../../dev/fakes/fakeMap';
import { createMapMarkers, createPin } from '../../../dev/testing/mapFixtures';
import { panMap, START_CAMERA, startMapApi } from '../../../dev/testing/mapScreen';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { api as generatedApi } from '../../api/generatedApi';
import { getOfflineAccount } from '../../offline/getOfflineAccount';
import type { MapMarkerProps } from '../../services/mapView';

const settings = { lastViewedArea: START_CAMERA };
const PANNED_CAMERA = { ...START_CAMERA, lng: 13.5 };
const mill = createPin({ name: 'Old Mill', lng: 13.2 });
const depot = createPin({ name: 'Tram Depot', lng: 13.5 });

/** Shows the map once, so that its markers are in the cache, and then closes the app. */
async function createServicesWithCachedMill(): Promise<TestApp['services']> {
  const { services, store } = await renderApp({ api: await startMapApi([mill]), settings });
  await screen.findByLabelText(/Old Mill/);
  await act(() => store.dispatch(getOfflineAccount()).cache.getKeys('markers/'));
  screen.unmount();
  return services;
}

describe('map markers', () => {
  it('renders only the new marker after a pan', async () => {
    const api = await startMapApi([mill]);
    const MapMarker = jest.fn((props: MapMarkerProps) => <fakeMap.MapMarker {...props} />);
    await renderApp({ api, settings, services: { ...createFakeServices(), map: { ...fakeMap, MapMarker } } });
    await screen.findByLabelText(/Old Mill/);
    api.markers.pins = [mill, depot];
    MapMarker.mockClear();

    panMap(PANNED_CAMERA);
    await screen.findByLabelText(/Tram Depot/);

    expect(MapMarker.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual([
      'Tram Depot, Industrial',
    ]);
  });

  it('drops a response that arrives after a later one', async () => {
    const api = await startTestApi();
    const responders: ((pin: typeof mill) => void)[] = [];
    api.overrides.get('/places', (_request, response) => {
      responders.push(pin => response.json(createMapMarkers(START_CAMERA.zoom, [pin])));
    });
    const { store } = await renderApp({ api, settings });
    await waitFor(() => expect(responders).toHaveLength(1));
    panMap(PANNED_CAMERA);
    await waitFor(() => expect(responders).toHaveLength(2));
    responders[1](depot);
    await screen.findByLabelText(/Tram Depot/);

    responders[0](mill);
    await act(() => Promise.all(store.dispatch(generatedApi.util.getRunningQueriesThunk())));

    expect(screen.queryByLabelText(/Old Mill/)).toBeNull();
  });

  it('draws cached markers before the server answers', async () => {
    const services = await createServicesWithCachedMill();
    const api = await startTestApi();
    api.overrides.get('/places', () => undefined);

    await renderApp({ api, services, settings: { lastViewedArea: { ...START_CAMERA, lng: 13.3 } } });

    expect(await screen.findByLabelText(/Old Mill/)).toBeOnTheScreen();
  });

  it('replaces cached markers with the response', async () => {
    const services = await createServicesWithCachedMill();

    await renderApp({ api: await startMapApi([depot]), services, settings });
    await screen.findByLabelText(/Tram Depot/);

    expect(screen.queryByLabelText(/Old Mill/)).toBeNull();
  });

  it('keeps its markers when zooming in without a connection', async () => {
    const api = await startMapApi([mill]);
    await renderApp({ api, settings });
    await screen.findByLabelText(/Old Mill/);
    api.isReachable = false;

    panMap({ lat: mill.lat, lng: mill.lng, zoom: 12 });
    await screen.findByText('Places didn’t load');

    expect(screen.getByLabelText(/Old Mill/)).toBeOnTheScreen();
  });

  it('loads the markers on "Try again" after a failure', async () => {
    const api = await startMapApi([mill]);
    api.isReachable = false;
    await renderApp({ api, settings });
    await screen.findByText('Places didn’t load');
    api.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByLabelText(/Old Mill/)).toBeOnTheScreen();
  });

  it('says that it shows saved places while offline', async () => {
    const { services } = await renderApp({ api: await startMapApi([mill]), settings });
    await screen.findByLabelText(/Old Mill/);

    act(() => services.network.setOnline(false));

    expect(await screen.findByText('Offline · showing saved places')).toBeOnTheScreen();
  });
});
