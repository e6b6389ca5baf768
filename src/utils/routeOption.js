import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

const POLYLINE_PRECISION = 6;
// About 20 m.
const SIMPLIFY_TOLERANCE_DEGREES = 0.0002;
const MIN_PAUSE_SECONDS = 60;
const PAUSE_KIND_BY_MODE = { car: 'park', bike: 'park', transit: 'change', walk: 'wait' };

export const listRides = option => option.legs.filter(leg => leg.mode === 'transit');

/** The `[lng, lat]` points of a leg. An estimated walk has only its ends. */
export function getLegCoordinates(leg) {
  if (leg.polyline === null) {
    return [leg.from, leg.to].map(({ lat, lng }) => [lng, lat]);
  }
  return polyline.toGeoJSON(leg.polyline, POLYLINE_PRECISION).coordinates;
}

function simplifyPolyline(encodedLine) {
  const points = polyline.decode(encodedLine, POLYLINE_PRECISION).map(([lat, lng]) => ({ x: lng, y: lat }));
  const positions = simplify(points, SIMPLIFY_TOLERANCE_DEGREES).map(point => [point.y, point.x]);
  return polyline.encode(positions, POLYLINE_PRECISION);
}

export function simplifyOptionLines(option) {
  const legs = option.legs.map(leg => ({ ...leg, polyline: leg.polyline && simplifyPolyline(leg.polyline) }));
  return { ...option, legs };
}

/** A maps app knows no combined journeys, so it gets their first leg: the way to the garage or station. */
export function getNavigationTarget({ mode, legs }) {
  return mode === 'combined'
    ? { destination: legs[0].to, mode: legs[0].mode }
    : { destination: legs.at(-1).to, mode };
}

function createPoint({ name, platform }, time, fallbackName) {
  return { type: 'point', name: name ?? fallbackName, platform, time };
}

function listPauseSteps(leg, nextLeg) {
  const seconds = (Date.parse(nextLeg.departAt) - Date.parse(leg.arriveAt)) / 1000;
  if (seconds < MIN_PAUSE_SECONDS) {
    return [];
  }
  const pause = { type: 'pause', kind: PAUSE_KIND_BY_MODE[leg.mode], seconds };
  return leg.mode === 'walk' ? [pause] : [createPoint(leg.to, leg.arriveAt, null), pause];
}

/** The rows of a journey's timeline, each of `type` point, leg or pause. */
export function listTimelineSteps({ legs }, { from, to }) {
  return legs.flatMap((leg, index) => [
    createPoint(leg.from, leg.departAt, index === 0 ? from.label : null),
    { type: 'leg', leg },
    ...(index < legs.length - 1
      ? listPauseSteps(leg, legs[index + 1])
      : [createPoint(leg.to, leg.arriveAt, to.label)]),
  ]);
}
