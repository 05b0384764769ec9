import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express, { type RequestHandler, type Router } from 'express';
import { afterAll, beforeEach } from 'vitest';
import { createClient } from '../support/testServer.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const MONTHLY = 'app.vestige.pro.monthly';
export const YEARLY = 'app.vestige.pro.yearly';

export function getTimestamp(dayCountFromNow: number): string {
  return new Date(Date.now() + dayCountFromNow * DAY_MS).toISOString();
}

/** Serves `router` on the loopback interface. `interceptor`, while set, sees each request first. */
export async function startMockStore(router: Router) {
  const directory = await mkdtemp(join(tmpdir(), 'vestige-store-'));
  const server = express()
    .use((request, response, next) => (mock.interceptor ? mock.interceptor(request, response, next) : next()))
    .use(router)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const mock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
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

export async function getMe(user) {
  return (await createClient(user).get('/me')).body;
}

export async function getSubscription(user) {
  return (await createClient(user).get('/me/subscription')).body.subscription;
}
