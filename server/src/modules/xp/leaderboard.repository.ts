import sql, { type Sql } from 'sql-template-tag';
import { queryFirstRow, type Database } from '../../database/database.js';
import type { AuthorRow } from '../users/author.js';
import type { LeaderboardPeriod } from './leaderboard.schemas.js';

const START_BY_PERIOD: Record<LeaderboardPeriod, Sql> = {
  weekly: sql`date_trunc('week', now(), 'UTC')`,
  allTime: sql`'-infinity'`,
};

export function findLeaders(
  database: Database,
  period: LeaderboardPeriod,
  rowCount: number,
): Promise<(AuthorRow & { xp: number; totalXp: number })[]> {
  return database.queryRows(sql`
    SELECT id, display_name, avatar_media_id, xp_total.xp, app_user.xp AS total_xp
    FROM xp_total JOIN app_user ON app_user.id = user_id
    WHERE period_start = ${START_BY_PERIOD[period]} AND xp_total.xp > 0
    ORDER BY -xp_total.xp, reached_at, user_id
    LIMIT ${rowCount}`);
}

/** `rank` is at most `maxRank + 1`. */
export function findStanding(
  database: Database,
  period: LeaderboardPeriod,
  userId: string,
  maxRank: number,
): Promise<{ xp: number; rank: number; xpBehind: number | null } | undefined> {
  return queryFirstRow(
    database,
    sql`
      SELECT own.xp, count(above.xp) + 1 AS rank, min(above.xp) - own.xp AS xp_behind
      FROM xp_total own
      LEFT JOIN LATERAL (
        SELECT xp FROM xp_total
        WHERE period_start = own.period_start AND xp > 0
          AND (-xp, reached_at, user_id) < (-own.xp, own.reached_at, own.user_id)
        ORDER BY -xp DESC, reached_at DESC, user_id DESC
        LIMIT ${maxRank}
      ) above ON true
      WHERE own.user_id = ${userId} AND own.period_start = ${START_BY_PERIOD[period]} AND own.xp > 0
      GROUP BY own.xp`,
  );
}
