import sql from 'sql-template-tag';
import { queryOneRow, type Database } from '../../database/database.js';

export type XpSourceType = 'place' | 'photo' | 'comment' | 'challenge';

/** A source earns once per member. Awarding a reversed entry again reinstates it. */
export async function awardXp(
  database: Database,
  userId: string,
  sourceType: XpSourceType,
  sourceIds: string[],
  amount: number,
): Promise<void> {
  await database.queryRows(sql`
    INSERT INTO xp_entry (user_id, source_type, source_id, amount)
    SELECT ${userId}, ${sourceType}, source_id, ${amount} FROM unnest(${sourceIds}::uuid[]) source_id
    ON CONFLICT (source_id, user_id) DO UPDATE SET is_reversed = false`);
}

/** Affects every member's entries for `sourceIds`, or only those of `userId`. */
export async function setXpReversed(
  database: Database,
  sourceIds: string[],
  isReversed: boolean,
  userId?: string,
): Promise<void> {
  await database.queryRows(sql`
    UPDATE xp_entry SET is_reversed = ${isReversed}
    WHERE source_id = ANY(${sourceIds}) AND user_id = coalesce(${userId}, user_id)`);
}

/** Omits hidden and deleted comments, whose XP stays reversed whatever happens to the place. */
export async function findCountedCommentIds(database: Database, placeId: string): Promise<string[]> {
  const comments = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM comment WHERE place_id = ${placeId} AND NOT hidden AND deleted_at IS NULL`);
  return comments.map(comment => comment.id);
}

/** Includes reversed entries, so that a later restoration cannot exceed the daily limit. */
export async function sumCommentXpOfToday(database: Database, userId: string): Promise<number> {
  const { xp } = await queryOneRow<{ xp: number }>(
    database,
    sql`
      SELECT coalesce(sum(amount), 0) AS xp FROM xp_entry
      WHERE user_id = ${userId} AND source_type = 'comment' AND created_at >= date_trunc('day', now(), 'UTC')`,
  );
  return xp;
}
