import type { Page, Request } from '@playwright/test';

import { expect, test } from './harness/fixtures';
import type { TestApp } from './harness/testApp';
import type { TestServer } from './harness/testServer';
import { goBack, openLine, pressButton } from './steps/controls';
import { createTripSearch } from './steps/tripSearch';

const BESIDE_SALY_BEACH = { lat: 14.4402, lon: -17.0131 };

/** Uses every screen that reads the position, and returns the distinct requests, in full. */
async function recordRequests(page: Page, app: TestApp, server: TestServer, nearestStop: string) {
  const requests = new Set<string>();
  const recordRequest = (request: Request) => {
    if (!request.url().startsWith(server.url)) return;
    const parts = [request.method(), request.url(), request.headers(), request.postData()];
    requests.add(JSON.stringify(parts));
  };
  const search = createTripSearch(page, app);
  const waitForButton = (name: string) => page.getByRole('button', { name }).first().waitFor();

  page.on('request', recordRequest);
  await app.restart();
  await waitForButton(nearestStop);
  await openLine(page, app, 'L2');
  await waitForButton('Track this line');
  await app.refresh();
  await goBack(page, app);
  await goBack(page, app);

  await page.getByRole('tab', { name: 'Map' }).click();
  await waitForButton(`Nearest stop, ${nearestStop}`);
  await app.refresh();

  await search.openTab();
  await waitForButton(`From, ${nearestStop}`);
  await search.chooseEndpoint('to', 'Dakar Arena');
  await app.refresh();

  await page.getByRole('tab', { name: 'Assistant' }).click();
  const answer = page.waitForResponse(/\/assistant$/);
  await pressButton(page, 'Next departure');
  await answer;

  page.off('request', recordRequest);
  return [...requests].sort();
}

test('the app sends identical requests from two positions', async ({ app, page, server }) => {
  await app.open();
  await pressButton(page, 'Add line L2 to favourites');
  await app.refresh();
  const villageRequests = await recordRequests(page, app, server, 'Village Main Gate');

  await app.setDevice({ position: BESIDE_SALY_BEACH });
  const salyRequests = await recordRequests(page, app, server, 'Saly Beach West');

  expect(villageRequests.join()).toContain('/vehicles');
  expect(salyRequests).toEqual(villageRequests);
});
