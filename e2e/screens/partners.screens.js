const { callApi, createAccount, expect } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

async function createAccountWithAlerts(alertCount) {
  const account = await createAccount('member');
  for (let number = 2; number < alertCount + 2; number += 1) {
    await callApi('POST /me/partner-alerts', { account, body: { branchId: `branch-${number}` } });
  }
  return account;
}

captureFlow('partner layer', async ({ page, t, open, capture }) => {
  await open({ path: 'map/partners' });
  await expect(page.getByRole('radio', { name: t('partners.categories.car') })).toBeVisible();
  await capture('partners-layer');

  await page.getByRole('searchbox').fill('huber erdberg');
  await expect(page.getByText(t('partners.list.matchCount', { count: 1 }))).toBeVisible();
  await capture('partners-search');

  await page.getByTestId('map').getByLabel('Reifen Huber').dispatchEvent('click');
  await expect(page.getByRole('button', { name: t('common.details') })).toBeVisible();
  await capture('partners-selection');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(t('partners.list.noMatch'))).toBeVisible();
  await capture('partners-no-match');
});

captureFlow('partner alert refused', async ({ page, t, open, capture }) => {
  await open({
    path: 'partner/branch-1',
    account: await createAccount('member'),
    device: { permissionAnswer: 'blocked' },
  });
  await expect(page.getByRole('switch')).toBeVisible();
  await capture('partners-detail');

  await page.getByRole('switch').click();
  await capture('partners-disclosure');

  await page.getByRole('button', { name: t('partners.disclosure.accept') }).click();
  await page.getByText(t('partners.alerts.hints.backgroundLocation')).scrollIntoViewIfNeeded();
  await capture('partners-refused');
});

captureFlow('partner alert limit', async ({ page, t, open, capture }) => {
  const device = { permissions: { backgroundLocation: 'granted' } };
  await open({ path: 'partner/branch-1', account: await createAccountWithAlerts(20), device });
  await expect(page.getByText(t('partners.alerts.usage', { used: 20, limit: 20 }))).toBeVisible();
  await page.getByRole('switch').click();
  await capture('partners-limit');

  await page.getByRole('button', { name: t('partners.alerts.manage'), exact: true }).click();
  await capture('partners-alerts');
});

captureFlow('partner alerts without permission', async ({ page, t, open, capture }) => {
  await open({ path: 'partner-alerts', account: await createAccountWithAlerts(3) });
  await expect(page.getByText(t('partners.alerts.hints.backgroundLocation'))).toBeVisible();
  await capture('partners-alerts-off');
});

captureFlow('no partner alerts', async ({ page, t, open, capture }) => {
  await open({ path: 'partner-alerts', account: await createAccount('member') });
  await expect(page.getByText(t('partners.alerts.emptyTitle'))).toBeVisible();
  await capture('partners-alerts-empty');
});
