import demo from '@/dev/network/demo.json';

import { expect, test } from './harness/fixtures';
import { pressButton, submitAccreditationNumber } from './steps/controls';

test.beforeEach(async ({ app, page }) => {
  await app.open({ login: null });
  await pressButton(page, 'Continue');
});

test('acceptance check 1: Sign-in, valid number', async ({ page }) => {
  // Tall enough for the list to mount every row.
  await page.setViewportSize({ width: 390, height: 1600 });

  await page.getByRole('textbox').fill(demo.logins.rider);
  await pressButton(page, 'Validate');

  await expect(page.getByRole('heading', { name: 'Your shuttles' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Line L\d+,/ })).toHaveCount(12);
  await expect(page.getByText('Star a line')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
});

test('acceptance check 2: Sign-in, invalid number', async ({ app, page }) => {
  await page.getByRole('textbox').fill('ABC');
  await pressButton(page, 'Validate');

  await expect(page.getByText('Use 6 to 12 letters and digits.')).toBeVisible();
  expect(app.requestLines).toEqual([]);
});

test('an unknown number gets an inline error and stays in the field', async ({ app, page }) => {
  await submitAccreditationNumber(page, app, 'NOBODY99');

  await expect(page.getByText('We don’t recognise this number.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('NOBODY99');
});

test('a first sign-in asks for a connection', async ({ app, page }) => {
  await app.setDevice({ isOnline: false });

  await submitAccreditationNumber(page, app, demo.logins.rider);

  await expect(page.getByText('Connection needed for first sign-in')).toBeVisible();
});

test('Welcome is not shown again after a restart', async ({ app, page }) => {
  await app.restart();

  await expect(page.getByRole('heading', { name: 'Accreditation number' })).toBeVisible();
});
