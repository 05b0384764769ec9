import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { discoverItemSchema, discoverQuerySchema, featuredPairSchema } from './discover.schemas.js';
import { listDiscoverItems } from './discover.service.js';
import { getFeaturedPair } from './featuredPair.service.js';

export const discoverRoutes = [
  defineRoute({
    method: 'get',
    path: '/discover',
    operationId: 'listDiscoverItems',
    summary: 'Lists the newest photos, or the covers of the best-rated or nearest places',
    access: 'anonymous',
    query: discoverQuerySchema,
    response: createPageSchema(discoverItemSchema),
    handler: ({ context, viewer, query }) => listDiscoverItems(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/discover/featured',
    operationId: 'getFeaturedPair',
    summary: 'Returns the then-and-now pair of the day',
    access: 'public',
    response: z.object({ pair: featuredPairSchema.nullable() }),
    handler: async ({ context }) => ({ pair: await getFeaturedPair(context) }),
  }),
];
