import { OperatorError } from '../../errors.js';
import { checkPosition } from '../records/geometry.js';
import { createIdField, createNumberField, createTextField, readJsonFile } from '../records/index.js';
import { parseOrExplain, ValueError } from '../records/recordError.js';
import { convertFeedHours } from './feedHours.js';
import { fuelTypeField, priceField } from './priceFields.js';

const idField = createIdField();
const textField = createTextField();
const coordinateField = createNumberField({ isRequired: true });
const objectListField = {
  parseValue(value) {
    const list = value ?? [];
    if (!Array.isArray(list) || list.some(item => item?.constructor !== Object)) {
      throw new ValueError('is not a list of objects');
    }
    return list;
  },
};

/** The feed has some addresses in capitals only: "GERSTHOFERSTRASSE 2". */
function normalizeCapitals(text) {
  if (!text || text !== text.toUpperCase()) {
    return text;
  }
  return text.replace(/\p{L}{2,}/gu, word => word[0] + word.slice(1).toLowerCase());
}

function parseEntry(entry, entryLabel) {
  const parseField = (name, field, value) =>
    parseOrExplain(
      () => field.parseValue(value),
      () => `${entryLabel}: ${name} ${JSON.stringify(value ?? '').slice(0, 80)}`,
    );
  const parseLocation = (name, field) => parseField(`location.${name}`, field, entry.location?.[name]);

  const feedId = parseField('id', idField, entry?.id);
  const lat = parseLocation('latitude', coordinateField);
  const lng = parseLocation('longitude', coordinateField);
  parseOrExplain(
    () => checkPosition(lat, lng),
    () => `${entryLabel}: the position`,
  );
  const [street, postalCode, city] = ['address', 'postalCode', 'city'].map(name =>
    normalizeCapitals(parseLocation(name, textField)),
  );
  const town = [postalCode, city].filter(Boolean).join(' ');
  const station = {
    feedId,
    lat,
    lng,
    name: parseField('name', textField, entry.name),
    address: [street, town].filter(Boolean).join(', ') || null,
    openingHours: convertFeedHours(parseField('openingHours', objectListField, entry.openingHours)),
  };
  const prices = parseField('prices', objectListField, entry.prices).map(({ fuelType, amount }) => ({
    feedId,
    fuelType: parseField('prices.fuelType', fuelTypeField, fuelType),
    priceEur: parseField('prices.amount', priceField, amount),
  }));
  return { station, prices };
}

/**
 * Reads a saved response of the official feed. Returns `{ stations, prices, notices }`, where a price is
 * `{ feedId, fuelType, priceEur, reportedAt }`. The feed has no timestamps, so `reportedAt` is `importTime`.
 */
export function readPriceFeed({ filePath }, importTime) {
  const entries = readJsonFile(filePath);
  if (!Array.isArray(entries)) {
    throw new OperatorError('The file is JSON but not a price feed response, which is a list of stations');
  }
  const parsedEntries = entries.map((entry, index) => parseEntry(entry, `Station ${index + 1}`));
  const stationsByFeedId = new Map(parsedEntries.map(({ station }) => [station.feedId, station]));
  const reportedAt = importTime.toISOString();
  return {
    stations: [...stationsByFeedId.values()],
    prices: parsedEntries.flatMap(({ prices }) => prices.map(price => ({ ...price, reportedAt }))),
    notices: [],
  };
}
