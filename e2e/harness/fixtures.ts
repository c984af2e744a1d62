import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';

import { findAccessibilityViolations } from './accessibility';
import { SCREENSHOT_DIRECTORY } from './paths';
import { createTestApp, type TestApp } from './testApp';
import { startTestServer, type TestServer } from './testServer';
import { createTemporaryDatabase } from '../../server/src/testing/postgres';

export { expect };

export interface HarnessOptions {
  /** Runs the fleet simulator. Without it, the only buses are those that the test reports. */
  hasSimulator: boolean;
  fontScale: number | null;
  shouldSaveScreenshots: boolean;
}

interface HarnessFixtures {
  /** The test's own server process, on its own copy of the seeded database. */
  server: TestServer;
  app: TestApp;
  /** Checks the screen with axe, in light and dark, and saves it as `name` when capturing. */
  capture: (name: string) => Promise<void>;
}

/** Longer than a sheet's fade, so that axe reads final colours. */
const TRANSITION_DURATION_MS = 350;

async function applyColourScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

export const test = baseTest.extend<HarnessOptions & HarnessFixtures>({
  hasSimulator: [false, { option: true }],
  fontScale: [null, { option: true }],
  shouldSaveScreenshots: [false, { option: true }],

  async server({ hasSimulator }, provide, testInfo) {
    const database = await createTemporaryDatabase(process.env.E2E_TEMPLATE_DATABASE);
    try {
      const server = await startTestServer(database.url, hasSimulator);
      await provide(server);
      await server.stop();
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server.log', { body: server.logLines.join('\n') });
      }
    } finally {
      await database.drop();
    }
  },

  async app({ page, server, locale, fontScale }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(
      createTestApp(page, server, { locale: locale === 'fr' ? 'fr' : 'en', fontScale }),
    );
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  async capture({ page, shouldSaveScreenshots }, provide, testInfo) {
    await provide(async (name) => {
      await page.mouse.move(0, 0);
      for (const colourScheme of ['dark', 'light'] as const) {
        await applyColourScheme(page, colourScheme);
        const variant = `${testInfo.project.name}-${colourScheme}`;
        if (shouldSaveScreenshots) {
          await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
        }
        expect.soft(await findAccessibilityViolations(page), `${variant}/${name}`).toEqual([]);
      }
    });
  },
});
