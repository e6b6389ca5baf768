const { jpegBase64 } = require('../../dev/fakes/samplePhoto.json');
const { dispatchCase, getInstantInMinutes } = require('../support/breakdown');
const {
  CONSOLE_URL,
  CONSOLE_VIEWPORT,
  openConsole,
  requestBreakdownHelp,
  requestHelpAbroad,
  signInToConsole,
} = require('../support/console');
const { callApi, createAccount, expect } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');
const { postTrafficReport } = require('../support/trafficReports');

const TEXTS = {
  de: require('../../console/src/i18n/de.json'),
  en: require('../../console/src/i18n/en.json'),
};
const NARROW_VIEWPORT = { width: 1024, height: 700 };

/** `walkScreens` also receives the console's `texts`, and `press(name)` for the button that comes last in the page. */
function captureConsoleFlow(title, walkScreens) {
  captureFlow(
    `console: ${title}`,
    async ({ page, t, capture, variant: { languageCode, colorScheme, width } }) => {
      await page.setViewportSize(width === 320 ? NARROW_VIEWPORT : CONSOLE_VIEWPORT);
      await page.emulateMedia({ colorScheme });
      await page.addInitScript(
        language => localStorage.setItem('wegwart-console:language', language),
        languageCode,
      );
      await walkScreens({
        page,
        t,
        texts: TEXTS[languageCode],
        press: name => page.getByRole('button', { name, exact: true }).last().click(),
        capture: screenName => capture(`console-${screenName}`),
      });
    },
  );
}

captureConsoleFlow('entry and states', async ({ page, texts, press, capture }) => {
  await page.goto(CONSOLE_URL);
  await signInToConsole(page, { email: 'nobody@wegwart.example', password: '' });
  await capture('sign-in');
  await signInToConsole(page, await createAccount('member'));
  await expect(page.getByText(texts.signIn.staffOnly)).toBeVisible();
  await capture('staff-only');
  await press(texts.signOut);

  await page.route(/\?scope=open/, route => route.fulfill({ json: { items: [] } }));
  await openConsole(page, 'dispatch');
  await capture('dispatch-empty');
  await page.context().setOffline(true);
  await page.getByRole('link', { name: texts.prices.title }).click();
  await expect(page.getByText(texts.loadFailed)).toBeVisible();
  await capture('offline');
});

captureConsoleFlow('dispatch', async ({ page, t, texts, press, capture }) => {
  const { account, breakdownCase } = await requestBreakdownHelp({
    note: 'Zwei Kinder an Bord, wir warten im Auto.',
  });
  await callApi('POST /me/family-members', {
    account,
    body: { firstName: 'Jonas', birthDate: '2016-04-12' },
  });
  await callApi(`PATCH /breakdown/${breakdownCase.id}`, {
    account,
    body: { locationDescription: 'Nebenfahrbahn vor der Apotheke' },
  });
  const overdue = await requestBreakdownHelp({
    category: 'tyre',
    locationDescription: 'A2 Richtung Graz, km 41',
  });
  await dispatchCase(overdue.account, { state: 'dispatched', etaAt: getInstantInMinutes(-4) });
  await openConsole(page, `dispatch/${breakdownCase.id}`);
  await capture('dispatch-new');
  await press(texts.dispatch.steps.accepted);
  await press(texts.dispatch.steps.dispatched);
  await page.getByLabel(texts.fields.etaMinutes).fill('20');
  await page.getByLabel(texts.fields.patrolPosition).fill('48.2085, 16.3731');
  await capture('dispatch-patrol');
  await press(texts.dispatch.sendToMember);
  await press(texts.dispatch.cancel);
  await page.getByLabel(texts.fields.reason).fill('Doppelt gemeldet');
  await dispatchCase(account, { etaAt: getInstantInMinutes(35) });
  await press(texts.dispatch.cancel);
  await expect(page.getByText(texts.errors.case_changed)).toBeVisible();
  await capture('dispatch-conflict');
  page.once('dialog', dialog => dialog.accept());
  await press(t('common.back'));
  await capture('dispatch-on-the-way');

  await press(texts.dispatch.phoneCase);
  await page.getByRole('searchbox').fill('Anna Muster');
  const firstResult = page.getByRole('link', { name: '@wegwart.example' }).first();
  await firstResult.waitFor();
  await capture('dispatch-caller');
  await firstResult.click();
  await press(texts.dispatch.openCase);
  await capture('dispatch-phone-case');
});

