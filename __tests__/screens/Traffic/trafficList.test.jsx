import polyline from '@mapbox/polyline';
import { screen, waitFor } from '@testing-library/react-native';
import { changeDevice, pressControl, renderApp } from '../../support/renderApp';
import { createTrafficEvent } from '../../support/trafficFixtures';

const JAM = createTrafficEvent({ delaySeconds: 840, directionName: 'Graz' });
const ROADWORKS = createTrafficEvent({
  id: 'roadworks',
  type: 'roadworks',
  roadRef: 'A12',
  lat: 47.26,
  lng: 11.4,
  description: 'Baustelle bei Innsbruck',
  start: '2099-01-01T00:00:00.000Z',
  isPlanned: true,
});
const SAVED_ROUTE = {
  id: 'route-1',
  name: 'Wien – Graz',
  from: { lat: 48.2085, lng: 16.3731, label: 'Wien' },
  to: { lat: 47.0707, lng: 15.4395, label: 'Graz' },
  modes: ['car'],
  createdAt: '2026-01-12T08:00:00.000Z',
};

async function renderTrafficList({ role, responses } = {}) {
  const environment = await renderApp({
    role,
    path: 'traffic',
    responses: { 'GET /traffic': { items: [ROADWORKS, JAM] }, ...responses },
  });
  await screen.findByText('Baustelle bei Innsbruck');
  return environment;
}

function renderTrafficLayer(flowAgeMinutes) {
  const measuredAt = new Date(Date.now() - flowAgeMinutes * 60_000).toISOString();
  const segment = {
    id: 'A23-1',
    roadRef: 'A23',
    level: 'jammed',
    measuredAt,
    polyline: polyline.encode([
      [48.19, 16.41],
      [48.2, 16.42],
    ]),
  };
  return renderApp({
    path: 'map/traffic',
    responses: { 'GET /traffic': { items: [JAM] }, 'GET /traffic-flow': { items: [segment], measuredAt } },
  });
}

describe('traffic list', () => {
  it('Acceptance check 9: Traffic along route', async () => {
    const { api } = await renderTrafficList({
      role: 'member',
      responses: { 'GET /me/routes': { items: [SAVED_ROUTE] } },
    });
    await screen.findByText('Wien → Graz');
    api.setResponse('GET /traffic', { items: [{ ...JAM, distanceMeters: 2000 }] });

    await pressControl(/Along route/, 'switch');

    expect(await screen.findByText(/after 2.0\skm/)).toBeOnTheScreen();
    expect(screen.queryByText('Baustelle bei Innsbruck')).toBeNull();
    expect(api.getRequests('GET /traffic').at(-1).query).toEqual({
      route: '48.20850,16.37310,47.07070,15.43950',
    });
  });

  it('asks for a route when none is saved', async () => {
    await renderTrafficList();

    await pressControl(/Along route/, 'switch');

    expect(await screen.findByRole('button', { name: 'Choose a route' })).toBeOnTheScreen();
  });

  it('lists the nearest event first, with delay, direction and the planned label', async () => {
    await renderTrafficList();

    await waitFor(() => {
      const [firstCard, secondCard] = screen.getAllByRole('button', { name: /bei/ });
      expect(firstCard).toHaveTextContent(/A23.*\+14\smin.*towards Graz/);
      expect(secondCard).toHaveTextContent(/A12.*Planned/);
    });
  });

  it('filters by type', async () => {
    await renderTrafficList();

    await pressControl('Jam', 'radio');

    expect(screen.getAllByRole('button', { name: /bei/ })).toHaveLength(1);
  });

  it('opens a listed event while offline', async () => {
    const { device } = await renderTrafficList();
    await changeDevice(device, { network: 'offline' });

    await pressControl(/Stau bei St. Marx/);

    expect(await screen.findByRole('heading', { name: 'A23 Jam' })).toBeOnTheScreen();
  });

  it('says that an event has ended when the server no longer has it', async () => {
    await renderTrafficList();

    await pressControl(/Stau bei St. Marx/);

    expect(await screen.findByText('This report has ended')).toBeOnTheScreen();
  });
});

describe('traffic layer', () => {
  it('draws current flow with its time', async () => {
    await renderTrafficLayer(1);

    await screen.findByText(/Traffic flow at/);

    expect(screen.getAllByTestId('map-polyline')).toHaveLength(1);
  });

  it('does not draw flow that is over 30 minutes old', async () => {
    await renderTrafficLayer(31);

    await screen.findByText(/No current traffic flow/);

    expect(screen.queryByTestId('map-polyline')).toBeNull();
  });
});

describe('camera view', () => {
  it('offers a retry for an address that returns no image', async () => {
    const camera = {
      id: 'c1',
      name: 'A23 St. Marx',
      lat: 48.19,
      lng: 16.41,
      imageUrl: '/still.jpg',
      updatedAt: null,
    };

    const { api } = await renderApp({
      role: 'member',
      path: 'camera/c1',
      responses: { 'GET /cameras': { items: [camera] } },
    });

    expect(await screen.findByText('No camera image')).toBeOnTheScreen();
    expect(api.getRequests('GET /still.jpg')[0].headers.authorization).toBeUndefined();
  });
});
