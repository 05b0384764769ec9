import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on a port that the system chooses. Returns `127.0.0.1:<port>`. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
