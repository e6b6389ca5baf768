import { fireEvent, screen } from '@testing-library/react-native';
import { CHARGER, DISTRICT_ZONE, GARAGE, UNKNOWN_HOURS, VIENNA } from '../../support/parkingFixtures';
import { pressControl, renderApp } from '../../support/renderApp';

const ZELL_AM_SEE = { lat: 47.3235, lng: 12.7969 };
const ZONE_RESPONSES = { 'GET /zones': { items: [DISTRICT_ZONE] }, 'GET /zone-cities': { items: [VIENNA] } };

describe('zone layer', () => {
  it('Acceptance check 12: Zone fallback', async () => {
    const responses = { ...ZONE_RESPONSES, 'GET /zones': { items: [] }, 'GET /garages': { items: [] } };
    await renderApp({ path: 'map/garages', responses, device: { position: ZELL_AM_SEE } });

    await pressControl('Short-stay zones', 'radio');

    expect(await screen.findByText('No zone data here')).toBeOnTheScreen();
  });

  it('jumps to a covered city', async () => {
    await renderApp({ path: 'map/zones', responses: ZONE_RESPONSES, device: { position: ZELL_AM_SEE } });
    await screen.findByText('No zone data here');

    await pressControl(/^Wien/);

    expect(await screen.findByText('Zone 3')).toBeOnTheScreen();
  });

  it('shows maximum stay, paid hours and residents-only for a tapped zone', async () => {
    await renderApp({ path: 'map/zones', responses: ZONE_RESPONSES });
    await screen.findByTestId('map-polygon');

    fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 48.195, lng: 16.405 });

    expect(await screen.findByText('2 h')).toBeOnTheScreen();
    expect(screen.getByText('Mon–Fri 09:00–22:00, except holidays')).toBeOnTheScreen();
    expect(screen.getByText('Residents only')).toBeOnTheScreen();
  });
});

describe('charging layer', () => {
  it('keeps a 50 kW charger and drops a slower one at a minimum of 50 kW', async () => {
    const slowCharger = { ...CHARGER, id: 'charger-2', operator: 'Alpenvolt', maxKw: 22 };
    await renderApp({
      path: 'map/charging',
      responses: { 'GET /chargers': { items: [CHARGER, slowCharger] } },
    });
    await screen.findByText('Alpenvolt');

    await pressControl('50 kW or more', 'checkbox');

    expect(screen.getByText('Donaustrom')).toBeOnTheScreen();
    expect(screen.queryByText('Alpenvolt')).toBeNull();
  });

  it('shows operator, connectors and power in the detail', async () => {
    const detail = {
      ...CHARGER,
      name: 'Ladepark',
      address: null,
      pointCount: 4,
      openingHours: null,
      hours: UNKNOWN_HOURS,
    };

    await renderApp({ path: 'charger/charger-1', responses: { 'GET /chargers/charger-1': detail } });

    expect(await screen.findByText('Donaustrom')).toBeOnTheScreen();
    expect(screen.getByText('Type 2')).toBeOnTheScreen();
    expect(screen.getByText('50 kW')).toBeOnTheScreen();
  });
});

describe('garage detail', () => {
  const responses = { 'GET /garages/garage-1': { ...GARAGE, hours: UNKNOWN_HOURS } };

  it('reads unknown values as unknown', async () => {
    await renderApp({ path: 'garage/garage-1', responses });

    expect(await screen.findByText('Prices unknown')).toBeOnTheScreen();
    expect(screen.getByText('Spaces unknown')).toBeOnTheScreen();
    expect(screen.getByText('Hours unknown')).toBeOnTheScreen();
  });

  it('navigates to the garage', async () => {
    const { device } = await renderApp({ path: 'garage/garage-1', responses });

    await pressControl('Navigate');

    expect(device.state.openedUrls).toEqual(['geo:48.2,16.4']);
  });
});
