import { NO_STOP, UNREACHED_TIME } from './connectionWindow.js';
import { addLabel, findBoardingLabel, isDominated } from './labelBag.js';

const EMPTY_BAG = [];

/**
 * A Connection Scan with the number of rides as a second criterion.
 * Inside the scan every time is multiplied by `direction.sign`, so that less is always better.
 */
class ParetoScan {
  constructor(window, direction, { targets, endTime, maxRideCount = Infinity }) {
    const stopCount = direction.transfersByStop.length;
    this.window = window;
    this.direction = direction;
    this.targetSecondsByStop = new Map(targets.map(({ stopIndex, seconds }) => [stopIndex, seconds]));
    this.timeLimit = direction.sign * endTime;
    this.maxRideCount = maxRideCount;
    this.results = EMPTY_BAG;
    this.alightingBags = new Array(stopCount).fill(EMPTY_BAG);
    this.boardingBags = new Array(stopCount).fill(EMPTY_BAG);
    this.earliestBoardingTimes = new Int32Array(stopCount).fill(UNREACHED_TIME);
    // A ride is the best way found to be on a run. Element 0 stands for a run that is not reached.
    this.rides = [null];
    this.rideIndexByRun = new Int32Array(window.runs.length);
  }

  addBoardingLabel(stopIndex, label) {
    this.boardingBags[stopIndex] = addLabel(this.boardingBags[stopIndex], label);
    this.earliestBoardingTimes[stopIndex] = Math.min(this.earliestBoardingTimes[stopIndex], label.time);
  }

  boardRun(runIndex, stopIndex, time, connectionIndex) {
    const label = findBoardingLabel(this.boardingBags[stopIndex], time);
    const rideCount = label.rideCount + 1;
    const ride = this.rides[this.rideIndexByRun[runIndex]];
    const isBetter =
      ride === null ||
      rideCount < ride.rideCount ||
      (rideCount === ride.rideCount && label.walkSeconds < ride.walkSeconds);
    if (isBetter && rideCount <= this.maxRideCount) {
      this.rideIndexByRun[runIndex] = this.rides.length;
      this.rides.push({
        rideCount,
        walkSeconds: label.walkSeconds,
        connectionIndex,
        previous: label.alighting,
      });
    }
  }

  leaveRun(ride, stopIndex, time, connectionIndex) {
    const { rideCount, walkSeconds } = ride;
    if (time > this.timeLimit || isDominated(this.alightingBags[stopIndex], time, rideCount, walkSeconds)) {
      return;
    }
    const alighting = { time, rideCount, walkSeconds, ride, connectionIndex };
    this.alightingBags[stopIndex] = addLabel(this.alightingBags[stopIndex], alighting);
    if (this.targetSecondsByStop.has(stopIndex)) {
      this.reachTarget(alighting, this.targetSecondsByStop.get(stopIndex));
    }
    for (const transfer of this.direction.transfersByStop[stopIndex]) {
      this.followTransfer(alighting, transfer);
    }
  }

  followTransfer(alighting, transfer) {
    const stopIndex = this.direction.sign > 0 ? transfer.toStopIndex : transfer.fromStopIndex;
    const time = alighting.time + transfer.seconds;
    const walkSeconds = alighting.walkSeconds + transfer.walkSeconds;
    const { rideCount } = alighting;
    if (!isDominated(this.boardingBags[stopIndex], time, rideCount, walkSeconds)) {
      this.addBoardingLabel(stopIndex, { time, rideCount, walkSeconds, alighting });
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
    const { earliestBoardingTimes, rideIndexByRun, rides } = this;
    for (const index of connectionIndexes) {
      const runIndex = runIndexes[index];
      const boardingStop = boardingStops[index];
      const boardingTime = sign * boardingTimes[index];
      if (boardingStop !== NO_STOP && earliestBoardingTimes[boardingStop] <= boardingTime) {
        this.boardRun(runIndex, boardingStop, boardingTime, index);
      }
      if (rideIndexByRun[runIndex] !== 0 && alightingStops[index] !== NO_STOP) {
        this.leaveRun(
          rides[rideIndexByRun[runIndex]],
          alightingStops[index],
          sign * alightingTimes[index],
          index,
        );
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
    const time = direction.sign * query.startTime + seconds;
    scan.addBoardingLabel(stopIndex, { time, rideCount: 0, walkSeconds: seconds, alighting: null });
  }
  scan.scanConnections(query.connectionIndexes);
  return scan.results
    .toSorted((first, second) => first.time - second.time)
    .map(result => ({ time: direction.sign * result.time, rides: listRides(result.alighting) }));
}
