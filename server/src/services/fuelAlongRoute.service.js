import { projectOntoRoute, splitIntoSections } from '../utils/routeCorridor.js';
import { compareByPriceThenDistance, formatCandidate, isPriceFresh } from './fuelRanking.service.js';
import { getFuelSnapshot } from './fuelSnapshot.service.js';

const CORRIDOR_WIDTH_METERS = 1000;
const RESULT_LENGTH = 3;

/**
 * The three cheapest stations within 1 km of a route that have a fresh price and are open when the car passes,
 * as RankedFuelStation objects with `alongMeters`. Their `distanceMeters` is the distance from the route.
 *
 * @param options.route `{ coordinates: [[lng, lat]], distanceMeters, durationSeconds }`
 * @param options.departAt A Date; the default is now.
 */
export function listCheapestAlongRoute(context, { route, fuelType, departAt = context.clock.now() }) {
  const sections = splitIntoSections(route.coordinates, CORRIDOR_WIDTH_METERS);
  const msPerMeter = (route.durationSeconds * 1000) / Math.max(route.distanceMeters, 1);
  const results = [];
  // The stations are sorted by price, so the search ends at the first price that cannot enter the result.
  for (const station of getFuelSnapshot(context).pricedStationsByFuel[fuelType]) {
    const price = station.pricesByFuel[fuelType];
    if (results.length >= RESULT_LENGTH && price.priceEur > results.at(-1).price.priceEur) {
      break;
    }
    const projection =
      isPriceFresh(price, context.clock.now()) && projectOntoRoute(sections, [station.lng, station.lat]);
    if (projection) {
      const passAt = new Date(departAt.getTime() + projection.alongMeters * msPerMeter);
      const result = formatCandidate(
        { station, price, distanceMeters: Math.round(projection.offsetMeters) },
        passAt,
      );
      if (result.isOpen) {
        results.push({ ...result, alongMeters: Math.round(projection.alongMeters) });
      }
    }
  }
  return results.sort(compareByPriceThenDistance).slice(0, RESULT_LENGTH);
}
