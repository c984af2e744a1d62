import { expect, test } from './harness/fixtures';
import { createTripSearch } from './steps/tripSearch';

test('acceptance check 7: Departure search', async ({ app, page }) => {
  const search = createTripSearch(page, app);
  const expectedTimes = [/10:08 – 10:17/, /10:28 – 10:37/];
  await app.open({ time: '08:00' });
  await search.openTab();

  await search.chooseEndpoint('from', 'Village Main Gate');
  await search.chooseEndpoint('to', 'Dakar Arena');
  await search.openTimePicker();
  await search.chooseHour(10);

  await expect(search.results).toContainText(expectedTimes);
  await search.results.first().click();
  await page.getByRole('button', { name: 'Dakar Arena, 10:17, Get off here' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Departure', selected: true })).toBeVisible();
  await expect(search.results).toContainText(expectedTimes);
});

test('acceptance check 12: Error handling', async ({ app, page }) => {
  const search = createTripSearch(page, app);
  const message = page.getByText('We couldn’t check the latest times.');
  await app.open();
  await search.openTab();
  await page.getByRole('button', { name: /^From, Village Main Gate/ }).waitFor();
  const restoreServer = await app.interceptRequests('/', 500);

  await search.chooseEndpoint('to', 'Dakar Arena');

  await expect(message).toBeVisible();
  await expect(search.results.first()).toContainText('Scheduled');
  await restoreServer();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(message).toBeHidden();
});

test('a result leads to the tracking of that trip', async ({ app, page }) => {
  const search = createTripSearch(page, app);
  await app.open();
  await search.openTab();
  await search.chooseEndpoint('to', 'Saly Beach');
  await search.results.filter({ hasText: '11:30 – 12:20' }).click();

  await page.getByRole('button', { name: 'Track this L5' }).click();

  await expect(page.getByRole('button', { name: 'Start tracking' })).toBeVisible();
  await expect(page.getByText('11:30', { exact: true }).last()).toBeVisible();
});
