import { generateKeyPairSync, randomInt } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { createClient } from '../support/testServer.js';
import { createRoot, createSigner } from './appleSigner.js';
import { DAY_MS, startMockStore, YEARLY } from './mockStore.js';

export const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

export async function startMockAppStore() {
  const root = await createRoot();
  const signClaims = await createSigner(root);
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();

  const mock = await startMockStore(
    Router().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
      const token = request.headers.authorization.replace('Bearer ', '');
      await jwtVerify(token, apiKeys.publicKey, { issuer: 'test-issuer', audience: 'appstoreconnect-v1' });
      const subscription = subscriptions.get(request.params.id);
      if (subscription?.environment !== request.params.environment) {
        response.status(404).json({ errorCode: 4040010 });
        return;
      }
      const { status, autoRenewStatus, gracePeriodExpiresDate, beforeResponse, ...transaction } =
        subscription;
      const entry = {
        originalTransactionId: request.params.id,
        status,
        signedTransactionInfo: await signClaims(transaction),
        signedRenewalInfo: await signClaims({ autoRenewStatus, gracePeriodExpiresDate }),
      };
      await beforeResponse?.();
      response.json({ data: [{ lastTransactions: [entry] }] });
    }),
  );

  return {
    mock,
    root,
    signClaims,
    environment: {
      APPLE_ISSUER_ID: 'test-issuer',
      APPLE_KEY_ID: 'test-key',
      APPLE_PRIVATE_KEY_PATH: await mock.writeSettingFile(
        'key.p8',
        apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ),
      APPLE_ROOT_CERTIFICATE_PATH: await mock.writeSettingFile(
        'root.cer',
        Buffer.from(root.certificate.rawData),
      ),
      APPLE_API_URL: `${mock.url}/Production`,
      APPLE_SANDBOX_API_URL: `${mock.url}/Sandbox`,
    },

    /** The result is the store's own state: assigning to it changes what the store reports. */
    createSubscription(user, fields = {}) {
      const subscription = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: 'app.vestige',
        environment: 'Production',
        productId: YEARLY,
        appAccountToken: user?.id,
        expiresDate: Date.now() + 365 * DAY_MS,
        status: STATUS.active,
        autoRenewStatus: 1,
        ...fields,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },

    async sendReceipt(user, transaction, sign = signClaims) {
      return createClient(user)
        .post('/me/purchases')
        .send({ store: 'apple', receipt: await sign(transaction) });
    },

    async sendNotification(notificationType, transaction, sign = signClaims) {
      const data = { signedTransactionInfo: transaction && (await sign(transaction)) };
      return createClient()
        .post('/billing/apple/notifications')
        .send({ signedPayload: await sign({ notificationType, data }) });
    },
  };
}
