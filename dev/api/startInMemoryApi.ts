import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Request, type Router } from 'express';
import type { User } from '../../src/api/generatedApi';

export interface InMemoryApi {
  url: string;
  /** Delays each response. */
  delayMs: number;
  /** When `false`, each connection is closed without a response. */
  isReachable: boolean;
  /** The requests that reached the server, oldest first. */
  requests: Request[];
  /** Routes added here take precedence over the built-in routes. */
  overrides: Router;
  /** The signed-in users by session token. */
  sessions: Map<string, User>;
  close(): Promise<void>;
}

export async function startInMemoryApi(): Promise<InMemoryApi> {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const api: InMemoryApi = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    delayMs: 0,
    isReachable: true,
    requests: [],
    overrides: express.Router(),
    sessions: new Map(),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };

  app.use(express.json(), (request, response, next) => {
    if (!api.isReachable) {
      request.socket.destroy();
      return;
    }
    api.requests.push(request);
    const timer = setTimeout(next, api.delayMs);
    response.on('close', () => clearTimeout(timer));
  });
  app.use(api.overrides);
  app.get('/me', (request, response) => {
    const user = api.sessions.get(request.get('Authorization')?.replace('Bearer ', '') ?? '');
    response
      .status(user ? 200 : 401)
      .json(user ?? { error: { code: 'unauthorized', message: 'no session' } });
  });
  app.use((request, response) => {
    response.status(404).json({ error: { code: 'not_found', message: `${request.path} is not a route` } });
  });
  return api;
}
