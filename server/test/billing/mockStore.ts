import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express, { type RequestHandler, type Router } from 'express';
import { afterAll, beforeEach } from 'vitest';
import { listenOnLoopback } from '../support/loopback.js';
import { getBody } from '../support/testServer.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const MONTHLY = 'app.vestige.pro.monthly';
export const YEARLY = 'app.vestige.pro.yearly';

export function getTimestamp(dayCountFromNow: number): string {
  return new Date(Date.now() + dayCountFromNow * DAY_MS).toISOString();
}

/** Serves `router` on the loopback interface. `interceptor`, while set, sees each request first. */
export async function startMockStore(router: Router) {
  const directory = await mkdtemp(join(tmpdir(), 'vestige-store-'));
  const app = express()
    .use((request, response, next) => (mock.interceptor ? mock.interceptor(request, response, next) : next()))
    .use(router);
  const server = createServer(app);
  const mock = {
    url: `http://${await listenOnLoopback(server)}`,
    interceptor: undefined as RequestHandler | undefined,
    async writeSettingFile(name: string, content: string | Buffer) {
      await writeFile(join(directory, name), content);
      return join(directory, name);
    },
  };

  beforeEach(() => {
    mock.interceptor = undefined;
  });
  afterAll(async () => {
    server.close().closeAllConnections();
    await rm(directory, { recursive: true });
  });
  return mock;
}

export function getMe(user) {
  return getBody(user, '/me');
}

export async function getSubscription(user) {
  return (await getBody(user, '/me/subscription')).subscription;
}
