const { callApi, changeDevice, createAccount, expect } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

const UDINE = { lat: 46.0711, lng: 13.2346 };

captureFlow('offline help', async ({ page, t, open, capture }) => {
  await open({ path: 'help', device: { network: 'offline' } });
  await capture('help-hub');
  for (const entry of ['phoneNumbers', 'safety', 'position', 'dictionary']) {
    await page.goto('/app.html?link=help');
    await page.getByRole('button', { name: t(`help.hub.${entry}.title`) }).click();
    await capture(`help-${entry}`);
  }
  await page.getByRole('radio', { name: t('help.dictionary.languages.it') }).click();
  await page.getByText('Il motore non parte.').click();
  await capture('help-phrase');
});

captureFlow('help abroad without cover', async ({ page, t, open, capture }) => {
  await open({ path: 'help', account: await createAccount('member'), device: { position: UDINE } });
  await capture('help-hub-abroad');
  await page.getByRole('button', { name: t('abroad.title') }).click();
  await capture('abroad-gate');
});

captureFlow('help abroad', async ({ page, t, open, capture }) => {
  const [account, staff] = await Promise.all(['travelMember', 'staff'].map(createAccount));
  const pressButton = key => page.getByRole('button', { name: t(key), exact: true }).click();
  await open({ path: 'abroad', account, device: { position: UDINE } });
  await pressButton('abroad.otherCountry');
  await capture('abroad-countries');
  await pressButton('help.countries.IT');
  await capture('abroad-situation');
  await pressButton('abroad.situations.accident');
  await pressButton('common.yes');
  await capture('abroad-injuries');
  await pressButton('common.no');
  await capture('abroad-send');
  await changeDevice(page, { network: 'offline' });
  await pressButton('abroad.send');
  await capture('abroad-failure');
  await changeDevice(page, { network: 'online' });
  await pressButton('abroad.failure.retry');
  await page.getByLabel(t('abroad.message.label')).fill('Wir stehen an der Mautstelle Udine Nord.');
  await capture('abroad-open');

  const [{ id }] = (await callApi('GET /abroad', { account })).items;
  const text = 'Wir haben einen Abschleppwagen beauftragt. Er ist in etwa 40 Minuten bei Ihnen.';
  await callApi(`POST /staff/abroad/${id}/messages`, { account: staff, body: { text } });
  await callApi(`PATCH /staff/abroad/${id}`, { account: staff, body: { state: 'handled' } });
  await expect(page.getByText(t('abroad.events.handled'))).toBeVisible();
  await changeDevice(page, { network: 'offline' });
  await pressButton('abroad.message.send');
  await capture('abroad-handled');
  await changeDevice(page, { network: 'online' });
  await callApi(`PATCH /staff/abroad/${id}`, { account: staff, body: { state: 'closed' } });
  await expect(page.getByText(t('abroad.events.closed'))).toBeVisible();
  await capture('abroad-closed');
});
