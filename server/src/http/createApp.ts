import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { ApiError } from './apiError.js';
import { createErrorHandler } from './errorHandler.js';
import { createRequestLogger } from './requestLogger.js';
import type { Route } from './route.js';

const MAX_JSON_BYTES = 256 * 1024;

function countParameters(route: Route): number {
  return route.path.split(':').length - 1;
}

export function createApp(context: Context, routes: Route[], middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(
    createRequestLogger(context.logger),
    // Link previews embed photos from other origins.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    ...middleware,
    compression(),
    express.json({ limit: MAX_JSON_BYTES }),
  );
  // Express takes the first match, so /places/search must precede /places/:id.
  for (const route of routes.toSorted((left, right) => countParameters(left) - countParameters(right))) {
    app[route.method](route.path, (request, response) => route.handleRequest(context, request, response));
  }
  app.use(request => {
    throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
