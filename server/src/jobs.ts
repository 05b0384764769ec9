import type { Job } from './jobs/job.js';
import { refreshOverdueSubscriptionsJob, refreshSubscriptionJob } from './modules/billing/billing.jobs.js';
import { deleteExpiredRecordsJob } from './modules/maintenance/maintenance.jobs.js';
import { deleteExpiredMediaJob, deleteMediaFilesJob } from './modules/media/media.jobs.js';
import { deliverPushJob } from './modules/push/push.jobs.js';

export const jobs: Job[] = [
  deleteExpiredRecordsJob,
  refreshOverdueSubscriptionsJob,
  refreshSubscriptionJob,
  deleteMediaFilesJob,
  deleteExpiredMediaJob,
  deliverPushJob,
];
