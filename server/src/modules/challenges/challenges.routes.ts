import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { challengeSchema } from './challenges.schemas.js';
import { listChallenges } from './challenges.service.js';

export const challengeRoutes = [
  defineRoute({
    method: 'get',
    path: '/challenges',
    operationId: 'listChallenges',
    summary: "Lists the active challenges with the member's progress, ending soonest first",
    access: 'member',
    response: createPageSchema(challengeSchema),
    handler: ({ context, viewer }) => listChallenges(context, viewer),
  }),
];
