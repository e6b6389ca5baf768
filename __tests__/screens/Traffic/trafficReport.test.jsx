import { screen } from '@testing-library/react-native';
import { changeDevice, enterText, pressControl, renderApp } from '../../support/renderApp';
import { createTrafficReport } from '../../support/trafficFixtures';

async function renderReportForm(device) {
  const environment = await renderApp({ role: 'nonMember', path: 'report-traffic', device });
  environment.api.setResponse('POST /traffic-reports', createTrafficReport(), 201);
  await pressControl('Road damage', 'radio');
  return environment;
}

it('Acceptance check 10: Traffic report', async () => {
  const { api } = await renderReportForm();
  await enterText('Description', 'x'.repeat(501));

  await pressControl('Send report');

  expect(await screen.findByText('The limit is 500 characters. Your text has 501.')).toBeOnTheScreen();
  expect(api.getRequests('POST /traffic-reports')).toEqual([]);
});

it('sends the GPS position and the photo, then shows the reference', async () => {
  const { api } = await renderReportForm();
  await pressControl('Camera');

  await pressControl('Send report');

  expect(await screen.findByText('V-4K7QX')).toBeOnTheScreen();
  expect(api.getRequests('POST /traffic-reports')[0].body).toMatch(/48\.198720.*16\.400110.*image\/jpeg/s);
});

it('retries a failed send with the same text and idempotency key', async () => {
  const { api, device } = await renderReportForm();
  await enterText('Description', 'Deep pothole');
  await changeDevice(device, { network: 'lostResponse' });
  await pressControl('Send report');
  await screen.findByText(/Sending failed/);
  await changeDevice(device, { network: 'online' });

  await pressControl('Retry');

  await screen.findByText('V-4K7QX');
  const [firstRequest, secondRequest] = api.getRequests('POST /traffic-reports');
  expect(secondRequest.body).toContain('Deep pothole');
  expect(secondRequest.headers['idempotency-key']).toBe(firstRequest.headers['idempotency-key']);
});

it('does not send an inaccurate fix as the position', async () => {
  await renderReportForm({ accuracyMeters: 400 });

  await pressControl('Send report');

  expect(await screen.findByText('Please set the location.')).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  await renderReportForm({ imagePickerErrorCode: 'denied' });

  await pressControl('Camera');

  expect(await screen.findByText('Access to the camera or photos is not allowed.')).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderApp({ path: 'report-traffic' });

  expect(await screen.findByText('Please sign in')).toBeOnTheScreen();
});

it('shows a deleted report as "Removed"', async () => {
  await renderApp({
    role: 'nonMember',
    path: 'traffic-reports',
    responses: { 'GET /traffic-reports': { items: [createTrafficReport({ status: 'deleted' })] } },
  });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});
