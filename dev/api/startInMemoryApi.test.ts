import { startTestApi } from '../testing/startTestApi';

it('fails each request while it is unreachable', async () => {
  const api = await startTestApi();
  api.isReachable = false;

  await expect(fetch(`${api.url}/me`)).rejects.toThrow('fetch failed');
});

it('exceeds the timeout of a client while it is stalled', async () => {
  const api = await startTestApi();
  api.isStalled = true;

  await expect(fetch(`${api.url}/me`, { signal: AbortSignal.timeout(100) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
