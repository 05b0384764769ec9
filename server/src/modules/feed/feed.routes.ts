import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { feedItemSchema, feedQuerySchema } from './feed.schemas.js';
import { listFeed } from './feed.service.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed',
    operationId: 'listFeed',
    summary: 'Lists comments, questions, approved places and new photos, newest first',
    access: 'member',
    query: feedQuerySchema,
    response: createPageSchema(feedItemSchema),
    handler: ({ context, viewer, query }) => listFeed(context, viewer, query),
  }),
];
