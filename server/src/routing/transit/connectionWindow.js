import dayjs from 'dayjs';
import { getArrivalTime, getDepartureTime, listServiceDays } from './serviceDays.js';

export const SEARCH_HORIZON_SECONDS = 24 * 3600;
export const NO_STOP = -1;
export const UNREACHED_TIME = 2 ** 30;

// The longest day, at the end of daylight saving, has 25 hours.
const WINDOW_SECONDS = 25 * 3600 + SEARCH_HORIZON_SECONDS;

/** A run is a trip on one service day. Adding `offsetSeconds` to its times gives window times. */
function listRuns(timetable, date, startEpochSeconds) {
  const runs = [];
  for (const serviceDay of listServiceDays(timetable, date)) {
    const offsetSeconds = serviceDay.startEpochSeconds - startEpochSeconds;
    for (const pattern of timetable.patterns) {
      for (const trip of pattern.trips) {
        const isInWindow =
          serviceDay.activity[trip.service.index] &&
          trip.times.at(-1) + offsetSeconds >= 0 &&
          trip.times[0] + offsetSeconds < WINDOW_SECONDS;
        if (isInWindow) {
          runs.push({ pattern, trip, offsetSeconds });
        }
      }
    }
  }
  return runs;
}

function visitConnections(runs, visitConnection) {
  runs.forEach(({ pattern, trip, offsetSeconds }, runIndex) => {
    for (let callIndex = 0; callIndex < pattern.calls.length - 1; callIndex += 1) {
      const departureTime = getDepartureTime(trip, callIndex) + offsetSeconds;
      if (departureTime >= 0 && departureTime < WINDOW_SECONDS) {
        visitConnection(runIndex, callIndex, departureTime);
      }
    }
  });
}

/** For each second of the window, the index of the first connection that departs then or later. */
function listFirstIndexes(runs) {
  const firstIndexes = new Int32Array(WINDOW_SECONDS + 1);
  visitConnections(runs, (runIndex, callIndex, departureTime) => {
    firstIndexes[departureTime + 1] += 1;
  });
  for (let time = 1; time <= WINDOW_SECONDS; time += 1) {
    firstIndexes[time] += firstIndexes[time - 1];
  }
  return firstIndexes;
}

/** The working memory of the scans, allocated once because a search runs up to two dozen of them. */
function createScanBuffers(stopCount, runCount, connectionCount) {
  return {
    bestBoardingTimes: new Int32Array(stopCount),
    bestAlightingTimes: new Int32Array(stopCount),
    targetSeconds: new Int32Array(stopCount),
    isRunReached: new Uint8Array(runCount),
    reachedIndexes: new Int32Array(connectionCount),
    boardingBags: new Array(stopCount).fill(null),
    alightingBags: new Array(stopCount).fill(null),
    ridesByRun: new Array(runCount).fill(null),
  };
}

/**
 * The connections (hops from one stop to the next) that a search starting on `date` can use, as parallel arrays
 * in order of departure. Times are seconds since midnight. A stop is NO_STOP where passengers cannot get on or off.
 * The counting sort is stable, which keeps a run's connections in order when they depart in the same minute.
 */
export function createConnectionWindow(timetable, date) {
  const startEpochSeconds = dayjs(date).unix();
  const runs = listRuns(timetable, date, startEpochSeconds);
  const firstIndexes = listFirstIndexes(runs);
  const connectionCount = firstIndexes[WINDOW_SECONDS];
  const window = {
    startEpochSeconds,
    runs,
    firstIndexes,
    departureTimes: new Int32Array(connectionCount),
    arrivalTimes: new Int32Array(connectionCount),
    departureStops: new Int32Array(connectionCount),
    arrivalStops: new Int32Array(connectionCount),
    runIndexes: new Int32Array(connectionCount),
    callIndexes: new Int32Array(connectionCount),
    connectionIndexes: new Int32Array(connectionCount),
    isStopServed: new Uint8Array(timetable.stops.length),
    buffers: createScanBuffers(timetable.stops.length, runs.length, connectionCount),
  };

  const nextIndexes = firstIndexes.slice();
  visitConnections(runs, (runIndex, callIndex, departureTime) => {
    const { pattern, trip, offsetSeconds } = runs[runIndex];
    const departureCall = pattern.calls[callIndex];
    const arrivalCall = pattern.calls[callIndex + 1];
    const index = nextIndexes[departureTime];
    nextIndexes[departureTime] += 1;
    window.departureTimes[index] = departureTime;
    window.arrivalTimes[index] = getArrivalTime(trip, callIndex + 1) + offsetSeconds;
    window.departureStops[index] = departureCall.canBoard ? departureCall.stop.index : NO_STOP;
    window.arrivalStops[index] = arrivalCall.canAlight ? arrivalCall.stop.index : NO_STOP;
    window.runIndexes[index] = runIndex;
    window.callIndexes[index] = callIndex;
    window.connectionIndexes[index] = index;
    window.isStopServed[departureCall.stop.index] = 1;
    window.isStopServed[arrivalCall.stop.index] = 1;
  });
  return window;
}
