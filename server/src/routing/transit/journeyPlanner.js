import { getViennaDate } from '../../utils/calendar.js';
import { SEARCH_HORIZON_SECONDS } from './connectionWindow.js';
import { scanParetoJourneys } from './paretoScan.js';
import { scanReachability } from './reachabilityScan.js';
import { createBackwardDirection, createForwardDirection } from './scanDirection.js';

const MIN_SECONDS_GAINED_PER_CHANGE = 10 * 60;
const FEWER_CHANGES_SLACK_SECONDS = 15 * 60;
const EARLIER_START_SLACK_SECONDS = 30 * 60;

// Several times as fast as `toReversed`, which copies a typed array element by element.
const reverseIndexes = indexes => indexes.slice().reverse();

function createRide(window, { firstConnectionIndex, lastConnectionIndex }) {
  const { pattern, trip, offsetSeconds } = window.runs[window.runIndexes[firstConnectionIndex]];
  return {
    pattern,
    trip,
    serviceDayEpochSeconds: window.startEpochSeconds + offsetSeconds,
    firstCallIndex: window.callIndexes[firstConnectionIndex],
    lastCallIndex: window.callIndexes[lastConnectionIndex] + 1,
  };
}

/** Whether one of `journeys` arrives as early with fewer changes, and leaves only a little sooner for it. */
function hasNeedlessChange(journey, journeys) {
  return journeys.some(other => {
    const extraChangeCount = journey.rides.length - other.rides.length;
    return (
      extraChangeCount > 0 &&
      other.arriveEpochSeconds <= journey.arriveEpochSeconds &&
      journey.departEpochSeconds - other.departEpochSeconds < extraChangeCount * MIN_SECONDS_GAINED_PER_CHANGE
    );
  });
}

/**
 * Narrows the search to the few connections that can be part of a good journey: one that arrives soon after the
 * earliest arrival, and starts not long before the last start that reaches it. Null if there is no journey.
 */
function findCorridor({ window, forward, backward, outbound, inbound }, startTime, endTime) {
  const earliest = scanReachability(window, forward, {
    ...outbound,
    startTime,
    endTime,
    slackSeconds: FEWER_CHANGES_SLACK_SECONDS,
    connectionIndexes: window.connectionIndexes.subarray(window.firstIndexes[startTime]),
  });
  if (earliest.time === null) {
    return null;
  }
  const reachedIndexes = reverseIndexes(earliest.connectionIndexes);
  const latest = scanReachability(window, backward, {
    ...inbound,
    startTime: earliest.time,
    endTime: startTime,
    connectionIndexes: reachedIndexes,
  });
  const firstStartTime = Math.max(startTime, latest.time - EARLIER_START_SLACK_SECONDS);
  const lastArrivalTime = earliest.time + FEWER_CHANGES_SLACK_SECONDS;
  const useful = scanReachability(window, backward, {
    sources: inbound.sources,
    startTime: lastArrivalTime,
    endTime: firstStartTime,
    connectionIndexes: reachedIndexes,
  });
  const { connectionIndexes } = scanReachability(window, forward, {
    sources: outbound.sources,
    startTime: firstStartTime,
    endTime: lastArrivalTime,
    connectionIndexes: reverseIndexes(useful.connectionIndexes),
  });
  return { startTime: firstStartTime, endTime: lastArrivalTime, connectionIndexes };
}

/** The fastest journey and those with fewer changes. Each starts as late as it can, to avoid waiting on the way. */
function listCorridorJourneys({ window, forward, backward, outbound, inbound }, corridor) {
  return scanParetoJourneys(window, forward, { ...outbound, ...corridor }).map(arrival => {
    const [departure] = scanParetoJourneys(window, backward, {
      ...inbound,
      startTime: arrival.time,
      endTime: corridor.startTime,
      maxRideCount: arrival.rides.length,
      connectionIndexes: reverseIndexes(corridor.connectionIndexes),
    });
    return {
      departEpochSeconds: window.startEpochSeconds + departure.time,
      arriveEpochSeconds: window.startEpochSeconds + arrival.time,
      rides: departure.rides.map(ride => createRide(window, ride)),
    };
  });
}

/**
 * Finds the journeys of the next `departureCount` departures from `departEpochSeconds` on, within 24 hours,
 * earliest arrival first. `origins` and `destinations` are `{ stopIndex, seconds }`; each stop appears once.
 */
export function planJourneys(timetable, { origins, destinations, departEpochSeconds, departureCount }) {
  const window = timetable.getConnectionWindow(getViennaDate(departEpochSeconds * 1000));
  const isServed = ({ stopIndex }) => window.isStopServed[stopIndex] === 1;
  // A seasonal stop would otherwise cost a scan of the whole day.
  if (!origins.some(isServed) || !destinations.some(isServed)) {
    return [];
  }
  const search = {
    window,
    forward: createForwardDirection(timetable, window),
    backward: createBackwardDirection(timetable, window),
    outbound: { sources: origins, targets: destinations },
    inbound: { sources: destinations, targets: origins },
  };
  let startTime = departEpochSeconds - window.startEpochSeconds;
  const endTime = startTime + SEARCH_HORIZON_SECONDS;

  const journeysByKey = new Map();
  for (let count = 0; count < departureCount; count += 1) {
    const corridor = findCorridor(search, startTime, endTime);
    if (!corridor) {
      break;
    }
    const journeys = listCorridorJourneys(search, corridor);
    journeys.forEach(journey =>
      journeysByKey.set(`${journey.arriveEpochSeconds} ${journey.rides.length}`, journey),
    );
    startTime = journeys[0].departEpochSeconds - window.startEpochSeconds + 1;
  }
  return [...journeysByKey.values()]
    .filter((journey, index, journeys) => !hasNeedlessChange(journey, journeys))
    .sort((first, second) => first.arriveEpochSeconds - second.arriveEpochSeconds);
}
