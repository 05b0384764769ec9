import sql from 'sql-template-tag';
import type { Database } from '../database/database.js';

/** pg-boss creates a partition for each queue, which deadlocks when two processes do so at once. */
export function runWithQueueLock(database: Database, work: () => Promise<void>): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('create job queues'))`);
    await work();
  });
}
