import type { RateLimit } from '../../src/http/rateLimiter.js';
import { testServer } from './testServer.js';

export async function exhaustLimit(limit: RateLimit, subject: string) {
  for (let count = 0; count < limit.maxCount; count += 1) {
    await testServer.context.rateLimiter.consumeLimit(limit, subject);
  }
}
