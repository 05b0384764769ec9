import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import type { Viewer } from '../auth/viewer.js';
import type { MediaRow } from '../media/mediaUrls.js';
import { selectMediaJson } from '../media/mediaReference.repository.js';
import type { PlaceSummary } from '../places/places.schemas.js';

export interface PlaceSummaryRow extends Omit<PlaceSummary, 'locked' | 'cover'> {
  obfuscatedLat: number;
  obfuscatedLng: number;
  submittedBy: string | null;
  cover: MediaRow | null;
  isUnlocked: boolean;
}

function isOwnPlace(viewer: Viewer): Sql {
  return viewer.userId ? sql`place.submitted_by IS NOT DISTINCT FROM ${viewer.userId}` : sql`false`;
}

/** Whether `viewer` may know that the `place` row in scope exists. */
export function isPlaceListed(viewer: Viewer): Sql {
  return viewer.isReviewer
    ? sql`true`
    : sql`(place.status = 'approved' OR (${isOwnPlace(viewer)} AND place.status <> 'removed'))`;
}

/** Whether `viewer` may see the name, text, photos and exact position of the listed `place` row in scope. */
export function isPlaceUnlocked(viewer: Viewer): Sql {
  return viewer.hasFullAccess ? sql`true` : sql`(NOT place.pro_only OR ${isOwnPlace(viewer)})`;
}

/** Whether `viewer` has not blocked the user with the SQL expression `authorId`. */
export function isAuthorUnblocked(viewer: Viewer, authorId: Sql): Sql {
  return viewer.userId
    ? sql`NOT EXISTS (
        SELECT FROM user_block WHERE user_block.user_id = ${viewer.userId} AND blocked_user_id = ${authorId})`
    : sql`true`;
}

export function findListedPlaces(
  database: Database,
  viewer: Viewer,
  placeIds: string[],
): Promise<PlaceSummaryRow[]> {
  return database.queryRows(sql`
    SELECT id, name, category_id, condition, lat, lng, obfuscated_lat, obfuscated_lng, country_code,
      year_abandoned, pro_only, status, submitted_by, rating_avg, rating_count, comment_count, photo_count,
      first_photo_year, last_photo_year, ${selectMediaJson(sql`place.cover_media_id`)} AS cover,
      ${isPlaceUnlocked(viewer)} AS is_unlocked
    FROM place
    WHERE id = ANY(${placeIds}) AND ${isPlaceListed(viewer)}`);
}
