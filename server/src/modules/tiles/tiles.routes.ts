import { defineFileRoute, defineRoute } from '../../http/defineRoute.js';
import { DAY_SECONDS, HOUR_SECONDS } from '../../utils/duration.js';
import { tileParamsSchema, tileQuerySchema, tileStylesSchema } from './tiles.schemas.js';
import { getTileImage } from './tiles.service.js';

const PUBLIC_CACHE_CONTROL = `public, max-age=${7 * DAY_SECONDS}`;
const PRO_CACHE_CONTROL = `private, max-age=${HOUR_SECONDS}`;

export const tileRoutes = [
  defineRoute({
    method: 'get',
    path: '/tiles',
    operationId: 'getTileStyles',
    summary: 'Zoom limits, attribution and tile sizes of each map style',
    access: 'public',
    response: tileStylesSchema,
    handler: async ({ context }) => context.tiles.styles,
  }),
  defineFileRoute({
    method: 'get',
    path: '/tiles/:style/:z/:x/:y',
    operationId: 'getTile',
    summary: 'A map tile of 512 pixels that covers 256 points',
    access: 'anonymous',
    params: tileParamsSchema,
    query: tileQuerySchema,
    contentType: 'image/webp',
    handler: async ({ context, params, query, request }) => ({
      body: await getTileImage(context, params, request.ip ?? '', query.token),
      headers: { 'Cache-Control': params.style === 'satellite' ? PRO_CACHE_CONTROL : PUBLIC_CACHE_CONTROL },
    }),
  }),
];
