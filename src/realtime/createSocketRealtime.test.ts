import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { waitFor } from '@testing-library/react-native';
import { Server, type Socket } from 'socket.io';
import type { RealtimeConnection } from '../services/realtime';
import { createSocketRealtime } from './createSocketRealtime';

const listeners = { onConnect: jest.fn(), onEvent: jest.fn() };
let server: Server;
let connection: RealtimeConnection;
let socket: Socket;
let messages: string[];

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  messages = [];
  server = new Server(httpServer);
  server.on('connection', connectedSocket => {
    socket = connectedSocket;
    socket.onAny((name, placeId) => messages.push(`${name} ${placeId}`));
  });
  const { port } = httpServer.address() as AddressInfo;
  connection = createSocketRealtime(`http://127.0.0.1:${port}`).openConnection('session-token', listeners);
  await waitFor(() => expect(listeners.onConnect).toHaveBeenCalled());
});

afterEach(async () => {
  connection.close();
  await server.close();
});

it('sends the session token in the handshake', () => {
  expect(socket.handshake.auth).toEqual({ token: 'session-token' });
});

it('passes on an event with its name', async () => {
  socket.emit('comment:new', { id: 'comment', placeId: 'mill' });

  await waitFor(() =>
    expect(listeners.onEvent).toHaveBeenCalledWith({ name: 'comment:new', id: 'comment', placeId: 'mill' }),
  );
});

it('subscribes again after a lost connection', async () => {
  connection.subscribeToPlace('mill');
  await waitFor(() => expect(messages).toHaveLength(1));

  socket.conn.close();

  await waitFor(() => expect(messages).toEqual(['place:subscribe mill', 'place:subscribe mill']));
});

it('stays subscribed while a place has another subscriber', async () => {
  const unsubscribe = connection.subscribeToPlace('mill');
  connection.subscribeToPlace('mill');

  unsubscribe();
  connection.subscribeToPlace('tower');

  await waitFor(() => expect(messages).toContain('place:subscribe tower'));
  expect(messages).not.toContain('place:unsubscribe mill');
});
