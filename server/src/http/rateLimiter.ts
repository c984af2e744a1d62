import { MS_PER_SECOND } from '@tukki/transit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ProblemError, RATE_LIMITED } from './problems';

export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

/** Both methods throw the `rate_limited` problem once `key` has used up its window. */
export interface RateLimiter {
  consume: (key: string) => Promise<void>;
  /** Does not count as a request. */
  assertAvailable: (key: string) => Promise<void>;
}

function createRateLimitedError({ msBeforeNext }: RateLimiterRes): ProblemError {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / MS_PER_SECOND));
  return new ProblemError(RATE_LIMITED, { retryAfterSeconds });
}

/** The counters are in PostgreSQL, so all processes share them. */
export function createRateLimiter(pool: pg.Pool, name: string, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });

  return {
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (reason) {
        throw reason instanceof RateLimiterRes ? createRateLimitedError(reason) : reason;
      }
    },
    async assertAvailable(key) {
      const usage = await limiter.get(key);
      if (usage?.remainingPoints === 0) throw createRateLimitedError(usage);
    },
  };
}
