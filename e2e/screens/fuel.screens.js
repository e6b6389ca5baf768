const { callApi, changeDevice, createAccount, expect, getVisibleText } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

captureFlow('fuel layer', async ({ page, t, open, capture }) => {
  await open({ path: 'map/fuel' });
  await capture('fuel-layer');
  await page.getByRole('switch').click();
  await capture('fuel-ranking');
  await page.getByRole('button', { name: `${t('fuel.rank', { rank: 1 })},` }).dispatchEvent('click');
  await capture('fuel-selection');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.getByRole('button', { name: t('map.expandSheet') }).click();
  await changeDevice(page, { network: 'offline' });
  await capture('fuel-offline');
});

captureFlow('fuel layer without stations', async ({ page, open, capture }) => {
  await open({ path: 'map/fuel', device: { position: { lat: 46.5, lng: 11.3 }, hasMap: false } });
  await capture('fuel-no-stations');
  await page.getByRole('switch').click();
  await capture('fuel-no-prices');
});

captureFlow('fuel station', async ({ page, t, open, capture }) => {
  await open({ path: 'station/feed-1', account: await createAccount('reporter') });
  await capture('fuel-station');
  await page.getByRole('button', { expanded: false }).click();
  await page.getByRole('button', { name: t('fuel.detour.settings') }).scrollIntoViewIfNeeded();
  await capture('fuel-station-detour');
});

captureFlow('price report', async ({ page, t, open, capture }) => {
  const [account, staff] = await Promise.all([createAccount('reporter'), createAccount('staff')]);
  const body = { stationId: 'feed-900', fuelType: 'lpg', priceEur: 2.219 };
  const { id } = await callApi('POST /price-reports', { account, body });
  await callApi(`DELETE /staff/price-reports/${id}`, { account: staff });

  await open({ path: 'station/feed-2', account });
  await page.getByRole('button', { name: t('fuel.station.reportPrice') }).click();
  const priceInput = page.getByRole('textbox', { name: t('fuel.form.price') });
  const submitButton = page.getByRole('button', { name: t('fuel.form.submit') });
  await capture('fuel-report-form');
  await priceInput.fill('5,20');
  await submitButton.click();
  await capture('fuel-report-invalid');
  await priceInput.fill('1,789');
  await submitButton.click();
  await expect(getVisibleText(page, t('fuel.form.sentTitle'))).toBeVisible();
  await capture('fuel-report-sent');
  await page.getByRole('button', { name: t('fuel.reports.title') }).click();
  await capture('fuel-reports');
});

captureFlow('reporter registration', async ({ page, t, open, capture }) => {
  await open({ path: 'price-reports', account: await createAccount('nonMember') });
  await capture('fuel-reports-empty');
  await page.getByRole('button', { name: t('fuel.reporter.title') }).click();
  await capture('fuel-reporter-terms');
  await page.getByRole('button', { name: t('fuel.reporter.register') }).click();
  await expect(getVisibleText(page, t('fuel.reporter.registeredTitle'))).toBeVisible();
  await capture('fuel-reporter-registered');
});
