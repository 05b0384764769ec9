import { randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { testServer } from './testServer.js';

export function waitForEvent(socket: Socket, name: string) {
  return new Promise(resolve => socket.once(name, resolve));
}

/** Returns a list that receives the payload of each later event `name`. */
export function recordEvents(socket: Socket, name: string) {
  const payloads = [];
  socket.on(name, payload => payloads.push(payload));
  return payloads;
}

/** The socket closes when the test ends. */
export function openSocket(token?: string, url = testServer.url) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.disconnect());
  return socket;
}

export async function connectSocket(token?: string, url?: string) {
  const socket = openSocket(token, url);
  await waitForEvent(socket, 'connect');
  return socket;
}

export function emitToRoom(room, event) {
  testServer.context.realtime.emitEvent(testServer.context.database, room, event);
}

/** Events arrive in order, so a marker sent after `action` shows that no other event is on its way. */
export async function collectEventNames(socket: Socket, action: () => unknown) {
  const names = [];
  const markerId = randomUUID();
  const marker = new Promise(resolve =>
    socket.onAny((name, { id }) => (id === markerId ? resolve(socket.offAny()) : names.push(name))),
  );
  await action();
  emitToRoom('everyone', { name: 'feed:new', id: markerId });
  await marker;
  return names;
}
