import { screen } from '@testing-library/react-native';
import { PROFILES } from '../support/accounts';
import { createReport, createStation } from '../support/fuelStations';
import { changeDevice, enterText, pressControl, renderApp } from '../support/renderApp';

async function renderReportForm() {
  const environment = await renderApp({
    role: 'reporter',
    path: 'station/station-1',
    responses: { 'GET /fuel/station-1': createStation() },
  });
  await pressControl('Report price');
  return environment;
}

async function sendPrice(priceText) {
  await enterText('Price', priceText);
  await pressControl('Send report');
}

describe('price report form', () => {
  it('Acceptance check 2: Blocked fuels', async () => {
    await renderReportForm();

    expect(await screen.findByRole('radio', { name: 'Super 95' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Diesel' })).toBeDisabled();
    expect(screen.getByText(/come from the official feed/)).toBeOnTheScreen();
  });

  it('Acceptance check 3: Price validation', async () => {
    const { api } = await renderReportForm();

    await pressControl('Super 100', 'radio');
    await sendPrice('5.20');

    expect(await screen.findByText('The price must be between €0.50 and €3.50.')).toBeOnTheScreen();
    expect(api.getRequests('POST /price-reports')).toEqual([]);
  });

  it('sends a price typed with a comma and confirms it as pending', async () => {
    const { api } = await renderReportForm();
    api.setResponse('POST /price-reports', createReport(), 201);

    await sendPrice('1,789');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(api.getRequests('POST /price-reports')).toMatchObject([
      { body: { stationId: 'station-1', fuelType: 'super100', priceEur: 1.789 } },
    ]);
  });

  it("explains the server's 30-minute limit", async () => {
    const { api } = await renderReportForm();
    const fields = { fuelType: { code: 'report_too_frequent', message: 'too frequent' } };
    api.setResponse('POST /price-reports', { code: 'invalid_input', message: 'too frequent', fields }, 422);

    await sendPrice('1.789');

    expect(await screen.findByText(/again after 30 minutes/)).toBeOnTheScreen();
  });

  it('keeps the typed price when offline', async () => {
    const { device } = await renderReportForm();
    await changeDevice(device, { network: 'offline' });

    await sendPrice('1.789');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.789');
  });
});

describe('my price reports', () => {
  it('Acceptance check 4: Moderator deletion', async () => {
    const responses = { 'GET /price-reports': { items: [createReport()] } };
    const { api, device } = await renderApp({ role: 'reporter', path: 'price-reports', responses });
    await screen.findByText('Pending');

    api.setResponse('GET /price-reports', { items: [createReport({ status: 'deleted' })] });
    await changeDevice(device, { isAppActive: false });
    await changeDevice(device, { isAppActive: true });

    expect(await screen.findByText('Removed')).toBeOnTheScreen();
    expect(screen.queryByText('Pending')).toBeNull();
  });
});

describe('reporter registration', () => {
  it('states the terms and registers the user', async () => {
    await renderApp({
      role: 'nonMember',
      path: 'reporter',
      responses: { 'PUT /me/reporter': PROFILES.reporter },
    });
    expect(await screen.findByText('The operator may delete incorrect reports.')).toBeOnTheScreen();
    expect(screen.getByText(/does not guarantee/)).toBeOnTheScreen();

    await pressControl('Agree and register');

    expect(await screen.findByText('You are a reporter')).toBeOnTheScreen();
  });
});
