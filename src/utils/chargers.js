export const FILTER_CONNECTORS = ['CCS', 'Type 2', 'CHAdeMO'];
export const FILTER_POWERS_KW = [22, 50, 150];

const FAST_CHARGING_KW = 50;

/** A charger whose power is unknown does not meet a minimum. */
export function matchesChargerFilters(charger, { connector, minKw }) {
  const hasConnector = connector === null || charger.connectors.includes(connector);
  const hasPower = minKw === null || charger.maxKw >= minKw;
  return hasConnector && hasPower;
}

export function isFastCharger(charger) {
  return charger.maxKw >= FAST_CHARGING_KW;
}
