import { defineConfig } from '@playwright/test';

import { baseConfig } from './harness/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'acceptance', testIgnore: 'screenshots/**' },
    // Reaches every screen and state, and checks each with axe.
    { name: 'accessibility', testDir: 'screenshots' },
  ],
});
