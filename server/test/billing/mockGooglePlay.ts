import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';
import { createClient } from '../support/testServer.js';
import { getTimestamp, startMockStore, YEARLY } from './mockStore.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.vestige/purchases';
const ACCESS_TOKEN = 'test-access-token';
const NOTIFICATION_TOKEN = 'test-notification-token';
const CLIENT_EMAIL = 'billing@vestige.test';

function toResource({ state, productId, expiryTime, userId, isAcknowledged, linkedPurchaseToken }) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken,
    externalAccountIdentifiers: userId && { obfuscatedExternalAccountId: userId },
    lineItems: [
      { productId, expiryTime, autoRenewingPlan: state === 'CANCELED' ? {} : { autoRenewEnabled: true } },
    ],
  };
}

export async function startMockGooglePlay() {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map();

  const mock = await startMockStore(
    Router()
      .post('/token', urlencoded(), async (request, response) => {
        await jwtVerify(request.body.assertion, keys.publicKey, {
          issuer: CLIENT_EMAIL,
          audience: `${mock.url}/token`,
        });
        response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
      })
      .use((request, response, next) =>
        request.headers.authorization === `Bearer ${ACCESS_TOKEN}` ? next() : void response.sendStatus(401),
      )
      .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
        const purchase = purchases.get(request.params.token);
        response.status(purchase ? 200 : 400).json(purchase ? toResource(purchase) : {});
      })
      .post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`, (request, response) => {
        purchases.get(request.params.token).isAcknowledged = true;
        response.status(204).end();
      }),
  );
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${mock.url}/token`,
  };

  return {
    mock,
    environment: {
      GOOGLE_SERVICE_ACCOUNT_PATH: await mock.writeSettingFile(
        'account.json',
        JSON.stringify(serviceAccount),
      ),
      GOOGLE_NOTIFICATION_TOKEN: NOTIFICATION_TOKEN,
      GOOGLE_API_URL: mock.url,
    },

    /** The result is the store's own state: assigning to it changes what the store reports. */
    createPurchase(user, fields = {}) {
      const purchase = {
        token: randomUUID(),
        state: 'ACTIVE',
        productId: YEARLY,
        expiryTime: getTimestamp(365),
        userId: user?.id,
        isAcknowledged: false,
        ...fields,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },

    sendReceipt(user, { token }) {
      return createClient(user).post('/me/purchases').send({ store: 'google', receipt: token });
    },

    sendNotification(purchase, { type = 'subscriptionNotification', token = NOTIFICATION_TOKEN } = {}) {
      const notification = { packageName: 'app.vestige', [type]: { purchaseToken: purchase.token } };
      const data = Buffer.from(JSON.stringify(notification)).toString('base64');
      return createClient()
        .post('/billing/google/notifications')
        .query({ token })
        .send({ message: { data, messageId: randomUUID() } });
    },
  };
}
