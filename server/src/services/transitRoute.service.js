import { createRouteOption, createStreetLeg, parseEpochSeconds } from '../routing/routeOption.js';
import { estimateWalk } from '../routing/transit/walkingEstimate.js';
import { connectToTimetable } from './timetable.service.js';
import { createWalkFinder, estimateWalkWay, measureStopWalks } from './walk.service.js';

const DEPARTURE_COUNT = 3;
const MAX_SEARCH_ATTEMPT_COUNT = 3;

const findStopSeconds = (stopWalks, stopIndex) =>
  stopWalks.find(walk => walk.stopIndex === stopIndex).seconds;

/**
 * Prepares what the transit and combined searches of one request share.
 * Returns `{ status: 'no_data' | 'outside_area' }` or `{ status: 'ok', search }`.
 */
export async function prepareTransitSearch(context, query) {
  const runTask = connectToTimetable(context);
  const endpointStops = await runTask?.('findEndpointStops', query);
  if (!endpointStops) {
    return { status: 'no_data' };
  }
  const { originStops, destinationStops } = endpointStops;
  if (destinationStops.length === 0) {
    return { status: 'outside_area' };
  }
  const destinations = await measureStopWalks(context, query.to, destinationStops);
  const findWalkWay = createWalkFinder(context);
  return { status: 'ok', search: { ...query, context, runTask, findWalkWay, originStops, destinations } };
}

/** Adds to each change its `way`, or null at one platform, and whether the streets make it too long for the connection. */
async function addChangeWays(search, journey) {
  const changes = journey.changes.map(async (change, index) => {
    const [arrivingLeg, departingLeg] = journey.rideLegs.slice(index);
    const gapSeconds = parseEpochSeconds(departingLeg.departAt) - parseEpochSeconds(arrivingLeg.arriveAt);
    const findWay = change.isWithinStation ? estimateWalkWay : search.findWalkWay;
    const way = await findWay(arrivingLeg.to, departingLeg.from);
    return {
      ...change,
      way: { ...way, durationSeconds: Math.min(way.durationSeconds, gapSeconds) },
      walkSeconds: way.durationSeconds,
      isMissed: !change.isPublished && way.durationSeconds > gapSeconds,
    };
  });
  return { ...journey, changes: await Promise.all(changes) };
}

/** The planner estimates walks between stops. Where the streets prove one too long, it is corrected and asked again. */
async function findFeasibleJourneys(search, query, attemptCount = 1) {
  const plannedJourneys = await search.runTask('findJourneys', query);
  const journeys = await Promise.all(plannedJourneys.map(journey => addChangeWays(search, journey)));
  const missedChanges = journeys.flatMap(journey => journey.changes).filter(change => change.isMissed);
  if (missedChanges.length === 0 || attemptCount === MAX_SEARCH_ATTEMPT_COUNT) {
    return journeys.filter(journey => !journey.changes.some(change => change.isMissed));
  }
  await search.runTask('correctTransfers', missedChanges);
  return findFeasibleJourneys(search, query, attemptCount + 1);
}

async function listJourneyLegs(search, journey, { start, origins }) {
  const { rideLegs, changes } = journey;
  const accessSeconds = findStopSeconds(origins, journey.originStopIndex);
  const egressSeconds = findStopSeconds(search.destinations, journey.destinationStopIndex);
  const accessWay = await search.findWalkWay(start, rideLegs[0].from);
  const egressWay = await search.findWalkWay(rideLegs.at(-1).to, search.to);

  const accessLeg = createStreetLeg(
    { ...accessWay, durationSeconds: accessSeconds },
    parseEpochSeconds(rideLegs[0].departAt) - accessSeconds,
  );
  const followingWays = [
    ...changes.map(change => change.way),
    { ...egressWay, durationSeconds: egressSeconds },
  ];
  const laterLegs = rideLegs.flatMap((rideLeg, index) => [
    rideLeg,
    createStreetLeg(followingWays[index], parseEpochSeconds(rideLeg.arriveAt)),
  ]);
  return [accessLeg, ...laterLegs].filter(leg => leg.mode === 'transit' || leg.durationSeconds > 0);
}

/** Returns the legs of each journey from the position `start`, through its `stops`, to the search's destination. */
export async function findJourneyLegs(search, { start, stops, departEpochSeconds, departureCount }) {
  const origins = await measureStopWalks(search.context, start, stops);
  const { destinations } = search;
  const journeys = await findFeasibleJourneys(search, {
    origins,
    destinations,
    departEpochSeconds,
    departureCount,
  });
  return Promise.all(journeys.map(journey => listJourneyLegs(search, journey, { start, origins })));
}

function savesWalking(legs, { from, to }) {
  const walkLegs = legs.filter(leg => leg.mode === 'walk');
  const getStraightMeters = walk => estimateWalk(walk.from, walk.to).distanceMeters;
  return walkLegs.reduce((sum, leg) => sum + getStraightMeters(leg), 0) < getStraightMeters({ from, to });
}

/** Returns `{ options, reason }`; `reason` explains an empty list. */
export async function findTransitOptions(search) {
  if (search.originStops.length === 0) {
    return { options: [], reason: 'outside_area' };
  }
  const journeys = await findJourneyLegs(search, {
    start: search.from,
    stops: search.originStops,
    departEpochSeconds: search.departEpochSeconds,
    departureCount: DEPARTURE_COUNT,
  });
  return {
    options: journeys
      .filter(legs => savesWalking(legs, search))
      .map(legs => createRouteOption('transit', legs)),
    reason: journeys.length > 0 ? 'too_close' : 'no_route',
  };
}
