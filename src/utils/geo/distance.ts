import type { BoundingBox, Coordinates } from '../../services/geo';
import { normalizeBbox } from './bbox';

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

/** A box around a circle. It spans all longitudes when the circle contains a pole. */
export function getCircleBbox({ lat, lng }: Coordinates, radiusMeters: number): BoundingBox {
  const latRadius = (radiusMeters / EARTH_RADIUS_METERS) * (180 / Math.PI);
  const highestLatitude = Math.min(Math.abs(lat) + latRadius, 90);
  const lngRadius = latRadius / Math.cos(convertToRadians(highestLatitude));
  return normalizeBbox({
    west: lng - lngRadius,
    south: Math.max(lat - latRadius, -90),
    east: lng + lngRadius,
    north: Math.min(lat + latRadius, 90),
  });
}
