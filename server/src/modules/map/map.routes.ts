import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import {
  mapAreaSchema,
  mapBodySchema,
  mapListBodySchema,
  mapMarkersSchema,
  mapQuerySchema,
  yearHistogramSchema,
} from './map.schemas.js';
import { getMapMarkers, getYearHistogram, listMapPlaces } from './map.service.js';

export const mapRoutes = [
  defineRoute({
    method: 'get',
    path: '/places',
    operationId: 'getMap',
    summary: 'Returns one cluster or pin for each occupied cell that bbox touches',
    access: 'anonymous',
    query: mapQuerySchema,
    response: mapMarkersSchema,
    handler: ({ context, viewer, query }) => getMapMarkers(context, viewer, query),
  }),
  defineRoute({
    method: 'post',
    path: '/places/query',
    operationId: 'queryMap',
    summary: 'Returns the markers of getMap, and also accepts excludedPlaceIds',
    access: 'anonymous',
    body: mapBodySchema,
    response: mapMarkersSchema,
    handler: ({ context, viewer, body }) => getMapMarkers(context, viewer, body),
  }),
  defineRoute({
    method: 'post',
    path: '/places/list',
    operationId: 'listMapPlaces',
    summary: 'Lists the places inside bbox, with neighbours next to each other',
    access: 'anonymous',
    body: mapListBodySchema,
    response: createPageSchema(listedPlaceSchema),
    handler: ({ context, viewer, body }) => listMapPlaces(context, viewer, body),
  }),
  defineRoute({
    method: 'post',
    path: '/places/years',
    operationId: 'getYearHistogram',
    summary: 'Counts the places inside bbox by year abandoned, ignoring minYear and maxYear (Pro)',
    access: 'anonymous',
    body: mapAreaSchema,
    response: yearHistogramSchema,
    handler: ({ context, viewer, body }) => getYearHistogram(context, viewer, body),
  }),
];
