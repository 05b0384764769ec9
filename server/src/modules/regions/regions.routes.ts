import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { placeSchema } from '../places/places.schemas.js';
import { regionEstimateSchema, regionPlacesQuerySchema, regionQuerySchema } from './regions.schemas.js';
import { getRegionEstimate, listRegionPlaces } from './regions.service.js';

export const regionRoutes = [
  defineRoute({
    method: 'get',
    path: '/regions/estimate',
    operationId: 'getRegionEstimate',
    summary: 'Lists the tiles of an offline region and estimates its size (Pro)',
    access: 'anonymous',
    query: regionQuerySchema,
    response: regionEstimateSchema,
    handler: ({ context, viewer, query }) => getRegionEstimate(context, viewer, query.bbox),
  }),
  defineRoute({
    method: 'get',
    path: '/regions/places',
    operationId: 'listRegionPlaces',
    summary: 'Lists the places of an offline region with their text and photos (Pro)',
    access: 'anonymous',
    query: regionPlacesQuerySchema,
    response: createPageSchema(placeSchema),
    handler: ({ context, viewer, query }) => listRegionPlaces(context, viewer, query),
  }),
];
