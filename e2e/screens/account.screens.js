const { randomUUID } = require('node:crypto');
const { callApi, changeDevice, createAccount, pressButton } = require('../support/fixtures');
const { captureFlow } = require('../support/screenCapture');

/** The sample member, who has products, a family and an inspection that is near. No flow changes her data. */
async function signInSampleMember() {
  const { items } = await callApi('GET /dev/accounts');
  const { email, password } = items.find(({ role }) => role === 'member');
  return { email, tokens: await callApi('POST /auth/login', { body: { email, password } }) };
}

function createScreenWalker({ page, t, capture }) {
  return async (textKey, screenName, walkFurther) => {
    await pressButton(page, t(textKey));
    await capture(`account-${screenName}`);
    await walkFurther?.();
    await pressButton(page, t('common.back'));
  };
}

captureFlow('Me tab of a member', async flow => {
  const { page, t, open, capture } = flow;
  const visitScreen = createScreenWalker(flow);
  await open({ path: 'me', account: await signInSampleMember() });
  await page.getByText('Škoda Octavia').first().waitFor();
  await capture('account-me');
  await visitScreen('account.validity.active', 'card');
  await visitScreen('account.products.title', 'products');
  await visitScreen('account.vehicles.title', 'vehicles', () =>
    visitScreen('common.fuelTypes.diesel', 'vehicle-form', async () => {
      await pressButton(page, t('account.vehicles.inspectionMonth'));
      await capture('account-inspection-month');
      await pressButton(page, t('common.done'));
    }),
  );
  await visitScreen('account.family.title', 'family', () => visitScreen('account.family.add', 'family-form'));
});

captureFlow('account screens', async flow => {
  const visitScreen = createScreenWalker(flow);
  await flow.open({ path: 'me', account: await signInSampleMember() });
  await visitScreen('account.newsletters.title', 'newsletters');
  await visitScreen('account.about.title', 'about');
  await visitScreen('account.details.title', 'details', async () => {
    await visitScreen('account.details.phoneHint', 'profile-form');
    await visitScreen('account.passwordChange.title', 'password');
    await visitScreen('account.deletion.title', 'deletion');
  });
});

captureFlow('Me tab of a guest', async flow => {
  const { page, t, open, capture } = flow;
  const visitScreen = createScreenWalker(flow);
  await open({ path: 'me' });
  await capture('account-guest');
  await visitScreen('account.favourites.title', 'favourites-empty');
  await pressButton(page, t('common.signIn'));
  await capture('account-sign-in');
  await pressButton(page, t('account.signUp.title'));
  await page.getByRole('textbox').fill(`${randomUUID().slice(0, 8)}@wegwart.example`);
  await capture('account-sign-up');
  await pressButton(page, t('account.code.send'));
  await pressButton(page, t('account.signUp.title'));
  await capture('account-sign-up-errors');
});

captureFlow('home location', async ({ page, t, open, capture }) => {
  await open({ path: 'settings' });
  await pressButton(page, t('account.settings.homeUnset'));
  await page.getByText(/, Wien$/).waitFor();
  await capture('account-home-pin');
  await pressButton(page, t('map.pin.confirm'));
  await page.getByRole('button', { name: t('account.settings.clearHome') }).waitFor();
  await capture('account-settings');
});

captureFlow('expired card offline', async ({ page, open, capture }) => {
  await open({ path: 'card', account: await createAccount('expiredMember') });
  await page.getByText('Eva Muster').waitFor();
  await changeDevice(page, { network: 'offline' });
  await capture('account-card-expired');
});

captureFlow('favourites', async ({ open, capture }) => {
  const { items } = await callApi('GET /fuel/cheapest?lat=48.19872&lng=16.40011&fuel=diesel');
  const entries = items.slice(0, 3).map(({ id, name }) => ({
    targetType: 'station',
    targetId: id,
    name,
    pendingChange: 'added',
    changeNumber: 1,
  }));
  await open({ path: 'favourites', storedState: { favourites: { entries, changeCount: 1 } } });
  await capture('account-favourites');
});
