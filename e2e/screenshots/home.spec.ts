import { expect, test } from '../harness/fixtures';
import { reportBus } from '../steps/buses';
import { goBack, pressButton, scrollToHeading, searchNetwork } from '../steps/controls';

const SALY_HINTERLAND = { lat: 14.55, lon: -16.85 };

test('home', async ({ app, server, page, capture }) => {
  await app.open({ time: '10:02' });
  await expect(page.getByText(app.t('home.hintTitle'))).toBeVisible();
  await capture('home-no-favourites');

  await searchNetwork(page, app, '');
  for (const name of ['L5', 'L2']) {
    await page.getByRole('searchbox').fill(name);
    await pressButton(page, app.t('lines.favourite.add', { name }));
  }
  await server.setTime('10:02');
  await reportBus(server, 'L2-out', 540);
  await goBack(page, app);
  await app.refresh();
  await expect(page.getByText(app.t('transit.live')).first()).toBeVisible();
  await scrollToHeading(page, app.t('home.title'));
  await capture('home');

  await app.setDevice({ position: SALY_HINTERLAND });
  await capture('home-far');

  await app.setDevice({ locationAccess: 'denied' });
  await app.setTime('23:10');
  await expect(page.getByText(app.t('map.location.enable'))).toBeVisible();
  await capture('home-no-location-end-of-service');

  await page.evaluate(() => {
    tukkiDev.services.location.requestPermission = () => Promise.reject(new Error('test failure'));
  });
  await pressButton(page, app.t('map.location.enable'));
  await expect(page.getByText(app.t('common.actionFailed'))).toBeVisible();
  await capture('failed-action');
  await pressButton(page, app.t('common.close'));

  await app.setDevice({ isOnline: false, locationAccess: 'blocked' });
  await pressButton(page, app.t('common.retry'));
  await expect(page.getByText(app.t('common.stillOffline'))).toBeVisible();
  await capture('home-offline');
});

test('home without a feed', async ({ app, page, capture }) => {
  await app.interceptRequests('/feed', 'pending');
  await app.open();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');

  await app.interceptRequests('/feed', 500);
  await app.restart();
  await expect(page.getByText(app.t('common.errorTitle'))).toBeVisible();
  await capture('home-error');

  await app.setDevice({ isOnline: false });
  await expect(page.getByText(app.t('common.offlineTitle'))).toBeVisible();
  await capture('home-offline-no-cache');
});
