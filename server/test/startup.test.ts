import { randomUUID } from 'node:crypto';
import { expect, inject, it, onTestFinished } from 'vitest';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../dev/databaseAdmin.js';
import { createDatabase } from '../src/database/database.js';
import { createPool } from '../src/database/pool.js';
import { jobs } from '../src/jobs.js';
import { createJobRunner } from '../src/jobs/jobQueue.js';
import { createLogger } from '../src/logger.js';

it('starts the job workers of several servers at once on a new database', async () => {
  const databaseUrl = getDatabaseUrl(`vestige_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl, inject('templateUrl'));
  const logger = createLogger('silent');
  const pool = createPool(databaseUrl, 4, logger);
  const runners = Array.from({ length: 4 }, () => createJobRunner(databaseUrl, logger));
  const workers = jobs.map(job => ({ ...job, runJob: async () => undefined }));
  onTestFinished(async () => {
    await Promise.all([...runners.map(runner => runner.stopWorkers()), pool.end()]);
    await dropDatabase(databaseUrl);
  });

  const results = await Promise.allSettled(
    runners.map(runner => runner.startWorkers(createDatabase(pool), workers)),
  );

  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
});
