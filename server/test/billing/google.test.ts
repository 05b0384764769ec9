import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { startMockGooglePlay } from './mockGooglePlay.js';
import { getMe, getSubscription, getTimestamp, MONTHLY } from './mockStore.js';

const googlePlay = await startMockGooglePlay();
const { createPurchase, sendNotification, sendReceipt } = googlePlay;
setUpTestServer({ ...googlePlay.environment, STORE_TIMEOUT_MS: '30000' });

async function createSubscriber() {
  const user = await createUser();
  const purchase = createPurchase(user);
  await sendReceipt(user, purchase);
  return { user, purchase };
}

describe('a Google Play purchase token', () => {
  it('grants Pro', async () => {
    const { user } = await createSubscriber();

    expect((await getMe(user)).isPro).toBe(true);
  });

  it('is acknowledged', async () => {
    const { purchase } = await createSubscriber();

    expect(purchase.isAcknowledged).toBe(true);
  });

  it('is acknowledged later when the first attempt fails', async () => {
    googlePlay.mock.interceptor = (request, response, next) => {
      if (!request.path.endsWith(':acknowledge')) {
        return next();
      }
      googlePlay.mock.interceptor = undefined;
      response.sendStatus(500);
    };

    const { purchase } = await createSubscriber();

    await expect.poll(() => purchase.isAcknowledged).toBe(true);
  });

  it('is refused and stays unacknowledged while its payment is pending', async () => {
    const user = await createUser();
    const purchase = createPurchase(user, { state: 'PENDING' });

    const { status } = await sendReceipt(user, purchase);

    expect([status, purchase.isAcknowledged]).toEqual([400, false]);
  });

  it.each(['unknown-token', '..', 'a/b?c'])('%s is refused', async token => {
    const { body } = await sendReceipt(await createUser(), { token });

    expect(body.error).toMatchObject({ code: 'validation', fields: { receipt: expect.any(String) } });
  });

  it('gives conflict to another account', async () => {
    const { purchase } = await createSubscriber();

    expect((await sendReceipt(await createUser(), purchase)).body.error.code).toBe('conflict');
  });

  it('gives unavailable when the response is not a subscription', async () => {
    const user = await createUser();
    googlePlay.mock.interceptor = (_request, response) => void response.send('<html>');

    expect((await sendReceipt(user, createPurchase(user))).body.error.code).toBe('unavailable');
  });
});

describe('a Google Play notification', () => {
  it.each([
    ['ACTIVE', 730, 'renewing', true],
    ['CANCELED', 5, 'ending', true],
    ['CANCELED', -1, 'ended', false],
    ['IN_GRACE_PERIOD', 5, 'grace', true],
    ['ON_HOLD', -1, 'onHold', false],
    ['PAUSED', 5, 'onHold', false],
    ['EXPIRED', -1, 'ended', false],
  ])('for %s, expiring in %d days, gives status %s and isPro %s', async (state, dayCount, status, isPro) => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(Object.assign(purchase, { state, expiryTime: getTimestamp(dayCount) }));

    expect([(await getSubscription(user)).status, (await getMe(user)).isPro]).toEqual([status, isPro]);
  });

  it('ends Pro for a voided purchase', async () => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(Object.assign(purchase, { state: 'EXPIRED' }), {
      type: 'voidedPurchaseNotification',
    });

    expect((await getMe(user)).isPro).toBe(false);
  });

  it('acknowledges a purchase that the app never sent', async () => {
    const purchase = createPurchase(await createUser());

    await sendNotification(purchase);

    expect(purchase.isAcknowledged).toBe(true);
  });

  it('leaves a purchase without an owner unacknowledged', async () => {
    const purchase = createPurchase(undefined);

    const { status } = await sendNotification(purchase);

    expect([status, purchase.isAcknowledged]).toEqual([204, false]);
  });

  it('is refused with the wrong token', async () => {
    const { purchase } = await createSubscriber();

    expect((await sendNotification(purchase, { token: 'wrong' })).body.error.fields).toHaveProperty('token');
  });
});

describe('a plan change', () => {
  function createMonthlyPurchase(user, { token }) {
    return createPurchase(user, {
      productId: MONTHLY,
      expiryTime: getTimestamp(30),
      linkedPurchaseToken: token,
    });
  }

  it('ends the linked subscription, and inherits its owner', async () => {
    const { user, purchase } = await createSubscriber();

    await sendNotification(createMonthlyPurchase(undefined, purchase));

    expect(await getSubscription(user)).toMatchObject({ period: 'monthly' });
  });

  it('ends the linked subscription when that is recorded second', async () => {
    const user = await createUser();
    const yearlyPurchase = createPurchase(user);
    await sendReceipt(user, createMonthlyPurchase(user, yearlyPurchase));

    await sendReceipt(user, yearlyPurchase);

    expect(await getSubscription(user)).toMatchObject({ period: 'monthly' });
  });
});
