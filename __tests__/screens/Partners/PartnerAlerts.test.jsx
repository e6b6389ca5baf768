import { screen, waitFor } from '@testing-library/react-native';
import { startPartnerAlertDelivery } from '../../../src/services/partnerAlertDelivery';
import { changeDevice, pressControl, renderApp } from '../../support/renderApp';
import { createAlert, TYRE_SHOP, TYRE_SHOP_DETAIL } from './partnerFixtures';

const SWITCH_NAME = /Remind me nearby/;
const LOCATION_HINT = 'Alerts are off. Allow precise location at all times.';
const ALERT = createAlert(TYRE_SHOP);
const PERMITTED_DEVICE = { permissions: { backgroundLocation: 'granted' } };

async function renderBranch({ alerts = [], ...options } = {}) {
  const environment = await renderApp({
    role: 'member',
    path: 'partner/b1',
    responses: { 'GET /partners/b1': TYRE_SHOP_DETAIL, 'GET /me/partner-alerts': { items: alerts } },
    ...options,
  });
  await screen.findByText('10 % auf Service');
  return environment;
}

async function renderEnabledAlert(options) {
  const environment = await renderBranch({ alerts: [ALERT], device: PERMITTED_DEVICE, ...options });
  await waitForRegionCount(environment.device, 1);
  return environment;
}

function waitForRegionCount(device, count) {
  return waitFor(() => expect(device.state.geofenceRegions).toHaveLength(count));
}

async function returnFromBackground(device, update = {}) {
  await changeDevice(device, { isAppActive: false, ...update });
  await changeDevice(device, { isAppActive: true });
}

function acceptNextSave(api, alert) {
  api.setResponse('POST /me/partner-alerts', alert, 201);
  api.setResponse('GET /me/partner-alerts', { items: [alert] });
}

it('Acceptance check 11: Partner alert', async () => {
  const { device, platform } = await renderEnabledAlert();
  startPartnerAlertDelivery(platform);

  device.enterGeofence('b1');
  device.enterGeofence('b1', Date.now() + 59 * 60_000);

  await waitFor(() => expect(device.state.geofenceEvents).toEqual([]));
  expect(device.state.shownNotifications).toMatchObject([
    {
      title: 'Reifen Huber is nearby',
      body: '10 % auf Service · Erdbergstraße 90, Wien',
      url: 'wegwart://partner/b1',
    },
  ]);
});

it('shows the battery warning and the disclosure before it asks for location', async () => {
  const { device } = await renderBranch();

  await pressControl(SWITCH_NAME, 'switch');

  expect(screen.getByText('Continuous background GPS use drains the battery heavily.')).toBeOnTheScreen();
  expect(screen.getByText(/uses your location even when the app is closed/)).toBeOnTheScreen();
  expect(device.state.permissions.backgroundLocation).toBe('denied');
});

it('enables the alert once the disclosure and the permission are accepted', async () => {
  const { api, device } = await renderBranch();
  await pressControl(SWITCH_NAME, 'switch');
  await waitFor(() => expect(api.getRequests('GET /me/partner-alerts')).toHaveLength(1));
  acceptNextSave(api, ALERT);

  await pressControl('Continue');

  await waitForRegionCount(device, 1);
  expect(api.getRequests('POST /me/partner-alerts')[0].body).toEqual({ branchId: 'b1', enabled: true });
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
});

it('skips the warning for a later alert', async () => {
  const storedState = { partnerAlerts: { hasAcceptedDisclosure: true } };
  const { api } = await renderBranch({ device: PERMITTED_DEVICE, storedState });
  api.setResponse('POST /me/partner-alerts', ALERT, 201);

  await pressControl(SWITCH_NAME, 'switch');

  expect(await screen.findByText('We will remind you when you get close.')).toBeOnTheScreen();
});

it('stays off with a hint when background location is refused', async () => {
  const { api } = await renderBranch({ device: { permissionAnswer: 'blocked' } });

  await pressControl(SWITCH_NAME, 'switch');
  await pressControl('Continue');

  expect(await screen.findByText(LOCATION_HINT)).toBeOnTheScreen();
  expect(api.getRequests('POST /me/partner-alerts')).toEqual([]);
});

it('turns alerts off with a hint when the permission is revoked later', async () => {
  const { device } = await renderEnabledAlert();

  await returnFromBackground(device, { permissions: { backgroundLocation: 'blocked' } });

  await waitForRegionCount(device, 0);
  expect(screen.getByText(LOCATION_HINT)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

it('says so when location is switched off', async () => {
  const { device } = await renderEnabledAlert();

  await returnFromBackground(device, { isLocationServiceOn: false });

  expect(await screen.findByText(/Your phone cannot remind you right now/)).toBeOnTheScreen();
});

it('explains the limit in place of a 21st alert', async () => {
  const alerts = Array.from({ length: 20 }, (unused, index) =>
    createAlert({ ...TYRE_SHOP, id: `other-${index}` }),
  );
  await renderBranch({ alerts, device: PERMITTED_DEVICE });
  await screen.findByText('20 of 20 in use');

  await pressControl(SWITCH_NAME, 'switch');

  expect(screen.getByText('At most 20 alerts')).toBeOnTheScreen();
});

it('stops monitoring when the switch is turned off', async () => {
  const { api, device } = await renderEnabledAlert();
  acceptNextSave(api, createAlert(TYRE_SHOP, false));

  await pressControl(SWITCH_NAME, 'switch');

  await waitForRegionCount(device, 0);
});

it('stops monitoring when the session ends', async () => {
  const { api, device } = await renderEnabledAlert();
  api.session.accessTokens.clear();
  api.session.refreshTokens.clear();

  await returnFromBackground(device);

  await waitForRegionCount(device, 0);
});

it('reports the time of a notification to the account at the next opening', async () => {
  const { api, device, platform } = await renderEnabledAlert();
  const firedAt = new Date().toISOString();
  api.setResponse('PATCH /me/partner-alerts/alert-b1', { ...ALERT, lastFiredAt: firedAt });
  startPartnerAlertDelivery(platform);
  device.enterGeofence('b1', Date.parse(firedAt));
  await waitFor(() => expect(device.state.geofenceEvents).toEqual([]));

  await returnFromBackground(device);

  await waitFor(() =>
    expect(api.getRequests('PATCH /me/partner-alerts/alert-b1')).toMatchObject([
      { body: { lastFiredAt: firedAt } },
    ]),
  );
});

it('tells a guest that alerts need an account', async () => {
  await renderBranch({ role: undefined });

  expect(screen.getByText('Alerts need an account.')).toBeOnTheScreen();
});

it('removes an alert on the manage screen after a confirmation', async () => {
  const { api } = await renderEnabledAlert();
  await pressControl(/Manage alerts/);
  await pressControl('Remove the alert for Reifen Huber');
  api.setResponse('DELETE /me/partner-alerts/alert-b1', null, 204);
  api.setResponse('GET /me/partner-alerts', { items: [] });

  await pressControl('Remove');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});
