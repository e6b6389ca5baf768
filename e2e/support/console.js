const { API_URL } = require('./addresses');
const { callApi, createAccount, expect, test: appTest } = require('./fixtures');

const CONSOLE_URL = `${API_URL}/console`;
const CONSOLE_VIEWPORT = { width: 1440, height: 900 };

/** Fills the sign-in form, in either language, from the keyboard. */
async function signInToConsole(page, { email, password }) {
  await page.locator('[name="email"]').fill(email);
  await page.locator('[name="password"]').fill(password);
  await page.keyboard.press('Enter');
}

/** Opens the built console at `path` as a new staff account. */
async function openConsole(page, path) {
  await page.goto(`${CONSOLE_URL}/${path}`);
  await signInToConsole(page, await callApi('POST /dev/accounts/staff'));
  await expect(page.getByRole('navigation')).toBeVisible();
}

async function requestBreakdownHelp(details) {
  const account = await createAccount('member');
  const body = {
    vehicleId: account.vehicleId,
    category: 'battery',
    lat: 48.19872,
    lng: 16.40011,
    accuracyMeters: 12,
    phone: '+436600000000',
    ...details,
  };
  return { account, breakdownCase: await callApi('POST /breakdown', { account, body }) };
}

async function requestHelpAbroad(details) {
  const account = await createAccount('travelMember');
  const body = {
    country: 'IT',
    situation: 'breakdown',
    hasInjuries: false,
    isDrivable: false,
    phone: '+436600000000',
    ...details,
  };
  return { account, abroadCase: await callApi('POST /abroad', { account, body }) };
}

/** Adds `consolePage`, a desktop window far from Vienna. A script error or a policy violation in it fails the test. */
const test = appTest.extend({
  consolePage: async ({ browser }, runTest) => {
    const page = await browser.newPage({
      viewport: CONSOLE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'America/New_York',
    });
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => /Content.Security.Policy|Trusted/i.test(message.text()) && errors.push(message.text()),
    );
    await runTest(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

module.exports = {
  CONSOLE_URL,
  CONSOLE_VIEWPORT,
  openConsole,
  requestBreakdownHelp,
  requestHelpAbroad,
  signInToConsole,
  test,
};
