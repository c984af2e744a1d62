import { defineConfig } from '@playwright/test';

import { baseConfig } from './harness/baseConfig';
import type { HarnessOptions } from './harness/fixtures';

export default defineConfig<HarnessOptions>(baseConfig, {
  testDir: 'screenshots',
  use: { deviceScaleFactor: 2, shouldSaveScreenshots: true },
  projects: [
    { name: 'en', use: { locale: 'en' } },
    { name: 'fr', use: { locale: 'fr' } },
    // French has the longer texts.
    {
      name: 'fr-large',
      use: { locale: 'fr', viewport: { width: 320, height: 693 }, fontScale: 2 },
    },
  ],
});
