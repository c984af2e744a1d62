import { expect, test } from './harness/fixtures';

const L2_BUS = {
  vehicleId: 'bus-1',
  lineId: 'L2',
  directionId: 'L2-out',
  lat: 14.7421,
  lon: -17.1865,
};

test('acceptance check 3: Nearest stop', async ({ app, page }) => {
  await app.open();

  await page.getByRole('tab', { name: 'Map' }).click();

  const marker = page.getByTestId('schematic-map').getByRole('button', { name: /^Nearest stop/ });
  await expect(marker).toHaveAccessibleName('Nearest stop, Village Main Gate, 260 m · 4 min');
  await expect(marker.getByText('260 m · 4 min')).toBeVisible();
});

test('acceptance check 4: Location denied', async ({ app, page }) => {
  await app.open({ device: { locationAccess: 'undetermined', locationPromptResult: 'denied' } });

  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByText('Enable location to find your nearest stop')).toBeVisible();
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

  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.mouse.move(280, 200, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Stop Abdoulaye Wade Stadium' })).toBeVisible();
});

test('a bus on the map leads to its tracking', async ({ app, page, server }) => {
  await app.open({ time: '10:02' });
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('radio', { name: /^Line L2,/ }).click();
  await server.postPositions([L2_BUS]);
  await app.refresh();

  await page.getByRole('button', { name: 'Live bus, Line L2 to Dakar Arena' }).click();

  await expect(page.getByRole('button', { name: 'Start tracking' })).toBeVisible();
});