captureConsoleFlow('abroad', async ({ page, texts, press, capture }) => {
  const { account, abroadCase } = await requestHelpAbroad({
    situation: 'accident',
    hasInjuries: true,
    lat: 46.0711,
    lng: 13.2346,
  });
  const sendMessage = text => callApi(`POST /abroad/${abroadCase.id}/messages`, { account, body: { text } });
  await sendMessage('Auffahrunfall bei Udine. Die Rettung ist schon da.');
  await openConsole(page, `abroad/${abroadCase.id}`);
  await page.getByRole('textbox').fill('Wir schicken einen Abschleppwagen. In welches Spital geht es?');
  await press(texts.abroad.send);
  await expect(page.getByRole('textbox')).toHaveValue('');
  await sendMessage('Nach Udine, ich fahre mit.');
  await expect(page.getByRole('log')).toContainText('ich fahre mit');
  await capture('abroad');
  await press(texts.abroad.steps.closed);
  await capture('abroad-close');
  await press(texts.confirm);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

captureConsoleFlow('moderation', async ({ page, texts, press, capture }) => {
  const photo = new Blob([Buffer.from(jpegBase64, 'base64')], { type: 'image/jpeg' });
  const { reference } = await postTrafficReport(await createAccount('member'), {
    text: 'Tiefes Schlagloch auf der rechten Spur.',
    photo,
  });
  await openConsole(page, 'price-reports');
  await capture('price-reports');
  await page.getByRole('link', { name: texts.traffic.title }).click();
  const item = page.getByRole('listitem').filter({ hasText: reference });
  await item.getByRole('button', { name: texts.traffic.receive }).click();
  await expect(page.getByRole('status')).toHaveText(texts.actions.received);
  await capture('traffic-reports');
  await item.getByRole('button', { name: texts.traffic.enlargePhoto }).click();
  await capture('traffic-photo');
  await page.keyboard.press('Escape');
  await item.getByRole('button', { name: texts.queue.publish }).click();
  await capture('traffic-publish');
});

captureConsoleFlow('administration', async ({ page, t, texts, press, capture }) => {
  const account = await createAccount('travelMember');
  await callApi('POST /me/family-members', { account, body: { firstName: 'Mia', birthDate: '2019-09-03' } });
  await openConsole(page, `members/${account.memberNumber}`);
  await page.getByRole('searchbox').fill('Muster');
  await press(texts.members.addProduct);
  await page.getByLabel(texts.fields.name, { exact: true }).fill('Reiseschutz Europa');
  await page.getByLabel(texts.fields.type, { exact: true }).fill('travel');
  await page.getByLabel(texts.fields.validUntil).fill('2030-12-31');
  await capture('member-product');
  await press(t('common.save'));
  await press(texts.members.coverOf.replace('{{name}}', 'Mia'));
  await page.getByLabel(texts.fields.coveredUntil).fill('2030-12-31');
  await press(t('common.save'));
  await press(texts.reporter.withdraw.label);
  await press(texts.confirm);
  await expect(page.getByText(texts.reporter.states.blocked)).toBeVisible();
  await capture('member');
  await press(t('common.edit'));
  await capture('member-membership');
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: texts.data.title }).click();
  await capture('data-status');
  await page.getByRole('link', { name: texts.config.title }).click();
  await capture('config');
  await press(texts.password.title);
  await page.getByLabel(texts.fields.currentPassword).fill('not-the-password');
  await page.getByLabel(texts.fields.newPassword).fill('a-long-new-password');
  await press(t('common.save'));
  await expect(page.getByText(texts.errors.wrong_password)).toBeVisible();
  await capture('password');
  page.once('dialog', dialog => dialog.accept());
  await page.keyboard.press('Escape');
  await press(t('common.edit'));
  await page.getByLabel(texts.fields.privacyUrl).fill('wegwart.example');
  await press(t('common.save'));
  await expect(page.getByText(texts.errors.invalid_url)).toBeVisible();
  await capture('config-edit');
});
