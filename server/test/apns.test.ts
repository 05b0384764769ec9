import { jwtVerify } from 'jose';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createApnsSender } from '../src/adapters/apns.js';
import { startApnsMock } from './support/apnsMock.js';

const MINUTE_MS = 60_000;
let apns;
let sender;

beforeEach(async () => {
  apns = await startApnsMock();
  sender = createApnsSender(apns.environment);
});

afterEach(() => {
  vi.useRealTimers();
  apns.close();
});

function sendPush() {
  return sender.sendPush('abcd', { notificationId: 'n1', title: 'Approved', body: 'Old Mill' });
}

function countProviderTokens() {
  return new Set(apns.requests.map(request => request.headers.authorization)).size;
}

it('posts an alert with the notification id to the device', async () => {
  await sendPush();

  expect(apns.requests).toMatchObject([
    {
      headers: { ':path': '/3/device/abcd', 'apns-topic': 'app.vestige', 'apns-push-type': 'alert' },
      payload: { aps: { alert: { title: 'Approved', body: 'Old Mill' } }, notificationId: 'n1' },
    },
  ]);
});

it('signs the provider token with the configured key', async () => {
  await sendPush();

  const token = apns.requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(token, apns.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
});

it.each([
  [21, 1],
  [59, 2],
])('after %i minutes has used %i provider tokens', async (minutes, expectedCount) => {
  await sendPush();
  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);

  await sendPush();

  expect(countProviderTokens()).toBe(expectedCount);
});

it('renews a provider token that APNs reports as expired', async () => {
  apns.responses.push({ status: 403, reason: 'ExpiredProviderToken' });
  await expect(sendPush()).rejects.toThrow('ExpiredProviderToken');

  await sendPush();

  expect(countProviderTokens()).toBe(2);
});

it.each([
  { status: 410, reason: 'Unregistered' },
  { status: 400, reason: 'BadDeviceToken' },
])('reports an invalid device token for $reason', async response => {
  apns.responses.push(response);

  expect(await sendPush()).toBe('invalidToken');
});

it('opens a new connection after losing one', async () => {
  apns.responses.push('closeConnection');
  await expect(sendPush()).rejects.toThrow();

  expect(await sendPush()).toBe('sent');
});

it('names the missing settings', () => {
  expect(() => createApnsSender({ ...apns.environment, APNS_KEY_ID: undefined })).toThrow('APNS_KEY_ID');
});
