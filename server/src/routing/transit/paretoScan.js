import { NO_STOP } from './connectionWindow.js';
import { addLabel, findBoardingLabel, isDominated } from './labelBag.js';

const EMPTY_BAG = [];

/**
 * A Connection Scan with the number of rides as a second criterion.
 * Inside the scan every time is multiplied by `direction.sign`, so that less is always better.
 */
class ParetoScan {
  constructor(window, direction, { targets, endTime, connectionIndexes, maxRideCount = Infinity }) {
    this.window = window;
    this.direction = direction;
    this.targetSecondsByStop = new Map(targets.map(({ stopIndex, seconds }) => [stopIndex, seconds]));
    this.timeLimit = direction.sign * endTime;
    this.maxRideCount = maxRideCount;
    this.results = EMPTY_BAG;
    this.alightingBags = window.buffers.alightingBags.fill(EMPTY_BAG);
    // The bag is null at a stop that none of the connections leaves, so that no transfer to it is followed.
    this.boardingBags = window.buffers.boardingBags.fill(null);
    // A ride is the best way found to be on a run.
    this.ridesByRun = window.buffers.ridesByRun;
    for (const index of connectionIndexes) {
      this.ridesByRun[window.runIndexes[index]] = null;
      if (direction.boardingStops[index] !== NO_STOP) {
        this.boardingBags[direction.boardingStops[index]] = EMPTY_BAG;
      }
    }
  }

  reachStop(stopIndex, time, rideCount, walkSeconds, alighting) {
    const bag = this.boardingBags[stopIndex];
    if (bag !== null && !isDominated(bag, time, rideCount, walkSeconds)) {
      this.boardingBags[stopIndex] = addLabel(bag, { time, rideCount, walkSeconds, alighting });
    }
  }

  boardRun(runIndex, stopIndex, time, connectionIndex) {
    const label = findBoardingLabel(this.boardingBags[stopIndex], time);
    if (label === null || label.rideCount >= this.maxRideCount) {
      return;
    }
    const rideCount = label.rideCount + 1;
    const { walkSeconds } = label;
    const ride = this.ridesByRun[runIndex];
    const isBetter =
      ride === null ||
      rideCount < ride.rideCount ||
      (rideCount === ride.rideCount && walkSeconds < ride.walkSeconds);
    if (isBetter) {
      this.ridesByRun[runIndex] = { rideCount, walkSeconds, connectionIndex, previous: label.alighting };
    }
  }

  leaveRun(ride, stopIndex, time, connectionIndex) {
    const { rideCount, walkSeconds } = ride;
    const bag = this.alightingBags[stopIndex];
    if (time > this.timeLimit || isDominated(bag, time, rideCount, walkSeconds)) {
      return;
    }
    const alighting = { time, rideCount, walkSeconds, ride, connectionIndex };
    this.alightingBags[stopIndex] = addLabel(bag, alighting);
    if (this.targetSecondsByStop.has(stopIndex)) {
      this.reachTarget(alighting, this.targetSecondsByStop.get(stopIndex));
    }
    this.followTransfers(alighting, stopIndex);
  }

  followTransfers(alighting, stopIndex) {
    const { firstIndexes, nextStops, seconds, walkSeconds } = this.direction.transfers;
    for (let index = firstIndexes[stopIndex]; index < firstIndexes[stopIndex + 1]; index += 1) {
      const time = alighting.time + seconds[index];
      const totalWalkSeconds = alighting.walkSeconds + walkSeconds[index];
      this.reachStop(nextStops[index], time, alighting.rideCount, totalWalkSeconds, alighting);
    }
  }

  reachTarget(alighting, seconds) {
    const time = alighting.time + seconds;
    const walkSeconds = alighting.walkSeconds + seconds;
    const { rideCount } = alighting;
    if (time <= this.timeLimit && !isDominated(this.results, time, rideCount, walkSeconds)) {
      this.results = addLabel(this.results, { time, rideCount, walkSeconds, alighting });
    }
  }

  scanConnections(connectionIndexes) {
    const { runIndexes } = this.window;
    const { sign, boardingStops, boardingTimes, alightingStops, alightingTimes } = this.direction;
    for (const index of connectionIndexes) {
      const runIndex = runIndexes[index];
      if (boardingStops[index] !== NO_STOP) {
        this.boardRun(runIndex, boardingStops[index], sign * boardingTimes[index], index);
      }
      const ride = this.ridesByRun[runIndex];
      if (ride !== null && alightingStops[index] !== NO_STOP) {
        this.leaveRun(ride, alightingStops[index], sign * alightingTimes[index], index);
      }
    }
  }
}

/** The rides that lead to `alighting`, starting with the one that the scan took last. */
function listRides(alighting) {
  if (alighting === null) {
    return [];
  }
  const { ride, connectionIndex } = alighting;
  const firstConnectionIndex = Math.min(ride.connectionIndex, connectionIndex);
  const lastConnectionIndex = Math.max(ride.connectionIndex, connectionIndex);
  return [{ firstConnectionIndex, lastConnectionIndex }, ...listRides(ride.previous)];
}

/**
 * Takes the same query as `scanReachability`. Returns `{ time, rides }` for the best time at the far end,
 * then for each worse time up to `endTime` that needs fewer rides.
 */
export function scanParetoJourneys(window, direction, query) {
  const scan = new ParetoScan(window, direction, query);
  for (const { stopIndex, seconds } of query.sources) {
    scan.reachStop(stopIndex, direction.sign * query.startTime + seconds, 0, seconds, null);
  }
  scan.scanConnections(query.connectionIndexes);
  return scan.results
    .toSorted((first, second) => first.time - second.time)
    .map(result => ({ time: direction.sign * result.time, rides: listRides(result.alighting) }));
}
