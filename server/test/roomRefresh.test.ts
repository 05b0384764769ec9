import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  createPlace,
  createProUser,
  createReviewer,
  createSubscription,
  createUser,
} from './support/factories.js';
import { collectEventNames, connectSocket, emitToRoom } from './support/sockets.js';
import { queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer({ SOCKET_REFRESH_INTERVAL_MS: '100' });

const END_PRO = sql`UPDATE subscription SET expires_at = '2020-01-01'`;

async function isInRoom(socket, room) {
  const names = await collectEventNames(socket, () => emitToRoom(room, { name: 'feed:new', id: 'probe' }));
  return names.length > 0;
}

async function subscribeToPlace(user, place) {
  const socket = await connectSocket(user.token);
  await socket.emitWithAck('place:subscribe', place.id);
  expect(await isInRoom(socket, `place:${place.id}`)).toBe(true);
  return socket;
}

describe('the fullAccess room', () => {
  it.each([
    ['Pro ends', createProUser, END_PRO],
    ['the reviewer role is removed', createReviewer, sql`UPDATE app_user SET role = 'member'`],
  ])('loses an open socket when %s', async (_cause, createViewer, statement) => {
    const socket = await connectSocket((await createViewer()).token);
    expect(await isInRoom(socket, 'fullAccess')).toBe(true);

    await queryRows(statement);

    await expect.poll(() => isInRoom(socket, 'fullAccess')).toBe(false);
  });

  it('gains an open socket when Pro begins', async () => {
    const user = await createUser();
    const socket = await connectSocket(user.token);

    await createSubscription(user.id, '2999-01-01');

    await expect.poll(() => isInRoom(socket, 'fullAccess')).toBe(true);
  });
});

describe('the room of a place', () => {
  it.each([
    ['Pro ends', createProUser, { proOnly: true }, END_PRO],
    ['the place becomes Pro-only', createUser, {}, sql`UPDATE place SET pro_only = true`],
  ])('loses a subscriber when %s', async (_cause, createViewer, columns, statement) => {
    const place = await createPlace(columns);
    const socket = await subscribeToPlace(await createViewer(), place);

    await queryRows(statement);

    await expect.poll(() => isInRoom(socket, `place:${place.id}`)).toBe(false);
  });

  it('keeps the submitter when the place becomes Pro-only', async () => {
    const submitter = await createUser();
    const place = await createPlace({ submittedBy: submitter.id });
    const submitterSocket = await subscribeToPlace(submitter, place);
    const otherSocket = await subscribeToPlace(await createUser(), place);

    await queryRows(sql`UPDATE place SET pro_only = true`);
    await expect.poll(() => isInRoom(otherSocket, `place:${place.id}`)).toBe(false);

    expect(await isInRoom(submitterSocket, `place:${place.id}`)).toBe(true);
  });
});
