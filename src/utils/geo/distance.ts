import type { Coordinates } from '../../services/geo';

const EARTH_RADIUS_METERS = 6_371_008.8;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
