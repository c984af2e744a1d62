import { test } from '../harness/fixtures';
import { reportBus } from '../steps/buses';
import { goBack, pressButton } from '../steps/controls';
import { createTripSearch } from '../steps/tripSearch';

test('departure search', async ({ app, page, server, capture }) => {
  const { t } = app;
  const search = createTripSearch(page, app);
  await app.open({ time: '10:02' });
  await search.openTab();
  await search.openPicker('from');
  await capture('departure-picker');
  await page.getByRole('searchbox').fill('zzzz');
  await capture('departure-picker-empty');
  await pressButton(page, t('common.close'));

  await reportBus(server, 'L2-out', 600);
  await search.chooseEndpoint('to', 'Dakar Arena');
  await capture('departure-results');
  await search.results.first().click();
  await capture('trip-direct');
  await goBack(page, app);

  await page.getByRole('radio', { name: t('departure.modes.arrive_by') }).click();
  await capture('departure-time-picker');
  await search.chooseHour(14);
  await search.chooseEndpoint('to', 'Corniche');
  await capture('departure-arrive-by');

  await pressButton(page, t('departure.newSearch'));
  await capture('departure-start');
});

test('trip with a change', async ({ app, page, capture }) => {
  const search = createTripSearch(page, app);
  await app.open({ time: '10:02' });
  await search.openTab();
  await search.chooseEndpoint('to', 'Independence');
  await search.results.first().scrollIntoViewIfNeeded();
  await capture('departure-change');

  await search.results.first().click();
  await capture('trip-change');
  await page.getByText(app.t('departure.trip.getOff')).last().scrollIntoViewIfNeeded();
  await capture('trip-change-end');

  await app.setTime('10:45');
  await page.getByText(app.t('departure.trip.departed')).scrollIntoViewIfNeeded();
  await capture('trip-departed');

  await app.setTime('10:00', '2026-11-06');
  await page.getByText(app.t('departure.trip.removed')).waitFor();
  await capture('trip-removed');
});

test('departure without a result', async ({ app, page, capture }) => {
  const { t } = app;
  const search = createTripSearch(page, app);
  await app.open({ time: '22:40', device: { locationAccess: 'denied' } });
  await search.openTab();
  await search.chooseEndpoint('to', 'Saly Beach');
  await capture('departure-no-position');

  await search.chooseEndpoint('from', 'Main Gate');
  await page.getByText(t('departure.noMatchToday')).scrollIntoViewIfNeeded();
  await capture('departure-no-match');

  await search.chooseEndpoint('from', 'Independence');
  await page.getByText(t('departure.noConnection')).scrollIntoViewIfNeeded();
  await capture('departure-no-connection');
});

test('departure without the server', async ({ app, page, capture }) => {
  const search = createTripSearch(page, app);
  await app.open();
  await search.openTab();
  await search.chooseEndpoint('to', 'Corniche');
  await app.interceptRequests('/', 500);
  await app.refresh();
  await page.getByText(app.t('departure.revalidationFailed')).scrollIntoViewIfNeeded();
  await capture('departure-revalidation-failed');

  await app.setDevice({ isOnline: false });
  await capture('departure-offline');
});
