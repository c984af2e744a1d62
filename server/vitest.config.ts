import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: 'src/testing/globalSetup.ts',
    // Far from UTC, so that a conversion through local time fails a test.
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
