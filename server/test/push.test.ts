import sql from 'sql-template-tag';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { deliverPush } from '../src/modules/push/push.service.js';
import { startApnsMock } from './support/apnsMock.js';
import { createPlace, createUser, insertRow } from './support/factories.js';
import { createNotification, createReply, listNotifications } from './support/notifications.js';
import { createClient, queryRows, setUpTestServer, testServer } from './support/testServer.js';

const apnsToken = 'ab'.repeat(32);
const apns = await startApnsMock();

setUpTestServer(apns.environment);
beforeEach(() => void apns.requests.splice(0));
afterAll(() => apns.close());

function registerDevice(user, token = apnsToken) {
  return createClient(user).put('/me/push-device').send({ apnsToken: token });
}

/** Registers the device after the notification exists, so that no job runs beside this delivery. */
async function deliverNewestNotification(user) {
  const [{ id }] = await queryRows(sql`SELECT id FROM notification WHERE user_id = ${user.id}`);
  await registerDevice(user);
  await deliverPush(testServer.context, { userId: user.id, notificationId: id, apnsToken });
}

function listDeviceTokens() {
  return queryRows(sql`SELECT apns_token FROM push_device`);
}

it('pushes a new notification to the registered device', async () => {
  const user = await createUser();
  await registerDevice(user).expect({ hasRemotePush: true });

  await createReply(user);

  const [{ id }] = await listNotifications(user);
  await expect.poll(() => apns.requests).toHaveLength(1);
  expect(apns.requests[0].payload).toMatchObject({
    notificationId: id,
    aps: { alert: { body: 'Jonas Weidner replied to you about Brackwater Colliery\nThe pay office.' } },
  });
});

it('writes in the language of the member', async () => {
  const user = await createUser({ language: 'de' });
  await createNotification(user, { details: { badgeId: 'timeKeeper' } });

  await deliverNewestNotification(user);

  expect(apns.requests[0].payload.aps.alert).toEqual({ title: 'Neues Abzeichen', body: 'Zeitzeuge' });
});

it('names a new badge', async () => {
  const user = await createUser();
  await createNotification(user, { details: { badgeId: 'timeKeeper' } });

  await deliverNewestNotification(user);

  expect(apns.requests[0].payload.aps.alert).toEqual({ title: 'New badge', body: 'Time Keeper' });
});

it('reveals nothing of a locked place', async () => {
  const user = await createUser();
  await createReply(user, { place: await createPlace({ proOnly: true }) });

  await deliverNewestNotification(user);

  expect(apns.requests[0].payload.aps.alert.body).toBe('Jonas Weidner replied to you about a Pro place');
});

it('does not push the reply of a blocked member', async () => {
  const user = await createUser();
  const { author } = await createReply(user);
  await insertRow('user_block', { userId: user.id, blockedUserId: author.id });

  await deliverNewestNotification(user);

  expect(apns.requests).toEqual([]);
});

it('does not push to a device that another member now uses', async () => {
  const user = await createUser();
  const { id } = await createNotification(user);
  await registerDevice(user);
  await registerDevice(await createUser());

  await deliverPush(testServer.context, { userId: user.id, notificationId: id, apnsToken });

  expect(apns.requests).toEqual([]);
});

it('removes a token that APNs no longer knows', async () => {
  const user = await createUser();
  await createNotification(user);
  apns.responses.push({ status: 410, reason: 'Unregistered' });

  await deliverNewestNotification(user);

  expect(await listDeviceTokens()).toEqual([]);
});

it('replaces the earlier token of a session', async () => {
  const user = await createUser();
  await registerDevice(user, 'cd'.repeat(32));

  await registerDevice(user);

  expect(await listDeviceTokens()).toEqual([{ apnsToken }]);
});

it('removes the token at sign-out', async () => {
  const user = await createUser();
  await registerDevice(user).expect(200);

  await createClient(user).post('/auth/sign-out');

  expect(await listDeviceTokens()).toEqual([]);
});

it('refuses a token that is not hexadecimal', async () => {
  const response = await registerDevice(await createUser(), 'not a token');

  expect(response.body.error.fields).toHaveProperty('apnsToken');
});
