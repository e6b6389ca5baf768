import { act, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { OCTAVIA } from '../../support/accounts';
import { changeDevice, pressControl, renderApp, restartApp, startApp } from '../../support/renderApp';
import { createTestEnvironment } from '../../support/testEnvironment';
import { CAR_OPTION, SAVED_ROUTE } from '../Routes/routeFixtures';
import { CAR_ROUTE_INFO, OVERVIEW, STATION } from './overviewFixtures';

const NO_PERMISSION = { permissions: { location: 'denied' } };
const LAST_KNOWN_STATE = { location: { lastKnownPosition: OVERVIEW.position } };
const FIRST_START = { device: NO_PERMISSION, storedState: { onboarding: { isCompleted: false } } };
const GRAZ = { lat: 47.071, lng: 15.44 };

function renderOverview({ overview, responses, ...options } = {}) {
  return renderApp({
    responses: { 'GET /overview': { ...OVERVIEW, ...overview }, ...responses },
    ...options,
  });
}

const findButton = name => screen.findByRole('button', { name });
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

describe('cards', () => {
  it('shows the cheapest fuel with its distance and its saving', async () => {
    await renderOverview();

    const card = within(await findButton(/Donau Tank · 1.2\skm/));
    expect(card.getByLabelText('1.479 €/l')).toBeOnTheScreen();
    expect(card.getByText('8.1 ct below average')).toBeOnTheScreen();
  });

  it('shows traffic, the nearest garage and a partner with their figures', async () => {
    await renderOverview();

    expect(await findButton(/on the A23/)).toHaveTextContent(/2.4\skm away.*\+14\smin/);
    expect(await findButton(/Garage Stadtpark/)).toHaveTextContent(/140\sm · 420 spaces.*−20\s%/);
    expect(await findButton(/Reifen Huber/)).toHaveTextContent(/110\sm · 10 % auf Service/);
  });

  it('shows the nearest charger to a member whose car is electric', async () => {
    const vehicles = { items: [{ ...OCTAVIA, fuelType: 'electric' }] };
    await renderOverview({ role: 'member', responses: { 'GET /me/vehicles': vehicles } });

    expect(await findButton(/Donaustrom/)).toHaveTextContent(/Nearest charger140\sm.*50\skW/);
  });

  it('keeps the other cards when one has failed on the server', async () => {
    await renderOverview({ overview: { garage: null, failedFields: ['garage'] } });

    expect(await findButton(/Garages did not load/)).toBeOnTheScreen();
    expect(screen.getByText('Reifen Huber')).toBeOnTheScreen();
  });

  it('loads again on pull to refresh', async () => {
    const { api } = await renderOverview();
    await screen.findByText('Wien, Landstraße');
    api.setResponse('GET /overview', { ...OVERVIEW, trafficEvents: [] });

    await pullToRefresh();

    expect(await screen.findByText('No traffic reports in this area')).toBeOnTheScreen();
  });

  it('shows an open case before the cheapest fuel', async () => {
    const environment = await createTestEnvironment({
      role: 'member',
      responses: { 'GET /overview': OVERVIEW },
    });
    environment.api.cases.addCase({ state: 'accepted' });
    await startApp(environment);
    await screen.findByText('Arrival time pending');

    const [firstCard] = screen.getAllByText(/Arrival time pending|Cheapest diesel/);
    expect(firstCard).toHaveTextContent('Arrival time pending');
  });

  it('leads to Help abroad outside Austria', async () => {
    await renderOverview({ device: { position: { lat: 45.44, lng: 10.99 } } });

    await pressControl('Request help abroad');

    expect(await screen.findByRole('heading', { name: 'Help abroad' })).toBeOnTheScreen();
  });
});

function renderFavourites() {
  const { garage, charger, partners } = OVERVIEW;
  const summaries = { station: { ...STATION, name: 'Alpin' }, garage, charger, partner: partners[0] };
  const items = Object.entries(summaries).map(([targetType, summary]) => ({
    targetType,
    targetId: summary.id,
    [targetType]: summary,
  }));
  const entries = [...items, { targetType: 'route', targetId: SAVED_ROUTE.id }].map(
    ({ targetType, targetId }) => ({
      targetType,
      targetId,
    }),
  );
  return renderApp({
    role: 'member',
    device: NO_PERMISSION,
    storedState: { favourites: { entries } },
    responses: {
      'POST /favourites/summaries': { items },
      'GET /me/routes': { items: [SAVED_ROUTE] },
      'GET /routes': { items: [CAR_OPTION], unavailableModes: [] },
      'GET /car-route-info': CAR_ROUTE_INFO,
    },
  });
}

describe('favourites', () => {
  it('shows all five types with their current figure', async () => {
    await renderFavourites();

    expect(await findButton('Alpin')).toHaveTextContent(/1.479/);
    expect(await findButton(/Garage Stadtpark/)).toHaveTextContent(/2,90 €\/h/);
    expect(await findButton(/Donaustrom/)).toHaveTextContent(/50\skW/);
    expect(await findButton(/Reifen Huber/)).toHaveTextContent(/10 % auf Service/);
    expect(await findButton(/27\smin/)).toHaveTextContent(/To the palace/);
  });

  it('shows the traffic delay of a car route', async () => {
    await renderFavourites();

    expect(await findButton(/\+14\smin traffic/)).toHaveTextContent(/To the palace/);
  });

  it('renews the travel time on pull to refresh', async () => {
    const { api } = await renderFavourites();
    await findButton(/27\smin/);
    api.setResponse('GET /routes', {
      items: [{ ...CAR_OPTION, durationSeconds: 1860 }],
      unavailableModes: [],
    });

    await pullToRefresh();

    expect(await findButton(/31\smin/)).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('requests the last-known position without waiting for a fix', async () => {
    const environment = await createTestEnvironment({
      responses: { 'GET /overview': OVERVIEW },
      storedState: LAST_KNOWN_STATE,
    });
    environment.platform.location.getCurrentPosition = () => new Promise(() => {});

    await startApp(environment);

    expect(await screen.findByText('Around Wien, Landstraße')).toBeOnTheScreen();
  });

  it('sends one request when the fix confirms the last-known position', async () => {
    const { api } = await renderOverview({ storedState: LAST_KNOWN_STATE });

    await screen.findByText('Wien, Landstraße');

    expect(api.getRequests('GET /overview')).toHaveLength(1);
  });

  it('shows a prompt and no nearby cards without the permission', async () => {
    await renderOverview({ device: NO_PERMISSION });

    expect(await findButton('Allow location')).toBeOnTheScreen();
    expect(screen.queryByText(/Near you|Cheapest diesel/)).not.toBeOnTheScreen();
  });

  it('shows the home location under its own name without the permission', async () => {
    const homeLocation = { ...OVERVIEW.position, label: 'Hainburger Straße 5' };
    await renderOverview({ device: NO_PERMISSION, storedState: { settings: { homeLocation } } });

    await screen.findByText('Reifen Huber');

    expect(screen.getByText('Around Hainburger Straße 5')).toBeOnTheScreen();
  });

  it('draws stored cards offline under the name of their area after the user has driven on', async () => {
    const environment = await renderOverview();
    await restartApp(environment, {
      sliceName: 'responseCache',
      storedText: 'Reifen Huber',
      device: { network: 'offline', position: GRAZ },
    });

    expect(await screen.findByText(/Offline, data from/)).toBeOnTheScreen();
    expect(screen.getByText('Around Wien, Landstraße')).toBeOnTheScreen();
  });

  it('follows the user when the app returns to the foreground', async () => {
    const { api, device } = await renderOverview();
    await screen.findByText('Wien, Landstraße');
    await changeDevice(device, { isAppActive: false, position: GRAZ });
    api.setResponse('GET /overview', { ...OVERVIEW, position: GRAZ, locality: 'Graz' });

    await changeDevice(device, { isAppActive: true });

    await waitFor(() => expect(api.getRequests('GET /overview').at(-1).query.lat).toBe('47.071'));
    expect(await screen.findByText('Graz')).toBeOnTheScreen();
  });
});

describe('first start', () => {
  it('explains location before the system asks', async () => {
    const { device } = await renderOverview(FIRST_START);

    expect(await screen.findByText('Why your location helps')).toBeOnTheScreen();
    expect(device.state.permissions.location).toBe('denied');
  });

  it('shows the nearby cards once location is allowed', async () => {
    await renderOverview(FIRST_START);

    await pressControl('Allow location');

    expect(await screen.findByText('Reifen Huber')).toBeOnTheScreen();
  });

  it('stays skipped after a restart', async () => {
    const environment = await renderOverview(FIRST_START);
    await pressControl('Not now');

    await restartApp(environment, { sliceName: 'onboarding', storedText: '"isCompleted":"true"' });

    expect(await screen.findByText('Share your location')).toBeOnTheScreen();
  });

  it('offers breakdown help with one tap', async () => {
    await renderOverview(FIRST_START);

    await pressControl('Request breakdown help');

    expect(await screen.findByText('Please sign in')).toBeOnTheScreen();
  });
});
