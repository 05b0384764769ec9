import sql from 'sql-template-tag';
import type { Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { AuthorRow } from '../users/author.js';

export async function insertBlock(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO user_block (user_id, blocked_user_id) VALUES (${userId}, ${blockedUserId}) ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await database.queryRows(sql`
    DELETE FROM user_block WHERE user_id = ${userId} AND blocked_user_id = ${blockedUserId}`);
}

export function findBlockedMembers(
  database: Database,
  userId: string,
  range: TimeRange,
): Promise<(AuthorRow & { blockedAt: string })[]> {
  return database.queryRows(sql`
    SELECT id, display_name, avatar_media_id, user_block.created_at AS blocked_at
    FROM user_block JOIN app_user ON id = blocked_user_id
    WHERE user_id = ${userId}
      ${selectNewestFirst(range, sql`user_block.created_at`)}`);
}
