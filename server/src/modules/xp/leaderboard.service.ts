import type { Context } from '../../context.js';
import type { Member } from '../auth/viewer.js';
import { toAuthor } from '../users/author.js';
import { getLevelProgress } from '../users/level.js';
import { findLeaders, findStanding } from './leaderboard.repository.js';
import type { Leaderboard, LeaderboardPeriod } from './leaderboard.schemas.js';

const LEADER_COUNT = 50;
// Counting a rank costs one index entry per member above, so it stops here.
const MAX_RANK = 5000;

export async function getLeaderboard(
  { database, config }: Context,
  member: Member,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  const leaders = await findLeaders(database, period, LEADER_COUNT);
  const standing = await findStanding(database, period, member.userId, MAX_RANK);
  return {
    items: leaders.map((leader, index) => ({
      rank: index + 1,
      user: toAuthor(config, leader),
      level: getLevelProgress(leader.totalXp).level,
      xp: leader.xp,
    })),
    nextCursor: null,
    maxRank: MAX_RANK,
    own: {
      xp: standing?.xp ?? 0,
      rank: standing && standing.rank <= MAX_RANK ? standing.rank : null,
      xpBehind: standing?.xpBehind ?? null,
    },
  };
}
