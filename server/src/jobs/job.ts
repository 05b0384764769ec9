import type { Context } from '../context.js';

/** Work that can fail and is retried, or that runs on a schedule. */
export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in UTC. */
  schedule?: string;
  runJob(context: Context, data: Data): Promise<void>;
}

export function enqueueJob<Data extends object>(context: Context, job: Job<Data>, data: Data): Promise<void> {
  return context.jobs.enqueueJob(context.database, job.name, data);
}
