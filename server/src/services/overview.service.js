import { findNearestCharger } from './chargingPoint.service.js';
import { findRecommendedStation } from './fuelRanking.service.js';
import { findNearestGarage } from './garage.service.js';
import { describePosition } from './geocode.service.js';
import { listNearbyBranches } from './partner.service.js';
import { listTrafficEventsNear } from './traffic.service.js';

const PARTNER_COUNT = 2;

/** The Overview schema. A field whose query throws is logged, left empty and named in `failedFields`. */
export function getOverview(context, { position, fuelType }) {
  const failedFields = [];

  function loadField(fieldName, loadValue) {
    try {
      return loadValue();
    } catch (error) {
      context.logger.error({ err: error, fieldName }, 'Overview field failed to load');
      failedFields.push(fieldName);
      return null;
    }
  }

  return {
    position,
    locality: loadField('locality', () => describePosition(context, position))?.locality ?? null,
    fuelStation: loadField('fuelStation', () => findRecommendedStation(context, { ...position, fuelType })),
    charger: loadField('charger', () => findNearestCharger(context, position)),
    garage: loadField('garage', () => findNearestGarage(context, position)),
    trafficEvents: loadField('trafficEvents', () => listTrafficEventsNear(context, position)) ?? [],
    partners:
      loadField('partners', () => listNearbyBranches(context, { position, limit: PARTNER_COUNT })) ?? [],
    failedFields,
  };
}
