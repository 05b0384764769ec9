import sql from 'sql-template-tag';
import { prepareStatement, queryFirstRow, queryOneRow, type Database } from '../../database/database.js';
import { isMediaHidden, isMediaReferenced } from './mediaReference.repository.js';
import type { MediaRow } from './mediaUrls.js';

// The column rounds to milliseconds, so a row that expired at `now()` can hold a later time.
const isExpired = sql`expires_at <= now()::timestamptz(3)`;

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

/** Returns `undefined` also for media that only awaits the cleanup job. */
export function findMediaState(
  database: Database,
  mediaId: string,
): Promise<{ isHidden: boolean } | undefined> {
  return queryFirstRow(
    database,
    prepareStatement(sql`
      SELECT ${isMediaHidden} AS is_hidden FROM media
      WHERE id = ${mediaId} AND ((${isExpired}) IS NOT TRUE OR ${isMediaReferenced})`),
  );
}

/** Skips rows that another transaction is attaching to a photo or an avatar. */
export async function lockExpiredMediaIds(database: Database, maxCount: number): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM media WHERE ${isExpired} ORDER BY expires_at LIMIT ${maxCount} FOR UPDATE SKIP LOCKED`);
  return rows.map(row => row.id);
}

/** Returns the subset of `mediaIds` that it deleted. */
export async function deleteUnreferencedMedia(database: Database, mediaIds: string[]): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    DELETE FROM media WHERE id = ANY(${mediaIds}) AND NOT ${isMediaReferenced} RETURNING id`);
  return rows.map(row => row.id);
}

export async function clearMediaExpiry(database: Database, mediaIds: string[]): Promise<void> {
  await database.queryRows(sql`UPDATE media SET expires_at = NULL WHERE id = ANY(${mediaIds})`);
}
