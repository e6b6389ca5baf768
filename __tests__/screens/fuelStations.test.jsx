import { screen, waitFor, within } from '@testing-library/react-native';
import { createPrice, createStation, getInstantInHours } from '../support/fuelStations';
import { changeDevice, pressControl, renderApp } from '../support/renderApp';

const DONAU = createStation();
const ALPIN = createStation({
  id: 'station-2',
  name: 'Alpin',
  lat: 48.208,
  lng: 16.39,
  price: createPrice({ priceEur: 1.512 }),
});
const UNPRICED = createStation({ id: 'station-3', name: 'Zapfwerk', lat: 48.19, lng: 16.385, price: null });
const DRIVE = {
  distanceMeters: 6000,
  durationSeconds: 540,
  arriveAt: '2027-01-12T21:07:00Z',
  isOpenOnArrival: true,
};
const DETOUR_WITH_SAVING = {
  isNearestOpen: false,
  drive: DRIVE,
  comparison: {
    nearestStation: ALPIN,
    extraDistanceMeters: 10_000,
    priceSavingEur: 5,
    detourCostEur: 0.9,
    netSavingEur: 4.1,
  },
};

function renderFuelLayer({ ranking = [DONAU, ALPIN], ...options } = {}) {
  const responses = {
    'GET /fuel': { items: [ALPIN, UNPRICED, DONAU] },
    'GET /fuel/cheapest': { items: ranking },
  };
  return renderApp({ path: 'map/fuel', responses, ...options });
}

function renderStation({
  station = DONAU,
  detour = { isNearestOpen: false, drive: null, comparison: null },
  ...options
} = {}) {
  const responses = { 'GET /fuel/station-1': station, 'GET /fuel/station-1/detour': detour };
  return renderApp({ path: 'station/station-1', responses, ...options });
}

const showRanking = () => pressControl(/Cheapest 10/, 'switch');

describe('fuel layer', () => {
  it('Acceptance check 1: Guest price view', async () => {
    const { api } = await renderFuelLayer({ storedState: { settings: { preferredFuel: 'super95' } } });

    await pressControl('Diesel', 'radio');
    await showRanking();

    const highlightedMarkers = await screen.findAllByLabelText(/^Rank \d+,/);
    expect(highlightedMarkers.map(marker => marker.props.accessibilityLabel)).toEqual([
      'Rank 1, Donau Tank, 1.479 €/l, Official',
      'Rank 2, Alpin, 1.512 €/l, Official',
    ]);
    expect(screen.getAllByText('Official')).toHaveLength(2);
    expect(api.getRequests('GET /fuel/cheapest').at(-1).query.fuel).toBe('diesel');
  });

  it('highlights the cheapest station while the ranking is off', async () => {
    await renderFuelLayer();

    expect(await screen.findByLabelText('Cheapest, Donau Tank, 1.479 €/l, Official')).toBeOnTheScreen();
  });

  it('shows a station without a price unranked', async () => {
    await renderFuelLayer();

    await showRanking();

    expect(await screen.findByLabelText('Zapfwerk, No price')).toBeOnTheScreen();
  });

  it('marks a ranked price that is older than 48 hours', async () => {
    await renderFuelLayer({ ranking: [createStation({ price: createPrice({ ageHours: 49 }) })] });

    await showRanking();

    expect(await screen.findByText(/Outdated · 2 days ago/)).toBeOnTheScreen();
  });

  it('ranks around Vienna without location permission', async () => {
    const { api } = await renderFuelLayer({ device: { permissions: { location: 'denied' } } });

    await showRanking();

    await screen.findByText('Alpin');
    expect(api.getRequests('GET /fuel/cheapest').at(-1).query).toMatchObject({ lng: '16.373' });
  });

  it('keeps the list without a map and offline', async () => {
    const { device } = await renderFuelLayer({ device: { hasMap: false } });
    await screen.findByText('Donau Tank');

    await changeDevice(device, { network: 'offline' });

    expect(await screen.findByText(/^Offline, data from/)).toBeOnTheScreen();
    expect(screen.getByText('Donau Tank')).toBeOnTheScreen();
  });
});

describe('station detail', () => {
  it('shows a price with its source and age', async () => {
    await renderStation({
      station: createStation({ price: createPrice({ fuelType: 'cng', source: 'user' }) }),
    });

    const row = within(await screen.findByRole('radio', { name: /CNG/ }));

    expect(row.getByLabelText('1.479 €/kg')).toBeOnTheScreen();
    expect(row.getByText('User report')).toBeOnTheScreen();
    expect(row.getByText('1 h ago')).toBeOnTheScreen();
  });

  it("expands to the week's hours, with the holiday", async () => {
    const days = [
      { date: '2027-01-05', isHoliday: false, intervals: [{ from: '06:00', to: '22:00', isUnknown: false }] },
      { date: '2027-01-06', isHoliday: true, intervals: [] },
    ];
    await renderStation({
      station: createStation({ hours: { isOpen: true, nextChangeAt: getInstantInHours(1), days } }),
    });

    await pressControl(/Open until/);

    expect(screen.getByText('06:00–22:00')).toBeOnTheScreen();
    expect(screen.getByText('Wed · Public holiday')).toBeOnTheScreen();
  });

  it('does not claim a stored opening state after its next change', async () => {
    const hours = { isOpen: true, nextChangeAt: getInstantInHours(-1), days: [] };

    await renderStation({ station: createStation({ hours }) });

    expect(await screen.findByText('Hours unknown')).toBeOnTheScreen();
  });

  it('does not offer "Report price" to a member who is no reporter', async () => {
    await renderStation({ role: 'member' });

    await screen.findByRole('button', { name: 'Navigate' });

    expect(screen.queryByRole('button', { name: 'Report price' })).toBeNull();
  });

  it("shows the saving for the user's fill and consumption", async () => {
    const { api } = await renderStation({
      detour: DETOUR_WITH_SAVING,
      storedState: { settings: { litresPerFill: 50, litresPer100Km: 6 } },
    });

    expect(await screen.findByText('Yes, you save €4.10')).toBeOnTheScreen();
    expect(api.getRequests('GET /fuel/station-1/detour')[0].query).toMatchObject({
      litresPerFill: '50',
      litresPer100Km: '6',
    });
  });

  it('calculates a CNG detour with the kilogram settings', async () => {
    const { api } = await renderStation({
      station: createStation({ price: createPrice({ fuelType: 'cng' }) }),
      storedState: { settings: { kilogramsPerFill: 12, kilogramsPer100Km: 4 } },
    });

    await waitFor(() =>
      expect(api.getRequests('GET /fuel/station-1/detour')).toMatchObject([
        { query: { fuel: 'cng', litresPerFill: '12', litresPer100Km: '4' } },
      ]),
    );
  });

  it('qualifies a saving that rests on an outdated price', async () => {
    await renderStation({
      station: createStation({ price: createPrice({ ageHours: 49 }) }),
      detour: DETOUR_WITH_SAVING,
    });

    expect(await screen.findByText(/so the result is uncertain/)).toBeOnTheScreen();
  });

  it('warns when the station will be closed on arrival', async () => {
    await renderStation({
      detour: { isNearestOpen: true, drive: { ...DRIVE, isOpenOnArrival: false }, comparison: null },
    });

    expect(await screen.findByText('The station will be closed when you arrive at 22:07.')).toBeOnTheScreen();
  });
});
