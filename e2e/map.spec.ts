import { expect, test } from './harness/fixtures';
import { reportBus } from './steps/buses';

test('acceptance check 3: Nearest stop', async ({ app, page }) => {
  await app.open();

  await page.getByRole('tab', { name: 'Map' }).click();

  const marker = page.getByTestId('map-screen').getByRole('button', { name: /^Nearest stop/ });
  await expect(marker).toHaveAccessibleName('Nearest stop, Village Main Gate, 260 m · 4 min');
  await expect(marker.getByText('260 m · 4 min')).toBeVisible();
});

test('acceptance check 4: Location denied', async ({ app, page }) => {
  await app.open({ device: { locationAccess: 'undetermined', locationPromptResult: 'denied' } });

  await page.getByRole('tab', { name: 'Map' }).click();

  const map = page.getByTestId('map-screen');
  await expect(map.getByText('Enable location to find your nearest stop')).toBeVisible();
  await page.getByRole('radio', { name: /^Line L2,/ }).click();
  await page.getByRole('button', { name: 'Stop Dakar Arena', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Dakar Arena' })).toBeVisible();
});

test('a cluster of stops opens into its stops', async ({ app, page }) => {
  await app.open({ device: { locationAccess: 'denied' } });
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByRole('button', { name: '2 stops around Airport Departures' }).click();

  await expect(page.getByRole('button', { name: 'Stop Airport Arrivals' })).toBeVisible();
});

test('dragging the map brings other stops into view', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('img', { name: 'You are here' }).waitFor();

  await page.mouse.move(10, 200);
  await page.mouse.down();
  await page.mouse.move(380, 200, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Stop Dakar Arena' })).toBeVisible();
});

test('a bus on a zoomed-out map leads to its tracking', async ({ app, page, server }) => {
  await app.open({ time: '10:20', device: { locationAccess: 'denied' } });
  await reportBus(server, 'L4-out', 16_000);
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByRole('button', { name: /^Live bus, Line L4/ }).click({ timeout: 45_000 });

  await expect(page.getByRole('button', { name: 'Start tracking' })).toBeVisible();
});

test('a bus on the map leads to its tracking', async ({ app, page, server }) => {
  await app.open({ time: '10:02' });
  await reportBus(server, 'L2-out', 600);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('radio', { name: /^Line L2,/ }).click();

  await page
    .getByRole('button', { name: 'Live bus, Line L2 to Dakar Arena' })
    .click({ timeout: 45_000 });

  await expect(page.getByRole('button', { name: 'Start tracking' })).toBeVisible();
});
