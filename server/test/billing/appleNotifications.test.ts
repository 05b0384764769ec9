import { describe, expect, it } from 'vitest';
import { refreshOverdueSubscriptionsJob } from '../../src/modules/billing/billing.jobs.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer, testServer } from '../support/testServer.js';
import { createRoot, createSigner } from './appleSigner.js';
import { startMockAppStore, STATUS } from './mockAppStore.js';
import { DAY_MS, getMe, getSubscription, getTimestamp, MONTHLY } from './mockStore.js';

const appStore = await startMockAppStore();
const { sendNotification } = appStore;
setUpTestServer({ ...appStore.environment, STORE_TIMEOUT_MS: '30000' });

const YESTERDAY = Date.now() - DAY_MS;

async function createSubscriber(fields = {}) {
  const user = await createUser();
  const subscription = appStore.createSubscription(user, fields);
  await appStore.sendReceipt(user, subscription);
  return { user, subscription };
}

describe('an App Store notification', () => {
  it.each([
    ['DID_CHANGE_RENEWAL_STATUS', { autoRenewStatus: 0 }, 'ending', true],
    [
      'DID_FAIL_TO_RENEW',
      {
        status: STATUS.gracePeriod,
        expiresDate: YESTERDAY,
        gracePeriodExpiresDate: Date.now() + 15 * DAY_MS,
      },
      'grace',
      true,
    ],
    ['GRACE_PERIOD_EXPIRED', { status: STATUS.billingRetry, expiresDate: YESTERDAY }, 'onHold', false],
    ['EXPIRED', { status: STATUS.expired, expiresDate: YESTERDAY }, 'ended', false],
    ['REFUND', { status: STATUS.revoked, revocationDate: Date.now() }, 'ended', false],
  ])('%s with %j gives status %s and isPro %s', async (type, changes, status, isPro) => {
    const { user, subscription } = await createSubscriber();

    await sendNotification(type, Object.assign(subscription, changes));

    expect([(await getSubscription(user)).status, (await getMe(user)).isPro]).toEqual([status, isPro]);
  });

  it('moves the renewal date', async () => {
    const { user, subscription } = await createSubscriber();
    const periodEndsAt = getTimestamp(730);

    await sendNotification(
      'DID_RENEW',
      Object.assign(subscription, { expiresDate: Date.parse(periodEndsAt) }),
    );

    expect(await getSubscription(user)).toMatchObject({ periodEndsAt });
  });

  it('changes the plan', async () => {
    const { user, subscription } = await createSubscriber();

    await sendNotification('DID_RENEW', Object.assign(subscription, { productId: MONTHLY }));

    expect(await getSubscription(user)).toMatchObject({ period: 'monthly' });
  });

  it('grants Pro before the app has sent the receipt', async () => {
    const user = await createUser();

    await sendNotification('SUBSCRIBED', appStore.createSubscription(user));

    expect((await getMe(user)).isPro).toBe(true);
  });

  it('does not undo a refund when an earlier renewal arrives late', async () => {
    const { user, subscription } = await createSubscriber();
    const renewal = { ...subscription };
    await sendNotification('REFUND', Object.assign(subscription, { status: STATUS.revoked }));

    await sendNotification('DID_RENEW', renewal);

    expect((await getMe(user)).isPro).toBe(false);
  });

  it('does not undo a refund when the response to an earlier store request arrives late', async () => {
    const { user, subscription } = await createSubscriber();
    const beforeResponse = () =>
      sendNotification(
        'REFUND',
        Object.assign(subscription, { status: STATUS.revoked, beforeResponse: undefined }),
      );

    await sendNotification('DID_RENEW', Object.assign(subscription, { beforeResponse }));

    expect((await getMe(user)).isPro).toBe(false);
  });

  it('is accepted without a transaction', async () => {
    expect((await sendNotification('TEST', undefined)).status).toBe(204);
  });

  it('is refused when another root signed it', async () => {
    const { subscription } = await createSubscriber();

    const response = await sendNotification('REFUND', subscription, await createSigner(await createRoot()));

    expect(response.status).toBe(400);
  });

  it('gets 503 while the store fails, so that it is sent again', async () => {
    const { subscription } = await createSubscriber();
    appStore.mock.interceptor = (_request, response) => void response.sendStatus(500);

    expect((await sendNotification('DID_RENEW', subscription)).status).toBe(503);
  });
});

describe('a renewal that is due and unreported', () => {
  it.each([
    [0.5, true],
    [1.5, false],
  ])('after %d days gives isPro %s', async (dayCount, expected) => {
    const { user } = await createSubscriber({ expiresDate: Date.now() - dayCount * DAY_MS });

    expect((await getMe(user)).isPro).toBe(expected);
  });

  it('leaves proUntil at the renewal date', async () => {
    const expiresDate = Date.now() - 0.5 * DAY_MS;

    const { user } = await createSubscriber({ expiresDate });

    expect((await getMe(user)).proUntil).toBe(new Date(expiresDate).toISOString());
  });

  it('is fetched by the hourly job', async () => {
    const { user, subscription } = await createSubscriber({ expiresDate: Date.now() - 2 * DAY_MS });
    subscription.expiresDate = Date.now() + 28 * DAY_MS;

    await refreshOverdueSubscriptionsJob.runJob(testServer.context, {});

    await expect.poll(() => getMe(user)).toMatchObject({ isPro: true });
  });
});
