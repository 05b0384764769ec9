import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';
import { CODES_PER_CLIENT } from '../src/modules/auth/auth.service.js';
import { createUser } from './support/factories.js';
import { exhaustLimit } from './support/rateLimits.js';
import { createClient, setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect((await createClient().get('/unknown')).body.error.code).toBe('not_found');
  });

  it('answers malformed JSON with validation', async () => {
    const response = await createClient().post('/auth/code').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'validation' } } });
  });

  it('answers an oversized body with 413', async () => {
    const response = await createClient()
      .post('/auth/code')
      .send({ email: 'a'.repeat(300_000) });

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'validation' } } });
  });

  it('names a cursor that the server did not issue', async () => {
    const response = await createClient(await createUser()).get('/me/submissions?cursor=abc');

    expect(Object.keys(response.body.error.fields)).toEqual(['cursor']);
  });

  it('refuses an empty numeric parameter', async () => {
    const response = await createClient().get('/places/duplicates?lat=&lng=13');

    expect(Object.keys(response.body.error.fields)).toEqual(['lat']);
  });
});

describe('rate limits', () => {
  async function requestCodeOverLimit(headers = {}) {
    await exhaustLimit(CODES_PER_CLIENT, '127.0.0.1');
    return createClient().post('/auth/code').set(headers).send({ email: 'ada@vestige.test' });
  }

  it('gives the rest of the window as Retry-After', async () => {
    const { headers } = await requestCodeOverLimit();

    expect(Number(headers['retry-after'])).toSatisfy(
      seconds => Number.isInteger(seconds) && seconds > 0 && seconds <= CODES_PER_CLIENT.windowSeconds,
    );
  });

  it('ignores X-Forwarded-For without TRUSTED_PROXY_COUNT', async () => {
    expect((await requestCodeOverLimit({ 'X-Forwarded-For': '203.0.113.8' })).status).toBe(429);
  });
});

describe('request log', () => {
  it('holds the route, and neither the query nor the token', async () => {
    const user = await createUser();

    await createClient(user).get('/places/duplicates?lat=52.391&lng=13.061');

    await expect.poll(() => testServer.logLines.join()).toContain('/places/duplicates');
    expect(testServer.logLines.join()).not.toMatch(new RegExp(`52\\.391|13\\.061|${user.token}`));
  });
});

describe('parseConfig', () => {
  it('names every missing setting', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*TOKEN_SECRET/);
  });
});
