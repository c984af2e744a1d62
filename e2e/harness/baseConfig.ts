import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { getLaunchOptions } from './chromium';
import type { HarnessOptions } from './fixtures';
import { ROOT_DIRECTORY } from './paths';

export const baseConfig: PlaywrightTestConfig<HarnessOptions> = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // Far from the event's time zone, so that a dependency on local time fails the tests.
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
};
