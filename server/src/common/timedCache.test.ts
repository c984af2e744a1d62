import { expect, it } from 'vitest';

import { createTimedCache } from './timedCache';
import { createTestClock } from '../testing/testApp';

function createCache() {
  const clock = createTestClock();
  return { clock, cache: createTimedCache({ clock, maxAgeMs: 1000, maxEntryCount: 10 }) };
}

it.each([
  [999, 'first'],
  [1000, 'second'],
  [-1000, 'second'],
])('after the clock moves by %i ms returns the %s value', async (durationMs, expected) => {
  const { clock, cache } = createCache();
  await cache.get('key', async () => 'first');

  clock.advance(durationMs);

  expect(await cache.get('key', async () => 'second')).toBe(expected);
});

it('shares a pending load between callers', async () => {
  const { cache } = createCache();

  const values = await Promise.all(['first', 'second'].map((v) => cache.get('key', async () => v)));

  expect(values).toEqual(['first', 'first']);
});

it('loads again after a rejection', async () => {
  const { cache } = createCache();
  await expect(cache.get('key', () => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect(await cache.get('key', async () => 'second')).toBe('second');
});
