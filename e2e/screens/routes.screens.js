const { callApi, changeDevice, createAccount, pressButton } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

async function searchDestination({ page, t }, text) {
  await pressButton(page, t('routes.planner.chooseDestination'));
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: text }).first().waitFor();
}

captureFlow('route planning', async ({ page, t, open, capture }) => {
  await open({ path: 'routes', account: await createAccount('member') });
  await capture('routes-start');
  await searchDestination({ page, t }, 'Schönbrunn');
  await capture('routes-search');
  await pressButton(page, 'Schönbrunn');
  await page
    .getByRole('button', { name: /U3.*U4/ })
    .first()
    .waitFor();
  await capture('routes-options');
  await pressButton(page, /U3.*U4/);
  await capture('routes-detail-transit');
  await pressButton(page, t('routes.detail.save'));
  await pressButton(page, t('routes.detail.isSaved'));
  await capture('routes-saved-route');
  await pressButton(page, t('routes.saved.rename'));
  await capture('routes-rename');
});

captureFlow('long route', async ({ page, t, open, capture }) => {
  await open({ path: 'routes' });
  await searchDestination({ page, t }, 'Graz');
  await pressButton(page, 'Graz');
  await page.getByRole('button', { name: 'A2' }).first().waitFor();
  await capture('routes-options-long');
  await pressButton(page, 'A2');
  await capture('routes-detail-car');
  await pressButton(page, t('common.back'));
  await pressButton(page, `${t('routes.planner.start')}:`);
  await capture('routes-search-start');
});

captureFlow('route from outside the network', async ({ page, t, open, capture }) => {
  await open({ path: 'routes', device: { position: { lat: 45.44, lng: 12.33 } } });
  await searchDestination({ page, t }, 'Graz');
  await pressButton(page, 'Graz');
  await page.getByText(t('routes.reasons.outside_area.title')).waitFor();
  await capture('routes-outside-area');
});

captureFlow('departures', async ({ page, t, open, capture }) => {
  await open({ path: 'departures' });
  await page.getByText(t('routes.option.timetableNote')).waitFor();
  await capture('routes-departures');
  await changeDevice(page, { network: 'offline' });
  await capture('routes-departures-offline');
});

captureFlow('departures far from any stop', async ({ open, capture }) => {
  await open({ path: 'departures', device: { position: { lat: 47.5, lng: 13.6 } } });
  await capture('routes-departures-empty');
});

captureFlow('saved routes', async ({ page, open, capture }) => {
  const account = await createAccount('member');
  const from = { lat: 48.19872, lng: 16.40011, label: 'Erdbergstraße 54, Wien' };
  const to = { lat: 47.0707, lng: 15.4395, label: 'Hauptplatz, Graz' };
  await callApi('POST /me/routes', { account, body: { from, to, modes: ['car'] } });
  await open({ path: 'saved-routes', account });
  await page.getByText(to.label).waitFor();
  await capture('routes-saved-list');
});

captureFlow('saved routes without any', async ({ open, capture }) => {
  await open({ path: 'saved-routes', account: await createAccount('member') });
  await capture('routes-saved-empty');
});
