const {
  callApi,
  changeDevice,
  createAccount,
  expect,
  getVisibleText,
  openApp,
  test,
} = require('./support/fixtures');

async function openReportForm(page, { account, stationId = 'feed-1' }) {
  await openApp(page, { path: `station/${stationId}`, account });
  await page.getByRole('button', { name: 'Report price' }).click();
}

async function sendPrice(page, priceText) {
  await page.getByRole('radio', { name: 'Super 100', exact: true }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill(priceText);
  await page.getByRole('button', { name: 'Send report' }).click();
}

async function listHighlightedLabels(page) {
  const markers = page.getByRole('button', { name: /^Rank \d+,/ });
  const labels = await markers.evaluateAll(elements => elements.map(element => element.ariaLabel));
  return labels.sort((first, second) => first.localeCompare(second, 'en', { numeric: true }));
}

test('Acceptance check 1: Guest price view', async ({ page }) => {
  await openApp(page, { path: 'map' });

  await page.getByRole('radio', { name: 'Fuel', exact: true }).click();
  await page.getByRole('radio', { name: 'Diesel' }).click();
  await page.getByRole('switch', { name: 'Cheapest 10' }).click();

  await expect.poll(() => listHighlightedLabels(page)).toHaveLength(10);
  const labels = await listHighlightedLabels(page);
  const pricesEur = labels.map(label => Number(label.match(/([\d.]+) €\/l/)[1]));
  expect(pricesEur).toEqual([...pricesEur].sort((first, second) => first - second));
  expect(labels.filter(label => label.includes('Official'))).toHaveLength(10);
  await expect(getVisibleText(page, 'Official', { exact: true })).toHaveCount(10);
});

test('Acceptance check 2: Blocked fuels', async ({ page }) => {
  await openReportForm(page, { account: await createAccount('reporter') });

  await expect(page.getByRole('radio', { name: 'Diesel', exact: true })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Super 95', exact: true })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Super 100', exact: true })).toBeEnabled();
});

test('Acceptance check 3: Price validation', async ({ page }) => {
  const reportRequests = [];
  page.on('request', request => request.url().endsWith('/price-reports') && reportRequests.push(request));
  await openReportForm(page, { account: await createAccount('reporter') });

  await sendPrice(page, '5.20');

  await expect(getVisibleText(page, 'The price must be between €0.50 and €3.50.')).toBeVisible();
  expect(reportRequests).toEqual([]);
});

test('Acceptance check 4: Moderator deletion', async ({ page }) => {
  // No sample report and no other test prices Super 100 at this station.
  const station = await callApi('GET /fuel/feed-2000');
  const [account, staff] = await Promise.all([createAccount('reporter'), createAccount('staff')]);
  await openReportForm(page, { account, stationId: station.id });
  await sendPrice(page, '1,234');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  const { items } = await callApi('GET /price-reports', { account });
  await callApi(`DELETE /staff/price-reports/${items[0].id}`, { account: staff });

  await page.getByRole('button', { name: 'My price reports' }).click();
  await expect(getVisibleText(page, 'Removed')).toBeVisible();
  await changeDevice(page, { position: { lat: station.lat, lng: station.lng } });
  await page.getByRole('button', { name: 'Find a station' }).click();
  await page.getByRole('radio', { name: 'Super 100', exact: true }).click();
  await expect(page.getByRole('button', { name: `${station.name}, No price` })).toBeVisible();
});
