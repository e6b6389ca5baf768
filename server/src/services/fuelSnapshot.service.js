import { findNextPublicationTime, listPricesSince } from '../repositories/fuelPrice.repository.js';
import { getFuelDataVersion, listActiveStations } from '../repositories/fuelStation.repository.js';
import { DAY_MS } from '../utils/duration.js';
import { convertMillisToEur, FUEL_TYPES } from '../utils/fuel.js';
import { createPointIndex } from '../utils/pointIndex.js';

const PRICE_EXPIRY_MS = 7 * DAY_MS;

const snapshotsByDatabase = new WeakMap();

function buildSnapshot(database, instant, version) {
  const now = instant.toISOString();
  const since = new Date(instant.getTime() - PRICE_EXPIRY_MS).toISOString();
  const priceRows = listPricesSince(database, { since, now });
  const stations = listActiveStations(database).map(station => Object.assign(station, { pricesByFuel: {} }));
  const stationsById = new Map(stations.map(station => [station.id, station]));

  // The rows are oldest first, so the newest price wins.
  for (const { stationId, fuelType, priceMillis, source, reportedAt } of priceRows) {
    if (stationsById.has(stationId)) {
      const priceEur = convertMillisToEur(priceMillis);
      stationsById.get(stationId).pricesByFuel[fuelType] = { fuelType, priceEur, source, reportedAt };
    }
  }

  const listPricedStations = fuelType =>
    stations
      .filter(station => station.pricesByFuel[fuelType])
      .sort(
        (first, second) => first.pricesByFuel[fuelType].priceEur - second.pricesByFuel[fuelType].priceEur,
      );
  const nextPublicationAt = findNextPublicationTime(database, now);
  return {
    listStationsIn: createPointIndex(stations),
    stationsById,
    pricedStationsByFuel: Object.fromEntries(
      FUEL_TYPES.map(fuelType => [fuelType, listPricedStations(fuelType)]),
    ),
    version,
    validFromMs: instant.getTime(),
    validUntilMs: Math.min(
      nextPublicationAt ? Date.parse(nextPublicationAt) : Infinity,
      priceRows.length > 0 ? Date.parse(priceRows[0].reportedAt) + PRICE_EXPIRY_MS : Infinity,
    ),
  };
}

/**
 * All stations with their current prices, held in memory because every map and ranking request reads them.
 * It is rebuilt after an import or a write to the price reports, and when a report publishes itself or a price expires.
 * Callers must not modify it.
 */
export function getFuelSnapshot({ database, clock }) {
  const instant = clock.now();
  const version = getFuelDataVersion(database);
  const snapshot = snapshotsByDatabase.get(database);
  if (snapshot?.version === version && instant >= snapshot.validFromMs && instant < snapshot.validUntilMs) {
    return snapshot;
  }
  snapshotsByDatabase.set(database, buildSnapshot(database, instant, version));
  return snapshotsByDatabase.get(database);
}
