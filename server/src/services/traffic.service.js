import { NotFoundError } from '../errors.js';
import { findTrafficEventRow, listTrafficEventRows } from '../repositories/trafficEvent.repository.js';
import { findLatestFlowTime, listFlowSegments } from '../repositories/trafficFlow.repository.js';
import { MINUTE_MS } from '../utils/duration.js';
import { getBoundsAround, getDistanceMeters } from '../utils/geometry.js';
import { projectOntoSection, splitIntoSections } from '../utils/routeCorridor.js';
import { readLineCoordinates } from '../utils/trafficLine.js';
import { getCarRoute } from './streetRoute.service.js';

const CORRIDOR_WIDTH_METERS = 1000;
const NEARBY_RADIUS_METERS = 25_000;
const NEARBY_EVENT_COUNT = 3;
const MAX_FLOW_AGE_MS = 30 * MINUTE_MS;

const compareByDistance = (first, second) => first.distanceMeters - second.distanceMeters;

/** Gives the event its first period that lasts beyond `since`. One that starts after `now` is planned, and delays nobody yet. */
function createTrafficEvent({ periodsJson, ...row }, now, since = now) {
  const period = periodsJson && JSON.parse(periodsJson).find(({ end }) => end === null || end > since);
  const event = { ...row, ...period };
  const isPlanned = event.start > now;
  return { ...event, isPlanned, delaySeconds: isPlanned ? null : event.delaySeconds };
}

export function getTrafficEvent({ database, clock }, id) {
  const now = clock.now().toISOString();
  const row = findTrafficEventRow(database, { id, now });
  if (!row) {
    throw new NotFoundError(`Traffic event ${id} does not exist or has ended`);
  }
  return createTrafficEvent(row, now);
}

export function listTrafficEventsInBounds({ database, clock }, bounds) {
  const now = clock.now().toISOString();
  return listTrafficEventRows(database, { bounds, now }).map(row => createTrafficEvent(row, now));
}

/** The nearest events that have started, each with its straight-line `distanceMeters`. */
export function listTrafficEventsNear(
  context,
  position,
  { radiusMeters = NEARBY_RADIUS_METERS, limit = NEARBY_EVENT_COUNT } = {},
) {
  return listTrafficEventsInBounds(context, getBoundsAround(position, radiusMeters))
    .map(event => Object.assign(event, { distanceMeters: Math.round(getDistanceMeters(position, event)) }))
    .filter(event => !event.isPlanned && event.distanceMeters <= radiusMeters)
    .sort(compareByDistance)
    .slice(0, limit);
}

/** The first of the event's points that lies in the corridor of `section`, or undefined. */
function findCorridorMatch(section, row) {
  for (const [pointIndex, point] of readLineCoordinates(row).entries()) {
    const projection = projectOntoSection(section, point);
    if (projection.offsetMeters <= CORRIDOR_WIDTH_METERS) {
      return { ...projection, pointIndex, row };
    }
  }
}

function isCloserMatch(match, otherMatch) {
  return (match.pointIndex - otherMatch.pointIndex || match.offsetMeters - otherMatch.offsetMeters) < 0;
}

/**
 * The events within 1 km of `coordinates`, a line of `[lng, lat]` points, in driving order. An event that covers a
 * section counts with any of its points. `distanceMeters` is measured along the line from its start.
 * A recurring event is given with its first period that lasts beyond `departAt`.
 */
export function listTrafficEventsAlongLine({ database, clock }, coordinates, departAt = clock.now()) {
  const now = clock.now().toISOString();
  const matchesById = new Map();
  for (const section of splitIntoSections(coordinates, CORRIDOR_WIDTH_METERS)) {
    for (const row of listTrafficEventRows(database, { bounds: section.bounds, now, hasPolyline: true })) {
      const match = findCorridorMatch(section, row);
      const previousMatch = matchesById.get(row.id);
      if (match && (!previousMatch || isCloserMatch(match, previousMatch))) {
        matchesById.set(row.id, match);
      }
    }
  }
  return [...matchesById.values()]
    .map(({ row, alongMeters }) => ({ ...row, polyline: undefined, distanceMeters: Math.round(alongMeters) }))
    .map(row => createTrafficEvent(row, now, departAt.toISOString()))
    .sort(compareByDistance);
}

export async function listTrafficEventsAlongRoute(context, { from, to }) {
  const route = await getCarRoute(context, { from, to });
  return listTrafficEventsAlongLine(context, route.coordinates);
}

export function getTrafficFlow({ database, clock }, bounds) {
  const since = new Date(clock.now() - MAX_FLOW_AGE_MS).toISOString();
  return { items: listFlowSegments(database, { bounds, since }), measuredAt: findLatestFlowTime(database) };
}
