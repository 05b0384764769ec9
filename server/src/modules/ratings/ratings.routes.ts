import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ratingInputSchema, ratingSummarySchema } from './ratings.schemas.js';
import { ratePlace } from './ratings.service.js';

export const ratingRoutes = [
  defineRoute({
    method: 'post',
    path: '/places/:id/ratings',
    operationId: 'ratePlace',
    summary: "Sets or replaces the member's rating",
    access: 'contributor',
    params: idParamsSchema,
    body: ratingInputSchema,
    response: ratingSummarySchema,
    handler: ({ context, viewer, params, body }) => ratePlace(context, viewer, params.id, body.stars),
  }),
];
