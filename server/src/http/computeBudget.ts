import { MS_PER_MINUTE, MS_PER_SECOND } from '@tukki/transit';
import { LRUCache } from 'lru-cache';

import { ProblemError, RATE_LIMITED } from './problems';
import type { Clock } from '../common/clock';

const MAX_KEY_COUNT = 20_000;

/** Calls `compute` and charges its synchronous time to `key`, or throws `rate_limited`. */
type ComputeBudget = <T>(key: string, compute: () => T) => T;

/**
 * Limits how long one client blocks the event loop. That is a resource of one process, so the count
 * is in memory, and nothing is awaited between check and charge for parallel requests to exploit.
 */
export function createComputeBudget(clock: Clock, msPerMinute: number): ComputeBudget {
  const windows = new LRUCache<string, { endMs: number; usedMs: number }>({ max: MAX_KEY_COUNT });

  return (key, compute) => {
    const startMs = clock.getNowMs();
    let window = windows.get(key);
    if (!window || window.endMs <= startMs) {
      window = { endMs: startMs + MS_PER_MINUTE, usedMs: 0 };
      windows.set(key, window);
    }
    if (window.usedMs >= msPerMinute) {
      const retryAfterSeconds = Math.ceil((window.endMs - startMs) / MS_PER_SECOND);
      throw new ProblemError(RATE_LIMITED, { retryAfterSeconds });
    }
    try {
      return compute();
    } finally {
      window.usedMs += clock.getNowMs() - startMs;
    }
  };
}
