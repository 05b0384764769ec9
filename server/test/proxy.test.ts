import { describe, expect, it } from 'vitest';
import { CODES_PER_CLIENT } from '../src/modules/auth/auth.service.js';
import { exhaustLimit } from './support/rateLimits.js';
import { createClient, setUpTestServer } from './support/testServer.js';

setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

const LIMITED_ADDRESS = '203.0.113.7';

describe('rate limits behind a proxy', () => {
  it.each([
    ['the limited client', LIMITED_ADDRESS, 429],
    ['the limited client with a forged first entry', `198.51.100.1, ${LIMITED_ADDRESS}`, 429],
    ['another client of the same proxy', '203.0.113.8', 204],
  ])('answers %s (%s) with %i', async (_client, forwardedFor, expectedStatus) => {
    await exhaustLimit(CODES_PER_CLIENT, LIMITED_ADDRESS);

    const response = await createClient()
      .post('/auth/code')
      .set('X-Forwarded-For', forwardedFor)
      .send({ email: 'ada@vestige.test' });

    expect(response.status).toBe(expectedStatus);
  });
});
