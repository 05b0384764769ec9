import type { MapCluster, MapPin } from '../../../api/generatedApi';
import type { BoundingBox } from '../../../services/geo';
import type { Size } from '../../../utils/geo/camera';

export type Pin = Omit<MapPin, 'cellX' | 'cellY'>;
export type Cluster = Omit<MapCluster, 'cellX' | 'cellY'>;
export type Marker = Pin | Cluster;

export const PIN_SIZE: Size = { width: 36, height: 43 };
export const LOCKED_PIN_SIZE: Size = { width: 30, height: 36 };
export const MAX_MARKER_SIZE = 60;

export function isPin(marker: Marker): marker is Pin {
  return 'id' in marker;
}

export function getMarkerKey(marker: Marker): string {
  return isPin(marker) ? marker.id : `${marker.lat},${marker.lng}`;
}

export function getClusterDiameter(placeCount: number): number {
  if (placeCount >= 100) {
    return MAX_MARKER_SIZE;
  }
  return placeCount >= 10 ? 52 : 44;
}

export function convertToCluster(marker: Marker): Cluster {
  if (!isPin(marker)) {
    return marker;
  }
  const { lat, lng, categoryId, locked } = marker;
  return {
    lat,
    lng,
    placeCount: 1,
    lockedCount: locked ? 1 : 0,
    categoryCounts: { [categoryId]: 1 },
    bbox: [lng, lat, lng, lat],
  };
}

export function getClusterBbox({ bbox, lat, lng }: Cluster): BoundingBox {
  const [west = lng, south = lat, east = lng, north = lat] = bbox;
  return { west, south, east, north };
}

export function countPlaces(markers: Marker[]): Pick<Cluster, 'placeCount' | 'lockedCount'> {
  const clusters = markers.map(convertToCluster);
  return {
    placeCount: clusters.reduce((sum, cluster) => sum + cluster.placeCount, 0),
    lockedCount: clusters.reduce((sum, cluster) => sum + cluster.lockedCount, 0),
  };
}
