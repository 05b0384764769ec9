import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { createAdapters } from '../../src/adapters/adapters.js';
import { parseConfig } from '../../src/config.js';
import type { Context } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { startServer, type RunningServer } from '../../src/startServer.js';
import { REQUIRED_ENVIRONMENT, startServerProcess } from './serverProcess.js';
import { setUpSmtpMock } from './smtpMock.js';

// The replica role skips triggers and foreign keys, so the order of the tables does not matter.
// Without schedules and earlier jobs, a test does not depend on the time of day or on the test before it.
const DELETE_ALL_ROWS = `
  DO $$ DECLARE table_name text; BEGIN
    SET LOCAL session_replication_role = replica;
    DELETE FROM pgboss.schedule;
    DELETE FROM pgboss.job;
    FOR table_name IN SELECT tablename FROM pg_tables
      WHERE schemaname = 'public' AND tablename NOT IN ('migration', 'spatial_ref_sys')
    LOOP EXECUTE format('DELETE FROM %I', table_name); END LOOP;
  END $$`;

/** The server of the current test file. */
export const testServer = {} as { url: string; context: Context; logLines: string[] };

/** Receives the mail of every server of the current test file. */
export const smtpMock = await setUpSmtpMock();

// In the scale-out run, clients alternate between the server of the test file and this process.
let secondServer: Awaited<ReturnType<typeof startServerProcess>> | undefined;
let clientCount = 0;

/** Gives the test file a real server on a database of its own, emptied before each test. */
export function setUpTestServer(settings: Record<string, string> = {}) {
  const databaseUrl = getDatabaseUrl(`vestige_test_${randomUUID().slice(0, 8)}`);
  let server: RunningServer | undefined;
  let dataDirectory: string;

  beforeAll(async () => {
    await ensureDatabase(databaseUrl, inject('templateUrl'));
    dataDirectory = await mkdtemp(join(tmpdir(), 'vestige-test-'));
    const environment = {
      ...REQUIRED_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: join(dataDirectory, 'media'),
      TILE_CACHE_DIRECTORY: join(dataDirectory, 'tiles'),
      SMTP_URL: smtpMock.url,
      ...inject('scaleOutEnvironment'),
      ...settings,
    };
    const config = parseConfig(environment);
    testServer.logLines = [];
    server = await startServer({
      config,
      adapters: createAdapters(config),
      logger: createLogger('info', { write: recordLogLine }),
      host: '127.0.0.1',
    });
    Object.assign(testServer, { url: `http://127.0.0.1:${server.port}`, context: server.context });
    if (inject('scaleOutEnvironment')) {
      secondServer = await startServerProcess(environment, recordLogLine);
    }
  });

  beforeEach(async () => {
    await testServer.context.database.queryRows({ text: DELETE_ALL_ROWS, values: [] });
    testServer.logLines = [];
  });

  afterAll(async () => {
    await secondServer?.stopProcess();
    await server?.stopServer();
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true, force: true });
  });
}

function recordLogLine(line: string) {
  testServer.logLines.push(line);
  if (line.includes('Unexpected server error')) {
    console.error(line);
  }
}

/** An HTTP client for `user`, or for a visitor. */
export function createClient(user?: { token: string }) {
  clientCount += 1;
  const client = supertest.agent(secondServer && clientCount % 2 === 0 ? secondServer.url : testServer.url);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

export async function getBody(user, path) {
  return (await createClient(user).get(path)).body;
}

export function queryRows(statement) {
  return testServer.context.database.queryRows<Record<string, unknown>>(statement);
}
