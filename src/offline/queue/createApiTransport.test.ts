import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createTestApp } from '../../../dev/testing/startStore';
import { UPLOAD_TIMEOUT_MS } from '../photos/uploadPhoto';
import { createApiTransport } from './createApiTransport';

const photo = { path: 'photos/mill.jpg', mimeType: 'image/jpeg', takenYear: 2020 };

async function uploadPhoto(
  respond: (request: Request) => Promise<Response>,
  path = photo.path,
): Promise<string> {
  const { services, store } = await createTestApp({
    services: createFakeServices({ apiUrl: 'http://api.test' }),
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(request => respond(request as Request));
  await services.files.writeText(photo.path, 'pixels');
  const transport = createApiTransport(store.dispatch, services.files);
  return transport.uploadPhoto(
    { ...photo, path },
    { idempotencyKey: 'key', signal: new AbortController().signal },
  );
}

afterEach(() => jest.useRealTimers());

it.each([
  [400, 'validation', 'refused'],
  [401, 'unauthorized', 'unauthorized'],
  [429, 'rate_limited', 'temporary'],
  [500, 'internal', 'temporary'],
  [503, 'unavailable', 'noResponse'],
])('classifies status %d with code %s as %s', async (status, code, kind) => {
  const upload = uploadPhoto(async () => Response.json({ error: { code, message: code } }, { status }));

  await expect(upload).rejects.toMatchObject({ kind });
});

it('classifies a refused mediaId as expired media', async () => {
  const error = { code: 'validation', message: 'expired', fields: { 'photos.0.mediaId': 'has expired' } };

  await expect(uploadPhoto(async () => Response.json({ error }, { status: 400 }))).rejects.toMatchObject({
    kind: 'expiredMedia',
  });
});

it('refuses a photo whose file is missing', async () => {
  await expect(uploadPhoto(async () => Response.json({}), 'photos/missing.jpg')).rejects.toMatchObject({
    kind: 'refused',
    failure: { code: 'missing_file', photoPath: 'photos/missing.jpg' },
  });
});

it('times out a stalled upload', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const upload = uploadPhoto(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        jest.advanceTimersByTime(UPLOAD_TIMEOUT_MS);
      }),
  );

  await expect(upload).rejects.toMatchObject({ kind: 'noResponse', failure: { code: 'timeout' } });
});
