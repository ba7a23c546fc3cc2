import { Refusal } from '@retail-merchant/core';
import { memoize } from '@retail-merchant/core/collections';
import { countOf } from '@retail-merchant/core/text';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/database';

export interface RateLimit {
  name: string;
  attempts: number;
  perMinutes: number;
}

/** Call these outside any transaction: on PostgreSQL they take a connection of their own. */
export interface RateLimits {
  /** Counts one attempt, and refuses it if it is past the limit. */
  attempt(limit: RateLimit, key: string): Promise<void>;
  forget(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimits(enabled: boolean, database: Database): RateLimits {
  const limiterFor = memoize((limit: RateLimit) => {
    const options = { keyPrefix: limit.name, points: limit.attempts, duration: limit.perMinutes * 60 };
    return database.createLimiter?.(options) ?? new RateLimiterMemory(options);
  });
  return {
    async attempt(limit, key) {
      if (!enabled) return;
      try {
        await limiterFor(limit).consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const wait = countOf(Math.ceil(outcome.msBeforeNext / 60_000), 'minute');
        throw new Refusal(429, 'TOO_MANY_ATTEMPTS', `Too many attempts. Try again in ${wait}.`);
      }
    },
    async forget(limit, key) {
      if (enabled) await limiterFor(limit).delete(key);
    },
  };
}
