const { callApi, createAccount, expect, getVisibleText, openApp, test } = require('./support/fixtures');

const UDINE = { lat: 46.0711, lng: 13.2346 };

test('Acceptance check 8: Abroad gate', async ({ page }) => {
  await openApp(page, { path: 'help', account: await createAccount('member') });

  await page.getByRole('button', { name: 'Help abroad' }).click();

  await expect(page.getByText('Travel cover is needed')).toBeVisible();
});

test("an agent's message reaches the thread of a new case", async ({ page }) => {
  const account = await createAccount('travelMember');
  await openApp(page, { path: 'abroad', account, device: { position: UDINE } });
  for (const name of ['Italy', 'Breakdown', 'No', 'Yes', 'Request help']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect(getVisibleText(page, /We have your request/)).toBeVisible();
  const { items } = await callApi('GET /abroad', { account });

  await callApi(`POST /staff/abroad/${items[0].id}/messages`, {
    account: await createAccount('staff'),
    body: { text: 'A tow truck is coming.' },
  });

  await expect(page.getByText('A tow truck is coming.')).toBeVisible();
});

test('a first start in airplane mode reaches numbers, dictionary, safety steps and position', async ({
  page,
}) => {
  const expectedTextByEntry = {
    'Phone numbers': 'Mountain rescue',
    Dictionary: 'Mein Auto hat eine Panne.',
    'Safety first': '1. Switch on the hazard lights',
    'My position': '48.19872 N',
  };
  await openApp(page, {
    device: { network: 'offline' },
    storedState: { onboarding: { isCompleted: false } },
  });
  await page.getByRole('tab', { name: 'Help' }).click();

  for (const [name, expectedText] of Object.entries(expectedTextByEntry)) {
    await page.getByRole('button', { name }).click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
