const polyline = require('@mapbox/polyline');
const {
  callApi,
  changeDevice,
  createAccount,
  expect,
  getVisibleText,
  openApp,
  test,
} = require('./support/fixtures');
const { postTrafficReport } = require('./support/trafficReports');

const INNSBRUCK = { lat: 47.2654, lng: 11.3978, label: 'Innsbruck' };
const BLUDENZ = { lat: 47.1548, lng: 9.8219, label: 'Bludenz' };
const METERS_PER_LATITUDE_DEGREE = 111_170;

/** No part of the route is nearer to the result than its southernmost point, at `offsetMeters`. */
async function getPositionSouthOfRoute(offsetMeters) {
  const ends = `from=${INNSBRUCK.lat},${INNSBRUCK.lng}&to=${BLUDENZ.lat},${BLUDENZ.lng}`;
  const { items } = await callApi(`GET /routes?${ends}&modes=car`);
  const points = polyline.decode(items[0].legs[0].polyline, 6);
  const [lat, lng] = points.reduce((southernmost, point) =>
    point[0] < southernmost[0] ? point : southernmost,
  );
  return { lat: lat - offsetMeters / METERS_PER_LATITUDE_DEGREE, lng };
}

async function publishAccident(staff, offsetMeters) {
  const report = await postTrafficReport(staff, await getPositionSouthOfRoute(offsetMeters));
  const body = { type: 'accident', description: `Accident at ${offsetMeters} m`, durationMinutes: 5 };
  await callApi(`POST /staff/traffic-reports/${report.id}/publish`, { account: staff, body });
}

test('Acceptance check 9: Traffic along route', async ({ page }) => {
  const [account, staff] = await Promise.all([createAccount('member'), createAccount('staff')]);
  await callApi('POST /me/routes', { account, body: { from: INNSBRUCK, to: BLUDENZ, modes: ['car'] } });
  await Promise.all([950, 1050].map(offsetMeters => publishAccident(staff, offsetMeters)));
  await openApp(page, { path: 'traffic', account, device: { position: BLUDENZ } });
  await page.getByRole('radio', { name: 'Accident' }).click();
  await expect(getVisibleText(page, 'Accident at 1050 m').first()).toBeVisible();

  await page.getByRole('switch', { name: /Along route Innsbruck → Bludenz/ }).click();

  await expect(page.getByRole('button', { name: /Accident at 950 m after \d+/ }).first()).toBeVisible();
  await expect(getVisibleText(page, 'Accident at 1050 m')).toHaveCount(0);
});

test('Acceptance check 10: Traffic report', async ({ page }) => {
  const account = await createAccount('nonMember');
  await openApp(page, { path: 'report-traffic', account });
  await page.getByRole('radio', { name: 'Jam' }).click();
  await page.getByLabel('Description').fill('x'.repeat(501));

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('The limit is 500 characters. Your text has 501.')).toBeVisible();
  expect(await callApi('GET /traffic-reports', { account })).toEqual({ items: [] });
});

test('a retry after a lost response leaves one report, with its photo', async ({ page }) => {
  await openApp(page, { path: 'report-traffic', account: await createAccount('nonMember') });
  await page.getByRole('radio', { name: 'Road damage' }).click();
  await page.getByLabel('Description').fill(`${'🚧'.repeat(498)}\n!`);
  await page.getByRole('button', { name: 'Library' }).click();
  await changeDevice(page, { network: 'lostResponse' });
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Sending failed')).toBeVisible();
  await changeDevice(page, { network: 'online' });

  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'My reports' }).click();
  await page.getByRole('button', { name: 'Show photo' }).click();

  await expect(getVisibleText(page, /^V-\w{5}/)).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});

test('the camera still reloads after 60 s and on return, but not in the background', async ({ page }) => {
  const stillUrls = [];
  page.on('request', request => request.url().includes('/dev/cameras/') && stillUrls.push(request.url()));
  await page.clock.install();
  await openApp(page, { path: 'camera/A23-4' });
  await expect(page.getByText(/Image from/)).toBeVisible();

  const reloadResponse = page.waitForResponse(/dev\/cameras/);
  await page.clock.fastForward(61_000);
  await (await reloadResponse).finished();
  await changeDevice(page, { isAppActive: false });
  await page.clock.runFor(1000);
  await page.clock.fastForward(180_000);
  const foregroundResponse = page.waitForResponse(/dev\/cameras/);
  await changeDevice(page, { isAppActive: true });
  await foregroundResponse;

  expect(new Set(stillUrls).size).toBe(3);
});

test('a guest filters along a route entered as start and destination', async ({ page }) => {
  async function chooseLocation(endName, town) {
    await page.getByRole('button', { name: endName }).click();
    await page.getByRole('searchbox').fill(town);
    await page.getByRole('button', { name: town }).first().click();
  }
  await openApp(page, { path: 'traffic' });
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Choose a route' }).click();
  await chooseLocation(/^Start/, 'Baden');
  await chooseLocation(/^Destination/, 'Graz');

  await page.getByRole('button', { name: 'Show reports' }).click();

  await expect(page.getByRole('button', { name: /^A2 .* after \d+/ }).first()).toBeVisible();
});
