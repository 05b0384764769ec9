import sql from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import type { MediaRow } from './mediaUrls.js';

export function insertMedia(
  database: Database,
  userId: string,
  image: Omit<MediaRow, 'id'>,
): Promise<MediaRow> {
  return queryOneRow<MediaRow>(
    database,
    sql`
    INSERT INTO media (user_id, width, height, blurhash)
    VALUES (${userId}, ${image.width}, ${image.height}, ${image.blurhash})
    RETURNING id, width, height, blurhash`,
  );
}

/** Skips rows that another transaction is attaching to a photo or an avatar. */
export async function lockExpiredMediaIds(database: Database, maxCount: number): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM media WHERE expires_at <= now() ORDER BY expires_at LIMIT ${maxCount} FOR UPDATE SKIP LOCKED`);
  return rows.map(row => row.id);
}

/** Returns the subset of `mediaIds` that it deleted. */
export async function deleteUnreferencedMedia(database: Database, mediaIds: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    DELETE FROM media
    WHERE id = ANY(${mediaIds})
      AND NOT EXISTS (SELECT FROM photo WHERE media_id = media.id)
      AND NOT EXISTS (SELECT FROM app_user WHERE avatar_media_id = media.id)
    RETURNING id`);
  return rows.map(row => row.id);
}

export async function clearMediaExpiry(database: Database, mediaIds: string[]): Promise<void> {
  await database.queryRows(sql`UPDATE media SET expires_at = NULL WHERE id = ANY(${mediaIds})`);
}
