import type { Page } from '@playwright/test';
import { formatDateTime } from '@tukki/transit';

import { expect, test } from './harness/fixtures';
import type { TestApp } from './harness/testApp';
import type { TestServer } from './harness/testServer';
import { getButton } from './steps/controls';
import { openTrackSetup, reportApproach, returnHome, trackLine } from './steps/tracking';

const UPDATE_INTERVAL_MS = 30_000;
const SERVER_OWNED_TEXT = 'Works with the app closed';

function getAlertTitles(page: Page) {
  return page.evaluate(() =>
    tukkiDev.services.notifications.store.getState().history.map(({ title }) => title),
  );
}

/** Moves the server's clock to its next live activity update. */
function advanceClock(app: TestApp, server: TestServer) {
  return app.setTime(formatDateTime(server.getNowMs() + UPDATE_INTERVAL_MS).slice(11, 19));
}

/** Returns the `aps` of each push that the server has sent to `token`. */
async function getPushes(server: TestServer, token: string) {
  const pushes = await server.sendRequest('GET', `/dev/pushes?token=${token}&after=0`);
  return pushes.map(({ payload }: { payload: { aps: object } }) => payload.aps);
}

test.describe('acceptance check 8: Live tracking', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await app.open({ time: '10:00', device: { isPanelVisible: true } });
    await reportApproach(server, 2100);
    await trackLine(page, app, 'L2');
    await expect(page.getByText(SERVER_OWNED_TEXT)).toBeVisible();
  });

  test('the alert fires once when the ETA hits 5', async ({ app, page, server }) => {
    await reportApproach(server, 1490);
    await expect(page.getByRole('button', { name: /^L2 arrives in 5 min/ })).toBeVisible();
    await reportApproach(server, 1190);
    await advanceClock(app, server);

    await page.getByRole('button', { name: 'Lock screen' }).click();
    await expect(getButton(page, 'L2, 4, min, Live')).toBeVisible();
    expect(await getAlertTitles(page)).toEqual(['L2 arrives in 5 min']);
  });

  test('the alert and the live activity arrive with the app closed', async ({ page, server }) => {
    const { deviceToken, activityToken } = await page.evaluate(() => ({
      deviceToken: tukkiDev.services.notifications.store.getState().pushDevice!.pushToken,
      activityToken: tukkiDev.services.liveActivity.store.getState().activities[0]!.token,
    }));
    await page.close();

    await reportApproach(server, 1490);

    await expect
      .poll(() => getPushes(server, deviceToken))
      .toMatchObject([{ alert: { title: 'L2 arrives in 5 min' } }]);
    await expect
      .poll(async () =>
        JSON.parse((await getPushes(server, activityToken)).at(-1)['content-state'].props),
      )
      .toMatchObject({ countdownValue: '5', countdownUnit: 'min', sourceLabel: 'Live' });
  });
});

test('acceptance check 9: Non-geolocated line', async ({ app, page }) => {
  await app.open({ time: '10:00' });

  await trackLine(page, app, 'L5');

  await expect(
    page.getByRole('group', {
      name: /^Line L5 to Saly Ouest, Village Main Gate, in \d+ minutes, scheduled$/,
    }),
  ).toContainText('Scheduled');
});

test('nothing is sent before the rider confirms the direction and the stop', async ({
  app,
  page,
}) => {
  await app.open();
  await openTrackSetup(page, app, 'L2');
  await page.getByRole('radio', { name: 'Line L2 to Village' }).click();
  await page.getByRole('button', { name: /^Change stop/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Dakar Arena/ })
    .click();
  expect(app.requestLines).not.toContain('POST /trackings');

  const requestPromise = page.waitForRequest(
    (request) => request.url().endsWith('/trackings') && request.method() === 'POST',
  );
  await getButton(page, 'Start tracking').dblclick();

  expect((await requestPromise).postDataJSON()).toMatchObject({
    directionId: 'L2-in',
    stopId: 'S5',
  });
});

test('a tracking survives a restart and opens from Home', async ({ app, page }) => {
  await app.open();
  await trackLine(page, app, 'L5');

  await app.restart();
  await page.getByRole('button', { name: /^Tracking, Line L5/ }).click();

  await expect(page.getByText(SERVER_OWNED_TEXT)).toBeVisible();
});

test('a tracking runs locally while the server fails, until it takes over', async ({
  app,
  page,
}) => {
  await app.open();
  const restoreRequests = await app.interceptRequests('/trackings', 500);
  await trackLine(page, app, 'L5');
  await expect(page.getByText('Set on this phone for 10:25')).toBeVisible();

  await restoreRequests();

  await expect(page.getByText(SERVER_OWNED_TEXT)).toBeVisible({ timeout: 60_000 });
});

test('a fourth tracking lists the three, and Stop makes room for it', async ({ app, page }) => {
  await app.open();
  for (const lineName of ['L1', 'L2', 'L3']) {
    await trackLine(page, app, lineName);
    await returnHome(page, app);
  }
  await openTrackSetup(page, app, 'L5');
  await getButton(page, 'Start tracking').click();
  await expect(page.getByRole('button', { name: /^Stop tracking/ })).toHaveCount(3);

  await page.getByRole('button', { name: /^Stop tracking Line L2/ }).click();

  await expect(page.getByRole('heading', { name: 'To Saly Ouest' })).toBeVisible();
  await expect(page.getByText(SERVER_OWNED_TEXT)).toBeVisible();
});

test.describe('with the fleet simulator', () => {
  test.use({ hasSimulator: true });

  test('tracking a simulated bus ends in an alert that opens Track', async ({
    app,
    page,
    server,
  }) => {
    await app.open({ time: '10:00' });
    await trackLine(page, app, 'L2');
    await expect(page.getByText(SERVER_OWNED_TEXT)).toBeVisible();
    await returnHome(page, app);
    const alert = page.getByRole('button', { name: /^L2 arrives in/ });

    await expect(async () => {
      await advanceClock(app, server);
      await expect(alert).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 120_000 });
    await alert.click();

    await expect(page.getByText('Alert sent')).toBeVisible();
  });
});
