import { getViennaDate } from '../../utils/calendar.js';
import { scanConnections } from './connectionScan.js';
import { SEARCH_HORIZON_SECONDS } from './connectionWindow.js';
import { createBackwardDirection, createForwardDirection } from './scanDirection.js';

const MAX_RIDE_COUNT = 8;
const MIN_SECONDS_GAINED_PER_CHANGE = 10 * 60;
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
  const journeys = [...journeysByKey.values()];
  return journeys
    .filter(journey => !hasNeedlessChange(journey, journeys))
    .sort((first, second) => first.arriveEpochSeconds - second.arriveEpochSeconds);
}
