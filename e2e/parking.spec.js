const { expect, getDeviceState, getVisibleText, openApp, test } = require('./support/fixtures');

const ZELL_AM_SEE = { lat: 47.3235, lng: 12.7969 };

test('Acceptance check 12: Zone fallback', async ({ page }) => {
  await openApp(page, { path: 'map/garages', device: { position: ZELL_AM_SEE } });

  await page.getByRole('radio', { name: 'Short-stay zones' }).click();

  await expect(getVisibleText(page, 'No zone data here')).toBeVisible();
});

test('jumps from a town without zones to a covered city', async ({ page }) => {
  await openApp(page, { path: 'map/zones', device: { position: ZELL_AM_SEE } });

  await page.getByRole('button', { name: /^Salzburg/ }).click();

  await expect(page.getByRole('button', { name: /^Zentrum Salzburg/ })).toBeVisible();
});

test('sets a parking reminder from the zone layer', async ({ page }) => {
  await openApp(page, { path: 'map/zones' });
  await page.getByRole('button', { name: 'Can I park here?' }).click();

  await page.getByRole('button', { name: /^Remind me/ }).click();

  await expect(page.getByRole('button', { name: 'Cancel reminder' })).toBeVisible();
  expect((await getDeviceState(page)).scheduledNotifications).toHaveLength(1);
});

test('opens a fast charger from the filtered list', async ({ page }) => {
  await openApp(page, { path: 'map/charging' });
  await page.getByRole('checkbox', { name: '150 kW or more' }).click();

  await page
    .getByRole('button', { name: /m · CCS/ })
    .first()
    .click();

  await expect(getVisibleText(page, 'Fast charging')).toBeVisible();
});
