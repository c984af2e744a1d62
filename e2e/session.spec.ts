import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import demo from '@/dev/network/demo.json';

import { expect, test } from './harness/fixtures';
import { pressButton, submitAccreditationNumber } from './steps/controls';

const getLineRow = (page: Page) => page.getByRole('button', { name: /^Line L1,/ });
const getStaleBanner = (page: Page) => page.getByText(/^Last updated 10:0\d$/);

test.beforeEach(async ({ app, page }) => {
  await app.open({ time: '10:02' });
  await getLineRow(page).waitFor();
});

test('an unchanged feed is a 304 on the next launch', async ({ app, page }) => {
  const response = page.waitForResponse(/\/feed$/);

  await app.restart();

  expect((await response).status()).toBe(304);
});

test('a server that never answers leaves the cache on screen', async ({ app, page }) => {
  await app.interceptRequests('/feed', 'pending');

  await app.restart();

  await expect(getLineRow(page)).toBeVisible();
  await expect(getStaleBanner(page)).toBeVisible();
});

test("a captive portal's page leaves the cache on screen", async ({ app, page, server }) => {
  await page.route(`${server.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
  );

  await app.restart();

  await expect(getLineRow(page)).toBeVisible();
  await expect(getStaleBanner(page)).toBeVisible();
});

test('an expired session leads to Sign-in, and the favourites stay', async ({ app, page }) => {
  await pressButton(page, 'Add line L2 to favourites');

  await app.setTime('10:00', '2026-12-04');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await submitAccreditationNumber(page, app, demo.logins.secondRider);

  await expect(page.getByRole('button', { name: 'Remove line L2 from favourites' })).toBeVisible();
});

test('a revoked accreditation leads to Sign-in', async ({ app, page, server }, testInfo) => {
  const filePath = testInfo.outputPath('revoked.csv');
  await writeFile(filePath, `accreditation_number\n${demo.logins.rider}\n`);

  await server.runCli('revoke-accreditations', filePath);

  await expect(async () => {
    await app.refresh();
    await expect(page.getByText('Your session has ended.')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a sign-out made offline reaches the server with the connection', async ({ app, page }) => {
  await app.setDevice({ isOnline: false });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Sign out,/);
  await pressButton(page, /^Sign out$/);
  await page.getByRole('heading', { name: 'Choose your language' }).waitFor();
  await app.restart();
  const response = page.waitForResponse(/\/auth\/session$/);

  await app.setDevice({ isOnline: true });

  expect((await response).status()).toBe(204);
});
