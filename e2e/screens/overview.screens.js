const { createAccount } = require('../support/fixtures');
const { addFavourites } = require('../support/overview');
const { captureFlow } = require('../support/screenCapture');

const NO_PERMISSION = { permissions: { location: 'denied' } };
const HOME = { lat: 47.0707, lng: 15.4395, label: 'Hauptplatz, Graz' };

captureFlow('welcome', async ({ open, capture }) => {
  await open({ device: NO_PERMISSION, storedState: { onboarding: { isCompleted: false } } });
  await capture('overview-welcome');
});

captureFlow('overview of a member', async ({ page, t, open, capture }) => {
  const account = await createAccount('member');
  await addFavourites(account);
  await open({ account });
  await page.getByRole('button', { name: /Zur Arbeit \d+\smin/ }).waitFor();
  await capture('overview-member');

  await page.getByText(t('account.favourites.title')).evaluate(title => title.scrollIntoView());
  await capture('overview-favourites');

  await page.getByRole('button', { name: t('overview.shortcuts.zones') }).scrollIntoViewIfNeeded();
  await capture('overview-shortcuts');
});

captureFlow('overview for an electric car', async ({ page, open, capture }) => {
  await open({ storedState: { settings: { preferredFuel: 'electric' } } });
  await page.getByText(/kW/).waitFor();
  await capture('overview-electric');
});

captureFlow('overview without location permission', async ({ page, t, open, capture }) => {
  await open({ device: NO_PERMISSION });
  await page.getByText(t('common.location.askTitle')).waitFor();
  await capture('overview-no-permission');
});

captureFlow('overview around the home location', async ({ page, open, capture }) => {
  await open({ device: NO_PERMISSION, storedState: { settings: { homeLocation: HOME } } });
  await page.getByText('€/l').waitFor();
  await capture('overview-home');
});

captureFlow('overview offline at the first start', async ({ page, t, open, capture }) => {
  await open({ device: { network: 'offline' } });
  await page.getByText(t('common.errorTitles.offline')).waitFor();
  await capture('overview-offline');
});

captureFlow('what lies on a car route', async ({ page, t, open, capture }) => {
  await open({ path: 'routes', storedState: { settings: { homeLocation: HOME } } });
  await page.getByText(t('routes.planner.goHome')).click();
  await page
    .getByText(/^Garage| · Garage/)
    .first()
    .waitFor();
  await capture('overview-route-options');

  await page.getByRole('button', { name: 'A2' }).first().click();
  await page.getByText(t('overview.carRoute.trafficTitle')).evaluate(title => title.scrollIntoView());
  await capture('overview-route-traffic');

  await page
    .getByRole('button', { name: /Garage|Parkhaus/ })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('overview-route-parking');
});
