import type { Page } from '@playwright/test';

import type { Feed } from '@/models/feed';

import type { TestApp } from '../harness/testApp';

/** Replaces fields of the feed on its way to the app, and has the app fetch it again. */
export async function replaceFeed(page: Page, app: TestApp, changes: Partial<Feed>) {
  await page.route('**/feed', async (route) => {
    // Without If-None-Match the server always sends a body.
    const { authorization = '' } = route.request().headers();
    const response = await route.fetch({ headers: { authorization } });
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await app.refresh();
}
