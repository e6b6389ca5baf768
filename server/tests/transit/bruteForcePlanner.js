const MAX_RIDE_COUNT = 10;

function listStopArrivals(trips, boardingTimes) {
  const arrivals = [];
  for (const calls of trips) {
    const boardingIndex = calls.findIndex(
      call =>
        call.canBoard &&
        boardingTimes.some(({ stopIndex, time }) => stopIndex === call.stopIndex && time <= call.departure),
    );
    if (boardingIndex >= 0) {
      arrivals.push(...calls.slice(boardingIndex + 1).filter(call => call.canAlight));
    }
  }
  return arrivals;
}

/**
 * Tries every trip and every change, one more ride at a time. `trips` are lists of calls in absolute seconds.
 * Returns the earliest arrival with at most 1, 2, ... rides; Infinity where there is none.
 */
export function listEarliestArrivals({ trips, transfers, origins, destinations, departureTime }) {
  const boardingTimes = origins.map(({ stopIndex, seconds }) => ({
    stopIndex,
    time: departureTime + seconds,
  }));
  return Array.from({ length: MAX_RIDE_COUNT }, () => {
    let earliestTime = Infinity;
    for (const { stopIndex, arrival } of listStopArrivals(trips, boardingTimes)) {
      for (const destination of destinations.filter(candidate => candidate.stopIndex === stopIndex)) {
        earliestTime = Math.min(earliestTime, arrival + destination.seconds);
      }
      for (const transfer of transfers.filter(candidate => candidate.fromStopIndex === stopIndex)) {
        boardingTimes.push({ stopIndex: transfer.toStopIndex, time: arrival + transfer.seconds });
      }
    }
    return earliestTime;
  });
}
