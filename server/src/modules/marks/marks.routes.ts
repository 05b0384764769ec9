import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import {
  markInputSchema,
  markTypeParamsSchema,
  ownPlaceFieldsSchema,
  placeMarkParamsSchema,
} from './marks.schemas.js';
import {
  getOwnPlaceFields,
  listMarkedPlaceIds,
  listMarkedPlaces,
  MAX_MARK_COUNT,
  setPlaceMark,
} from './marks.service.js';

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
    handler: async ({ context, viewer }) => ({
      placeIds: await listMarkedPlaceIds(context, viewer, 'visited'),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/place-fields',
    operationId: 'getOwnPlaceFields',
    summary: `Returns the member's marks and latest ${MAX_MARK_COUNT} ratings, which an offline region lacks`,
    access: 'member',
    response: ownPlaceFieldsSchema,
    handler: ({ context, viewer }) => getOwnPlaceFields(context, viewer),
  }),
];
