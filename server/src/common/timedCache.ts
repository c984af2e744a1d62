import { LRUCache } from 'lru-cache';

import type { Clock } from './clock';

interface TimedCacheOptions {
  clock: Clock;
  maxAgeMs: number;
  maxEntryCount: number;
}

export interface TimedCache<T> {
  /** Concurrent callers share one `loadValue` call. A rejection is not cached. */
  get: (key: string, loadValue: () => Promise<T>) => Promise<T>;
  delete: (key: string) => void;
}

export function createTimedCache<T>(options: TimedCacheOptions): TimedCache<T> {
  const { clock, maxAgeMs, maxEntryCount } = options;
  const entries = new LRUCache<string, { value: Promise<T>; loadedAtMs: number }>({
    max: maxEntryCount,
  });

  return {
    get(key, loadValue) {
      const nowMs = clock.getNowMs();
      const entry = entries.get(key);
      // The absolute value also expires entries when the clock is set back.
      if (entry && Math.abs(nowMs - entry.loadedAtMs) < maxAgeMs) return entry.value;

      const value = loadValue();
      entries.set(key, { value, loadedAtMs: nowMs });
      value.catch(() => entries.delete(key));
      return value;
    },
    delete: (key) => void entries.delete(key),
  };
}
