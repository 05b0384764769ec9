import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Returns timestamps as ISO strings, and `bigint` and `numeric` values as numbers. */
export function createPool(databaseUrl: string, connectionCount: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: connectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    // Compiling takes longer than any query here runs, and the planner's estimates for key ranges trigger it.
    options: '-c jit=off',
  });
  // An `error` event without a listener ends the process. The pool emits it for idle connections only.
  pool.on('error', error => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', client => {
    client.on('error', error => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}
