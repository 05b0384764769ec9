import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createTextSchema } from '../../http/schemas.js';
import { placeSummarySchema } from '../places/places.schemas.js';
import { MAX_RESULT_COUNT, searchPlaces } from './search.service.js';

const searchResultsSchema = z
  .object({ items: z.array(placeSummarySchema).max(MAX_RESULT_COUNT), nextCursor: z.null() })
  .meta({ id: 'SearchResults' });

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/places/search',
    operationId: 'searchPlaces',
    summary: `Returns the ${MAX_RESULT_COUNT} unlocked places whose names match q best, as a single page`,
    access: 'public',
    query: z.object({ q: createTextSchema(1, 100) }),
    response: searchResultsSchema,
    handler: async ({ context, viewer, query }) => ({
      items: await searchPlaces(context, viewer, query.q),
      nextCursor: null,
    }),
  }),
];
