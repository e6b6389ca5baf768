const { randomUUID } = require('node:crypto');
const {
  callApi,
  createAccount,
  expect,
  getDeviceState,
  getVisibleText,
  openApp,
  test,
} = require('./support/fixtures');

const NEW_PASSWORD = 'a long new password';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function enterMailedCode(page, email) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  const { items } = await callApi('GET /dev/mail');
  const [code] = /\d{6}/.exec(items.find(({ to }) => to === email).subject);
  await fillField(page, 'Six-digit code', code);
  await fillField(page, 'New password', NEW_PASSWORD);
}

test("a member signs up and gets the card of the club's record", async ({ page }) => {
  const email = `${randomUUID()}@wegwart.example`;
  const staff = await createAccount('staff');
  const { memberNumber } = await createAccount('travelMember');
  await callApi(`PATCH /staff/members/${memberNumber}`, { account: staff, body: { email } });
  await openApp(page, { path: 'me' });
  await pressButton(page, 'Create account');

  await enterMailedCode(page, email);
  await fillField(page, 'Name', 'Max Muster');
  await pressButton(page, 'Create account');

  await expect(getVisibleText(page, 'with travel cover')).toBeVisible();
});

test('a member resets a forgotten password and is signed in', async ({ page }) => {
  const { email } = await createAccount('member');
  await openApp(page, { path: 'me' });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot password?');

  await enterMailedCode(page, email);
  await pressButton(page, 'Save password');

  await expect(getVisibleText(page, 'Anna Muster')).toBeVisible();
});

test('a new vehicle is listed and appears in the data export', async ({ page }) => {
  await openApp(page, { path: 'me', account: await createAccount('nonMember') });
  await page.getByRole('button', { name: 'Vehicles' }).click();
  await pressButton(page, 'Add vehicle');
  await fillField(page, 'Number plate', 'im 77 x');
  await fillField(page, 'Make', 'Fiat');
  await fillField(page, 'Model', 'Panda');
  await page.getByRole('radio', { name: 'CNG' }).click();

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'IM 77 X')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'My account' }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect
    .poll(async () => JSON.stringify((await getDeviceState(page)).sharedContents))
    .toContain('IM 77 X');
});

test('a deleted account can no longer sign in', async ({ page }) => {
  const account = await createAccount('member');
  const { email, password } = account;
  await openApp(page, { path: 'account', account });
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete account');

  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your account has been deleted.')).toBeVisible();
  await expect(callApi('POST /auth/login', { body: { email, password } })).rejects.toThrow('401');
});
