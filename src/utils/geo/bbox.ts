import type { BoundingBox, Coordinates } from '../../services/geo';
import { wrapLongitude } from './coordinates';

export const WORLD_BBOX: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

/** Degrees from `fromLng` eastwards to `toLng`, in 0..360. */
function getEastwardOffset(fromLng: number, toLng: number): number {
  return toLng >= fromLng ? toLng - fromLng : toLng - fromLng + 360;
}

export function getLongitudeSpan({ west, east }: BoundingBox): number {
  return getEastwardOffset(west, east);
}

/** Wraps both edges into -180..180. A box that is wider than the world becomes the world. */
export function normalizeBbox(bbox: BoundingBox): BoundingBox {
  if (bbox.east - bbox.west >= 360) {
    return { ...bbox, west: -180, east: 180 };
  }
  return { ...bbox, west: wrapLongitude(bbox.west), east: wrapLongitude(bbox.east) };
}

export function padBbox(bbox: BoundingBox, degrees: number): BoundingBox {
  return normalizeBbox({
    west: bbox.west - degrees,
    south: Math.max(bbox.south - degrees, -90),
    east: bbox.west + getLongitudeSpan(bbox) + degrees,
    north: Math.min(bbox.north + degrees, 90),
  });
}

export function containsCoordinates(bbox: BoundingBox, { lat, lng }: Coordinates): boolean {
  return (
    lat >= bbox.south && lat <= bbox.north && getEastwardOffset(bbox.west, lng) <= getLongitudeSpan(bbox)
  );
}

export function intersectsBbox(first: BoundingBox, second: BoundingBox): boolean {
  const overlapsInLatitude = first.south <= second.north && second.south <= first.north;
  const overlapsInLongitude =
    getEastwardOffset(first.west, second.west) <= getLongitudeSpan(first) ||
    getEastwardOffset(second.west, first.west) <= getLongitudeSpan(second);
  return overlapsInLatitude && overlapsInLongitude;
}

/** The narrowest box around a non-empty list of positions. It crosses the antimeridian if that is narrower. */
export function getEnclosingBbox(positions: Coordinates[]): BoundingBox {
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng).sort((first, second) => first - second);
  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);
  let widestGap = 360 - (east - west);
  let previousLng = west;
  for (const lng of longitudes) {
    if (lng - previousLng > widestGap) {
      widestGap = lng - previousLng;
      west = lng;
      east = previousLng;
    }
    previousLng = lng;
  }
  return { west, south: Math.min(...latitudes), east, north: Math.max(...latitudes) };
}

export function getBboxCorners({ west, south, east, north }: BoundingBox): [Coordinates, Coordinates] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The `bbox` parameter of the API. */
export function formatBbox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map(degrees => Number(degrees.toFixed(7))).join(',');
}
