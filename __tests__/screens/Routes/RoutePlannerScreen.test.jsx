import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../support/renderApp';
import { PALACE, ROUTE_RESPONSES } from './routeFixtures';

async function planRouteHome({ responses, device } = {}) {
  const environment = await renderApp({
    path: 'routes',
    responses: { ...ROUTE_RESPONSES, ...responses },
    storedState: { settings: { homeLocation: PALACE } },
    device,
  });
  await pressControl(/Go home/);
  return environment;
}

// A superseded request uses a connection of its own, so it may arrive after its successor.
function expectPlanRequest(api, expectedQuery) {
  const listQueries = () => api.getRequests('GET /routes').map(request => request.query);
  return waitFor(() => expect(listQueries()).toContainEqual(expect.objectContaining(expectedQuery)));
}

describe('planner', () => {
  it('plans from the current position to a searched destination', async () => {
    const { api } = await renderApp({ path: 'routes', responses: ROUTE_RESPONSES });

    await pressControl('Destination: Where to?');
    await enterText('Town, address or stop', 'Schönbr');
    await pressControl(/Schloss Schönbrunn/);

    expect(await screen.findByText('9.4 km via Gürtel')).toBeOnTheScreen();
    await expectPlanRequest(api, { from: '48.19872,16.40011', to: '48.18580,16.31280' });
  });

  it('offers a destination again after it was cleared', async () => {
    await renderApp({ path: 'routes', responses: ROUTE_RESPONSES });
    await pressControl('Destination: Where to?');
    await enterText('Town, address or stop', 'Schönbr');
    await pressControl(/Schloss Schönbrunn/);

    await pressControl('Clear destination');

    expect(screen.getByRole('button', { name: 'Schloss Schönbrunn, Wien' })).toBeOnTheScreen();
  });

  it('takes a destination from a pin', async () => {
    await renderApp({ path: 'routes', responses: ROUTE_RESPONSES });

    await pressControl('Destination: Where to?');
    await pressControl('Choose on the map');
    await screen.findByText('Erdbergstraße 54, Wien');
    await pressControl('Use this position');

    expect(
      await screen.findByRole('button', { name: 'Destination: Erdbergstraße 54, Wien' }),
    ).toBeOnTheScreen();
  });

  it('summarises a journey in Austrian time', async () => {
    await planRouteHome();

    expect(await screen.findByText('From Rochusgasse at 13:42 · 1 change')).toBeOnTheScreen();
  });

  it('swaps start and destination', async () => {
    const { api } = await planRouteHome();

    await pressControl('Swap start and destination');

    await expectPlanRequest(api, { from: '48.18580,16.31280', to: '48.19872,16.40011' });
  });

  it('asks only for the selected modes', async () => {
    const { api } = await planRouteHome();

    await pressControl('Bike', 'checkbox');

    await expectPlanRequest(api, { modes: 'car,transit,walk,combined' });
  });

  it('asks for the chosen departure time', async () => {
    const { api } = await planRouteHome();

    await pressControl('Departure: Now');
    await act(async () =>
      fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-02-01T07:30:45Z')),
    );

    await expectPlanRequest(api, { departAt: '2027-02-01T07:30:00.000Z' });
  });

  it.each([
    ['no_route', 'No route found'],
    ['no_data', 'No route data'],
    ['outside_area', 'Outside our area'],
  ])('explains %s', async (reason, expectedTitle) => {
    await planRouteHome({
      responses: { 'GET /routes': { items: [], unavailableModes: [{ mode: 'car', reason }] } },
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('asks for the location when the start needs it', async () => {
    await planRouteHome({ device: { permissions: { location: 'denied' } } });

    await pressControl('Allow location');

    expect(await screen.findByText('9.4 km via Gürtel')).toBeOnTheScreen();
  });
});

describe('route detail', () => {
  it.each(['Towards Ottakring', 'Platform 1', 'Change, wait 3 min', 'Estimated from the straight line'])(
    'shows "%s" in the timeline',
    async expectedText => {
      await planRouteHome();

      await pressControl(/From Rochusgasse/);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('lists the stops of a ride on request', async () => {
    await planRouteHome();
    await pressControl(/From Rochusgasse/);

    await pressControl(/Towards Hütteldorf/);

    expect(screen.getByText('13:51 · Karlsplatz')).toBeOnTheScreen();
  });

  it('draws each leg on the map', async () => {
    await planRouteHome();

    await pressControl(/From Rochusgasse/);

    expect(screen.getAllByTestId('map-polyline')).toHaveLength(4);
  });

  it('hands the destination to the maps app', async () => {
    const { device } = await planRouteHome();
    await pressControl(/via Gürtel/);

    await pressControl('Navigate');

    expect(device.state.openedUrls).toEqual([expect.stringContaining('48.1858,16.3128')]);
  });
});
