import { screen, waitFor } from '@testing-library/react-native';
import { STAND_IN_PASSWORD } from '../../../dev/fakes/standInApi';
import { OCTAVIA, PROFILES } from '../../support/accounts';
import { changeDevice, enterText, pressControl, renderApp } from '../../support/renderApp';
import { SAVED_ROUTE } from '../Routes/routeFixtures';

const MEMBER_RESPONSES = { 'GET /me': PROFILES.member, 'GET /me/vehicles': { items: [OCTAVIA] } };
const STATION = { targetType: 'station', targetId: 'station-1' };

async function submitSignIn(password = STAND_IN_PASSWORD) {
  await enterText('E-mail address', 'anna@wegwart.example');
  await enterText('Password', password);
  await pressControl('Sign in');
}

async function requestSignUpCode(api) {
  api.setResponse('POST /auth/signup', null, 204);
  await enterText('E-mail address', 'anna@wegwart.example');
  await pressControl('Send code');
  await enterText('Six-digit code', '123 456');
  await enterText('Name', 'Anna Muster');
  await enterText('New password', 'a long password');
}

function createStoredFavourites(pendingChange) {
  const entry = { ...STATION, name: 'Donau Tank', pendingChange, changeNumber: pendingChange ? 1 : 0 };
  return { favourites: { entries: [entry], changeCount: 1 } };
}

describe('sign-in', () => {
  it('returns to the screen that asked for it', async () => {
    await renderApp({ path: 'vehicles', responses: MEMBER_RESPONSES });
    await pressControl('Sign in');

    await submitSignIn();

    expect(await screen.findByText('Škoda Octavia')).toBeOnTheScreen();
  });

  it('passes no favourite of the current account to the next one', async () => {
    const { storage } = await renderApp({
      role: 'member',
      path: 'sign-in',
      storedState: createStoredFavourites('added'),
    });

    await submitSignIn();

    await waitFor(async () => expect(await storage.getItem('wegwart:favourites')).not.toContain('station-1'));
  });

  it('keeps the address after a wrong password', async () => {
    await renderApp({ path: 'sign-in' });

    await submitSignIn('wrong');

    expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('anna@wegwart.example');
  });
});

describe('sign-up', () => {
  it('returns past the sign-in screen to the screen that asked for it', async () => {
    const { api } = await renderApp({ path: 'vehicles', responses: MEMBER_RESPONSES });
    api.setResponse('POST /auth/signup/confirm', api.session.issueTokens(), 201);
    await pressControl('Sign in');
    await pressControl('Create account');
    await requestSignUpCode(api);

    await pressControl('Create account');

    expect(await screen.findByText('Škoda Octavia')).toBeOnTheScreen();
  });

  it('shows an expired code at its field', async () => {
    const { api } = await renderApp({ path: 'sign-up' });
    const fields = { code: { code: 'code_expired', message: 'expired' } };
    api.setResponse('POST /auth/signup/confirm', { code: 'invalid_input', message: 'expired', fields }, 422);
    await requestSignUpCode(api);

    await pressControl('Create account');

    expect(await screen.findByText(/The code is no longer valid/)).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  it("sends a guest's favourites to the account at sign-in", async () => {
    const { api } = await renderApp({ path: 'sign-in', storedState: createStoredFavourites('added') });

    await submitSignIn();

    await waitFor(() =>
      expect(api.getRequests('PATCH /me/favourites')).toMatchObject([{ body: { added: [STATION] } }]),
    );
  });

  it("says that a guest's favourites exceed the account's limit", async () => {
    const { api } = await renderApp({ path: 'sign-in', storedState: createStoredFavourites('added') });
    const items = Array.from({ length: 200 }, (unused, index) => ({
      id: `favourite-${index}`,
      targetType: 'garage',
      targetId: `garage-${index}`,
      createdAt: '2027-01-12T09:00:00Z',
    }));
    api.setResponse('GET /me/favourites', { items });
    api.setResponse('PATCH /me/favourites', { code: 'too_many_favourites', message: 'Limit exceeded' }, 409);

    await submitSignIn();

    expect(await screen.findByText(/holds up to 200 favourites/)).toBeOnTheScreen();
  });

  it('lists a renamed route under its new name', async () => {
    const entry = {
      targetType: 'route',
      targetId: SAVED_ROUTE.id,
      name: 'Old name',
      pendingChange: null,
      changeNumber: 0,
    };

    await renderApp({
      role: 'member',
      path: 'favourites',
      responses: { 'GET /me/routes': { items: [SAVED_ROUTE] } },
      storedState: { favourites: { entries: [entry], changeCount: 0 } },
    });

    expect(await screen.findByText('To the palace')).toBeOnTheScreen();
  });

  it('sends a removal made offline once the connection is back', async () => {
    const { api, device } = await renderApp({
      role: 'member',
      path: 'favourites',
      device: { network: 'offline' },
      storedState: createStoredFavourites(null),
    });
    await pressControl('Remove from favourites');

    await changeDevice(device, { network: 'online' });

    await waitFor(() =>
      expect(api.getRequests('PATCH /me/favourites')).toMatchObject([{ body: { removed: [STATION] } }]),
    );
  });
});
