import { getViennaDate } from '../../utils/calendar.js';
import { scanConnections } from './connectionScan.js';
import { SEARCH_HORIZON_SECONDS } from './connectionWindow.js';
import { createBackwardDirection, createForwardDirection } from './scanDirection.js';

const MAX_RIDE_COUNT = 8;
const FEWER_CHANGES_SLACK_SECONDS = 15 * 60;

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

/**
 * Finds the journeys of the next `departureCount` departures from `departEpochSeconds` on, within 24 hours.
 * A forward scan finds the earliest arrival, and later ones with fewer changes; a backward scan from each arrival
 * finds the latest departure, so that nobody leaves early only to wait on the way.
 * `origins` and `destinations` are `{ stopIndex, seconds }`.
 */
export function planJourneys(timetable, { origins, destinations, departEpochSeconds, departureCount }) {
  const window = timetable.getConnectionWindow(getViennaDate(departEpochSeconds * 1000));
  const forward = createForwardDirection(timetable, window);
  const backward = createBackwardDirection(timetable, window);
  let startTime = departEpochSeconds - window.startEpochSeconds;
  const endTime = startTime + SEARCH_HORIZON_SECONDS;

  function findLatestJourney(arrival) {
    const [departure] = scanConnections(window, backward, {
      sources: destinations,
      targets: origins,
      startTime: arrival.time,
      endTime: startTime,
      slackSeconds: 0,
      maxRideCount: arrival.rides.length,
    });
    return {
      departEpochSeconds: window.startEpochSeconds + departure.time,
      arriveEpochSeconds: window.startEpochSeconds + arrival.time,
      rides: departure.rides.map(ride => createRide(window, ride)),
    };
  }

  const journeysByKey = new Map();
  for (let count = 0; count < departureCount; count += 1) {
    const arrivals = scanConnections(window, forward, {
      sources: origins,
      targets: destinations,
      startTime,
      endTime,
      slackSeconds: FEWER_CHANGES_SLACK_SECONDS,
      maxRideCount: MAX_RIDE_COUNT,
    });
    if (arrivals.length === 0) {
      break;
    }
    const [fastestJourney] = arrivals.map(arrival => {
      const key = `${arrival.time} ${arrival.rides.length}`;
      journeysByKey.set(key, journeysByKey.get(key) ?? findLatestJourney(arrival));
      return journeysByKey.get(key);
    });
    startTime = fastestJourney.departEpochSeconds - window.startEpochSeconds + 1;
  }
  return [...journeysByKey.values()].sort(
    (first, second) => first.arriveEpochSeconds - second.arriveEpochSeconds,
  );
}
