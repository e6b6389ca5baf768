import { DAY_MS, PRICED_FUEL_TYPES } from '../config/constants';

const STALE_AGE_MS = 2 * DAY_MS;
const EXPIRED_AGE_MS = 7 * DAY_MS;

export function isPriceStale(price, nowMs) {
  return nowMs - Date.parse(price.reportedAt) > STALE_AGE_MS;
}

/** The server sends no expired price, but a stored response can hold one. */
export function isPriceExpired(price, nowMs) {
  return nowMs - Date.parse(price.reportedAt) >= EXPIRED_AGE_MS;
}

/** The station's price for `fuelType`, or null. */
export function findPrice(station, fuelType, nowMs) {
  return station.prices.find(price => price.fuelType === fuelType && !isPriceExpired(price, nowMs)) ?? null;
}

/** A report publishes by itself, so a stored one is pending only until its `publishAt`. */
export function isReportPending({ status, publishAt }, nowMs) {
  return status === 'pending' && Date.parse(publishAt) > nowMs;
}

export const isSoldByWeight = fuelType => fuelType === 'cng';

const LITRE_MEASURE = {
  unit: 'l',
  fillSettingName: 'litresPerFill',
  fillRange: { minimum: 5, maximum: 150, step: 5 },
  consumptionSettingName: 'litresPer100Km',
};
const KILOGRAM_MEASURE = {
  unit: 'kg',
  fillSettingName: 'kilogramsPerFill',
  fillRange: { minimum: 5, maximum: 50, step: 1 },
  consumptionSettingName: 'kilogramsPer100Km',
};

/** The unit that `fuelType` is sold in, and the settings that hold fill and consumption in that unit. */
export const getFuelMeasure = fuelType => (isSoldByWeight(fuelType) ? KILOGRAM_MEASURE : LITRE_MEASURE);

/** The translation key of "€/l" or "€/kg". */
export const getPriceUnitKey = fuelType =>
  isSoldByWeight(fuelType) ? 'fuel.units.kilogram' : 'fuel.units.litre';

/** `preferredFuel` if stations have prices for it, which they do not for an electric car; otherwise Diesel. */
export function getPricedFuelType(preferredFuel) {
  return PRICED_FUEL_TYPES.includes(preferredFuel) ? preferredFuel : 'diesel';
}
