// A backward scan is a forward scan of the mirrored timetable: times are negated, boarding and alighting swap,
// and the connections are read from last to first. `sign` is both the factor for times and the index step.

export function createForwardDirection(timetable, window) {
  return {
    sign: 1,
    boardingStops: window.departureStops,
    boardingTimes: window.departureTimes,
    alightingStops: window.arrivalStops,
    alightingTimes: window.arrivalTimes,
    transfersByStop: timetable.outgoingTransfers,
    getStartIndex: time => window.firstIndexes[time],
  };
}

export function createBackwardDirection(timetable, window) {
  return {
    sign: -1,
    boardingStops: window.arrivalStops,
    boardingTimes: window.arrivalTimes,
    alightingStops: window.departureStops,
    alightingTimes: window.departureTimes,
    transfersByStop: timetable.incomingTransfers,
    getStartIndex: time => window.firstIndexes[time + 1] - 1,
  };
}
