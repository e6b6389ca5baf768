// A backward scan is a forward scan of the mirrored timetable: times are multiplied by `sign`, boarding and
// alighting swap, and the caller passes the connections from last to first.

export function createForwardDirection(timetable, window) {
  return {
    sign: 1,
    boardingStops: window.departureStops,
    boardingTimes: window.departureTimes,
    alightingStops: window.arrivalStops,
    alightingTimes: window.arrivalTimes,
    transfers: timetable.transfers.outgoingTable,
  };
}

export function createBackwardDirection(timetable, window) {
  return {
    sign: -1,
    boardingStops: window.arrivalStops,
    boardingTimes: window.arrivalTimes,
    alightingStops: window.departureStops,
    alightingTimes: window.departureTimes,
    transfers: timetable.transfers.incomingTable,
  };
}
