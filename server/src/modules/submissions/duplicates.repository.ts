import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import { isPlaceUnlocked } from '../visibility/visibility.repository.js';

export const DUPLICATE_RADIUS_METERS = 100;
const REVIEW_RADIUS_METERS = 2000;
const MAX_NEARBY_COUNT = 30;

export interface Position {
  lat: number;
  lng: number;
}

export interface PlaceDistance {
  id: string;
  distanceMeters: number;
}

function findPlacesNear(
  database: Database,
  { lat, lng }: Position,
  radiusMeters: number,
  condition: Sql,
): Promise<PlaceDistance[]> {
  const point = sql`ST_Point(${lng}, ${lat}, 4326)::geography`;
  return database.queryRows(sql`
    SELECT id, round(ST_Distance(location, ${point})) AS distance_meters FROM place
    WHERE ST_DWithin(location, ${point}, ${radiusMeters}) AND ${condition}
    ORDER BY distance_meters, id
    LIMIT ${MAX_NEARBY_COUNT}`);
}

export function findUnlockedDuplicates(
  database: Database,
  viewer: Viewer,
  position: Position,
): Promise<PlaceDistance[]> {
  const condition = sql`status = 'approved' AND ${isPlaceUnlocked(viewer)}`;
  return findPlacesNear(database, position, DUPLICATE_RADIUS_METERS, condition);
}

export async function hasLockedDuplicate(
  database: Database,
  viewer: Viewer,
  position: Position,
): Promise<boolean> {
  const condition = sql`status = 'approved' AND NOT ${isPlaceUnlocked(viewer)}`;
  return (await findPlacesNear(database, position, DUPLICATE_RADIUS_METERS, condition)).length > 0;
}

/** For reviewers: the approved and pending places around `place`. */
export function findNeighborPlaces(
  database: Database,
  place: Position & { id: string },
): Promise<PlaceDistance[]> {
  const condition = sql`status IN ('approved', 'pending') AND id <> ${place.id}`;
  return findPlacesNear(database, place, REVIEW_RADIUS_METERS, condition);
}
