import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listedPlaceSchema, placeSchema } from './places.schemas.js';
import { getPlace, getPlaceSummary } from './places.service.js';

export const placeRoutes = [
  defineRoute({
    method: 'get',
    path: '/places/:id',
    operationId: 'getPlace',
    summary: 'Returns a place with its text and photos',
    access: 'public',
    params: idParamsSchema,
    response: placeSchema,
    handler: ({ context, viewer, params }) => getPlace(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/summary',
    operationId: 'getPlaceSummary',
    summary: 'Returns the card of a place, or its locked form',
    access: 'public',
    params: idParamsSchema,
    response: listedPlaceSchema,
    handler: ({ context, viewer, params }) => getPlaceSummary(context, viewer, params.id),
  }),
];
