export const FUEL_TYPES = ['diesel', 'super95', 'super100', 'lpg', 'cng'];

const MILLIS_PER_EURO = 1000;

export const convertEurToMillis = priceEur => Math.round(priceEur * MILLIS_PER_EURO);

export const convertMillisToEur = priceMillis => Math.round(priceMillis) / MILLIS_PER_EURO;

export const hasAtMostThreeDecimals = priceEur =>
  convertMillisToEur(convertEurToMillis(priceEur)) === priceEur;
