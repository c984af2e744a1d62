import { test } from '../harness/fixtures';
import { createTripSearch } from '../steps/tripSearch';

const L2_BUS = { vehicleId: 'bus-1', lineId: 'L2', directionId: 'L2-out' };

test('departure search', async ({ app, page, server, capture }) => {
  const { t } = app;
  const search = createTripSearch(page, app);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open({ time: '10:02' });
  await search.openTab();
  await search.openPicker('from');
  await capture('departure-picker');
  await page.getByRole('searchbox').fill('zzzz');
  await capture('departure-picker-empty');
  await pressButton(t('common.close'));

  await server.postPositions([{ ...L2_BUS, lat: 14.7421, lon: -17.1865 }]);
  await search.chooseEndpoint('to', 'Dakar Arena');
  await capture('departure-results');
  await search.results.first().click();
  await capture('trip-direct');
  await pressButton(t('common.back'));

  await page.getByRole('radio', { name: t('departure.modes.arrive_by') }).click();
  await capture('departure-time-picker');
  await search.chooseHour(14);
  await search.chooseEndpoint('to', 'Corniche');
  await capture('departure-arrive-by');

  await pressButton(t('departure.newSearch'));
  await capture('departure-start');
});

test('trip with a change', async ({ app, page, capture }) => {
  const search = createTripSearch(page, app);
  await app.open({ time: '10:02' });
  await search.openTab();
  await search.chooseEndpoint('to', 'Independence');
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
