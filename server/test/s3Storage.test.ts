import { describe, expect, it } from 'vitest';
import { createMediaStorage } from '../src/adapters/createMediaStorage.js';
import { setUpBucketMock } from './support/bucketMock.js';
import { createUser } from './support/factories.js';
import { downloadFile, uploadImage } from './support/images.js';
import { setUpTestServer, testServer } from './support/testServer.js';

const bucket = await setUpBucketMock();

setUpTestServer(bucket.environment);

describe('S3 media storage', () => {
  it('serves an upload from the bucket', async () => {
    const { body } = await uploadImage(await createUser());

    const response = await downloadFile(body.url);

    expect(response.body).toEqual(bucket.objects.get(`/photos/${body.id}-display.jpg`));
  });

  it('signs requests with the configured key and region', async () => {
    await testServer.context.mediaStorage.readFile('a.jpg');

    expect(bucket.lastAuthorization).toMatch(
      /^AWS4-HMAC-SHA256 Credential=test-key\/\d{8}\/eu-central-1\/s3\//,
    );
  });

  it('deletes an object', async () => {
    bucket.objects.set('/photos/a.jpg', Buffer.from('a'));

    await testServer.context.mediaStorage.deleteFile('a.jpg');

    expect(bucket.objects.size).toBe(0);
  });

  it('returns null for a missing key', async () => {
    expect(await testServer.context.mediaStorage.readFile('a.jpg')).toBeNull();
  });

  it.each([
    { status: 500, code: 'InternalError' },
    { status: 403, code: 'AccessDenied' },
    { status: 404, code: 'NoSuchBucket' },
  ])('answers unavailable to an upload and a download on $code', async failure => {
    const user = await createUser();
    const { url } = (await uploadImage(user)).body;
    bucket.failure = failure;

    const responses = [await uploadImage(user), await downloadFile(url)];

    expect(responses.map(response => response.body.error.code)).toEqual(['unavailable', 'unavailable']);
  });

  it('refuses incomplete settings', () => {
    const config = { ...testServer.context.config, S3_SECRET_ACCESS_KEY: undefined };

    expect(() => createMediaStorage(config)).toThrow('S3_SECRET_ACCESS_KEY');
  });
});
