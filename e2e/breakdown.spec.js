const { dispatchCase, getInstantInMinutes, listBreakdownCases } = require('./support/breakdown');
const { changeDevice, createAccount, expect, getVisibleText, openApp, test } = require('./support/fixtures');
const { expectNoSeriousViolations } = require('./support/screenCapture');

const POLL_INTERVAL_MS = 30_000;

const getButton = (page, name) => page.getByRole('button', { name });

async function openForm(page, device) {
  const account = await createAccount('member');
  await openApp(page, { path: 'breakdown', account, device });
  await expect(getVisibleText(page, 'Škoda Octavia')).toBeVisible();
  return account;
}

async function submitRequest(page) {
  await page.getByRole('radio', { name: 'Battery' }).click();
  await getButton(page, 'Request help').click();
}

/** Returns the text that the app should then show. */
async function dispatchPatrol(account) {
  const etaAt = getInstantInMinutes(18);
  await dispatchCase(account, { state: 'dispatched', etaAt });
  const time = new Date(etaAt).toLocaleTimeString('en-GB', { timeZone: 'Europe/Vienna', timeStyle: 'short' });
  return new RegExp(`Arrival about .*${time}`);
}

test('Acceptance check 5: Expired member', async ({ page }) => {
  await openApp(page, { path: 'breakdown', account: await createAccount('expiredMember') });

  await expect(getButton(page, 'Call to renew')).toBeVisible();
  await expect(getButton(page, 'Request help')).toHaveCount(0);
});

test('Acceptance check 6: Breakdown status', async ({ page }) => {
  // With these requests blocked, only the socket can bring the change.
  await page.route(/:\d+\/breakdown\/[\w-]+$/, route => route.abort());
  const socketConnection = page
    .waitForEvent('websocket', socket => socket.url().includes('socket.io'))
    .then(socket => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
  const account = await openForm(page);
  await submitRequest(page);
  await expect(getVisibleText(page, 'Arrival time pending')).toBeVisible();
  await socketConnection;

  const expectedText = await dispatchPatrol(account);

  await expect(getVisibleText(page, expectedText)).toBeVisible();
});

test('Acceptance check 6: Breakdown status, with polling alone', async ({ page }) => {
  await page.clock.install();
  const account = await openForm(page, { pushSource: 'scripted' });
  const firstPoll = page.waitForResponse(response => /\/breakdown\/[\w-]{36}$/.test(response.url()));
  await submitRequest(page);
  await firstPoll;
  await expect(getVisibleText(page, 'Arrival time pending')).toBeVisible();

  const expectedText = await dispatchPatrol(account);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(getVisibleText(page, expectedText)).toBeVisible();
});

test('Acceptance check 7: Offline breakdown', async ({ page }) => {
  const account = await openForm(page);
  await changeDevice(page, { network: 'offline' });

  await submitRequest(page);

  await expect(getButton(page, 'Call Emergency, 112')).toBeVisible();
  await changeDevice(page, { network: 'online' });
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Battery' })).toBeChecked();
  expect(await listBreakdownCases(account)).toEqual([]);
});

test('a retry after a lost response makes no second case', async ({ page }) => {
  const account = await openForm(page);
  await changeDevice(page, { network: 'lostResponse' });
  await submitRequest(page);
  await page.route(/:\d+\/breakdown$/, route =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await expect(getButton(page, 'Send again')).toBeVisible();
  await changeDevice(page, { network: 'online' });

  await getButton(page, 'Send again').click();

  await expect(getVisibleText(page, 'Arrival time pending')).toBeVisible();
  expect(await listBreakdownCases(account)).toHaveLength(1);
});

test('a member gets from app start to a sent request in three taps', async ({ page }) => {
  const account = await createAccount('member');
  await openApp(page, { account });

  await getButton(page, /breakdown/i)
    .first()
    .click();
  await expect(getVisibleText(page, 'Škoda Octavia')).toBeVisible();
  await page.getByRole('radio', { name: 'Tyre' }).click();
  await getButton(page, 'Request help').click();

  await expect(getVisibleText(page, 'Arrival time pending')).toBeVisible();
  expect(await listBreakdownCases(account)).toMatchObject([
    { category: 'tyre', lat: 48.19872, lng: 16.40011, address: expect.stringMatching(/, Wien$/) },
  ]);
});

test('a request can be made at 200 % text size by role, name and keyboard alone', async ({ page }) => {
  await openForm(page, { fontScale: 2 });
  await expectNoSeriousViolations(page, 'breakdown request');

  await page
    .getByRole('radiogroup', { name: 'What happened?' })
    .getByRole('radio', { name: 'Tyre' })
    .press('Enter');
  await expect(getButton(page, 'Request help')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Request help').press('Enter');

  await expect(getVisibleText(page, 'Arrival time pending')).toHaveCSS('font-size', '56px');
});
