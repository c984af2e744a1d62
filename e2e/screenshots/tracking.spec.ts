import { expect, test } from '../harness/fixtures';
import { getButton, pressButton, searchNetwork } from '../steps/controls';
import {
  openTrackSetup,
  refreshUntilVisible,
  reportApproach,
  returnHome,
  trackLine,
} from '../steps/tracking';

test('a live tracking, from its set-up to its end', async ({ app, page, server, capture }) => {
  const { t } = app;
  await app.open({ time: '10:00' });
  await reportApproach(server, 2100);
  await openTrackSetup(page, app, 'L2');
  await refreshUntilVisible(page, app, t('transit.live'));
  await capture('track-setup');
  await page.getByRole('button', { name: t('tracking.setup.changeStopSpoken') }).click();
  await capture('track-setup-stops');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('tracking.setup.start')).click();
  await server.setTime('10:02');
  await reportApproach(server, 2050);
  await expect(page.getByText(t('tracking.alert.server'))).toBeVisible();
  await refreshUntilVisible(page, app, /· .*\d+\ss/);
  await capture('track-live');

  await reportApproach(server, 1490);
  await expect(page.getByText(t('tracking.alert.sent'))).toBeVisible();
  await app.refresh();
  await capture('track-alert');
  await getButton(page, 'Dismiss notification').click();

  await server.setTime('10:08');
  await reportApproach(server, 0);
  await refreshUntilVisible(page, app, new RegExp(`^${t('tracking.hero.arriving')}$`));
  await capture('track-arriving');

  await server.setTime('10:09');
  await reportApproach(server, -300);
  await refreshUntilVisible(page, app, t('tracking.hero.departed'));
  await capture('track-departed');

  await app.setTime('10:20');
  await expect(page.getByText(t('tracking.ended.title'))).toBeVisible({ timeout: 60_000 });
  await capture('track-ended');
});

test('scheduled trackings and the limit', async ({ app, page, server, capture }) => {
  const { t } = app;
  await app.open({ time: '10:00' });
  await trackLine(page, app, 'L3');
  await expect(page.getByText(t('tracking.alert.server'))).toBeVisible();
  await capture('track-scheduled-notice');
  await app.setDevice({ isOnline: false });
  await page.getByText(t('tracking.alert.offline')).scrollIntoViewIfNeeded();
  await capture('track-offline');
  await app.setDevice({ isOnline: true });
  await returnHome(page, app);
  await reportApproach(server, 2300);
  for (const lineName of ['L2', 'L5']) {
    await trackLine(page, app, lineName);
    await returnHome(page, app);
  }
  await openTrackSetup(page, app, 'L1');
  await getButton(page, t('tracking.setup.start')).click();
  await expect(page.getByText(t('tracking.limit.title'))).toBeVisible();
  await capture('track-limit');

  await app.restart();
  await expect(page.getByRole('heading', { name: t('tracking.active') })).toBeVisible();
  await capture('home-trackings');
});

test('tracking without service, server or notifications', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open({ time: '23:00' });
  await openTrackSetup(page, app, 'L5');
  await expect(getButton(page, t('tracking.setup.start'))).toBeDisabled();
  await capture('track-setup-end-of-service');

  await app.setTime('05:00', '2026-11-04');
  await app.setDevice({ isOnline: false });
  await getButton(page, t('tracking.setup.start')).click();
  await expect(page.getByText(t('tracking.local.message'))).toBeVisible();
  await capture('track-local');

  await page.evaluate(() =>
    tukkiDev.services.notifications.store.setState({ permission: 'blocked' }),
  );
  await app.setDevice({ isOnline: true, locationAccess: 'denied' });
  await refreshUntilVisible(page, app, t('tracking.notificationsOff.message'));
  await expect(page.getByText(t('tracking.local.message'))).toBeHidden();
  await capture('track-notifications-off');
});

test('the set-up from a stop, and for a shuttle that is too soon or gone', async ({
  app,
  page,
  capture,
}) => {
  const { t } = app;
  await app.open({ time: '10:27' });
  await searchNetwork(page, app, app.locale === 'fr' ? 'Entrée principale' : 'Main Gate');
  await pressButton(page, /^Village (Main Gate|Entrée principale)/);
  await getButton(page, t('lines.alertMe')).click();
  await expect(page.getByText(t('tracking.setup.chooseDirection'))).toBeVisible();
  await capture('track-setup-directions');
  await pressButton(
    page,
    t('transit.spoken.direction', { name: 'L3', headsign: 'Corniche Ouest' }),
  );
  await expect(getButton(page, t('tracking.setup.start'))).toBeEnabled();
  await capture('track-setup-from-stop');

  await app.restart();
  await openTrackSetup(page, app, 'L5');
  await app.setTime('10:27');
  await capture('track-setup-too-soon');

  await getButton(page, t('tracking.setup.takeLater', { time: '11:30' })).click();
  await app.setTime('11:35');
  await expect(page.getByText(t('tracking.setup.departed'))).toBeVisible();
  await capture('track-setup-departed');
});
