import sql from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';
import { selectNewestFirst, type TimeRange } from '../../database/keyset.js';
import type { MarkType } from './marks.schemas.js';

interface Mark {
  userId: string;
  type: MarkType;
  placeId: string;
}

export async function insertMark(database: Database, { userId, type, placeId }: Mark): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO place_mark (user_id, type, place_id) VALUES (${userId}, ${type}, ${placeId}) ON CONFLICT DO NOTHING`);
}

export async function deleteMark(database: Database, { userId, type, placeId }: Mark): Promise<void> {
  await database.queryRows(sql`
    DELETE FROM place_mark WHERE user_id = ${userId} AND type = ${type} AND place_id = ${placeId}`);
}

export async function countOtherMarks(database: Database, { userId, type, placeId }: Mark): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM place_mark WHERE user_id = ${userId} AND type = ${type} AND place_id <> ${placeId}`,
  );
  return count;
}

export function findMarks(
  database: Database,
  userId: string,
  type: MarkType,
  range: TimeRange,
): Promise<{ placeId: string; createdAt: string }[]> {
  return database.queryRows(sql`
    SELECT place_id, created_at FROM place_mark
    WHERE user_id = ${userId} AND type = ${type}
      ${selectNewestFirst(range, sql`created_at`, sql`place_id`)}`);
}
