import type { Page } from '@playwright/test';

import demo from '../../dev/network/demo.json';
import { importAirportTrip } from '../harness/airportTrips';
import { expect, test } from '../harness/fixtures';
import { getButton } from '../steps/controls';

const login = demo.logins.airportRider;

const tapButton = (page: Page, name: string) => getButton(page, name).last().click();

test('airport trip', async ({ app, server, page, capture }) => {
  const captureWithText = async (name: string, text: string) => {
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    await capture(name);
  };
  await app.open({ login });
  await captureWithText('airport-home-banner', app.t('airport.confirmTitle'));
  await page.getByText(app.t('airport.confirmTitle')).click();
  await captureWithText('airport-unconfirmed', app.t('airport.status.unconfirmed'));

  await app.setDevice({ isOnline: false });
  await tapButton(page, app.t('airport.confirm'));
  await captureWithText('airport-offline', app.t('airport.confirmationOffline'));
  await app.setDevice({ isOnline: true });

  const restoreRequests = await app.interceptRequests('/airport-trip/', 'pending');
  await tapButton(page, app.t('common.retry'));
  await captureWithText('airport-confirming', app.t('airport.confirming'));
  await restoreRequests();

  await importAirportTrip(server, '2026-11-05', '08:30', 'S2');
  await app.restart();
  await page.evaluate(() =>
    tukkiDev.services.notifications.store.setState({ permission: 'blocked' }),
  );
  await app.refresh();
  await page.getByText(app.t('airport.changedTitle')).click();
  await captureWithText('airport-changed', app.t('airport.reminderOff'));

  await tapButton(page, app.t('airport.confirm'));
  await captureWithText('airport-confirmed', app.t('airport.status.confirmed'));
  await app.setTime('09:00', '2026-11-05');
  await captureWithText('airport-past', app.t('airport.status.past'));
});

test('no airport trip', async ({ app, page, capture }) => {
  const restoreFailing = await app.interceptRequests('/airport-trip', 500);
  await app.open();
  await tapButton(page, app.t('home.shortcuts.AirportShuttle'));
  await expect(page.getByText(app.t('common.errorTitle'))).toBeVisible();
  await capture('airport-error');

  await restoreFailing();
  await tapButton(page, app.t('common.retry'));
  await expect(page.getByText(app.t('airport.noTripTitle'))).toBeVisible();
  await capture('airport-none');
});
