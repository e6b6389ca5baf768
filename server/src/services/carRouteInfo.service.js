import { listCheapestAlongRoute } from './fuelAlongRoute.service.js';
import { getParkingAnswer } from './parking.service.js';
import { getCarRoute } from './streetRoute.service.js';
import { listTrafficEventsAlongLine } from './traffic.service.js';
import { sumTrafficDelays } from './trafficDelay.service.js';

const addSeconds = (date, seconds) => new Date(date.getTime() + seconds * 1000);

function isInEffectDuring(event, { departAt, arriveAt }) {
  return new Date(event.start) <= arriveAt && (event.end === null || new Date(event.end) > departAt);
}

/** The CarRouteInfo schema for `route` `{ coordinates, distanceMeters, durationSeconds }`, which leads to `to`. */
export function describeCarRoute(context, { route, to, departAt, fuelType }) {
  const { coordinates, durationSeconds } = route;
  const freeFlowArriveAt = addSeconds(departAt, durationSeconds);
  const trafficEvents = listTrafficEventsAlongLine(context, coordinates, departAt).filter(event =>
    isInEffectDuring(event, { departAt, arriveAt: freeFlowArriveAt }),
  );
  const delaySeconds = sumTrafficDelays(context, { events: trafficEvents, coordinates, departAt });
  return {
    trafficEvents,
    delaySeconds,
    fuelStations: listCheapestAlongRoute(context, { route, fuelType, departAt }),
    parking: getParkingAnswer(context, { position: to, instant: addSeconds(freeFlowArriveAt, delaySeconds) }),
  };
}

export async function getCarRouteInfo(context, { from, to, departAt, fuelType }) {
  const route = await getCarRoute(context, { from, to });
  return describeCarRoute(context, { route, to, departAt, fuelType });
}
