import { getDistanceMeters } from './geometry';

const SAME_AREA_METERS = 1000;

/** Where Overview looks, as `{ source, position }`, or null. `source` is `current`, `lastKnown` or `home`. */
export function selectOverviewOrigin({ position, lastKnownPosition, homeLocation }) {
  const origins = [
    { source: 'current', position },
    { source: 'lastKnown', position: lastKnownPosition },
    { source: 'home', position: homeLocation },
  ];
  return origins.find(origin => origin.position) ?? null;
}

/** The origin that `overview` describes. A stored response for another area counts as the last-known position. */
export function resolveResponseOrigin(origin, overview) {
  const isOtherArea = overview && getDistanceMeters(origin.position, overview.position) > SAME_AREA_METERS;
  return isOtherArea ? { source: 'lastKnown', position: overview.position } : origin;
}

export function isElectricDriver({ preferredFuel, vehicles }) {
  const hasOnlyElectricCars =
    vehicles.length > 0 && vehicles.every(({ fuelType }) => fuelType === 'electric');
  return preferredFuel === 'electric' || hasOnlyElectricCars;
}

/** `hour` is 0 to 23. */
export function getDayPeriod(hour) {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 11 ? 'morning' : 'day';
}

/** The first word that is no abbreviated title, such as "Dr." or "Mag.". */
export function getFirstName(displayName) {
  return displayName.split(/\s+/).find(word => !word.includes('.'));
}

/** The percentage with which a benefit's free text begins, such as "20 % Rabatt", or null. */
export function parseDiscountPercent(benefitText) {
  return benefitText.match(/^[-−]?(\d{1,2})\s?%/)?.[1] ?? null;
}
