import { z } from 'zod';
import { authorSchema } from '../users/users.schemas.js';

export const leaderboardQuerySchema = z.object({
  period: z.enum(['weekly', 'allTime']).default('weekly').describe('A week starts on Monday, UTC'),
});

const leaderboardEntrySchema = z
  .object({ rank: z.int(), user: authorSchema, level: z.int(), xp: z.int().describe('Gained in the period') })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema),
    nextCursor: z.null(),
    maxRank: z.int().describe('The lowest rank that is counted'),
    own: z.object({
      xp: z.int(),
      rank: z.int().nullable().describe('Null without XP in the period, and below maxRank'),
      xpBehind: z.int().nullable().describe('The gap to the next higher rank'),
    }),
  })
  .meta({ id: 'Leaderboard' });

export type LeaderboardPeriod = z.infer<typeof leaderboardQuerySchema>['period'];
export type Leaderboard = z.infer<typeof leaderboardSchema>;
