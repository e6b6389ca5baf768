import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp, restartApp } from '../../support/renderApp';
import { PALACE, ROUTE_RESPONSES, SAVED_ROUTE } from './routeFixtures';

describe('saved routes', () => {
  const responses = { ...ROUTE_RESPONSES, 'GET /me/routes': { items: [SAVED_ROUTE] } };

  async function openSavedRoute() {
    const environment = await renderApp({ role: 'member', path: 'saved-routes', responses });
    await pressControl(/To the palace/);
    await screen.findByText('9.4 km via Gürtel');
    return environment;
  }

  async function saveCarOption() {
    const storedState = { settings: { homeLocation: PALACE } };
    const environment = await renderApp({
      role: 'member',
      path: 'routes',
      responses: ROUTE_RESPONSES,
      storedState,
    });
    environment.api.setResponse('POST /me/routes', SAVED_ROUTE, 201);
    await pressControl(/Go home/);
    await pressControl(/via Gürtel/);
    await screen.findByText('Erdbergstraße 54, Wien');
    environment.api.setResponse('GET /me/routes', { items: [SAVED_ROUTE] });
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Saved' });
    return environment;
  }

  it('saves an option, with the address of the current position', async () => {
    const { api } = await saveCarOption();

    expect(api.getRequests('POST /me/routes')[0].body).toEqual({
      from: SAVED_ROUTE.from,
      to: PALACE,
      modes: ['car'],
    });
  });

  it('shows the saved option offline, although the response cache never held it', async () => {
    const environment = await saveCarOption();

    await restartApp(environment, {
      sliceName: 'responseCache',
      storedText: SAVED_ROUTE.name,
      path: 'saved-route/route-1',
      device: { network: 'offline' },
    });

    expect(await screen.findByText('9.4 km via Gürtel')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({ path: 'saved-routes' });

    expect(await screen.findByText('Please sign in')).toBeOnTheScreen();
  });

  it('leads from the empty list to the planner', async () => {
    await renderApp({ role: 'member', path: 'saved-routes', responses: ROUTE_RESPONSES });

    await pressControl('Plan a route');

    expect(await screen.findByRole('button', { name: 'Destination: Where to?' })).toBeOnTheScreen();
  });

  it('renames a route', async () => {
    const { api } = await openSavedRoute();
    const renamedRoute = { ...SAVED_ROUTE, name: 'Zoo' };
    api.setResponse('PATCH /me/routes/route-1', renamedRoute);
    api.setResponse('GET /me/routes', { items: [renamedRoute] });

    await pressControl('Rename');
    await enterText('Name', ' Zoo ');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Zoo' })).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me/routes/route-1')[0].body).toEqual({ name: 'Zoo' });
  });

  it('deletes a route after asking', async () => {
    const { api } = await openSavedRoute();
    api.setResponse('DELETE /me/routes/route-1', null, 204);
    api.setResponse('GET /me/routes', { items: [] });

    await pressControl('Delete');
    await pressControl('Delete route');

    expect(await screen.findByText('No saved route yet')).toBeOnTheScreen();
  });

  it('shows a route and its last options offline', async () => {
    const environment = await openSavedRoute();

    await restartApp(environment, {
      sliceName: 'savedPlans',
      storedText: 'Gürtel',
      path: 'saved-route/route-1',
      device: { network: 'offline' },
    });

    expect(await screen.findByText('9.4 km via Gürtel')).toBeOnTheScreen();
    expect(await screen.findByText(/Offline, data from/)).toBeOnTheScreen();
  });
});

describe('departures', () => {
  const renderBoard = (board, device) =>
    renderApp({ path: 'departures', responses: { 'GET /departures': board }, device });

  it('lists a departure with its direction, times and platform', async () => {
    const departure = {
      line: 'U3',
      vehicle: 'metro',
      color: null,
      headsign: 'Ottakring',
      platform: '2',
      arriveAt: '2099-01-12T12:37:00.000Z',
      departAt: '2099-01-12T12:38:00.000Z',
    };
    const stop = { name: 'Rochusgasse', lat: 48.2, lng: 16.39, distanceMeters: 240, departures: [departure] };

    await renderBoard({ items: [stop], hasTimetable: true });

    expect(await screen.findByText('Ottakring')).toBeOnTheScreen();
    expect(screen.getByText('arr. 13:37 · dep. 12 January, 13:38 · Platform 2')).toBeOnTheScreen();
  });

  it.each([
    [true, 'No stop within 500 m'],
    [false, 'No timetable available'],
  ])('explains an empty board when hasTimetable is %s', async (hasTimetable, expectedTitle) => {
    await renderBoard({ items: [], hasTimetable });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers the settings when location is blocked', async () => {
    await renderBoard({ items: [], hasTimetable: true }, { permissions: { location: 'blocked' } });

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
