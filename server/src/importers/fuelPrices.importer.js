import dayjs from 'dayjs';
import { OperatorError } from '../errors.js';
import {
  deletePriceChangesBefore,
  insertPriceChange,
  upsertOfficialPrice,
} from '../repositories/fuelPrice.repository.js';
import { listStationIdentities, upsertFeedStation } from '../repositories/fuelStation.repository.js';
import { convertEurToMillis } from '../utils/fuel.js';
import { readPriceCsv } from './fuel/priceCsv.js';
import { readPriceFeed } from './fuel/priceFeed.js';
import { matchByPosition } from './fuel/stationMatching.js';
import { isJsonFile, writeInBatches } from './records/index.js';

const HISTORY_RETENTION_DAYS = 30;
const MAX_LISTED_IDS = 5;

/** Maps the feed ID of every stored or incoming station to our station ID. */
function resolveStationIds(database, feedStations) {
  const storedStations = listStationIdentities(database);
  const stationIds = new Map(
    storedStations.filter(({ feedId }) => feedId).map(({ feedId, id }) => [feedId, id]),
  );
  const newStations = feedStations.filter(({ feedId }) => !stationIds.has(feedId));
  const matches = matchByPosition(
    newStations,
    storedStations.filter(({ feedId }) => !feedId),
  );
  for (const station of newStations) {
    stationIds.set(station.feedId, matches.get(station)?.id ?? `feed-${station.feedId}`);
  }
  return { stationIds, addedCount: newStations.length - matches.size, matchedCount: matches.size };
}

function describeUnknownStations(unknownPrices) {
  const feedIds = [...new Set(unknownPrices.map(price => price.feedId))];
  return (
    `${feedIds.length} stationId values are unknown (${feedIds.slice(0, MAX_LISTED_IDS).join(', ')}); ` +
    'import a feed response that lists these stations first'
  );
}

/** `prices` are oldest first. Returns the number of price changes. */
async function writePrices({ database, clock }, prices, onProgress) {
  const newestPrices = new Map();
  let completed = 0;
  let changeCount = 0;
  await writeInBatches(database, prices, price => {
    changeCount += Number(insertPriceChange(database, price));
    newestPrices.set(`${price.fuelType} ${price.stationId}`, price);
    completed += 1;
    onProgress({ phase: 'Writing prices', completed, total: prices.length });
  });

  const before = dayjs(clock.now()).subtract(HISTORY_RETENTION_DAYS, 'day').toISOString();
  await writeInBatches(database, [...newestPrices.values()], price => {
    upsertOfficialPrice(database, price);
    deletePriceChangesBefore(database, { ...price, before });
  });
  return changeCount;
}

export async function importFuelPrices(context, options) {
  const { database, clock } = context;
  const readFile = isJsonFile(options.filePath) ? readPriceFeed : readPriceCsv;
  const { stations, prices, notices } = await readFile(options, clock.now());
  const { stationIds, addedCount, matchedCount } = resolveStationIds(database, stations);

  const unknownPrices = prices.filter(({ feedId }) => !stationIds.has(feedId));
  if (unknownPrices.length > 0 && unknownPrices.length === prices.length) {
    throw new OperatorError(describeUnknownStations(unknownPrices));
  }
  if (unknownPrices.length > 0) {
    notices.push(describeUnknownStations(unknownPrices));
  }
  const knownPrices = prices
    .filter(({ feedId, priceEur }) => stationIds.has(feedId) && priceEur !== null)
    .map(({ feedId, fuelType, priceEur, reportedAt }) => ({
      stationId: stationIds.get(feedId),
      fuelType,
      priceMillis: convertEurToMillis(priceEur),
      reportedAt,
      reportedAtMs: Date.parse(reportedAt),
    }))
    .sort((first, second) => first.reportedAtMs - second.reportedAtMs);

  await writeInBatches(database, stations, station =>
    upsertFeedStation(database, { ...station, id: stationIds.get(station.feedId) }),
  );
  const changeCount = await writePrices(context, knownPrices, options.onProgress);
  const counts = {
    'stations added': addedCount,
    'stations matched to the map': matchedCount,
    'prices changed': changeCount,
    'prices unchanged': knownPrices.length - changeCount,
    'prices skipped': prices.length - knownPrices.length,
  };
  return { counts, notices };
}
