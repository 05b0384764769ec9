import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createMediaStorage } from '../src/adapters/createMediaStorage.js';
import { createUser } from './support/factories.js';
import { downloadFile, uploadImage } from './support/images.js';
import { setUpTestServer, testServer } from './support/testServer.js';

const objects = new Map<string, Buffer>();
let authorization: string | undefined;
let failure: { status: number; code: string } | 'timeout' | undefined;

const bucketServer = createServer(async (request, response) => {
  const body = await buffer(request);
  const sendError = ({ status, code }) =>
    response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  authorization = request.headers.authorization;
  if (failure === 'timeout') {
    return;
  }
  if (failure) {
    sendError(failure);
  } else if (request.method === 'PUT') {
    objects.set(request.url, body);
    response.end();
  } else if (request.method === 'DELETE') {
    objects.delete(request.url);
    response.writeHead(204).end();
  } else if (objects.has(request.url)) {
    response.end(objects.get(request.url));
  } else {
    sendError({ status: 404, code: 'NoSuchKey' });
  }
});

setUpTestServer(async () => {
  await once(bucketServer.listen(0, '127.0.0.1'), 'listening');
  return {
    environment: {
      S3_BUCKET_URL: `http://127.0.0.1:${bucketServer.address().port}/photos/`,
      S3_REGION: 'eu-central-1',
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
  };
});

beforeEach(() => {
  objects.clear();
  failure = undefined;
});

afterAll(() => bucketServer.close().closeAllConnections());

describe('S3 media storage', () => {
  it('serves an upload from the bucket', async () => {
    const { body } = await uploadImage(await createUser());

    const response = await downloadFile(body.url);

    expect(response.body).toEqual(objects.get(`/photos/${body.id}-display.jpg`));
  });

  it('signs requests with the configured key and region', async () => {
    await testServer.context.mediaStorage.readFile('a.jpg');

    expect(authorization).toMatch(/^AWS4-HMAC-SHA256 Credential=test-key\/\d{8}\/eu-central-1\/s3\//);
  });

  it('deletes an object', async () => {
    objects.set('/photos/a.jpg', Buffer.from('a'));

    await testServer.context.mediaStorage.deleteFile('a.jpg');

    expect(objects.size).toBe(0);
  });

  it('returns null for a missing key', async () => {
    expect(await testServer.context.mediaStorage.readFile('a.jpg')).toBeNull();
  });

  it.each([
    { status: 500, code: 'InternalError' },
    { status: 403, code: 'AccessDenied' },
    { status: 404, code: 'NoSuchBucket' },
  ])('answers unavailable to an upload and a download on $code', async bucketFailure => {
    const user = await createUser();
    const { url } = (await uploadImage(user)).body;
    failure = bucketFailure;

    const responses = [await uploadImage(user), await downloadFile(url)];

    expect(responses.map(response => response.body.error.code)).toEqual(['unavailable', 'unavailable']);
  });

  it('times out when the bucket does not answer', async () => {
    const storage = createMediaStorage({ ...testServer.context.config, S3_TIMEOUT_MS: 50 });
    failure = 'timeout';

    await expect(storage.readFile('a.jpg')).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('refuses incomplete settings', () => {
    const config = { ...testServer.context.config, S3_SECRET_ACCESS_KEY: undefined };

    expect(() => createMediaStorage(config)).toThrow('S3_SECRET_ACCESS_KEY');
  });
});
