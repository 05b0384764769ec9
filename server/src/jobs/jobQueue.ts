import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/database.js';
import { runWithQueueLock } from './jobLock.repository.js';

export interface JobQueue {
  /** The job commits with `database`, so a rolled-back change never runs it. */
  enqueueJob(database: Database, name: string, data: object): Promise<void>;
}

export interface JobWorker {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  runJob(data: object): Promise<void>;
}

export interface JobRunner extends JobQueue {
  startWorkers(database: Database, workers: JobWorker[]): Promise<void>;
  stopWorkers(): Promise<void>;
}

const RETRY_OPTIONS = { retryLimit: 6, retryDelay: 5, retryBackoff: true };

export function createJobRunner(databaseUrl: string, logger: Logger): JobRunner {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  boss.on('error', error => logger.warn({ err: error }, 'Job queue failed'));

  async function startWorker({ name, schedule, runJob }: JobWorker): Promise<void> {
    const workerId = await boss.work<object>(name, async jobs => {
      // Otherwise pg-boss waits for its polling interval after each job, however many are queued.
      boss.notifyWorker(workerId);
      for (const job of jobs) {
        await runJob(job.data).catch((error: Error) => {
          logger.warn({ err: error, job: name }, 'Job failed');
          throw error;
        });
      }
    });
    if (schedule) {
      await boss.schedule(name, schedule);
    }
  }

  return {
    async enqueueJob(database, name, data) {
      await boss.send(name, data, {
        db: { executeSql: async (text, values) => ({ rows: await database.queryRows({ text, values }) }) },
      });
    },
    async startWorkers(database, workers) {
      await runWithQueueLock(database, async () => {
        await boss.start();
        for (const { name } of workers) {
          await boss.createQueue(name, { name, ...RETRY_OPTIONS });
        }
      });
      for (const worker of workers) {
        await startWorker(worker);
      }
    },
    stopWorkers: () => boss.stop({ graceful: true, wait: true }),
  };
}
