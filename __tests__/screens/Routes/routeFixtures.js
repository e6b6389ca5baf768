const createEnd = (name, lat, lng, platform = null) => ({ name, lat, lng, platform });
const createInstant = viennaTime => new Date(`2027-01-12T${viennaTime}:00+01:00`).toISOString();

const START = createEnd(null, 48.19872, 16.40011);
const DESTINATION = createEnd(null, 48.1858, 16.3128);
const ROCHUSGASSE = createEnd('Rochusgasse', 48.2022, 16.3917, '1');
const WIEN_MITTE = createEnd('Wien Mitte', 48.2065, 16.385);
const SCHOENBRUNN = createEnd('Schönbrunn', 48.186, 16.319);

function createLeg(mode, [from, departureTime], [to, arrivalTime], details) {
  const [departAt, arriveAt] = [departureTime, arrivalTime].map(createInstant);
  const durationSeconds = (Date.parse(arriveAt) - Date.parse(departAt)) / 1000;
  const line = { polyline: '_{|}zA_gp_^~oR~_pB', isEstimated: false };
  return { mode, from, to, departAt, arriveAt, durationSeconds, distanceMeters: 400, ...line, ...details };
}

function createRide(start, end, details) {
  return createLeg('transit', start, end, {
    vehicle: 'metro',
    color: '#EF7C00',
    intermediateStops: [],
    ...details,
  });
}

function createOption(mode, legs) {
  const [{ departAt }, { arriveAt }] = [legs[0], legs.at(-1)];
  const durationSeconds = (Date.parse(arriveAt) - Date.parse(departAt)) / 1000;
  return { mode, departAt, arriveAt, durationSeconds, distanceMeters: 9400, legs };
}

export const TRANSIT_OPTION = createOption('transit', [
  createLeg('walk', [START, '13:38'], [ROCHUSGASSE, '13:42'], { polyline: null, isEstimated: true }),
  createRide([ROCHUSGASSE, '13:42'], [WIEN_MITTE, '13:44'], { line: 'U3', headsign: 'Ottakring' }),
  createRide([WIEN_MITTE, '13:47'], [SCHOENBRUNN, '13:57'], {
    line: 'U4',
    headsign: 'Hütteldorf',
    intermediateStops: [{ name: 'Karlsplatz', departAt: createInstant('13:51') }],
  }),
  createLeg('walk', [SCHOENBRUNN, '13:57'], [DESTINATION, '14:02']),
]);

export const CAR_OPTION = createOption('car', [
  createLeg('car', [START, '13:36'], [DESTINATION, '14:03'], {
    distanceMeters: 9400,
    mainRoadName: 'Gürtel',
  }),
]);

export const PARK_AND_RIDE_OPTION = createOption('combined', [
  createLeg('car', [START, '13:36'], [WIEN_MITTE, '13:42'], { garageId: 'garage-1' }),
  ...TRANSIT_OPTION.legs.slice(2),
]);

export const PALACE = { lat: 48.1858, lng: 16.3128, label: 'Schloss Schönbrunn, Wien' };

export const SAVED_ROUTE = {
  id: 'route-1',
  name: 'To the palace',
  from: { lat: 48.19872, lng: 16.40011, label: 'Erdbergstraße 54, Wien' },
  to: PALACE,
  modes: ['car'],
  createdAt: '2027-01-01T00:00:00.000Z',
};

const createMatch = (location, name) => ({
  ...location,
  name,
  type: 'address',
  locality: 'Wien',
  distanceMeters: null,
});

export const ROUTE_RESPONSES = {
  'GET /geocode': { items: [createMatch(PALACE, 'Schloss Schönbrunn')] },
  'GET /geocode/reverse': { items: [createMatch(SAVED_ROUTE.from, 'Erdbergstraße 54')] },
  'GET /routes': { items: [TRANSIT_OPTION, CAR_OPTION], unavailableModes: [] },
  'GET /departures': { items: [], hasTimetable: true },
  'GET /me/routes': { items: [] },
};
