import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/database.js';

/** A `MediaRow` as JSON for the SQL expression `mediaId`, or null. */
export function selectMediaJson(mediaId: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', media.id, 'width', width, 'height', height, 'blurhash', blurhash)
    FROM media WHERE media.id = ${mediaId})`;
}

/** Returns the subset of `mediaIds` that `userId` uploaded, locked against deletion until the commit. */
export async function lockOwnMediaIds(
  database: Database,
  userId: string,
  mediaIds: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM media WHERE id = ANY(${mediaIds}) AND user_id = ${userId} FOR KEY SHARE`);
  return rows.map(row => row.id);
}
