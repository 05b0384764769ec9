import { setTimeout } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { createPlace, createUser } from '../support/factories.js';
import { startServerProcess, waitUntilAnswering } from '../support/serverProcess.js';
import { createClient, queryRows, testServer } from '../support/testServer.js';
import { startPostgresCluster } from './postgresCluster.js';

const MEMBER_COUNT = 20;
const WRITES_PER_MEMBER = 50;
const MAX_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 200;

let cluster;
let pool;
let server;

async function startServer() {
  server = await startServerProcess({ DATABASE_URL: cluster.databaseUrl });
  testServer.url = server.url;
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  await migrateDatabase(cluster.databaseUrl);
  pool = createPool(cluster.databaseUrl, 2, createLogger('silent'));
  testServer.context = { database: createDatabase(pool) };
  await startServer();
});

afterAll(async () => {
  await server?.stopProcess();
  await pool?.end();
  await cluster?.removeCluster();
});

/** Repeats the write like the app's queue, after a lost connection and after `unavailable`. */
async function sendUntilAcknowledged(member, place, key) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const response = await createClient(member)
      .post(`/places/${place.id}/updates`)
      .set('Idempotency-Key', key)
      .send({ changes: { condition: 'ruined' } })
      .catch(() => undefined);
    if (response && response.status !== 503) {
      expect(response.status).toBe(200);
      return response.body.id;
    }
    await setTimeout(RETRY_DELAY_MS);
  }
  throw new Error(`write ${key} was not acknowledged after ${MAX_ATTEMPT_COUNT} attempts`);
}

async function sendQueue(member, place, acknowledgedIds) {
  for (let index = 0; index < WRITES_PER_MEMBER; index += 1) {
    acknowledgedIds.push(await sendUntilAcknowledged(member, place, `write-${index}`));
  }
}

async function restartServer() {
  await server.stopProcess('SIGKILL');
  await startServer();
}

async function restartCluster() {
  await cluster.crashCluster();
  await cluster.startCluster();
}

describe('crashes', () => {
  it(
    'stores each of 1,000 queued writes once across killed servers and database crashes',
    { timeout: 600_000 },
    async () => {
      const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => createUser()));
      const places = await Promise.all(members.map(() => createPlace()));
      const acknowledgedIds = [];
      async function causeFaults() {
        for (const [index, causeFault] of [
          restartServer,
          restartCluster,
          restartServer,
          restartCluster,
        ].entries()) {
          await vi.waitUntil(() => acknowledgedIds.length >= 100 + index * 200, {
            timeout: 200_000,
            interval: 5,
          });
          await causeFault();
        }
      }

      await Promise.all([
        causeFaults(),
        ...members.map((member, index) => sendQueue(member, places[index], acknowledgedIds)),
      ]);

      const storedIds = (await queryRows(sql`SELECT id FROM place_update`)).map(row => row.id);
      expect(storedIds.sort()).toEqual(acknowledgedIds.sort());
    },
  );

  it('answers unavailable while the database is down, and recovers', async () => {
    await cluster.crashCluster();

    const response = await createClient().get('/health');

    await cluster.startCluster();
    await waitUntilAnswering(`${server.url}/health`);
    expect(response.body.error.code).toBe('unavailable');
  });

  it('exits with 0 on SIGTERM', async () => {
    const secondServer = await startServerProcess({ DATABASE_URL: cluster.databaseUrl });

    expect(await secondServer.stopProcess('SIGTERM')).toBe(0);
  });
});
