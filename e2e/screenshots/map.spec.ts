import type { Page } from '@playwright/test';

import { test } from '../harness/fixtures';
import type { TestApp } from '../harness/testApp';

const BUSES = [
  { vehicleId: 'bus-1', lineId: 'L2', directionId: 'L2-out', lat: 14.73797, lon: -17.19537 },
  { vehicleId: 'bus-2', lineId: 'L1', directionId: 'L1-out', lat: 14.73206, lon: -17.19461 },
  { vehicleId: 'bus-3', lineId: 'L3', directionId: 'L3-in', lat: 14.7597, lon: -17.34206 },
  { vehicleId: 'bus-4', lineId: 'L8', directionId: 'L8-out', lat: 14.72665, lon: -17.13863 },
];
const SAINT_LOUIS = { lat: 16.03, lon: -16.49 };

function openTab(page: Page, { t }: TestApp) {
  return page.getByRole('tab', { name: t('common.tabs.Map') }).click();
}

test('map with a position', async ({ app, page, server, capture }) => {
  const { t } = app;
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const filterLine = (name: string) => page.getByRole('radio', { name: `${name},` }).click();
  await app.open({ time: '10:05' });
  await openTab(page, app);
  await server.postPositions(BUSES);
  await app.refresh();
  await page.getByText(t('transit.live'), { exact: true }).last().waitFor();
  await capture('map');

  await pressButton(t('map.showMore'));
  await capture('map-expanded');
  await pressButton(t('map.showFewer'));

  await pressButton(t('map.list.open'));
  await capture('map-list-stops');
  await page.getByRole('radio', { name: t('map.list.buses') }).click();
  await capture('map-list-buses');
  await pressButton(t('common.close'));

  await filterLine('L2');
  await capture('map-line');
  await filterLine('L5');
  await capture('map-line-scheduled');
});

test('map without a usable position', async ({ app, page, server, capture }) => {
  await app.open({ device: { locationAccess: 'denied' } });
  await openTab(page, app);
  await server.postPositions(BUSES);
  await app.refresh();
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
  await openTab(page, app);
  await app.interceptRequests('/vehicles', 500);
  await app.refresh();
  await page.getByText(app.t('map.liveFailed')).waitFor();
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
    await openTab(page, app);
    await capture(`map-${state}`);
    await page.getByRole('tab', { name: app.t('common.tabs.Departure') }).click();
    await capture(`departure-${state}`);
  });
}
