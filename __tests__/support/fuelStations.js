import { HOUR_MS } from '../../src/config/constants';

export const getInstantInHours = hours => new Date(Date.now() + hours * HOUR_MS).toISOString();

export function createPrice({
  fuelType = 'diesel',
  priceEur = 1.479,
  source = 'official',
  ageHours = 1.5,
} = {}) {
  return { fuelType, priceEur, source, reportedAt: getInstantInHours(-ageHours) };
}

/** A station near the fake device, with the fields of every station schema. `price: null` gives it no price. */
export function createStation({
  id = 'station-1',
  name = 'Donau Tank',
  price = createPrice(),
  ...overrides
} = {}) {
  const openingState = { isOpen: true, nextChangeAt: null };
  return {
    id,
    name,
    brand: null,
    address: 'Erdbergstraße 212, 1030 Wien',
    lat: 48.1921,
    lng: 16.4126,
    distanceMeters: 1200,
    openingHours: '24/7',
    ...openingState,
    hours: { ...openingState, days: [] },
    price,
    prices: price ? [price] : [],
    priceHistories: price ? { [price.fuelType]: [price] } : {},
    ...overrides,
  };
}

export function createReport(overrides) {
  return {
    id: 'report-1',
    userId: 'user-1',
    stationId: 'station-1',
    stationName: 'Donau Tank',
    stationAddress: null,
    fuelType: 'super100',
    priceEur: 1.789,
    status: 'pending',
    createdAt: getInstantInHours(0),
    publishAt: getInstantInHours(0.1),
    ...overrides,
  };
}
