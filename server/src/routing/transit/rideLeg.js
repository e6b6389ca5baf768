import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import { POLYLINE_PRECISION } from '../polylinePrecision.js';
import { formatEpochSeconds, getArrivalTime, getDepartureTime } from './serviceDays.js';

const describeStop = ({ name, lat, lng, platform }) => ({ name, lat, lng, platform });

/** The ride's `[lat, lng]` points: along the feed's shape, or from stop to stop without one. */
function listRidePoints({ pattern, firstCallIndex, lastCallIndex }) {
  if (!pattern.sections) {
    return pattern.calls.slice(firstCallIndex, lastCallIndex + 1).map(({ stop }) => [stop.lat, stop.lng]);
  }
  return pattern.sections
    .slice(firstCallIndex, lastCallIndex)
    .flatMap((section, index) => polyline.decode(section, POLYLINE_PRECISION).slice(index === 0 ? 0 : 1));
}

/** Converts a ride of `planJourneys` to the API's RouteLeg. */
export function createRideLeg(ride) {
  const { pattern, trip, serviceDayEpochSeconds, firstCallIndex, lastCallIndex } = ride;
  const formatTime = time => formatEpochSeconds(serviceDayEpochSeconds + time);
  const points = listRidePoints(ride);
  const ruler = new CheapRuler(points[0][0], 'meters');
  return {
    mode: 'transit',
    from: describeStop(pattern.calls[firstCallIndex].stop),
    to: describeStop(pattern.calls[lastCallIndex].stop),
    departAt: formatTime(getDepartureTime(trip, firstCallIndex)),
    arriveAt: formatTime(getArrivalTime(trip, lastCallIndex)),
    durationSeconds: getArrivalTime(trip, lastCallIndex) - getDepartureTime(trip, firstCallIndex),
    distanceMeters: Math.round(ruler.lineDistance(points.map(([lat, lng]) => [lng, lat]))),
    polyline: polyline.encode(points, POLYLINE_PRECISION),
    isEstimated: !pattern.sections,
    line: pattern.line.name,
    vehicle: pattern.line.vehicle,
    color: pattern.line.color,
    headsign: pattern.calls[firstCallIndex].headsign,
    intermediateStops: pattern.calls.slice(firstCallIndex + 1, lastCallIndex).map(({ stop }, index) => ({
      name: stop.name,
      departAt: formatTime(getDepartureTime(trip, firstCallIndex + 1 + index)),
    })),
  };
}
