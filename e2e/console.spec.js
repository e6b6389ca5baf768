const { getInstantInMinutes, dispatchCase, listBreakdownCases } = require('./support/breakdown');
const {
  CONSOLE_URL,
  openConsole,
  requestBreakdownHelp,
  requestHelpAbroad,
  signInToConsole,
  test,
} = require('./support/console');
const { callApi, createAccount, expect, getVisibleText, openApp } = require('./support/fixtures');
const { postTrafficReport } = require('./support/trafficReports');

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

test('a price report deleted in the console shows as "Removed" and leaves the map', async ({
  page,
  consolePage,
}) => {
  // No sample report and no other test prices Super 100 at this station.
  const station = await callApi('GET /fuel/feed-2001');
  const account = await createAccount('reporter');
  await callApi('POST /price-reports', {
    account,
    body: { stationId: station.id, fuelType: 'super100', priceEur: 1.111 },
  });
  const priceMarker = page.getByTestId('map-marker').and(page.getByLabel('1.111'));
  await openConsole(consolePage, 'price-reports');
  await consolePage.getByRole('searchbox').fill(account.email);
  await expect(consolePage.getByText('1 report', { exact: true })).toBeVisible();
  await getButton(consolePage, 'Publish').click();
  await expect(consolePage.getByText('Published: Leitstelle Wien')).toBeVisible();
  await openApp(page, {
    path: 'map/fuel',
    account,
    device: { position: { lat: station.lat, lng: station.lng } },
  });
  await page.getByRole('radio', { name: 'Super 100', exact: true }).click();
  await expect(priceMarker).toBeVisible();

  await getButton(consolePage, 'Delete').click();
  await getDialogButton(consolePage, 'Delete').click();

  await expect(consolePage.getByText('Deleted: Leitstelle Wien')).toBeVisible();
  await openApp(page, { path: 'price-reports' });
  await expect(getVisibleText(page, 'Removed')).toBeVisible();
  await page.getByRole('button', { name: 'Find a station' }).click();
  await page.getByRole('radio', { name: 'Super 100', exact: true }).click();
  await expect(page.getByRole('button', { name: `${station.name}, No price` }).first()).toBeVisible();
  await expect(priceMarker).toHaveCount(0);
});

test('a dispatch shows its arrival time on the phone', async ({ page, consolePage }) => {
  await openConsole(consolePage, 'dispatch');
  const { account, breakdownCase } = await requestBreakdownHelp();
  await openApp(page, { path: `breakdown/${breakdownCase.id}`, account });

  await consolePage.getByRole('link', { name: breakdownCase.reference }).click();
  await getButton(consolePage, 'Accept').click();
  await getButton(consolePage, 'Dispatch patrol').click();
  await consolePage.getByLabel('Arrival in minutes').fill('25');
  await consolePage.getByLabel('Patrol position').fill('48,21 16,39');
  await consolePage.keyboard.press('Enter');

  await expect(consolePage.getByText('48.21000, 16.39000')).toBeVisible();
  const [{ etaAt }] = await listBreakdownCases(account);
  const time = new Date(etaAt).toLocaleTimeString('en-GB', { timeZone: 'Europe/Vienna', timeStyle: 'short' });
  await expect(consolePage.getByRole('region', { name: 'Patrol' })).toContainText(time);
  await expect(getVisibleText(page, new RegExp(`Arrival about .*${time}`))).toBeVisible();
});

test("an agent's reply appears in the member's thread", async ({ page, consolePage }) => {
  const { account, abroadCase } = await requestHelpAbroad();
  await openApp(page, { path: `abroad/${abroadCase.id}`, account });
  await openConsole(consolePage, 'abroad');

  await consolePage.getByRole('link', { name: abroadCase.reference }).click();
  await consolePage.getByRole('textbox', { name: 'Reply' }).fill('A tow truck is coming.');
  await consolePage.keyboard.press('Control+Enter');

  await expect(getVisibleText(page, 'A tow truck is coming.')).toBeVisible();
});

test('an account that is not staff gets no further than sign-in', async ({ consolePage }) => {
  await consolePage.goto(CONSOLE_URL);

  await signInToConsole(consolePage, await createAccount('member'));

  await expect(consolePage.getByText('Staff only')).toBeVisible();
  await expect(consolePage.getByRole('navigation')).toHaveCount(0);
});

test("a dispatcher cannot overwrite a colleague's arrival time unseen", async ({ consolePage }) => {
  const { account, breakdownCase } = await requestBreakdownHelp();
  await dispatchCase(account, { state: 'dispatched' });
  await openConsole(consolePage, `dispatch/${breakdownCase.id}`);
  await getButton(consolePage, 'Time and position').click();
  await consolePage.getByLabel('Arrival in minutes').fill('50');
  const { etaAt } = await dispatchCase(account, { etaAt: getInstantInMinutes(10) });

  await getDialogButton(consolePage, 'Send to member').click();

  await expect(consolePage.getByText('Not saved: someone else was faster.')).toBeVisible();
  await expect(consolePage.getByLabel('Arrival in minutes')).toHaveValue('50');
  expect(await listBreakdownCases(account)).toMatchObject([{ etaAt }]);

  await getDialogButton(consolePage, 'Got it').click();
  await getDialogButton(consolePage, 'Send to member').click();
  await expect(consolePage.getByRole('dialog')).toHaveCount(0);
});

