import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Adapters } from './adapters/adapters.js';
import type { Config } from './config.js';
import type { Context } from './context.js';
import { createDatabase } from './database/database.js';
import { createPool } from './database/pool.js';
import { createApp } from './http/createApp.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { jobs } from './jobs.js';
import { createJobRunner } from './jobs/jobQueue.js';
import { createTileProvider } from './modules/tiles/tileProvider.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { startRoomRefresh } from './realtime/roomRefresh.js';
import { createSocketServer } from './realtime/socketServer.js';
import { routes } from './routes.js';

const REQUEST_CONNECTION_COUNT = 10;
const RATE_LIMIT_CONNECTION_COUNT = 2;

export interface ServerOptions {
  config: Config;
  adapters: Adapters;
  logger: Logger;
  /** The interface to listen on; all interfaces by default. */
  host?: string;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  context: Context;
  port: number;
  /** Lets open requests and running jobs finish first. */
  stopServer(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, adapters, logger, host, middleware = [] } = options;
  const tiles = await createTileProvider(config, logger);
  const requestPool = createPool(config.DATABASE_URL, REQUEST_CONNECTION_COUNT, logger);
  const rateLimitPool = createPool(config.DATABASE_URL, RATE_LIMIT_CONNECTION_COUNT, logger);
  const jobRunner = createJobRunner(config.DATABASE_URL, logger);
  const socketServer = createSocketServer(config.DATABASE_URL, logger);
  const context: Context = {
    ...adapters,
    config,
    logger,
    database: createDatabase(requestPool),
    jobs: jobRunner,
    rateLimiter: createRateLimiter(rateLimitPool),
    realtime: socketServer,
    tiles,
  };

  await jobRunner.startWorkers(
    context.database,
    jobs.map(job => ({ ...job, runJob: data => job.runJob(context, data) })),
  );
  const httpServer = createServer(createApp(context, routes, middleware));
  acceptSockets(socketServer.io, context);
  socketServer.attachServer(httpServer);
  await once(httpServer.listen(config.PORT, host), 'listening');
  const stopRoomRefresh = startRoomRefresh(socketServer.io, context);

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stopServer() {
      stopRoomRefresh();
      await socketServer.closeServer();
      await jobRunner.stopWorkers();
      await Promise.all([requestPool.end(), rateLimitPool.end(), tiles.close()]);
    },
  };
}
