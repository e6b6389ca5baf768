export const CENTER = { lat: 48.2, lng: 16.4 };
export const AUSTRIA_BBOX = '9,46,18,50';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const FEED_DAYS = ['MO', 'DI', 'MI', 'DO', 'FR', 'SA', 'SO', 'FE'];

export const getLatitudeNorth = northMeters => CENTER.lat + northMeters / METERS_PER_DEGREE_OF_LATITUDE;

/** A station as the official feed lists it, `northMeters` from CENTER. `diesel: undefined` lists no price. */
export function createFeedEntry({
  id,
  name = `Station ${id}`,
  northMeters = 0,
  diesel,
  hours = '00:00-24:00',
  ...overrides
}) {
  const [from, to] = hours.split('-');
  return {
    id,
    name,
    location: {
      address: 'Teststraße 1',
      postalCode: '1030',
      city: 'Wien',
      latitude: getLatitudeNorth(northMeters),
      longitude: CENTER.lng,
    },
    openingHours: FEED_DAYS.map(day => ({ day, from, to })),
    prices: diesel === undefined ? [] : [{ fuelType: 'DIE', amount: diesel }],
    ...overrides,
  };
}

/** Imports `stations`, given as options of createFeedEntry. A new station gets the ID `feed-<id>`. */
export function importFeed(server, stations) {
  const content = JSON.stringify(stations.map(createFeedEntry));
  return server.importContent('fuel-prices', { fileName: 'feed.json', content });
}

export function importPriceCsv(server, lines) {
  const content = ['stationId,fuelType,priceEur,reportedAt', ...lines].join('\n');
  return server.importContent('fuel-prices', { fileName: 'prices.csv', content });
}

export async function listRanking({ api }, fuel = 'diesel') {
  const response = await api
    .get('/fuel/cheapest')
    .query({ ...CENTER, fuel })
    .expect(200);
  return response.body.items;
}

export async function listAllStations({ api }, query = {}) {
  const response = await api
    .get('/fuel')
    .query({ bbox: AUSTRIA_BBOX, ...query })
    .expect(200);
  return response.body.items;
}

export async function getStationDetail({ api }, stationId = 'feed-1') {
  const response = await api.get(`/fuel/${stationId}`).expect(200);
  return response.body;
}

export function sendPriceReport({ api }, account, report = {}) {
  return api
    .post('/price-reports')
    .set(account.headers)
    .send({ stationId: 'feed-1', fuelType: 'super100', priceEur: 1.789, ...report });
}
