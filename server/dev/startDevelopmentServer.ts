import cors from 'cors';
import { createAdapters } from '../src/adapters/adapters.js';
import type { Config } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { startServer, type RunningServer } from '../src/startServer.js';
import { fakeStore } from './fakeStore.js';
import { fakeTranslator } from './fakeTranslator.js';
import { LOOPBACK_HOST, PREVIEW_ORIGINS } from './settings.js';

/** Starts the production server with stand-ins for the external services. */
export function startDevelopmentServer(config: Config): Promise<RunningServer> {
  return startServer({
    config,
    adapters: {
      ...createAdapters(config),
      stores: { apple: fakeStore, google: fakeStore },
      translator: fakeTranslator,
    },
    logger: createLogger(config.LOG_LEVEL),
    host: process.env.API_HOST ?? LOOPBACK_HOST,
    // A phone has no same-origin policy, so only the browser preview needs CORS.
    middleware: [cors({ origin: PREVIEW_ORIGINS, exposedHeaders: '*', maxAge: 600 })],
  });
}
