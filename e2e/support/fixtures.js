const { test: baseTest, expect } = require('@playwright/test');
const { API_URL } = require('./addresses');

/** Calls the real server. Rejects on an error status. */
async function callApi(route, { account, body } = {}) {
  const [method, path] = route.split(' ');
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(account && { Authorization: `Bearer ${account.tokens.accessToken}` }),
  };
  const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

/** A new, signed-in account of a test role: `{ email, password, userId, vehicleId, memberNumber, tokens }`. */
async function createAccount(role) {
  const account = await callApi(`POST /dev/accounts/${role}`);
  const tokens = await callApi('POST /auth/login', {
    body: { email: account.email, password: account.password },
  });
  return { ...account, tokens };
}

// redux-persist serializes each value of a slice separately.
const serializeSlice = slice =>
  JSON.stringify(
    Object.fromEntries(Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)])),
  );

/** Opens the app at the deep link `path`, in English unless `device` says otherwise. A reload keeps its storage. */
async function openApp(page, { path, account, device, storedState } = {}) {
  const slices = {
    onboarding: { isCompleted: true },
    session: { accountEmail: account?.email ?? null },
    ...storedState,
  };
  const storedValues = {
    'preview-device': JSON.stringify({ languageCode: 'en', tokens: account?.tokens ?? null, ...device }),
    ...Object.fromEntries(
      Object.entries(slices).map(([name, slice]) => [`wegwart:${name}`, serializeSlice(slice)]),
    ),
  };
  await page.addInitScript(values => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, values);
    }
  }, storedValues);
  await page.goto(path ? `/app.html?link=${path}` : '/app.html');
  await page.waitForFunction(() => window.preview);
}

const changeDevice = (page, update) =>
  page.evaluate(change => window.preview.device.setState(change), update);
const getDeviceState = page => page.evaluate(() => window.preview.device.state);

/** Text on the screen in front. Covered screens stay in the document, hidden. */
const getVisibleText = (page, text, options) => page.getByText(text, options).filter({ visible: true });

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

module.exports = {
  callApi,
  changeDevice,
  createAccount,
  expect,
  getDeviceState,
  getVisibleText,
  openApp,
  pressButton,
  test,
};
