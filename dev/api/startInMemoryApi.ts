import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type ErrorRequestHandler, type Request, type Router } from 'express';
import { createAccountRouter } from './accountRoutes';
import { createApiState, type ApiState } from './apiState';
import { createCommentRouter } from './commentRoutes';
import { createDiscoverRouter } from './discoverRoutes';
import { createMapRouter } from './mapRoutes';
import { createMediaRouter } from './mediaRoutes';
import { createNotificationRouter } from './notificationRoutes';
import { createPlaceRouter } from './placeRoutes';
import { RequestError, STATUS_BY_CODE } from './requestRules';
import { createTourRouter } from './tourRoutes';

const ROUTER_FACTORIES = [
  createAccountRouter,
  createCommentRouter,
  createDiscoverRouter,
  createMapRouter,
  createMediaRouter,
  createNotificationRouter,
  createPlaceRouter,
  createTourRouter,
];

export interface InMemoryApi extends ApiState {
  url: string;
  /** When `true`, each request is recorded and never answered. */
  isStalled: boolean;
  /** When `false`, each connection is closed without a response. */
  isReachable: boolean;
  /** The requests that reached the server, oldest first. */
  requests: Request[];
  /** Routes added here take precedence over the built-in routes. */
  overrides: Router;
  close(): Promise<void>;
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message, fields } =
    error instanceof RequestError ? error : new RequestError('internal', String(error));
  response.status(STATUS_BY_CODE[code]).json({ error: { code, message, fields } });
};

export async function startInMemoryApi(): Promise<InMemoryApi> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  // After a long render, the default timeout would close a connection that the app has just reused.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  const api: InMemoryApi = {
    ...createApiState(),
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    isStalled: false,
    isReachable: true,
    requests: [],
    overrides: express.Router(),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  app.use(express.json(), (request, _response, next) => {
    if (!api.isReachable) {
      request.socket.destroy();
      return;
    }
    api.requests.push(request);
    if (!api.isStalled) {
      next();
    }
  });
  app.use(api.overrides, ...ROUTER_FACTORIES.map(createRouter => createRouter(api)));
  app.use(request => {
    throw new RequestError('not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(sendError);
  return api;
}
