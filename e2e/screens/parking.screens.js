const { changeDevice } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

const ZELL_AM_SEE = { lat: 47.3235, lng: 12.7969 };

const pressButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first().click();

// The first marker may lie under the sheet, where a click cannot reach it.
const selectMarker = (page, name) =>
  page.getByTestId('map').getByRole('button', { name }).first().dispatchEvent('click');

captureFlow('charging', async ({ page, t, open, capture }) => {
  await open({ path: 'map/charging' });
  await page.getByText(t('charging.title')).waitFor();
  await capture('parking-chargers');
  await selectMarker(page, /kW/);
  await capture('parking-charger-selection');
  await pressButton(page, t('common.details'));
  await page.getByText(t('charging.operator')).waitFor();
  await capture('parking-charger-detail');
});

captureFlow('garages', async ({ page, t, open, capture }) => {
  await open({ path: 'map/garages' });
  await page.getByText(t('parking.garage.hasMemberBenefit')).waitFor();
  await capture('parking-garages');
  await selectMarker(page, /Rabatt/);
  await capture('parking-garage-selection');
  await pressButton(page, t('common.details'));
  await page.getByText(t('charging.operator')).waitFor();
  await capture('parking-garage-detail');
});

captureFlow('zones', async ({ page, t, open, capture }) => {
  await open({ path: 'map/zones' });
  await page.getByRole('button', { name: t('parking.check.title') }).waitFor();
  await capture('parking-zones');
  await page.mouse.click(120, 260);
  await page.getByText(t('parking.facts.maxStay')).waitFor();
  await capture('parking-zone-selection');
  await pressButton(page, t('common.details'));
  await page.getByText(t('parking.signDecides')).waitFor();
  await capture('parking-zone-detail');
});

captureFlow('parking check', async ({ page, t, open, capture }) => {
  await open({ path: 'parking', device: { hasExactAlarms: false } });
  await page.getByText(t('parking.signDecides')).waitFor();
  await capture('parking-check');
  await pressButton(page, t('parking.reminder.schedule', { time: '' }));
  await changeDevice(page, { network: 'offline' });
  await capture('parking-check-reminder-offline');
});

captureFlow('no zone data', async ({ page, t, open, capture }) => {
  await open({ path: 'map/zones', device: { position: ZELL_AM_SEE } });
  await page.getByText(t('parking.noZoneData')).waitFor();
  await capture('parking-zones-no-data');
  await open({ path: 'parking' });
  await page.getByText(t('parking.check.readSign')).waitFor();
  await capture('parking-check-no-data');
});
