import type { Logger } from 'pino';
import type { Adapters } from './adapters/adapters.js';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { RateLimiter } from './http/rateLimiter.js';
import type { JobQueue } from './jobs/jobQueue.js';
import type { TileProvider } from './modules/tiles/tileProvider.js';
import type { Realtime } from './realtime/realtime.js';

/** What a service can use. Inside `runTransaction`, `database` is the open transaction. */
export interface Context extends Adapters {
  config: Config;
  database: Database;
  jobs: JobQueue;
  logger: Logger;
  rateLimiter: RateLimiter;
  realtime: Realtime;
  tiles: TileProvider;
}

/** Runs `work` atomically. A call inside an open transaction joins that transaction. */
export function runTransaction<Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(database => work({ ...context, database }));
}
