import type { Feed } from '@/models/feed';

import { test } from '../harness/fixtures';
import { reportBus } from '../steps/buses';
import { goBack, pressButton } from '../steps/controls';
import { fetchFeed, replaceFeed } from '../steps/feed';
import { refreshUntilVisible } from '../steps/tracking';
import { createTripSearch } from '../steps/tripSearch';

/** The demo network has no change on foot, so this gives L6 its own stop 200 m from Iba Mar Diop. */
function addWalkingChange({ lines, stops }: Feed): Partial<Feed> {
  const name = 'Médina';
  const stop = { id: 'S31', name_fr: name, name_en: name, lat: 14.6815, lon: -17.4466 };
  for (const direction of lines.find(({ id }) => id === 'L6')!.directions) {
    direction.stopIds = direction.stopIds.map((stopId) => (stopId === 'S18' ? stop.id : stopId));
  }
  return { lines, stops: [...stops, { ...stop, venueId: null }] };
}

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

  await search.chooseEndpoint('to', 'Main Gate');
  await page.getByText(t('departure.sameEndpoint')).scrollIntoViewIfNeeded();
  await capture('departure-same-place');

  await pressButton(page, t('departure.newSearch'));
  await capture('departure-start');
});

test('trip with a change', async ({ app, page, server, capture }) => {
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

  await server.setTime('10:27');
  await reportBus(server, 'L3-out', 300);
  await refreshUntilVisible(page, app, app.t('departure.trip.changeAtRisk'));
  await page.getByText(app.t('departure.trip.changeAtRisk')).scrollIntoViewIfNeeded();
  await capture('trip-change-at-risk');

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

test('trip with a change on foot', async ({ app, page, server, capture }) => {
  const search = createTripSearch(page, app);
  await app.open({ time: '10:02' });
  await replaceFeed(page, app, addWalkingChange(await fetchFeed(server)));
  await search.openTab();
  await search.chooseEndpoint('to', 'Independence');

  await search.results.first().click();
  await page
    .getByText(app.t('departure.trip.walkTo', { name: 'Médina' }))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('trip-change-on-foot');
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
