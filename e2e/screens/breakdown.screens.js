const { dispatchCase, getInstantInMinutes } = require('../support/breakdown');
const { changeDevice, createAccount, getVisibleText } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

const pressButton = (page, name) => page.getByRole('button', { name }).click();

captureFlow('breakdown from request to outcome', async ({ page, t, open, capture }) => {
  const account = await createAccount('member');
  async function captureAfter(textKey, screenName) {
    await getVisibleText(page, t(textKey)).first().waitFor();
    await capture(screenName);
  }

  await open({ path: 'breakdown', account });
  await page.getByRole('radio', { name: t('breakdown.categories.battery') }).click();
  await capture('breakdown-request');
  await pressButton(page, t('breakdown.form.addNote'));
  await page.getByLabel(t('breakdown.form.note'), { exact: true }).fill('Zwei Kinder an Bord');
  await capture('breakdown-request-details');
  await changeDevice(page, { network: 'offline' });
  await pressButton(page, t('breakdown.form.submit'));
  await captureAfter('breakdown.failure.retry', 'breakdown-offline');
  await pressButton(page, t('breakdown.failure.edit'));
  await captureAfter('breakdown.form.submit', 'breakdown-draft');
  await pressButton(page, t('breakdown.form.submit'));
  await getVisibleText(page, t('breakdown.failure.retry')).waitFor();

  await changeDevice(page, { network: 'online' });
  await pressButton(page, t('breakdown.failure.retry'));
  await captureAfter('breakdown.status.arrivalPending', 'breakdown-submitted');
  const patrolPosition = { lat: 48.2065, lng: 16.3905 };
  await dispatchCase(account, { state: 'accepted' });
  await dispatchCase(account, { state: 'dispatched', etaAt: getInstantInMinutes(18), patrolPosition });
  await captureAfter('breakdown.states.breakdown.dispatched', 'breakdown-dispatched');
  await pressButton(page, t('breakdown.correction.title'));
  await captureAfter('breakdown.correction.submit', 'breakdown-correction');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await pressButton(page, t('breakdown.cancel.button'));
  await captureAfter('breakdown.cancel.keep', 'breakdown-cancel');
  await pressButton(page, t('breakdown.cancel.keep'));
  await dispatchCase(account, { etaAt: getInstantInMinutes(-4) });
  await captureAfter('breakdown.delays.overdue', 'breakdown-overdue');
  await page.goto('/app.html?link=help');
  await captureAfter('breakdown.delays.overdue', 'breakdown-open-case-card');

  await dispatchCase(account, { state: 'arrived' });
  await dispatchCase(account, { state: 'closed' });
  await page.goto('/app.html?link=cases');
  await captureAfter('breakdown.history.outcomes.closed', 'breakdown-past-cases');
  await pressButton(page, t('breakdown.history.outcomes.closed'));
  await captureAfter('breakdown.status.requestAgain', 'breakdown-closed');
});

captureFlow('a screen that throws', async ({ page, t, open, capture }) => {
  await page.route('**/me/vehicles', route => route.fulfill({ json: { items: [null] } }));
  await open({ path: 'breakdown', account: await createAccount('member') });
  await getVisibleText(page, t('common.crash.title')).waitFor();
  await capture('crash');
});

const FORM_STATES = [
  { screenName: 'guest', textKey: 'common.signInPrompt' },
  { screenName: 'expired', role: 'expiredMember', textKey: 'common.membershipPrompt.expired.title' },
  { screenName: 'no-fix', role: 'member', device: { position: null }, textKey: 'breakdown.pin.missing' },
  {
    screenName: 'inaccurate',
    role: 'member',
    device: { accuracyMeters: 350 },
    textKey: 'breakdown.pin.confirm',
  },
];

for (const { screenName, role, device, textKey } of FORM_STATES) {
  captureFlow(`breakdown request, ${screenName}`, async ({ page, t, open, capture }) => {
    await open({ path: 'breakdown', account: role && (await createAccount(role)), device });
    await getVisibleText(page, t(textKey)).waitFor();
    await capture(`breakdown-${screenName}`);
  });
}
