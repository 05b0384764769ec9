import { defineRoute } from '../../http/defineRoute.js';
import { leaderboardQuerySchema, leaderboardSchema } from './leaderboard.schemas.js';
import { getLeaderboard } from './leaderboard.service.js';

export const leaderboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/leaderboard',
    operationId: 'getLeaderboard',
    summary: 'Ranks members by XP gained in the period; of equal totals, the one reached first leads',
    access: 'member',
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handler: ({ context, viewer, query }) => getLeaderboard(context, viewer, query.period),
  }),
];
