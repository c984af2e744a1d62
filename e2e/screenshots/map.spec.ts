import type { Page } from '@playwright/test';

import { expect, test } from '../harness/fixtures';
import type { TestApp } from '../harness/testApp';
import type { TestServer } from '../harness/testServer';
import { reportBus } from '../steps/buses';
import { openTab, pressButton } from '../steps/controls';

const SAINT_LOUIS = { lat: 16.03, lon: -16.49 };

/** The server caches positions briefly, so the app polls until it shows a bus. */
async function showBuses(page: Page, app: TestApp, server: TestServer) {
  await reportBus(server, 'L2-out', 1900);
  await reportBus(server, 'L1-out', 330);
  await reportBus(server, 'L4-out', 14_000);
  await reportBus(server, 'L8-out', 9000);
  await expect(async () => {
    await app.refresh();
    const name = app.t('map.bus', { direction: '' });
    await expect(page.getByLabel(name).first()).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test('map with a position', async ({ app, page, server, capture }) => {
  const { t } = app;
  const filterLine = (name: string) => page.getByRole('radio', { name: `${name},` }).click();
  await app.open({ time: '10:02' });
  await openTab(page, app, 'Map');
  await showBuses(page, app, server);
  await capture('map');

  await pressButton(page, t('map.expand'));
  await capture('map-expanded');
  await pressButton(page, t('map.collapse'));

  await pressButton(page, t('map.list.open'));
  await capture('map-list-stops');
  await page.getByRole('radio', { name: t('map.list.buses') }).click();
  await capture('map-list-buses');
  await pressButton(page, t('common.close'));

  await filterLine('L2');
  await capture('map-line');
  await filterLine('L5');
  await capture('map-line-scheduled');
});

test('map without a usable position', async ({ app, page, server, capture }) => {
  await app.open({ device: { locationAccess: 'denied' } });
  await openTab(page, app, 'Map');
  await showBuses(page, app, server);
  await capture('map-location-denied');

  await app.setDevice({ locationAccess: 'blocked' });
  await page.getByText(app.t('map.location.blocked')).waitFor();
  await capture('map-location-blocked');

  await app.setDevice({ locationAccess: 'granted', position: SAINT_LOUIS });
  await page.getByText(app.t('map.nearestStop')).last().waitFor();
  await capture('map-far');
});

test('map without fresh data', async ({ app, page, capture }) => {
  await app.open();
  await openTab(page, app, 'Map');
  await app.interceptRequests('/vehicles', 500);
  await app.refresh();
  await page.getByText(app.t('transit.liveFailed')).last().waitFor();
  await capture('map-live-failed');

  await app.setDevice({ isOnline: false });
  await capture('map-offline');
});

for (const [state, status] of [
  ['loading', 'pending'],
  ['error', 500],
] as const) {
  test(`map and departure without a feed: ${state}`, async ({ app, page, capture }) => {
    await app.interceptRequests('/feed', status);
    await app.open();
    await openTab(page, app, 'Map');
    await capture(`map-${state}`);
    await openTab(page, app, 'Departure');
    await capture(`departure-${state}`);
  });
}
