import dayjs from 'dayjs';
import { importSampleFile } from '../sampleImport.js';

export const BASE_PRICES_EUR = { diesel: 1.569, super95: 1.529, super100: 1.859, lpg: 1.189, cng: 1.699 };

const STALE_AGE_HOURS = 70;
const STATIONS_PER_CNG_STATION = 16;
const AFTERNOON_SURCHARGE_EUR = 0.04;
const MARKET_OFFSETS_EUR = [0, 0.01, 0.03, 0.02, 0.02, 0, -0.01];

/** Austrian stations may raise prices only at noon, so the price jumps then and falls in the evening. */
function getPriceEur(station, fuelType, time) {
  const isAfternoon = time.hour() >= 12 && time.hour() < 20;
  const surchargeEur = isAfternoon ? AFTERNOON_SURCHARGE_EUR : 0;
  const priceEur =
    BASE_PRICES_EUR[fuelType] +
    station.premiumEur +
    MARKET_OFFSETS_EUR[time.subtract(12, 'hour').day()] +
    surchargeEur;
  // Pump prices end in 4 or 9.
  return (Math.round(priceEur * 200) / 200 - 0.001).toFixed(3);
}

function listOfficialFuels({ feedId }) {
  return feedId % STATIONS_PER_CNG_STATION === 2 ? ['diesel', 'super95', 'cng'] : ['diesel', 'super95'];
}

function getLatestReportTime(station, now) {
  return station.priceState === 'stale'
    ? dayjs(now).subtract(STALE_AGE_HOURS, 'hour')
    : dayjs(now).subtract(2 + ((station.feedId * 7) % 40), 'minute');
}

/** Twice a day for the past week in cities; elsewhere every other day, which keeps the sample quick to load. */
export function createHistoryTimes(now) {
  const days = Array.from({ length: 9 }, (unused, index) => dayjs(now).startOf('day').subtract(index, 'day'));
  return {
    city: days.flatMap(day => [day.hour(12), day.hour(20)]),
    town: days.filter((day, index) => index % 2 === 0).map(day => day.hour(20)),
  };
}

/** Imports each station's latest official prices, and its earlier ones at `historyTimes`. */
export function importSamplePrices(context, stations, historyTimes = { city: [], town: [] }) {
  const lines = stations
    .filter(station => station.priceState !== 'missing')
    .flatMap(station => {
      const latestTime = getLatestReportTime(station, context.clock.now());
      const earlierTimes = historyTimes[station.isInCity ? 'city' : 'town'].filter(time => time < latestTime);
      return [...earlierTimes, latestTime].flatMap(time =>
        listOfficialFuels(station).map(fuelType =>
          [station.feedId, fuelType, getPriceEur(station, fuelType, time), time.toISOString()].join(),
        ),
      );
    });
  const content = ['stationId,fuelType,priceEur,reportedAt', ...lines].join('\n');
  return importSampleFile(context, 'fuel-prices', { fileName: 'fuel-prices.csv', content });
}
