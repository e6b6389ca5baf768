const HOURS = 'Mo-Fr 09:00-22:00; PH off';

export const UNKNOWN_HOURS = { isOpen: null, nextChangeAt: null, days: [] };

export const DISTRICT_ZONE = {
  id: 'zone-1',
  city: 'Wien',
  name: '3',
  lat: 48.2,
  lng: 16.4,
  maxMinutes: 120,
  paidHours: HOURS,
  timeLimitHours: HOURS,
  tariffText: '1,70 € je 30 min',
  residentsOnly: false,
  spaces: null,
  areaSquareMeters: 1_600_000,
  polygon: {
    type: 'Polygon',
    coordinates: [
      [
        [16.39, 48.19],
        [16.41, 48.19],
        [16.41, 48.21],
        [16.39, 48.19],
      ],
    ],
  },
};

export const VIENNA = {
  name: 'Wien',
  zoneCount: 1,
  lat: 48.2,
  lng: 16.4,
  bounds: { west: 16.39, south: 48.19, east: 16.41, north: 48.21 },
};

export const GARAGE = {
  id: 'garage-1',
  name: 'Garage Stadtpark',
  operator: null,
  address: null,
  lat: 48.2,
  lng: 16.4,
  priceText: null,
  openingHours: null,
  spaces: null,
  memberBenefit: null,
  isParkAndRide: false,
};

export const CHARGER = {
  id: 'charger-1',
  name: null,
  operator: 'Donaustrom',
  lat: 48.2,
  lng: 16.4,
  connectors: ['CCS', 'Type 2'],
  maxKw: 50,
};

const getInstantIn = minutes => new Date(Date.now() + minutes * 60_000).toISOString();

/** A paid stay that began `ageMinutes` ago, runs out after 120 minutes, and whose rule changes after `validMinutes`. */
export function createFeeAnswer({ ageMinutes = 0, validMinutes = 600 } = {}) {
  return {
    zone: DISTRICT_ZONE,
    status: 'fee',
    isPaid: true,
    isTimeLimited: true,
    maxMinutes: 120,
    dateTime: getInstantIn(-ageMinutes),
    nextChangeAt: getInstantIn(validMinutes - ageMinutes),
    statusUntil: getInstantIn(validMinutes - ageMinutes),
    leaveBy: getInstantIn(120 - ageMinutes),
    nextRestriction: null,
    isNearBoundary: false,
    residentsBays: [],
    nearestGarage: null,
  };
}
