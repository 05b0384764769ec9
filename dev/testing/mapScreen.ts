import { act, fireEvent, screen } from '@testing-library/react-native';
import type { MapFilters } from '../../src/api/generatedApi';
import type { Cluster, Pin } from '../../src/components/map/markers/marker';
import type { MapCamera } from '../../src/services/mapView';
import type { InMemoryApi } from '../api/startInMemoryApi';
import { createViewport } from '../fakes/fakeMap';
import { createMapMarkers } from './mapFixtures';
import { startTestApi } from './startTestApi';

export const START_CAMERA: MapCamera = { lat: 52.39, lng: 13.06, zoom: 9 };

export interface MapApi extends InMemoryApi {
  /** Every map query returns these, reduced by the category filter only. */
  markers: { pins: Pin[]; clusters: Cluster[] };
}

export async function startMapApi(pins: Pin[] = [], clusters: Cluster[] = []): Promise<MapApi> {
  const api = Object.assign(await startTestApi(), { markers: { pins, clusters } });
  api.overrides.get('/places', (request, response) => {
    const { categoryIds }: MapFilters = JSON.parse(String(request.query.filters));
    const matchingPins = api.markers.pins.filter(pin => categoryIds?.includes(pin.categoryId) ?? true);
    response.json(createMapMarkers(Number(request.query.zoom ?? 0), matchingPins, api.markers.clusters));
  });
  return api;
}

export function getMapCamera(): MapCamera {
  return screen.getByTestId('map-view').props.camera;
}

export function panMap(camera: MapCamera): void {
  act(() => fireEvent(screen.getByTestId('map-view'), 'viewportChange', createViewport(camera)));
}
