import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { deleteExpiredRecordsJob } from '../src/modules/maintenance/maintenance.jobs.js';
import { createPlace, createUser } from './support/factories.js';
import { createClient, queryRows, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

async function createRecords() {
  await createClient().post('/auth/code').send({ email: 'ada@vestige.test' }).expect(204);
  await createClient(await createUser())
    .post(`/places/${(await createPlace()).id}/ratings`)
    .set('Idempotency-Key', 'key-1')
    .send({ stars: 4 })
    .expect(200);
}

describe.each([
  ['sign_in_code', sql`expires_at = '2020-01-01'`],
  ['rate_limit', sql`expire = 0`],
  ['idempotency_record', sql`created_at = now() - interval '91 days'`],
])('the hourly cleanup of %s', (table, expiry) => {
  async function runCleanup() {
    await deleteExpiredRecordsJob.runJob(testServer.context, {});
    return queryRows(sql`SELECT FROM ${raw(table)}`);
  }

  it('keeps current rows', async () => {
    await createRecords();

    expect(await runCleanup()).not.toEqual([]);
  });

  it('deletes expired rows', async () => {
    await createRecords();
    await queryRows(sql`UPDATE ${raw(table)} SET ${expiry}`);

    expect(await runCleanup()).toEqual([]);
  });
});
