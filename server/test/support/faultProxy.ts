import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll, beforeEach } from 'vitest';
import { listenOnLoopback } from './loopback.js';

type Fault = 'down' | 'slow';

/** A TCP proxy to a loopback mock. It resets connections while `down`, and never answers while `slow`. */
export async function setUpFaultProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let currentFault: Fault | undefined;

  const server = createServer(socket => {
    sockets.add(socket.on('error', () => undefined));
    if (currentFault === 'down') {
      socket.resetAndDestroy();
    } else if (currentFault === 'slow') {
      socket.resume();
    } else {
      pipeline(socket, connect(Number(target.port), target.hostname), socket, () => undefined);
    }
  });

  /** Also closes the open connections, which a client would otherwise reuse. */
  function setFault(fault: Fault | undefined) {
    currentFault = fault;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const url = targetUrl.replace(target.host, await listenOnLoopback(server));
  beforeEach(() => setFault(undefined));
  afterAll(() => {
    setFault(undefined);
    server.close();
  });
  return { url, setFault };
}
