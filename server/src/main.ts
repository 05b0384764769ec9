import { createAdapters } from './adapters/adapters.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({ config, logger, adapters: createAdapters(config), host: config.HOST });
  logger.info({ port: server.port }, 'Server started');

  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
  await server.stopServer();
  logger.info('Server stopped');
}

runServer().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  },
);
