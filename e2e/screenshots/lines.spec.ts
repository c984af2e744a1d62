import { expect, test } from '../harness/fixtures';
import { reportBus } from '../steps/buses';
import { goBack, openLine, pressButton, scrollToHeading, searchNetwork } from '../steps/controls';
import { replaceFeed } from '../steps/feed';

test('lines and stops', async ({ app, page, capture }) => {
  await app.open({ time: '10:02' });
  await searchNetwork(page, app, '');
  await capture('lines');

  await page.getByRole('searchbox').fill('arena');
  await capture('lines-search');

  await page.getByRole('searchbox').fill('zzzzzz');
  await expect(page.getByText(app.t('lines.noMatchTitle'))).toBeVisible();
  await capture('lines-no-match');
});

test('line and stop detail', async ({ app, server, page, capture }) => {
  await app.open();
  await openLine(page, app, 'L2');
  await server.setTime('10:04');
  await reportBus(server, 'L2-out', 540);
  await app.refresh();
  await expect(page.getByText(app.t('transit.busOnItsWay'))).toBeVisible();
  await capture('line-detail');
  await scrollToHeading(page, app.t('lines.stops'));
  await capture('line-detail-stops');

  await page
    .getByRole('button', { name: /^Village (Main Gate|Entrée principale)/ })
    .last()
    .click();
  await expect(page.getByRole('button', { name: app.t('lines.alertMe') })).toBeVisible();
  await capture('stop-detail');

  await app.setTime('21:45');
  await app.setDevice({ isOnline: false });
  await capture('stop-detail-offline-last-shuttle');

  await goBack(page, app);
  await scrollToHeading(page, app.t('lines.departures'));
  await capture('line-detail-departures');
});

test('line detail of a loop, with a notice, and after the end of service', async ({
  app,
  page,
  capture,
}) => {
  await app.open({ time: '23:30' });
  for (const [name, state] of [
    ['L7', 'loop'],
    ['L3', 'notice'],
    ['L5', 'end-of-service'],
  ] as const) {
    await openLine(page, app, name);
    await capture(`line-detail-${state}`);
    await goBack(page, app);
    await goBack(page, app);
  }
});

test('a line that has left the feed', async ({ app, page, capture }) => {
  await app.open();
  await openLine(page, app, 'L2');

  await replaceFeed(page, app, { lines: [], stops: [], serviceDays: [], notices: [] });
  await expect(page.getByText(app.t('transit.removed.line'))).toBeVisible();
  await capture('line-removed');

  await pressButton(page, app.t('common.goBack'));
  await goBack(page, app);
  await capture('home-no-timetable');
});

test('a stop without departures, and one that has left the feed', async ({
  app,
  page,
  capture,
}) => {
  await app.open();
  await pressButton(page, app.t('home.nearestStop'));

  await replaceFeed(page, app, { lines: [], serviceDays: [] });
  await expect(page.getByText(app.t('lines.noPickupTitle'))).toBeVisible();
  await capture('stop-detail-no-pickup');

  await replaceFeed(page, app, { lines: [], stops: [], serviceDays: [] });
  await expect(page.getByText(app.t('transit.removed.stop'))).toBeVisible();
  await capture('stop-removed');
});
