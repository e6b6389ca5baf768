import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OCTAVIA } from '../../support/accounts';
import { enterText, pressControl, renderApp, restartApp } from '../../support/renderApp';

const CLUB_NEWSLETTER = { id: 'club', topic: 'club', subscribed: false };
const REMOTE_CONFIG = {
  supportEmail: 'service@wegwart.example',
  breakdownPhone: null,
  abroadPhone: null,
  memberServicePhone: '+4310000122',
  privacyUrl: null,
};

async function pickBirthDate(instant) {
  await pressControl(/Date of birth/);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(instant)));
}

describe('membership card', () => {
  it('shows its QR code after a restart without a connection', async () => {
    const environment = await renderApp({ role: 'member', path: 'card' });

    await restartApp(environment, {
      sliceName: 'responseCache',
      storedText: '10482913',
      path: 'card',
      device: { network: 'offline' },
    });

    expect(await screen.findByRole('img', { name: 'QR code of your member number' })).toBeOnTheScreen();
  });

  it('offers renewal instead of a QR code once expired', async () => {
    await renderApp({ role: 'expiredMember', path: 'card' });

    expect(await screen.findByText('Renew your membership')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /QR code/ })).toBeNull();
  });
});

describe('vehicles', () => {
  it('lists a saved vehicle even if the list cannot be loaded again', async () => {
    const { api } = await renderApp({ role: 'member', path: 'vehicles' });
    api.setResponse('PATCH /me/vehicles/vehicle-1', { ...OCTAVIA, model: 'Superb' });
    await pressControl(/^Škoda Octavia/);
    api.setResponse('GET /me/vehicles', { code: 'storage_unavailable', message: 'busy' }, 503);
    await enterText('Model', 'Superb');

    await pressControl('Save');

    expect(await screen.findByText('Škoda Superb')).toBeOnTheScreen();
  });

  it('explains why a vehicle in an open case cannot be removed', async () => {
    const { api } = await renderApp({ role: 'member', path: 'vehicles' });
    api.setResponse('DELETE /me/vehicles/vehicle-1', { code: 'vehicle_in_open_case', message: 'open' }, 409);
    await pressControl('Remove Škoda Octavia');

    await pressControl('Remove');

    expect(await screen.findByText(/has an open breakdown case/)).toBeOnTheScreen();
  });
});

it('does not send a birth date in the future', async () => {
  const { api } = await renderApp({
    role: 'member',
    path: 'family',
    responses: { 'GET /me/family-members': { items: [] } },
  });
  await pressControl('Add a person');
  await enterText('First name', 'Mia');
  await pickBirthDate('2099-01-01');

  await pressControl('Save');

  expect(await screen.findByText('This cannot be in the future.')).toBeOnTheScreen();
  expect(api.getRequests('POST /me/family-members')).toEqual([]);
});

it('moves a newsletter switch back when saving fails', async () => {
  const responses = { 'GET /me/newsletters': { items: [CLUB_NEWSLETTER] } };
  const { api } = await renderApp({ role: 'member', path: 'newsletters', responses });
  api.setResponse('PATCH /me/newsletters/club', { code: 'storage_unavailable', message: 'busy' }, 503);

  await pressControl(/Club news/, 'switch');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Club news/ })).not.toBeChecked();
});

it('switches the language at once', async () => {
  await renderApp({ path: 'settings' });

  await pressControl('Deutsch', 'radio');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('shows the feedback address when there is no mail app', async () => {
  await renderApp({
    path: 'me',
    responses: { 'GET /config': REMOTE_CONFIG },
    device: { hasExternalApps: false },
  });

  await pressControl(/Send feedback/);

  expect(await screen.findByText(/Write to us at service@wegwart.example/)).toBeOnTheScreen();
});

it('removes the member from the device at sign-out', async () => {
  const { storage, device } = await renderApp({ role: 'member', path: 'me' });
  await screen.findByText('10 482 913');
  await pressControl('Sign out');

  await pressControl('Yes, sign out');

  await waitFor(async () => expect(await storage.getItem('wegwart:responseCache')).not.toContain('Anna'));
  expect(device.state.tokens).toBeNull();
});
