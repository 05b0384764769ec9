import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../utils/tokens.js';
import { ApiError } from './apiError.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `subject`, also if the caller's transaction rolls back. Throws `rate_limited`. */
  consumeLimit(limit: RateLimit, subject: string): Promise<void>;
  refundLimit(limit: RateLimit, subject: string): Promise<void>;
}

/** `pool` must not be the request pool: transactions that wait for the limiter could exhaust it. */
export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const createStore = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limit',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });

  return {
    async consumeLimit(limit, subject) {
      try {
        await createStore(limit).consume(hashToken(subject));
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          const message = `${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} seconds`;
          const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
          throw new ApiError('rate_limited', message, { retryAfterSeconds });
        }
        throw error;
      }
    },
    async refundLimit(limit, subject) {
      await createStore(limit).reward(hashToken(subject));
    },
  };
}
