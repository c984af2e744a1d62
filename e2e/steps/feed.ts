import type { Page } from '@playwright/test';

import demo from '@/dev/network/demo.json';
import type { Feed } from '@/models/feed';

import type { TestApp } from '../harness/testApp';
import type { TestServer } from '../harness/testServer';

export async function fetchFeed(server: TestServer): Promise<Feed> {
  const token = await server.signIn(demo.logins.secondRider);
  return server.sendRequest('GET', '/feed', { token });
}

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
