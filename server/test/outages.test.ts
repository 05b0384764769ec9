import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { startMockAppStore } from './billing/mockAppStore.js';
import { startMockGooglePlay } from './billing/mockGooglePlay.js';
import { setUpBucketMock } from './support/bucketMock.js';
import { createMedia, createPlace, createUser } from './support/factories.js';
import { setUpFaultProxy } from './support/faultProxy.js';
import { uploadImage } from './support/images.js';
import { setUpLibreTranslateMock } from './support/libreTranslateMock.js';
import { createClient, queryRows, setUpTestServer, smtpMock } from './support/testServer.js';

// A loaded machine can exceed this without a fault, so a request that must succeed is polled.
const TIMEOUT_MS = '1500';

const bucket = await setUpBucketMock();
const appStore = await startMockAppStore();
const googlePlay = await startMockGooglePlay();
const proxies = {
  smtp: await setUpFaultProxy(smtpMock.url),
  translator: await setUpFaultProxy((await setUpLibreTranslateMock()).url),
  bucket: await setUpFaultProxy(bucket.environment.S3_BUCKET_URL),
  appStore: await setUpFaultProxy(appStore.environment.APPLE_API_URL),
  googlePlay: await setUpFaultProxy(googlePlay.environment.GOOGLE_API_URL),
};

setUpTestServer({
  ...bucket.environment,
  ...appStore.environment,
  ...googlePlay.environment,
  SMTP_URL: proxies.smtp.url,
  TRANSLATION_URL: proxies.translator.url,
  S3_BUCKET_URL: proxies.bucket.url,
  APPLE_API_URL: proxies.appStore.url,
  GOOGLE_API_URL: proxies.googlePlay.url,
  TRANSLATION_TIMEOUT_MS: TIMEOUT_MS,
  S3_TIMEOUT_MS: TIMEOUT_MS,
  STORE_TIMEOUT_MS: TIMEOUT_MS,
});

const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };

function requestCode() {
  return createClient().post('/auth/code').send({ email: 'ada@vestige.test' });
}

/** Expects `duringFault` while `proxy` has `fault`, and `afterFault` once that has ended. */
async function expectRecovery({ proxy, fault, sendRequest, duringFault = UNAVAILABLE, afterFault }) {
  proxy.setFault(fault);
  expect(await sendRequest()).toMatchObject(duringFault);

  proxy.setFault(undefined);
  await expect.poll(async () => sendRequest()).toMatchObject(afterFault);
}

describe.each(['down', 'slow'])('a dependency that is %s', fault => {
  it('makes sign-in unavailable until SMTP recovers', async () => {
    await expectRecovery({
      proxy: proxies.smtp,
      fault,
      sendRequest: requestCode,
      afterFault: { status: 204 },
    });
  });

  it('leaves a text untranslated until the translator recovers', async () => {
    const place = await createPlace({ description: 'A mine.' });
    async function sendRequest() {
      // Skips the delay before a failed translation is tried again.
      await queryRows(sql`UPDATE translation SET lease_expires_at = '2000-01-01'`);
      return createClient().get('/translations').query({ sourceId: place.id, targetLang: 'fr' });
    }

    await expectRecovery({
      proxy: proxies.translator,
      fault,
      sendRequest,
      duringFault: { status: 200, body: { text: 'A mine.', isTranslated: false } },
      afterFault: { body: { text: '[fr] A mine.', isTranslated: true } },
    });
  });

  it('makes uploads unavailable until the bucket recovers', async () => {
    const user = await createUser();

    const sendRequest = () => uploadImage(user);

    await expectRecovery({ proxy: proxies.bucket, fault, sendRequest, afterFault: { status: 200 } });
  });

  it('makes downloads unavailable until the bucket recovers', async () => {
    const { id } = await createMedia((await createUser()).id);
    bucket.objects.set(`/photos/${id}-display.jpg`, Buffer.from('image'));

    const sendRequest = () => createClient().get(`/media/${id}-display.jpg`);

    await expectRecovery({ proxy: proxies.bucket, fault, sendRequest, afterFault: { status: 200 } });
  });

  it.each([
    ['the App Store', proxies.appStore, appStore.createSubscription, appStore.sendReceipt],
    ['Google Play', proxies.googlePlay, googlePlay.createPurchase, googlePlay.sendReceipt],
  ])('makes a purchase unavailable until %s recovers', async (_store, proxy, createPurchase, sendReceipt) => {
    const user = await createUser();
    const purchase = createPurchase(user);

    const sendRequest = () => sendReceipt(user, purchase);

    await expectRecovery({ proxy, fault, sendRequest, afterFault: { body: { isPro: true } } });
  });
});

describe('an SMTP outage', () => {
  it('does not use up the codes of an address', async () => {
    proxies.smtp.setFault('down');
    await Promise.all([requestCode(), requestCode(), requestCode()]);
    proxies.smtp.setFault(undefined);

    expect((await requestCode()).status).toBe(204);
  });

  it('is explained on the account deletion page', async () => {
    proxies.smtp.setFault('down');

    const response = await createClient()
      .post('/account/delete/code')
      .type('form')
      .send({ email: 'ada@vestige.test' });

    expect(response).toMatchObject({
      status: 503,
      text: expect.stringContaining('The email could not be sent'),
    });
  });
});