test("a member's markup is shown as text under the content security policy", async ({ consolePage }) => {
  const note = '<img src="x" onerror="document.title = 1"><b>bold</b>';
  const { breakdownCase } = await requestBreakdownHelp({ note });

  await openConsole(consolePage, `dispatch/${breakdownCase.id}`);

  await expect(consolePage.getByText(note)).toBeVisible();
  const response = await consolePage.reload();
  expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
});

test('the chime loops until the new case is accepted', async ({ consolePage }) => {
  const { account, breakdownCase } = await requestBreakdownHelp();
  // The cases of other tests would keep the signal on.
  await consolePage.route(/\/staff\/(breakdown|abroad)\?scope=open/, async route => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({ json: { items: items.filter(({ id }) => id === breakdownCase.id) } });
  });
  await consolePage.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function startAndRecord() {
      window.isChimeLooping = this.loop;
      this.addEventListener('ended', () => (window.isChimeLooping = false));
      start.call(this);
    };
  });
  await openConsole(consolePage, 'data');
  await expect(consolePage.getByRole('link', { name: '1 breakdown is waiting' })).toBeVisible();
  await consolePage.waitForFunction(() => window.isChimeLooping === true);

  await dispatchCase(account, { state: 'accepted' });

  await expect.poll(() => consolePage.evaluate(() => window.isChimeLooping)).toBe(false);
  await expect(consolePage).toHaveTitle('Wegwart Control centre');
  await consolePage.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a lost connection is shown until it returns', async ({ consolePage }) => {
  await openConsole(consolePage, 'dispatch');
  await expect(consolePage.getByText('Live', { exact: true })).toBeVisible();

  await consolePage.context().setOffline(true);
  await expect(consolePage.getByText('Connection lost.')).toBeVisible();

  await consolePage.context().setOffline(false);
  await expect(consolePage.getByText('Live', { exact: true })).toBeVisible();
});

test('a dispatcher opens a case for a caller, and cancels it with a reason', async ({ consolePage }) => {
  const account = await createAccount('member');
  await openConsole(consolePage, 'dispatch/new');

  await consolePage.getByRole('searchbox').fill(account.memberNumber);
  await consolePage.getByRole('link', { name: account.memberNumber }).click();
  await consolePage.getByLabel('Problem').selectOption('Tyre');
  await consolePage.getByLabel('Road, direction').fill('A2 towards Graz, km 41');
  await getButton(consolePage, 'Open case').click();
  await getButton(consolePage, 'Cancel case').click();
  await consolePage.getByLabel('Reason').fill('The tyre is changed.');
  await getDialogButton(consolePage, 'Cancel case').click();

  await expect(consolePage.getByText('Cancelled by the control centre')).toBeVisible();
  expect(await listBreakdownCases(account)).toMatchObject([
    { category: 'tyre', cancellation: { reason: 'The tyre is changed.' } },
  ]);
});

test('a traffic report is published as an event', async ({ consolePage }) => {
  const account = await createAccount('member');
  const { reference } = await postTrafficReport(account, { text: 'Fallen tree', lat: 47.3, lng: 14.1 });
  await openConsole(consolePage, 'traffic-reports');
  const item = consolePage.getByRole('listitem').filter({ hasText: reference });

  await getButton(item, 'Publish').click();
  await getDialogButton(consolePage, 'Publish').click();

  await expect(item).toContainText('Leitstelle Wien');
  expect((await callApi('GET /traffic-reports', { account })).items).toMatchObject([
    { status: 'received', eventId: expect.any(String) },
  ]);
});

test('a renewed membership is saved and recorded', async ({ consolePage }) => {
  const account = await createAccount('expiredMember');
  await openConsole(consolePage, `members/${account.memberNumber}`);

  await getButton(consolePage, 'Edit').click();
  await consolePage.getByLabel('Status').selectOption('Active');
  await consolePage.getByLabel('Valid until').fill('2099-12-31');
  await consolePage.getByLabel('Travel cover').check();
  await getButton(consolePage, 'Save').click();

  await expect(consolePage.getByRole('region', { name: 'History' })).toContainText('Travel cover: Yes');
  expect((await callApi('GET /me', { account })).membership).toEqual({
    status: 'active',
    validUntil: '2099-12-31',
    hasTravelCover: true,
  });
});

test('a half-typed date does not clear the stored one', async ({ consolePage }) => {
  const account = await createAccount('member');
  await openConsole(consolePage, `members/${account.memberNumber}`);
  await getButton(consolePage, 'Edit').click();
  await consolePage.getByLabel('Valid until').press('Backspace');

  await getButton(consolePage, 'Save').click();

  await expect(consolePage.getByLabel('Valid until')).toBeFocused();
  expect((await callApi('GET /me', { account })).membership.validUntil).not.toBeNull();
});
