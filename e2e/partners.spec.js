const {
  createAccount,
  expect,
  getDeviceState,
  getVisibleText,
  openApp,
  test,
} = require('./support/fixtures');

const HALF_HOUR_MS = 30 * 60_000;

async function enterRadius(page, timestampMs) {
  await page.evaluate(
    entryTimeMs => window.preview.device.enterGeofence('branch-1', entryTimeMs),
    timestampMs,
  );
  await expect.poll(async () => (await getDeviceState(page)).geofenceEvents).toEqual([]);
}

test('Acceptance check 11: Partner alert', async ({ page }) => {
  await openApp(page, { path: 'partner/branch-1', account: await createAccount('member') });
  await page.getByRole('switch', { name: 'Remind me nearby' }).click();
  await expect(page.getByText('Continuous background GPS use drains the battery heavily.')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect
    .poll(async () => (await getDeviceState(page)).geofenceRegions)
    .toMatchObject([{ id: 'branch-1', radiusMeters: 300 }]);

  await enterRadius(page, Date.now());
  await enterRadius(page, Date.now() + HALF_HOUR_MS);

  expect((await getDeviceState(page)).shownNotifications).toMatchObject([
    { title: 'Reifen Huber is nearby' },
  ]);
});

test('a guest finds a partner by search and reads its discount', async ({ page }) => {
  await openApp(page, { path: 'map/partners' });

  await page.getByRole('searchbox').fill('huber erdbergstrasse');
  await expect(page.getByText('1 match in all of Austria')).toBeVisible();
  await page.getByRole('button', { name: /Erdbergstraße 182/ }).click();

  await expect(getVisibleText(page, 'Show your membership card when you pay.')).toBeVisible();
  await expect(getVisibleText(page, '10 % auf Service')).toBeVisible();
});
