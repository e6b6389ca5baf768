import CheapRuler from 'cheap-ruler';
import { HOUR_MS } from '../utils/duration.js';
import { convertEurToMillis, convertMillisToEur } from '../utils/fuel.js';
import { getBoundsAround } from '../utils/geometry.js';
import { getOpeningState } from '../utils/openingHours.js';
import { listPriceHistory } from './fuel.service.js';
import { getFuelSnapshot } from './fuelSnapshot.service.js';

const RANKING_RADIUS_METERS = 10_000;
const RANKING_LENGTH = 10;
const STALE_PRICE_AGE_MS = 48 * HOUR_MS;

// A candidate is `{ station, price, distanceMeters }`, with `station` from the snapshot.

export function compareByPriceThenDistance(first, second) {
  return first.price.priceEur - second.price.priceEur || first.distanceMeters - second.distanceMeters;
}

export function isPriceFresh(price, instant) {
  return instant - Date.parse(price.reportedAt) <= STALE_PRICE_AGE_MS;
}

export function isOpenWithFreshPrice({ station, price }, instant) {
  return isPriceFresh(price, instant) && getOpeningState(station.openingHours, instant).isOpen === true;
}

/** Converts a candidate to a RankedFuelStation, with its opening state at `instant`. */
export function formatCandidate({ station, price, distanceMeters }, instant) {
  const { id, name, brand, address, lat, lng, openingHours } = station;
  const { isOpen, nextChangeAt } = getOpeningState(openingHours, instant);
  return { id, name, brand, address, lat, lng, distanceMeters, isOpen, nextChangeAt, price };
}

/** The stations with a price for `fuelType` around a position, as candidates, cheapest first. */
export function listCandidatesNear(context, { lat, lng, fuelType, radiusMeters = RANKING_RADIUS_METERS }) {
  const bounds = getBoundsAround({ lat, lng }, radiusMeters);
  const ruler = new CheapRuler(lat, 'meters');
  return getFuelSnapshot(context)
    .listStationsIn(bounds)
    .filter(station => station.pricesByFuel[fuelType])
    .map(station => ({
      station,
      price: station.pricesByFuel[fuelType],
      distanceMeters: Math.round(ruler.distance([lng, lat], [station.lng, station.lat])),
    }))
    .filter(candidate => candidate.distanceMeters <= radiusMeters)
    .sort(compareByPriceThenDistance);
}

export function listCheapestStations(context, { lat, lng, fuelType }) {
  const instant = context.clock.now();
  return listCandidatesNear(context, { lat, lng, fuelType })
    .slice(0, RANKING_LENGTH)
    .map(candidate => formatCandidate(candidate, instant));
}

/** The cheapest station within 10 km that is open and has a fresh price, as a RecommendedFuelStation, or null. */
export function findRecommendedStation(context, { lat, lng, fuelType }) {
  const instant = context.clock.now();
  const candidates = listCandidatesNear(context, { lat, lng, fuelType });
  const recommended = candidates.find(candidate => isOpenWithFreshPrice(candidate, instant));
  if (!recommended) {
    return null;
  }
  const averageEur = candidates.reduce((sum, { price }) => sum + price.priceEur, 0) / candidates.length;
  return {
    ...formatCandidate(recommended, instant),
    differenceToAverageEur: convertMillisToEur(convertEurToMillis(recommended.price.priceEur - averageEur)),
    priceHistory: listPriceHistory(context, { stationId: recommended.station.id, fuelType }),
  };
}
