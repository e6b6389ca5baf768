import { NotFoundError } from '../errors.js';
import { listPriceChanges } from '../repositories/fuelPrice.repository.js';
import { DAY_MS } from '../utils/duration.js';
import { convertMillisToEur, FUEL_TYPES } from '../utils/fuel.js';
import { getOpeningHours, getOpeningState } from '../utils/openingHours.js';
import { getFuelSnapshot } from './fuelSnapshot.service.js';

const HISTORY_DURATION_MS = 7 * DAY_MS;

function formatStation({ id, name, brand, lat, lng, openingHours, pricesByFuel }, fuelTypes) {
  const prices = fuelTypes.map(fuelType => pricesByFuel[fuelType]).filter(Boolean);
  return { id, name, brand, lat, lng, openingHours, prices };
}

function formatStationSummary(station, instant) {
  return {
    ...formatStation(station, FUEL_TYPES),
    address: station.address,
    ...getOpeningState(station.openingHours, instant),
  };
}

/** The snapshot's entry for `stationId`. */
export function getStation(context, stationId) {
  const station = getFuelSnapshot(context).stationsById.get(stationId);
  if (!station) {
    throw new NotFoundError(`Fuel station ${stationId} does not exist`);
  }
  return station;
}

export function listStationsInBounds(context, { bounds, fuelType }) {
  const fuelTypes = fuelType ? [fuelType] : FUEL_TYPES;
  return getFuelSnapshot(context)
    .listStationsIn(bounds)
    .map(station => formatStation(station, fuelTypes));
}

/** FuelStationSummary objects in the order of `stationIds`. Unknown IDs are omitted. */
export function listStationSummaries(context, stationIds) {
  const { stationsById } = getFuelSnapshot(context);
  return stationIds
    .filter(stationId => stationsById.has(stationId))
    .map(stationId => formatStationSummary(stationsById.get(stationId), context.clock.now()));
}

/** The price changes of the last 7 days. The first entry may be older: it is the price at the start of that range. */
export function listPriceHistory({ database, clock }, { stationId, fuelType }) {
  const instant = clock.now();
  const since = new Date(instant.getTime() - HISTORY_DURATION_MS).toISOString();
  return listPriceChanges(database, { stationId, fuelType, since, now: instant.toISOString() })
    .filter((change, index, changes) => change.priceMillis !== changes[index - 1]?.priceMillis)
    .map(({ priceMillis, reportedAt }) => ({ priceEur: convertMillisToEur(priceMillis), reportedAt }));
}

export function getStationDetail(context, stationId) {
  const station = getStation(context, stationId);
  const instant = context.clock.now();
  const summary = formatStationSummary(station, instant);
  const historyEntries = summary.prices.map(({ fuelType }) => [
    fuelType,
    listPriceHistory(context, { stationId, fuelType }),
  ]);
  return {
    ...summary,
    hours: getOpeningHours(station.openingHours, instant),
    priceHistories: Object.fromEntries(historyEntries),
  };
}
