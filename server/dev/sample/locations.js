import CheapRuler from 'cheap-ruler';
import { SAMPLE_CITIES } from './network/cities.js';
import { AUSTRIAN_TOWNS } from './towns.js';

const TOWN_RADIUS_METERS = 700;
const OTHER_TOWNS = AUSTRIAN_TOWNS.filter(town => !SAMPLE_CITIES.some(city => city.name === town.name));
const STREET_NAMES = [
  'Bahnhofstraße',
  'Marktgasse',
  'Lindenallee',
  'Schillerstraße',
  'Mühlweg',
  'Parkring',
  'Schulgasse',
  'Gartenstraße',
  'Brunnengasse',
  'Mozartstraße',
  'Rathausplatz',
  'Feldgasse',
  'Kirchenplatz',
  'Ahornweg',
];

/** The `{ lat, lng }` that lies the given distances east and north of `origin`. */
export function offsetPosition(origin, eastMeters, northMeters) {
  const [lng, lat] = new CheapRuler(origin.lat, 'meters').offset(
    [origin.lng, origin.lat],
    eastMeters,
    northMeters,
  );
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

function createLocation(random, town, radiusMeters) {
  const angle = random.nextNumber(0, 2 * Math.PI);
  const distanceMeters = radiusMeters * random.nextFraction() ** 0.75;
  const streetName = random.pickItem(STREET_NAMES);
  return {
    ...offsetPosition(town, distanceMeters * Math.cos(angle), distanceMeters * Math.sin(angle)),
    streetName,
    address: `${streetName} ${random.nextInteger(1, 120)}, ${town.name}`,
  };
}

/** `{ lat, lng, streetName, address }`: in each city by its size, and one in each of `townCount` other towns. */
export function listSampleLocations(random, { countPerSquareKilometer, townCount }) {
  const cityLocations = SAMPLE_CITIES.flatMap(city => {
    const length = Math.ceil(Math.PI * (city.radiusMeters / 1000) ** 2 * countPerSquareKilometer);
    return Array.from({ length }, () => createLocation(random, city, city.radiusMeters * 0.8));
  });
  const townLocations = OTHER_TOWNS.slice(0, townCount).map(town =>
    createLocation(random, town, TOWN_RADIUS_METERS),
  );
  return [...cityLocations, ...townLocations];
}
