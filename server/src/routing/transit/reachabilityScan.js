import { NO_STOP, UNREACHED_TIME } from './connectionWindow.js';

function resetStopTimes(times, stopWalks, offsetSeconds) {
  times.fill(UNREACHED_TIME);
  for (const { stopIndex, seconds } of stopWalks) {
    times[stopIndex] = offsetSeconds + seconds;
  }
}

function followTransfers({ firstIndexes, nextStops, seconds }, stop, time, bestBoardingTimes) {
  for (let index = firstIndexes[stop]; index < firstIndexes[stop + 1]; index += 1) {
    const nextStop = nextStops[index];
    bestBoardingTimes[nextStop] = Math.min(bestBoardingTimes[nextStop], time + seconds[index]);
  }
}

/**
 * The basic Connection Scan (Dibbelt et al., 2018), which tracks only the best time per stop.
 * `sources` and `targets` are `{ stopIndex, seconds }`, with the time between the stop and that end of the journey.
 * Returns the best `time` at the far end, null if it is beyond `endTime`, and the `connectionIndexes` on which a
 * traveller can be until `slackSeconds` after that time. They stay valid until the next scan of `window`.
 */
export function scanReachability(window, direction, query) {
  const { sources, targets = [], startTime, endTime, slackSeconds = 0, connectionIndexes } = query;
  const { departureTimes, runIndexes } = window;
  const { bestBoardingTimes, bestAlightingTimes, targetSeconds, isRunReached, reachedIndexes } =
    window.buffers;
  const { sign, boardingStops, boardingTimes, alightingStops, alightingTimes, transfers } = direction;
  resetStopTimes(bestBoardingTimes, sources, sign * startTime);
  resetStopTimes(targetSeconds, targets, 0);
  bestAlightingTimes.fill(UNREACHED_TIME);
  isRunReached.fill(0);

  let bestTime = UNREACHED_TIME;
  let timeLimit = sign * endTime;
  let reachedCount = 0;
  for (let position = 0; position < connectionIndexes.length; position += 1) {
    const index = connectionIndexes[position];
    if (sign * departureTimes[index] > timeLimit) {
      break;
    }
    const runIndex = runIndexes[index];
    if (isRunReached[runIndex] === 0) {
      const boardingStop = boardingStops[index];
      if (boardingStop === NO_STOP || bestBoardingTimes[boardingStop] > sign * boardingTimes[index]) {
        continue;
      }
      isRunReached[runIndex] = 1;
    }
    reachedIndexes[reachedCount] = index;
    reachedCount += 1;

    const stop = alightingStops[index];
    const time = sign * alightingTimes[index];
    if (stop !== NO_STOP && time < bestAlightingTimes[stop]) {
      bestAlightingTimes[stop] = time;
      followTransfers(transfers, stop, time, bestBoardingTimes);
      if (targetSeconds[stop] !== UNREACHED_TIME) {
        bestTime = Math.min(bestTime, time + targetSeconds[stop]);
        timeLimit = Math.min(timeLimit, bestTime + slackSeconds);
      }
    }
  }
  return {
    time: bestTime <= timeLimit ? sign * bestTime : null,
    connectionIndexes: reachedIndexes.subarray(0, reachedCount),
  };
}
