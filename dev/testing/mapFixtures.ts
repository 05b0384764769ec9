import { randomUUID } from 'node:crypto';
import type { MapMarkers, PlaceSummary } from '../../src/api/generatedApi';
import type { Cluster, Pin } from '../../src/components/map/markers/marker';
import type { Coordinates } from '../../src/services/geo';
import { getTileAt } from '../../src/utils/geo/tiles';

export function createPin(overrides: Partial<Pin> = {}): Pin {
  return {
    id: randomUUID(),
    lat: 52.39,
    lng: 13.06,
    categoryId: 'industrial',
    locked: false,
    name: 'Old Mill',
    ...overrides,
  };
}

export function createCluster(overrides: Partial<Cluster> = {}): Cluster {
  const { lat = 52.39, lng = 13.06, placeCount = 2 } = overrides;
  return {
    lat,
    lng,
    placeCount,
    lockedCount: 0,
    categoryCounts: { industrial: placeCount },
    bbox: [lng, lat, lng, lat],
    ...overrides,
  };
}

/** The response of the map query at `zoom` that holds these markers. */
export function createMapMarkers(zoom: number, pins: Pin[], clusters: Cluster[] = []): MapMarkers {
  function addCell<Marker extends Coordinates>(marker: Marker): Marker & { cellX: number; cellY: number } {
    const cell = getTileAt(marker, zoom + 2);
    return { ...marker, cellX: cell.x, cellY: cell.y };
  }
  return {
    zoom,
    placeCount: clusters.reduce((sum, cluster) => sum + cluster.placeCount, pins.length),
    lockedCount: clusters.reduce(
      (sum, cluster) => sum + cluster.lockedCount,
      pins.filter(pin => pin.locked).length,
    ),
    clusters: clusters.map(addCell),
    places: pins.map(addCell),
  };
}

export function createPlaceSummary(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    id: randomUUID(),
    locked: false,
    name: 'Old Mill',
    categoryId: 'industrial',
    condition: 'decaying',
    lat: 52.39,
    lng: 13.06,
    countryCode: 'DE',
    yearAbandoned: 1987,
    proOnly: false,
    status: 'approved',
    ratingAvg: null,
    ratingCount: 0,
    commentCount: 0,
    photoCount: 0,
    firstPhotoYear: null,
    lastPhotoYear: null,
    cover: null,
    ...overrides,
  };
}
