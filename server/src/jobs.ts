import type { Job } from './jobs/job.js';
import { deleteExpiredRecordsJob } from './modules/maintenance/maintenance.jobs.js';

export const jobs: Job[] = [deleteExpiredRecordsJob];
