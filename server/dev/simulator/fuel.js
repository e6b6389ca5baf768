import dayjs from 'dayjs';
import { listPricesSince } from '../../src/repositories/fuelPrice.repository.js';
import { importSamplePrices } from '../sample/fuel/prices.js';
import { insertRegularReports } from '../sample/fuel/reports.js';
import { createSampleStations } from '../sample/fuel/stations.js';

const FEED_INTERVAL_MS = 10 * 60 * 1000;
const MIN_DAILY_REPORT_COUNT = 20;

function countRecentReports({ database, clock }) {
  const now = dayjs(clock.now());
  const prices = listPricesSince(database, {
    since: now.subtract(1, 'day').toISOString(),
    now: now.toISOString(),
  });
  return prices.filter(price => price.source === 'user').length;
}

async function refreshPrices(context) {
  const stations = createSampleStations();
  if (countRecentReports(context) < MIN_DAILY_REPORT_COUNT) {
    insertRegularReports(context, stations);
  }
  await importSamplePrices(context, stations);
}

export const FUEL_JOBS = [{ intervalMs: FEED_INTERVAL_MS, run: refreshPrices }];
