import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../support/renderApp';
import { CAR_ROUTE_INFO } from '../Overview/overviewFixtures';
import { CAR_OPTION, PALACE, ROUTE_RESPONSES } from './routeFixtures';

async function planRouteHome() {
  const environment = await renderApp({
    path: 'routes',
    responses: { ...ROUTE_RESPONSES, 'GET /car-route-info': CAR_ROUTE_INFO },
    storedState: { settings: { homeLocation: PALACE, preferredFuel: 'super95' } },
  });
  await pressControl(/Go home/);
  await screen.findByText(/\+14\smin traffic/);
  return environment;
}

it('names parking at the destination on the car option', async () => {
  await planRouteHome();

  expect(screen.getByText('Paid parking at the destination · Garage within 200 m')).toBeOnTheScreen();
});

it('asks once, for the departure of the car option and the preferred fuel', async () => {
  const { api } = await planRouteHome();

  expect(api.getRequests('GET /car-route-info').map(request => request.query)).toEqual([
    { from: '48.19872,16.40011', to: '48.18580,16.31280', departAt: CAR_OPTION.departAt, fuel: 'super95' },
  ]);
});

it('shows traffic, fuel and parking in the detail of a car route', async () => {
  await planRouteHome();

  await pressControl(/via Gürtel/);

  expect(await screen.findByRole('button', { name: /A23/ })).toHaveTextContent(/after 2.4\skm/);
  expect(screen.getByRole('button', { name: /Donau Tank/ })).toHaveTextContent(/after 3.2\skm/);
  expect(screen.getByRole('button', { name: /Paid parking/ })).toHaveTextContent(/max. 2\sh · 1,70 €/);
  expect(screen.getByRole('button', { name: /Garage Stadtpark/ })).toHaveTextContent(/200\sm/);
});
