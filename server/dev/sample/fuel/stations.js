import CheapRuler from 'cheap-ruler';
import { createRandom } from '../random.js';
import { AUSTRIAN_TOWNS } from '../towns.js';

const STATION_COUNT = 2700;
const RESIDENTS_PER_STATION = 4200;
const MAX_STATIONS_PER_TOWN = 210;
const CITY_POPULATION = 50_000;

const BRANDS = [
  { name: 'Donau Tank', premiumEur: -0.03 },
  { name: 'Sprint Diskont', premiumEur: -0.04 },
  { name: 'Stadttank', premiumEur: -0.02 },
  { name: 'Alpin', premiumEur: 0.01 },
  { name: 'Enzian Energie', premiumEur: 0.03 },
  { name: 'Steinbock', premiumEur: 0.05 },
  { name: 'Zapfwerk', premiumEur: 0 },
];
const STREETS = [
  'Hauptstraße',
  'Bahnhofstraße',
  'Industriestraße',
  'Gewerbepark',
  'Bundesstraße',
  'Wiener Straße',
  'Linzer Straße',
  'Grazer Straße',
  'Mühlgasse',
  'Lindenallee',
  'Kaiserweg',
  'Brückenstraße',
];
const ALWAYS_OPEN = { week: ['00:00', '24:00'], sunday: ['00:00', '24:00'] };
const SCHEDULES = [
  ALWAYS_OPEN,
  ALWAYS_OPEN,
  ALWAYS_OPEN,
  { week: ['06:00', '22:00'], sunday: ['07:00', '22:00'] },
  { week: ['05:30', '24:00'], sunday: ['06:00', '24:00'] },
  { week: ['07:00', '19:00'], sunday: ['00:00', '00:00'] },
];

// Around the preview's default position, so that its first screens show each kind of station.
const FEATURED_STATIONS = [
  { name: 'Donau Tank', street: 'Erdbergstraße 212', lat: 48.1921, lng: 16.4126, premiumEur: -0.105 },
  { name: 'Sprint Diskont', street: 'Rennweg 61', lat: 48.1917, lng: 16.3922, premiumEur: -0.09 },
  {
    name: 'Stadttank Simmering',
    street: 'Simmeringer Hauptstraße 48',
    lat: 48.1789,
    lng: 16.4102,
    premiumEur: -0.085,
    schedule: SCHEDULES[3],
  },
  { name: 'Alpin Erdberg', street: 'Schüttelstraße 19', lat: 48.2082, lng: 16.3972, premiumEur: -0.08 },
  {
    name: 'Zapfwerk',
    street: 'Ungargasse 50',
    lat: 48.1985,
    lng: 16.3862,
    premiumEur: 0,
    priceState: 'stale',
  },
];

function pickPriceState(random) {
  const fraction = random.nextFraction();
  if (fraction < 0.04) {
    return 'missing';
  }
  return fraction < 0.09 ? 'stale' : 'fresh';
}

function createTownStation(town, random) {
  const radiusMeters = Math.max(700, Math.min(10_000, 9 * Math.sqrt(town.population)));
  const [lng, lat] = new CheapRuler(town.lat, 'meters').destination(
    [town.lng, town.lat],
    radiusMeters * random.nextFraction() ** 0.6,
    random.nextNumber(-180, 180),
  );
  const brand = random.pickItem(BRANDS);
  return {
    name: brand.name,
    street: `${random.pickItem(STREETS)} ${random.nextInteger(1, 140)}`,
    town: town.name,
    isInCity: town.population >= CITY_POPULATION,
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    premiumEur: brand.premiumEur + random.nextNumber(-0.02, 0.07),
    schedule: random.pickItem(SCHEDULES),
    priceState: pickPriceState(random),
  };
}

/** The same stations on every call. `priceState` is "fresh", "stale" or "missing". */
export function createSampleStations() {
  const random = createRandom('fuel stations');
  const featuredDefaults = { town: 'Wien', isInCity: true, schedule: ALWAYS_OPEN, priceState: 'fresh' };
  const featuredStations = FEATURED_STATIONS.map(station => ({ ...featuredDefaults, ...station }));
  const townStations = AUSTRIAN_TOWNS.flatMap(town => {
    const length = Math.min(
      MAX_STATIONS_PER_TOWN,
      Math.max(1, Math.round(town.population / RESIDENTS_PER_STATION)),
    );
    return Array.from({ length }, () => createTownStation(town, random));
  });
  return [...featuredStations, ...townStations]
    .slice(0, STATION_COUNT)
    .map((station, index) => ({ ...station, feedId: index + 1 }));
}

/** The station as the official feed lists it, without prices. */
export function formatFeedEntry({ feedId, name, street, town, lat, lng, schedule }) {
  const formatDay = (day, [from, to]) => ({ day, from, to });
  return {
    id: feedId,
    name,
    location: { address: street, city: town, latitude: lat, longitude: lng },
    openingHours: [
      ...['MO', 'DI', 'MI', 'DO', 'FR', 'SA'].map(day => formatDay(day, schedule.week)),
      ...['SO', 'FE'].map(day => formatDay(day, schedule.sunday)),
    ],
    prices: [],
  };
}
