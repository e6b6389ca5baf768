import { OperatorError } from '../../errors.js';
import { MINUTE_MS } from '../../utils/duration.js';
import { createIdField, createInstantField, streamRecords } from '../records/index.js';
import { fuelTypeField, priceField } from './priceFields.js';

// A price from the future would outrank every real one that follows it.
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

const FORMAT = {
  fields: {
    stationId: createIdField(),
    fuelType: fuelTypeField,
    // Requires the column; priceField still accepts an empty cell.
    priceEur: { ...priceField, isRequired: true },
    reportedAt: createInstantField({ aliases: ['Zeitpunkt'] }),
  },
};

/** Returns `{ stations, prices, notices }` like readPriceFeed. A CSV file describes no stations. */
export async function readPriceCsv(options, importTime) {
  const latestTime = new Date(importTime.getTime() + MAX_CLOCK_SKEW_MS).toISOString();
  const notices = [];
  const prices = [];
  for await (const { record, location } of streamRecords(options, FORMAT, notices)) {
    const { stationId: feedId, fuelType, priceEur, reportedAt } = record;
    if (reportedAt > latestTime) {
      throw new OperatorError(`${location}: reportedAt ${reportedAt} is in the future; check its time zone`);
    }
    prices.push({ feedId, fuelType, priceEur, reportedAt: reportedAt ?? importTime.toISOString() });
  }
  return { stations: [], prices, notices };
}
