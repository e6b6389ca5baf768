import { projectOntoRoute, splitIntoSections } from '../utils/routeCorridor.js';
import { readLineCoordinates } from '../utils/trafficLine.js';
import { getTrafficEvent } from './traffic.service.js';

const ROAD_TOLERANCE_METERS = 50;
// A delay is a current measurement, which says nothing about a much later departure.
const MAX_DEPARTURE_OFFSET_MS = 60 * 60_000;

/** An event with a line must run along the route in its direction, which excludes crossing and opposite roads. */
function isOnRoute(sections, event) {
  const points = readLineCoordinates(event);
  const projections = points.map(point => projectOntoRoute(sections, point)).filter(Boolean);
  if (projections.length === 0) {
    return false;
  }
  const sharedMeters = projections.at(-1).alongMeters - projections[0].alongMeters;
  return points.length === 1 || sharedMeters > 2 * ROAD_TOLERANCE_METERS;
}

/** The sum of `delaySeconds` over those of `events` that lie on the line `coordinates` itself. */
export function sumTrafficDelays(context, { events, coordinates, departAt }) {
  const delayedEvents = events.filter(event => event.delaySeconds);
  if (delayedEvents.length === 0 || departAt - context.clock.now() > MAX_DEPARTURE_OFFSET_MS) {
    return 0;
  }
  const sections = splitIntoSections(coordinates, ROAD_TOLERANCE_METERS);
  return delayedEvents
    .filter(({ id }) => isOnRoute(sections, getTrafficEvent(context, id)))
    .reduce((sum, event) => sum + event.delaySeconds, 0);
}
