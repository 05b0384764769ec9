import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** A `MediaRow` as JSON for the SQL expression `mediaId`, or null. */
export function selectMediaJson(mediaId: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', media.id, 'width', width, 'height', height, 'blurhash', blurhash)
    FROM media WHERE media.id = ${mediaId})`;
}

/** Whether the `photo` row in scope is hidden, itself or with its place. */
export const isPhotoHidden = sql`
  (photo.status = 'hidden' OR (SELECT place.status = 'hidden' FROM place WHERE place.id = photo.place_id))`;

const photosOfMedia = sql`SELECT FROM photo WHERE photo.media_id = media.id`;

/** Whether the `media` row in scope belongs to photos that are all hidden. */
export const isMediaHidden = sql`(NOT EXISTS (${photosOfMedia} AND NOT ${isPhotoHidden}) AND EXISTS (${photosOfMedia}))`;

/** Whether a photo or an avatar uses the `media` row in scope. */
export const isMediaReferenced = sql`
  (EXISTS (${photosOfMedia}) OR EXISTS (SELECT FROM app_user WHERE avatar_media_id = media.id))`;

/** Returns the subset of `mediaIds` that `userId` uploaded and may attach, locked against deletion until the commit. */
export async function lockOwnMediaIds(
  database: Database,
  userId: string,
  mediaIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM media WHERE id = ANY(${mediaIds}) AND user_id = ${userId} AND NOT ${isMediaHidden} FOR KEY SHARE`);
  return rows.map(row => row.id);
}
