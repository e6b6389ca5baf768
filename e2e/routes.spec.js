const {
  changeDevice,
  createAccount,
  expect,
  getVisibleText,
  openApp,
  pressButton,
  test,
} = require('./support/fixtures');

async function chooseDestination(page, searchText) {
  await pressButton(page, 'Where to?');
  await page.getByRole('searchbox').fill(searchText);
  await pressButton(page, searchText);
}

test('a guest plans a journey by public transport and reads its timeline', async ({ page }) => {
  await openApp(page, { path: 'routes' });
  await chooseDestination(page, 'Schönbrunn');

  await pressButton(page, /Underground U4/);

  await expect(getVisibleText(page, /^Towards /).first()).toBeVisible();
});

test('a member saves a car route and sees it offline', async ({ page }) => {
  await openApp(page, { path: 'routes', account: await createAccount('member') });
  await chooseDestination(page, 'Graz');
  await pressButton(page, 'via A2');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();

  await changeDevice(page, { network: 'offline' });
  await pressButton(page, 'Saved');

  await expect(getVisibleText(page, 'Offline, data from')).toBeVisible();
  await expect(getVisibleText(page, 'via A2')).toBeVisible();
});

test('departures near me lists a stop with its next departures', async ({ page }) => {
  await openApp(page, { path: 'routes' });

  await pressButton(page, 'Departures near me');

  await expect(page.getByRole('heading', { name: 'Kardinal-Nagl-Platz' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Underground U3' }).first()).toBeVisible();
});
