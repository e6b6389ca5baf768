import { createStation } from '../../support/fuelStations';
import { CHARGER, createFeeAnswer, GARAGE } from '../../support/parkingFixtures';
import { createTrafficEvent } from '../../support/trafficFixtures';
import { TYRE_SHOP } from '../Partners/partnerFixtures';

const OPEN_STATE = { isOpen: true, nextChangeAt: null };

export const STATION = createStation();

/** The response for the fake device's position. */
export const OVERVIEW = {
  position: { lat: 48.199, lng: 16.4 },
  locality: 'Wien, Landstraße',
  fuelStation: { ...STATION, differenceToAverageEur: -0.081, priceHistory: [STATION.price] },
  charger: { ...CHARGER, distanceMeters: 110 },
  garage: {
    ...GARAGE,
    spaces: 420,
    priceText: '2,90 €/h',
    memberBenefit: '20 % Rabatt',
    distanceMeters: 110,
    openingState: OPEN_STATE,
  },
  trafficEvents: [createTrafficEvent({ delaySeconds: 840, distanceMeters: 2400 })],
  partners: [{ ...TYRE_SHOP, distanceMeters: 90, openingState: OPEN_STATE }],
  failedFields: [],
};

export const CAR_ROUTE_INFO = {
  trafficEvents: OVERVIEW.trafficEvents,
  delaySeconds: 840,
  fuelStations: [{ ...STATION, alongMeters: 3200 }],
  parking: { ...createFeeAnswer(), nearestGarage: { ...OVERVIEW.garage, distanceMeters: 200 } },
};
