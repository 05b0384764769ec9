import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import { markInputSchema, markTypeParamsSchema, placeMarkParamsSchema } from './marks.schemas.js';
import { listMarkedPlaces, listVisitedPlaceIds, MAX_MARK_COUNT, setPlaceMark } from './marks.service.js';

export const markRoutes = [
  defineRoute({
    method: 'put',
    path: '/places/:id/marks/:type',
    operationId: 'setPlaceMark',
    summary: `Privately marks a place as saved or visited, up to ${MAX_MARK_COUNT} of each`,
    access: 'member',
    params: placeMarkParamsSchema,
    body: markInputSchema,
    handler: ({ context, viewer, params, body }) =>
      setPlaceMark(context, viewer, params.id, params.type, body.isMarked),
  }),
  defineRoute({
    method: 'get',
    path: '/me/marks/:type',
    operationId: 'listMarkedPlaces',
    summary: 'Lists the saved or visited places, latest mark first',
    access: 'member',
    params: markTypeParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedPlaceSchema),
    handler: ({ context, viewer, params, query }) => listMarkedPlaces(context, viewer, params.type, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/visited-place-ids',
    operationId: 'listVisitedPlaceIds',
    summary: 'Returns the ids that the "not visited" filter excludes',
    access: 'member',
    response: z.object({ placeIds: z.array(idSchema) }),
    handler: async ({ context, viewer }) => ({ placeIds: await listVisitedPlaceIds(context, viewer) }),
  }),
];
