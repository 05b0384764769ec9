import type { Job } from './jobs/job.js';
import { deleteExpiredRecordsJob } from './modules/maintenance/maintenance.jobs.js';
import { deleteExpiredMediaJob, deleteMediaFilesJob } from './modules/media/media.jobs.js';

export const jobs: Job[] = [deleteExpiredRecordsJob, deleteMediaFilesJob, deleteExpiredMediaJob];
