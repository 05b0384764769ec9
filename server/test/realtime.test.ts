import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../src/context.js';
import { createSession } from '../src/modules/auth/auth.service.js';
import { startServer } from '../src/startServer.js';
import { createPlace, createUser } from './support/factories.js';
import { createNotification, createReply, listNotifications } from './support/notifications.js';
import { collectEventNames, connectSocket, emitToRoom, openSocket, waitForEvent } from './support/sockets.js';
import { createClient, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

const WAIT_OPTIONS = { timeout: 20_000 };

/** Starts a second server on the same database, and connects to it once its adapter receives events. */
async function connectToSecondServer(token: string) {
  const { config, logger } = testServer.context;
  const server = await startServer({ config, logger, adapters: testServer.context, host: '127.0.0.1' });
  onTestFinished(server.stopServer);
  const socket = await connectSocket(token, `http://127.0.0.1:${server.port}`);
  const onMarker = vi.fn();
  socket.on('feed:new', onMarker);
  await vi.waitFor(() => {
    emitToRoom('everyone', { name: 'feed:new', id: 'marker' });
    expect(onMarker).toHaveBeenCalled();
  }, WAIT_OPTIONS);
  return socket;
}

describe('handshake', () => {
  it('refuses an unknown session token', async () => {
    const error = await waitForEvent(openSocket('unknown'), 'connect_error');

    expect(error.message).toBe('unauthorized');
  });

  it('lets the client reconnect after a failed session lookup', async () => {
    const { token } = await createUser();
    const { database } = testServer.context;
    const { queryRows } = database;
    const spy = vi.spyOn(database, 'queryRows').mockRejectedValue(new Error('connection refused'));
    onTestFinished(() => spy.mockRestore());
    const socket = openSocket(token);
    socket.io.once('close', () => spy.mockImplementation(queryRows));

    await waitForEvent(socket, 'connect');

    expect(socket.connected).toBe(true);
  });
});

describe('notification events', () => {
  it('sends the id of a new notification to its recipient', async () => {
    const user = await createUser();
    const event = waitForEvent(await connectSocket(user.token), 'notification:new');

    await createReply(user);

    const [{ id }] = await listNotifications(user);
    expect(await event).toEqual({ id });
  });

  it('sends nothing to another member', async () => {
    const socket = await connectSocket((await createUser()).token);

    expect(await collectEventNames(socket, async () => createReply(await createUser()))).toEqual([]);
  });

  it('tells another device of the member about a dismissal', async () => {
    const user = await createUser();
    const { id } = await createNotification(user);
    const otherToken = await createSession(testServer.context.database, user.id);
    const event = waitForEvent(await connectSocket(otherToken), 'notification:changed');

    await createClient(user).post(`/notifications/${id}/dismiss`);

    expect(await event).toEqual({ id });
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const socket = await connectSocket();

    const names = await collectEventNames(socket, () =>
      runTransaction(testServer.context, async ({ realtime, database }) => {
        realtime.emitEvent(database, 'everyone', { name: 'notification:new', id: 'uncommitted' });
        throw new Error('rollback');
      }).catch(() => undefined),
    );

    expect(names).toEqual([]);
  });
});

describe('place subscriptions', () => {
  it.each([
    ['an open place', {}, ['comment:new']],
    ['a Pro-only place', { proOnly: true }, []],
    ['a pending place', { status: 'pending' }, []],
  ])('for a visitor and %s', async (_name, columns, expectedNames) => {
    const place = await createPlace(columns);
    const socket = await connectSocket();
    await socket.emitWithAck('place:subscribe', place.id);

    const names = await collectEventNames(socket, () =>
      emitToRoom(`place:${place.id}`, { name: 'comment:new', id: 'comment' }),
    );

    expect(names).toEqual(expectedNames);
  });
});

describe('sign-out', () => {
  it('closes the socket of that session only', async () => {
    const user = await createUser();
    const otherSocket = await connectSocket(await createSession(testServer.context.database, user.id));
    const disconnection = waitForEvent(await connectSocket(user.token), 'disconnect');

    await createClient(user).post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
    expect(await collectEventNames(otherSocket, () => createReply(user))).toEqual(['notification:new']);
  });
});

describe('two servers', () => {
  it('delivers an event to a socket on the other server', async () => {
    const user = await createUser();
    const event = waitForEvent(await connectToSecondServer(user.token), 'notification:new');

    await createReply(user);

    const [{ id }] = await listNotifications(user);
    expect(await event).toEqual({ id });
  });

  it('closes a socket on the other server at sign-out', async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectToSecondServer(user.token), 'disconnect');

    await createClient(user).post('/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });
});
