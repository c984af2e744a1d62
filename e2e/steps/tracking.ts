import { expect, type Page } from '@playwright/test';

import { reportBus } from './buses';
import { getButton, goBack, openLine } from './controls';
import type { TestApp } from '../harness/testApp';
import type { TestServer } from '../harness/testServer';

/** The distance of Village Main Gate along L2-out. */
const STOP_DISTANCE_METERS = 2337;

/** Reports a bus of L2 `meters` before Village Main Gate; a negative value is past it. */
export function reportApproach(server: TestServer, meters: number) {
  return reportBus(server, 'L2-out', STOP_DISTANCE_METERS - meters);
}

/** Goes from Home through Line Detail to "Track this line". */
export async function openTrackSetup(page: Page, app: TestApp, lineName: string) {
  await openLine(page, app, lineName);
  await getButton(page, app.t('lines.trackLine')).click();
  await expect(page.getByRole('heading', { name: app.t('tracking.setup.title') })).toBeVisible();
}

export async function trackLine(page: Page, app: TestApp, lineName: string) {
  await openTrackSetup(page, app, lineName);
  await getButton(page, app.t('tracking.setup.start')).click();
  await expect(getButton(page, app.t('tracking.stop'))).toBeVisible();
}

/** Goes from Track back to Home, leaving the tracking running. */
export async function returnHome(page: Page, app: TestApp) {
  await getButton(page, app.t('common.close')).click();
  await goBack(page, app);
  await goBack(page, app);
}

/** Polls positions until `text` shows; the server serves a position a moment after accepting it. */
export async function refreshUntilVisible(page: Page, app: TestApp, text: string | RegExp) {
  await expect(async () => {
    await app.refresh();
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({
      timeout: 1000,
    });
  }).toPass({ timeout: 30_000 });
}
