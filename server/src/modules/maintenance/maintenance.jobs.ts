import type { Job } from '../../jobs/job.js';
import { deleteExpiredRecords } from './maintenance.repository.js';

// Longer than a device plausibly stays offline between a lost response and its retry.
const IDEMPOTENCY_RETENTION_DAYS = 90;

export const deleteExpiredRecordsJob: Job = {
  name: 'delete-expired-records',
  schedule: '17 * * * *',
  runJob: context => deleteExpiredRecords(context.database, IDEMPOTENCY_RETENTION_DAYS),
};
