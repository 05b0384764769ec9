import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createStores } from '../../src/adapters/stores/createStores.js';
import { createUser } from '../support/factories.js';
import { createClient, queryRows, setUpTestServer, testServer } from '../support/testServer.js';
import { createRoot, createSigner } from './appleSigner.js';
import { startMockAppStore, STATUS } from './mockAppStore.js';
import { DAY_MS, getMe, getSubscription, YEARLY } from './mockStore.js';

const appStore = await startMockAppStore();
const { createSubscription, sendReceipt } = appStore;
setUpTestServer({ ...appStore.environment, STORE_TIMEOUT_MS: '30000' });

function createAppleStore(settings) {
  return createStores({ ...testServer.context.config, ...settings }).apple;
}

describe('an App Store receipt', () => {
  it('grants Pro', async () => {
    const user = await createUser();

    const { body } = await sendReceipt(user, createSubscription(user));

    expect(body).toMatchObject({ id: user.id, isPro: true, anonymousProToken: expect.any(String) });
  });

  it('gives the plan, the store and the renewal date', async () => {
    const user = await createUser();

    await sendReceipt(user, createSubscription(user, { expiresDate: Date.parse('2099-01-10') }));

    expect(await getSubscription(user)).toEqual({
      store: 'apple',
      planId: YEARLY,
      period: 'yearly',
      status: 'renewing',
      periodEndsAt: '2099-01-10T00:00:00.000Z',
    });
  });

  it('sets proUntil to 1 June when subscriptions end on 1 June and 1 March', async () => {
    const user = await createUser();

    for (const date of ['2099-06-01', '2099-03-01']) {
      await sendReceipt(
        user,
        createSubscription(user, { expiresDate: Date.parse(date), autoRenewStatus: 0 }),
      );
    }

    expect((await getMe(user)).proUntil).toBe('2099-06-01T00:00:00.000Z');
  });

  it('is recorded once when it is sent concurrently', async () => {
    const user = await createUser();
    const subscription = createSubscription(user);

    const responses = await Promise.all([1, 2, 3].map(() => sendReceipt(user, subscription)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
    expect(await queryRows(sql`SELECT FROM subscription`)).toHaveLength(1);
  });

  it('grants nothing when it is replayed after a refund', async () => {
    const user = await createUser();
    const subscription = createSubscription(user);
    const originalTransaction = { ...subscription };
    Object.assign(subscription, { status: STATUS.revoked, revocationDate: Date.now() - DAY_MS });

    expect((await sendReceipt(user, originalTransaction)).body.isPro).toBe(false);
  });

  it.each([
    ['another app', { bundleId: 'app.other' }],
    ['another product', { productId: 'app.vestige.tip' }],
    ['the sandbox', { environment: 'Sandbox' }],
    ['Xcode', { environment: 'Xcode' }],
    ['a date outside the validity of its certificate', { signedDate: Date.now() + 800 * DAY_MS }],
  ])('is refused for %s', async (_name, fields) => {
    const user = await createUser();

    const { body } = await sendReceipt(user, createSubscription(user, fields));

    expect(body.error).toMatchObject({ code: 'validation', fields: { receipt: expect.any(String) } });
  });

  it.each([
    ['another root', async () => createSigner(await createRoot())],
    ['a signer that is not for receipts', () => createSigner(appStore.root, { extensionId: '1.2.3.4' })],
    ['an issuer that is not an authority', () => createSigner(appStore.root, { isIssuerAuthority: false })],
  ])('is refused when its chain has %s', async (_name, createOtherSigner) => {
    const user = await createUser();

    const { body } = await sendReceipt(user, createSubscription(user), await createOtherSigner());

    expect(body.error.fields.receipt).toContain('x5c');
  });

  it('is refused when its payload does not match the signature', async () => {
    const user = await createUser();
    const [header, , signature] = (await appStore.signClaims({})).split('.');
    const [, payload] = (await appStore.signClaims(createSubscription(user))).split('.');

    const { body } = await sendReceipt(user, {}, async () => `${header}.${payload}.${signature}`);

    expect(body.error.fields.receipt).toContain('signature');
  });
});

describe('account binding', () => {
  it("answers conflict for another account's purchase", async () => {
    const subscription = createSubscription(await createUser());

    expect((await sendReceipt(await createUser(), subscription)).body.error.code).toBe('conflict');
  });

  it('gives a purchase made outside the app to only one of two concurrent claimants', async () => {
    const users = [await createUser(), await createUser()];
    const subscription = createSubscription(undefined);

    const responses = await Promise.all(users.map(user => sendReceipt(user, subscription)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('lets a new account restore the purchase of a deleted one', async () => {
    const deletedUser = await createUser();
    const subscription = createSubscription(deletedUser);
    await sendReceipt(deletedUser, subscription);
    await queryRows(sql`DELETE FROM app_user WHERE id = ${deletedUser.id}`);

    expect((await sendReceipt(await createUser(), subscription)).body.isPro).toBe(true);
  });

  it('moves a subscription to the account that paid for it last', async () => {
    const [firstUser, secondUser] = [await createUser(), await createUser()];
    const subscription = createSubscription(firstUser);
    await sendReceipt(firstUser, subscription);
    subscription.appAccountToken = secondUser.id;

    await sendReceipt(secondUser, subscription);

    expect([(await getMe(firstUser)).isPro, (await getMe(secondUser)).isPro]).toEqual([false, true]);
  });
});

describe('a failing App Store', () => {
  it.each([401, 429, 500])('gives unavailable when it answers %d', async status => {
    const user = await createUser();
    appStore.mock.interceptor = (_request, response) => void response.sendStatus(status);

    expect((await sendReceipt(user, createSubscription(user))).body.error.code).toBe('unavailable');
  });
});

describe('settings', () => {
  it('finds a sandbox subscription when APPLE_ENVIRONMENT is both', async () => {
    const { originalTransactionId } = createSubscription(undefined, { environment: 'Sandbox' });

    const subscription = await createAppleStore({ APPLE_ENVIRONMENT: 'both' }).getSubscription(
      originalTransactionId,
    );

    expect(subscription).toMatchObject({ status: 'renewing' });
  });

  it('names a missing setting at start', () => {
    expect(() => createAppleStore({ APPLE_KEY_ID: undefined })).toThrow('APPLE_KEY_ID');
  });

  it('refuses the receipts of a store without settings', async () => {
    const client = createClient(await createUser());

    const { body } = await client.post('/me/purchases').send({ store: 'google', receipt: 'token' });

    expect(body.error).toMatchObject({ code: 'validation', fields: { store: expect.any(String) } });
  });
});
