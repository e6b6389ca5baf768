const { changeDevice, createAccount, expect, getVisibleText, openApp, test } = require('./support/fixtures');

const getButton = (page, name) => page.getByRole('button', { name }).first();
const getHeading = (page, name) => page.getByRole('heading', { name }).first();

const LAYERS_BY_SHORTCUT = {
  'Fuel prices': 'Fuel',
  Chargers: 'Charging',
  Discounts: 'Partners',
  'Road cameras': 'Cameras',
  Garages: 'Garages',
  'Parking zones': 'Short-stay zones',
};
const HEADINGS_BY_SHORTCUT = {
  'Traffic list': /Traffic/,
  Departures: /Departures/,
  'Parking check': /park here/,
  Settings: /Settings/,
};

for (const role of ['guest', 'member']) {
  test(`a ${role} reaches every area from Overview with one tap`, async ({ page }) => {
    await openApp(page, { account: role === 'member' ? await createAccount(role) : undefined });

    for (const [name, heading] of Object.entries(HEADINGS_BY_SHORTCUT)) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(getHeading(page, heading)).toBeVisible();
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    }
    for (const [name, layerName] of Object.entries(LAYERS_BY_SHORTCUT)) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(page.getByRole('radio', { name: layerName, exact: true })).toBeChecked();
      await page.getByRole('tab', { name: 'Overview' }).click();
    }
  });
}

test('a first start leads from the welcome to the cheapest station', async ({ page }) => {
  await openApp(page, {
    device: { permissions: { location: 'denied' } },
    storedState: { onboarding: { isCompleted: false } },
  });

  await getButton(page, 'Allow location').click();
  await expect(getVisibleText(page, 'Wien, Landstraße')).toBeVisible();
  await getButton(page, /Cheapest diesel.*€\/l/).click();

  await expect(getButton(page, 'Navigate')).toBeVisible();
});

test('Overview names the last-known position offline after the permission is withdrawn', async ({ page }) => {
  await openApp(page);
  await page.waitForFunction(() => localStorage.getItem('wegwart:responseCache')?.includes('failedFields'));

  await changeDevice(page, { network: 'offline', permissions: { location: 'blocked' } });
  await page.reload();

  await expect(getVisibleText(page, 'Offline, data from')).toBeVisible();
  await expect(getHeading(page, 'Around Wien, Landstraße')).toBeVisible();
  await expect(getButton(page, /Cheapest diesel.*€\/l/)).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('the map search shows the current layer in another town', async ({ page }) => {
  await openApp(page, { path: 'map/partners' });

  await getButton(page, 'Find a town or address').click();
  await page.getByRole('searchbox').fill('Graz');
  await getButton(page, /^Graz/).click();

  await expect(page.getByRole('radio', { name: 'Partners', exact: true })).toBeChecked();
  await expect(getVisibleText(page, /, (\d{4} )?Graz/).first()).toBeVisible();
});

test('a car route shows fuel along the way and parking on arrival', async ({ page }) => {
  const homeLocation = { lat: 47.0707, lng: 15.4395, label: 'Hauptplatz, Graz' };
  await openApp(page, { path: 'routes', storedState: { settings: { homeLocation } } });

  await getButton(page, 'Go home').click();
  await getButton(page, 'via A2').click();

  await expect(getButton(page, /after .*€\/l/)).toBeVisible();
  await expect(getHeading(page, 'Parking on arrival')).toBeVisible();
});
