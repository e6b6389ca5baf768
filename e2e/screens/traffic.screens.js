const {
  callApi,
  changeDevice,
  createAccount,
  expect,
  getVisibleText,
  pressButton,
} = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');
const { postTrafficReport } = require('../support/trafficReports');

const VIENNA_TO_GRAZ = {
  from: { lat: 48.19872, lng: 16.40011, label: 'Wien' },
  to: { lat: 47.0707, lng: 15.4395, label: 'Graz' },
  modes: ['car'],
};

captureFlow('traffic list and event', async ({ page, t, open, capture }) => {
  const account = await createAccount('member');
  await callApi('POST /me/routes', { account, body: VIENNA_TO_GRAZ });
  await open({ path: 'traffic', account });
  await expect(page.getByText('Wien → Graz')).toBeVisible();
  await capture('traffic-list');

  await page.getByRole('switch').click();
  await capture('traffic-along-route');

  await pressButton(page, t('traffic.route.change'));
  await capture('traffic-route');
  await pressButton(page, t('common.back'));

  await pressButton(page, /A23/);
  await expect(page.getByText(t('traffic.camera.nearby'))).toBeVisible();
  await capture('traffic-event');
  await pressButton(page, t('common.back'));

  await changeDevice(page, { network: 'offline' });
  await capture('traffic-offline');
});

captureFlow('traffic layer', async ({ page, t, open, capture }) => {
  await open({ path: 'map/traffic' });
  await expect(page.getByText(t('traffic.flow.free'), { exact: true })).toBeVisible();
  await capture('traffic-layer');

  await page.getByTestId('map').getByRole('button', { name: /^A/ }).first().dispatchEvent('click');
  await capture('traffic-layer-selection');
});

captureFlow('cameras', async ({ page, t, open, capture }) => {
  await open({ path: 'map/cameras' });
  await capture('traffic-camera-layer');

  await page.getByTestId('map').getByRole('button', { name: /^A/ }).first().dispatchEvent('click');
  await capture('traffic-camera-selection');

  await pressButton(page, t('common.details'));
  await capture('traffic-camera');

  await page.route('**/dev/cameras/**', route => route.abort());
  await pressButton(page, /^A\d/);
  await expect(page.getByText(t('traffic.camera.brokenTitle'))).toBeVisible();
  await capture('traffic-camera-broken');
});

captureFlow('traffic report', async ({ page, t, open, capture }) => {
  const [account, staff] = await Promise.all([createAccount('member'), createAccount('staff')]);
  const report = await postTrafficReport(account, { type: 'signage', text: 'Tempotafel umgeknickt' });
  await callApi(`DELETE /staff/traffic-reports/${report.id}`, { account: staff });
  await open({ path: 'report-traffic', account });
  await page.getByRole('radio', { name: t('traffic.reportTypes.damage') }).click();
  await capture('traffic-report-form');

  await page.getByLabel(t('traffic.form.text')).fill('Tiefes Schlagloch auf dem rechten Fahrstreifen');
  await pressButton(page, t('traffic.form.library'));
  await changeDevice(page, { network: 'offline' });
  await pressButton(page, t('traffic.form.submit'));
  await page.getByText(t('traffic.form.photoHint')).scrollIntoViewIfNeeded();
  await capture('traffic-report-failed');

  await changeDevice(page, { network: 'online' });
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('traffic.form.sentTitle'))).toBeVisible();
  await capture('traffic-report-sent');

  await pressButton(page, t('traffic.reports.title'));
  await pressButton(page, t('traffic.reports.showPhoto'));
  await capture('traffic-reports');
});

captureFlow('traffic report without location', async ({ open, capture }) => {
  const account = await createAccount('member');
  await open({ path: 'report-traffic', account, device: { permissions: { location: 'denied' } } });
  await capture('traffic-report-no-location');
});
