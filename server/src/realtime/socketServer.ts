import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createPool } from '../database/pool.js';
import type { Realtime } from './realtime.js';

const MAX_MESSAGE_BYTES = 4096;

export interface SocketServer extends Realtime {
  io: Server;
  attachServer(httpServer: HttpServer): void;
  /** Also closes the attached HTTP server, after its open requests finish. */
  closeServer(): Promise<void>;
}

/** The adapter reconnects after a database restart but never releases its previous connection. */
function releaseEndedConnections(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => client.once('end', () => acquiredClients.has(client) && client.release(true)));
}

export function createSocketServer(databaseUrl: string, logger: Logger): SocketServer {
  // One connection listens and one publishes, so the events of a process keep their order.
  const pool = createPool(databaseUrl, 2, logger);
  releaseEndedConnections(pool);
  const io = new Server({
    // Long polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error => logger.warn({ err: error }, 'Realtime adapter failed'),
    }),
  });
  return {
    io,
    emitEvent: (database, room, { name, ...payload }) =>
      database.runAfterCommit(() => io.to(room).emit(name, payload)),
    disconnectRoom: (database, room) => database.runAfterCommit(() => io.in(room).disconnectSockets(true)),
    attachServer: httpServer => io.attach(httpServer),
    async closeServer() {
      await io.close();
      await pool.end();
    },
  };
}
