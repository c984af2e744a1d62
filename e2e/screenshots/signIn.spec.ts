import demo from '@/dev/network/demo.json';

import { expect, test } from '../harness/fixtures';
import { pressButton, submitAccreditationNumber } from '../steps/controls';

test('welcome and sign-in', async ({ app, page, capture }) => {
  const captureError = async (name: string, input: string, message: string) => {
    await submitAccreditationNumber(page, app, input);
    await expect(page.getByText(message)).toBeVisible();
    await capture(name);
  };
  await app.open({ login: null });
  await capture('welcome');

  await pressButton(page, app.t('auth.continue'));
  await capture('sign-in');
  await captureError('sign-in-format-error', 'ABC', app.t('auth.errors.format'));
  await captureError('sign-in-unknown', 'NOBODY99', app.t('auth.errors.unknown_number'));
  await app.setDevice({ isOnline: false });
  await captureError('sign-in-offline', demo.logins.rider, app.t('auth.errors.offline'));

  await app.setDevice({ isOnline: true });
  await app.interceptRequests('/feed', 401);
  await submitAccreditationNumber(page, app, demo.logins.rider);
  await expect(page.getByText(app.t('auth.sessionExpired'))).toBeVisible();
  await capture('sign-in-expired');
});

test('sign-in after too many failures', async ({ app, page, capture }) => {
  await app.open({ login: null });
  await page.route('**/auth/accreditation', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '600', 'Access-Control-Expose-Headers': 'Retry-After' },
      json: { status: 429, code: 'rate_limited' },
    }),
  );

  await pressButton(page, app.t('auth.continue'));
  await submitAccreditationNumber(page, app, demo.logins.rider);

  await expect(page.getByText(app.t('auth.errors.rate_limited', { minutes: 10 }))).toBeVisible();
  await capture('sign-in-rate-limited');
});
