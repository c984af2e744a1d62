import { importAirportTrip } from './harness/airportTrips';
import { expect, test } from './harness/fixtures';
import demo from '../dev/network/demo.json';

const login = demo.logins.airportRider;

test('acceptance check 11: Airport reminder', async ({ app, server, page }) => {
  await app.open({ login });
  const banner = page.getByRole('button', {
    name: /^Confirm your airport shuttle, Tomorrow 16:00/,
  });

  await banner.click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Your shuttles' })).toBeVisible();
  await expect(banner).toHaveCount(0);
  const trip = await server.sendRequest('GET', '/airport-trip', {
    token: await server.signIn(login),
  });
  expect(trip.confirmed).toBe(true);
});

test('a trip that operations moves is reported with what changed', async ({
  app,
  server,
  page,
}) => {
  await app.open({ login });
  await expect(page.getByText('Confirm your airport shuttle')).toBeVisible();

  await importAirportTrip(server, '2026-11-04', '18:30', 'S2');
  await app.refresh();
  await page.getByRole('button', { name: /^Your airport shuttle has changed/ }).click();

  await expect(page.getByText('Now at 18:30, not 16:00.')).toBeVisible();
  await expect(page.getByText('Now from Village North, not Village Main Gate.')).toBeVisible();
});

test('tapping the reminder opens the trip', async ({ app, page }) => {
  await app.open({ login });
  await expect
    .poll(() =>
      page.evaluate(() => tukkiDev.services.notifications.store.getState().scheduled.length),
    )
    .toBe(1);

  await page.evaluate(() => {
    const { notifications } = tukkiDev.services;
    notifications.tap(notifications.store.getState().scheduled[0]!);
  });

  await expect(page.getByText('Not confirmed yet')).toBeVisible();
});
