import sql from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { RatingSummary } from './ratings.schemas.js';

export async function upsertRating(
  database: Database,
  placeId: string,
  userId: string,
  stars: number,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO rating (place_id, user_id, stars) VALUES (${placeId}, ${userId}, ${stars})
    ON CONFLICT (place_id, user_id) DO UPDATE SET stars = excluded.stars, updated_at = now()`);
}

export function findLatestRatings(
  database: Database,
  userId: string,
  rowCount: number,
): Promise<{ placeId: string; stars: number }[]> {
  return database.queryRows(sql`
    SELECT place_id, stars FROM rating WHERE user_id = ${userId} ORDER BY updated_at DESC LIMIT ${rowCount}`);
}

export function getRatingSummary(database: Database, placeId: string): Promise<RatingSummary> {
  return queryOneRow(database, sql`SELECT rating_avg, rating_count FROM place WHERE id = ${placeId}`);
}
