import { listCheapestAlongRoute } from './fuelAlongRoute.service.js';
import { getParkingAnswer } from './parking.service.js';
import { getCarRoute } from './streetRoute.service.js';
import { listTrafficEventsAlongLine } from './traffic.service.js';

function isInEffectDuring(event, { departAt, arriveAt }) {
  return new Date(event.start) <= arriveAt && (event.end === null || new Date(event.end) > departAt);
}

/** The CarRouteInfo schema for `route` `{ coordinates, distanceMeters, durationSeconds }`, which leads to `to`. */
export function describeCarRoute(context, { route, to, departAt, fuelType }) {
  const arriveAt = new Date(departAt.getTime() + route.durationSeconds * 1000);
  return {
    trafficEvents: listTrafficEventsAlongLine(context, route.coordinates, departAt).filter(event =>
      isInEffectDuring(event, { departAt, arriveAt }),
    ),
    fuelStations: listCheapestAlongRoute(context, { route, fuelType, departAt }),
    parking: getParkingAnswer(context, { position: to, instant: arriveAt }),
  };
}

export async function getCarRouteInfo(context, { from, to, departAt, fuelType }) {
  const route = await getCarRoute(context, { from, to });
  return describeCarRoute(context, { route, to, departAt, fuelType });
}
