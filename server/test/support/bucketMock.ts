import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';
import { listenOnLoopback } from './loopback.js';

/** A loopback S3 bucket. While `failure` is set, it answers with that status and error code. */
export async function setUpBucketMock() {
  const objects = new Map<string, Buffer>();
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const sendError = ({ status, code }) =>
      response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    mock.lastAuthorization = request.headers.authorization;
    if (mock.failure) {
      sendError(mock.failure);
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
  const mock = {
    objects,
    failure: undefined as { status: number; code: string } | undefined,
    lastAuthorization: undefined as string | undefined,
    environment: {
      S3_BUCKET_URL: `http://${await listenOnLoopback(server)}/photos/`,
      S3_REGION: 'eu-central-1',
      S3_ACCESS_KEY_ID: 'test-key',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
  };
  beforeEach(() => {
    objects.clear();
    mock.failure = undefined;
  });
  afterAll(() => server.close().closeAllConnections());
  return mock;
}
