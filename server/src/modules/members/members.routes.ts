import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import { memberPhotoSchema, memberProfileSchema } from './members.schemas.js';
import { getMemberProfile, listMemberPhotos, listMemberPlaces } from './members.service.js';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/members/:id',
    operationId: 'getMemberProfile',
    summary: "Returns a member's public profile",
    access: 'public',
    params: idParamsSchema,
    response: memberProfileSchema,
    handler: ({ context, viewer, params }) => getMemberProfile(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:id/places',
    operationId: 'listMemberPlaces',
    summary: 'Lists the approved places that a member submitted, latest first',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedPlaceSchema),
    handler: ({ context, viewer, params, query }) => listMemberPlaces(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:id/photos',
    operationId: 'listMemberPhotos',
    summary: "Lists a member's approved photos, latest first, without those of locked places",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(memberPhotoSchema),
    handler: ({ context, viewer, params, query }) => listMemberPhotos(context, viewer, params.id, query),
  }),
];
