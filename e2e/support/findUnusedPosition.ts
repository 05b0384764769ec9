import type { Coordinates } from '../../src/services/geo';
import type { ApiClient } from './ApiClient';

const STEP_DEGREES = 0.5;

/**
 * A retry runs on the database that holds the places of the failed attempt. Returns `start`, moved east by
 * one step for each place at its latitude, so each test needs a latitude of its own.
 */
export async function findUnusedPosition(api: ApiClient, start: Coordinates): Promise<Coordinates> {
  const places = await api.queryDatabase('SELECT id FROM place WHERE ST_Y(location::geometry) = $1', [
    start.lat,
  ]);
  return { lat: start.lat, lng: start.lng + places.length * STEP_DEGREES };
}
