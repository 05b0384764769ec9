import type { Coordinates } from '../../services/geo';
import { clamp } from '../clamp';
import { wrapLongitude } from './coordinates';

export const TILE_SIZE = 256;
export const MAX_MERCATOR_LATITUDE = 85.05112878;

/** A position in points from the north-west corner of the world at one zoom. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Does not wrap `lng`, so a longitude above 180 lies east of the world's edge. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): WorldPoint {
  const latRadians = (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  const worldSize = getWorldSize(zoom);
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: WorldPoint, zoom: number): Coordinates {
  const worldSize = getWorldSize(zoom);
  const latRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * clamp(y, 0, worldSize)) / worldSize)));
  return { lat: (latRadians * 180) / Math.PI, lng: wrapLongitude((x / worldSize - 0.5) * 360) };
}
