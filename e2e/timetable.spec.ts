import { expect, test } from './harness/fixtures';
import { openLine, pressButton } from './steps/controls';

test.beforeEach(({ app }) => app.open({ time: '10:02' }));

test('acceptance check 5: Timetable', async ({ app, page }) => {
  await openLine(page, app, 'L1');

  const expectedTimes = `
    07:00 07:20 07:40 08:00 08:20 08:40 09:00 09:20 09:40 10:00 10:20 10:40 11:00 11:20 11:40 12:00
    12:20 12:40 13:00 13:20 13:40 14:00 14:20 14:40 15:00 15:20 15:40 16:00 16:20 16:40 17:00 17:20
    17:40 18:00 18:20 18:40 19:00 19:20 19:40 20:00 20:20 20:40 21:00 21:20 21:40 22:00`;
  await expect(page.getByRole('listitem')).toHaveText(expectedTimes.trim().split(/\s+/));
  await expect(page.getByRole('group', { name: 'Trip, 11 min' })).toBeVisible();
});

test('acceptance check 6: Favourites', async ({ app, page }) => {
  const firstLine = page.getByRole('button', { name: /^Line L\d/ }).first();

  await pressButton(page, 'Add line L2 to favourites');
  await expect(firstLine).toHaveAccessibleName(/^Line L2 to .*From Village Main Gate$/);

  await app.restart();
  await expect(firstLine).toHaveAccessibleName(/^Line L2 to .*From Village Main Gate$/);
});

test('acceptance check 10: Offline (cached lines and FAQ)', async ({ app, page }) => {
  const banner = page.getByText(/^Last updated 10:0\d$/).filter({ visible: true });
  await expect(page.getByRole('button', { name: /^Line L1,/ })).toBeVisible();
  await app.setDevice({ isOnline: false });

  await app.restart();
  await expect(page.getByRole('button', { name: /^Line L1,/ })).toBeVisible();
  await expect(banner).toBeVisible();

  await pressButton(page, 'FAQ');
  await pressButton(page, 'Who can take the shuttles?');
  await expect(page.getByText('Show your pass').last()).toBeVisible();
  await expect(banner).toBeVisible();
});

test('the language applies at once and survives a restart', async ({ app, page }) => {
  await pressButton(page, 'Settings');

  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Vos navettes' })).toBeVisible();
});

test('signing out leads to Welcome', async ({ page }) => {
  await pressButton(page, 'Settings');

  await pressButton(page, /^Sign out,/);
  await pressButton(page, /^Sign out$/);

  await expect(page.getByRole('heading', { name: 'Choose your language' })).toBeVisible();
});
