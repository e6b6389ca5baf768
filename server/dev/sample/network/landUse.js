import bbox from '@turf/bbox';
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { createRandom } from '../random.js';
import { AUSTRIAN_TOWNS } from '../towns.js';
import { SAMPLE_CITIES } from './cities.js';
import { createProximitySearch, listVertices, ruler, toPoint } from './lines.js';
import { VIENNA_PARKS } from './vienna.js';
import { SAMPLE_LAKES, SAMPLE_RIVERS } from './waters.js';

const MIN_TOWN_RADIUS_METERS = 260;
const RADIUS_METERS_PER_ROOT_OF_POPULATION = 6.5;
const MIN_TOWN_GAP_METERS = 300;
const RIVER_BANK_METERS = 30;
const MAX_RIVER_SEARCH_METERS = 200;
const CITY_AREA_PER_PARK_SQUARE_METERS = 3_500_000;

function listTowns() {
  const towns = SAMPLE_CITIES.map(city => {
    const { population } = AUSTRIAN_TOWNS.find(({ name }) => name.startsWith(city.name));
    return { ...city, point: toPoint(city), population, isCity: true };
  });
  for (const town of AUSTRIAN_TOWNS) {
    const point = toPoint(town);
    const populationRadiusMeters = Math.sqrt(town.population) * RADIUS_METERS_PER_ROOT_OF_POPULATION;
    const radiusMeters = Math.max(MIN_TOWN_RADIUS_METERS, populationRadiusMeters);
    const overlapsTown = other =>
      ruler.distance(point, other.point) < other.radiusMeters + radiusMeters + MIN_TOWN_GAP_METERS;
    if (!towns.some(overlapsTown)) {
      towns.push({ ...town, point, radiusMeters, isCity: false });
    }
  }
  return towns;
}

function createCityParks(city) {
  const random = createRandom(`parks ${city.name}`);
  const parkCount = Math.ceil((Math.PI * city.radiusMeters ** 2) / CITY_AREA_PER_PARK_SQUARE_METERS);
  // Vienna's centre has its real parks.
  const minShare = city.name === 'Wien' ? 0.45 : 0.3;
  return Array.from({ length: parkCount }, (unused, index) => {
    const distanceMeters = city.radiusMeters * random.nextNumber(minShare, 0.85);
    const center = ruler.destination(city.point, distanceMeters, index * 137.5 + random.nextNumber(0, 40));
    const [rotation, sizeMeters] = [random.nextNumber(0, 90), random.nextNumber(130, 240)];
    const corners = [0, 75, 180, 255].map(bearing =>
      ruler.destination(center, sizeMeters * random.nextNumber(0.9, 1.1), rotation + bearing),
    );
    return { name: null, ring: [...corners, corners[0]] };
  });
}

/** The 20 cities, then every other town whose built-up area does not overlap a larger one. */
export const NETWORK_TOWNS = listTowns();
export const SAMPLE_PARKS = [
  ...VIENNA_PARKS,
  ...NETWORK_TOWNS.filter(town => town.isCity).flatMap(createCityParks),
];

function createAreaTest(areas) {
  const polygons = areas.map(({ ring }) => {
    const geometry = { type: 'Polygon', coordinates: [ring] };
    return { geometry, bounds: bbox(geometry) };
  });
  return point =>
    polygons.some(
      ({ geometry, bounds }) => ruler.insideBBox(point, bounds) && booleanPointInPolygon(point, geometry),
    );
}

const findRiverVertices = createProximitySearch(listVertices(SAMPLE_RIVERS));

export const isInLake = createAreaTest(SAMPLE_LAKES);
export const isInPark = createAreaTest(SAMPLE_PARKS);

export function isInRiver(point, { minWidthMeters = 0 } = {}) {
  return findRiverVertices(point, MAX_RIVER_SEARCH_METERS).some(
    ({ line, point: riverPoint }) =>
      line.widthMeters >= minWidthMeters &&
      ruler.distance(point, riverPoint) < line.widthMeters / 2 + RIVER_BANK_METERS,
  );
}
