import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { badgeSchema, seenBadgesSchema } from './badges.schemas.js';
import { getBadges, markBadgesSeen } from './badges.service.js';

export const badgeRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/badges',
    operationId: 'listBadges',
    summary: "Lists every badge with the member's progress",
    access: 'member',
    response: createPageSchema(badgeSchema),
    handler: async ({ context, viewer }) => ({
      items: await getBadges(context.database, viewer.userId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/badges/seen',
    operationId: 'markBadgesSeen',
    summary: 'Records that the app has celebrated these badges',
    access: 'member',
    body: seenBadgesSchema,
    handler: ({ context, viewer, body }) => markBadgesSeen(context.database, viewer.userId, body.badgeIds),
  }),
];
