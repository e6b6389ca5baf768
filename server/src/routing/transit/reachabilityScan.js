import { NO_STOP, UNREACHED_TIME } from './connectionWindow.js';

function createStopTimes(stopCount, stopWalks, offsetSeconds) {
  const times = new Int32Array(stopCount).fill(UNREACHED_TIME);
  for (const { stopIndex, seconds } of stopWalks) {
    times[stopIndex] = offsetSeconds + seconds;
  }
  return times;
}

/**
 * The basic Connection Scan (Dibbelt et al., 2018), which tracks only the best time per stop.
 * `sources` and `targets` are `{ stopIndex, seconds }`, with the time between the stop and that end of the journey.
 * Returns the best `time` at the far end, null if it is beyond `endTime`, and the `connectionIndexes` on which a
 * traveller can be until `slackSeconds` after that time. They stay valid until the next scan of `window`.
 */
export function scanReachability(window, direction, query) {
  const { sources, targets, startTime, endTime, slackSeconds, connectionIndexes } = query;
  const { departureTimes, runIndexes, indexBuffer } = window;
  const { sign, boardingStops, boardingTimes, alightingStops, alightingTimes, transfersByStop } = direction;
  const stopCount = transfersByStop.length;
  const bestBoardingTimes = createStopTimes(stopCount, sources, sign * startTime);
  const bestAlightingTimes = createStopTimes(stopCount, [], 0);
  const targetSeconds = createStopTimes(stopCount, targets, 0);
  const isRunReached = new Uint8Array(window.runs.length);

  let bestTime = UNREACHED_TIME;
  let timeLimit = sign * endTime;
  let reachedCount = 0;
  for (let position = 0; position < connectionIndexes.length; position += 1) {
    const index = connectionIndexes[position];
    if (sign * departureTimes[index] > timeLimit) {
      break;
    }
    if (!isRunReached[runIndexes[index]]) {
      const boardingStop = boardingStops[index];
      if (boardingStop === NO_STOP || bestBoardingTimes[boardingStop] > sign * boardingTimes[index]) {
        continue;
      }
      isRunReached[runIndexes[index]] = 1;
    }
    indexBuffer[reachedCount] = index;
    reachedCount += 1;

    const stop = alightingStops[index];
    const time = sign * alightingTimes[index];
    if (stop !== NO_STOP && time < bestAlightingTimes[stop]) {
      bestAlightingTimes[stop] = time;
      if (targetSeconds[stop] !== UNREACHED_TIME) {
        bestTime = Math.min(bestTime, time + targetSeconds[stop]);
        timeLimit = Math.min(timeLimit, bestTime + slackSeconds);
      }
      for (const transfer of transfersByStop[stop]) {
        const nextStop = sign > 0 ? transfer.toStopIndex : transfer.fromStopIndex;
        bestBoardingTimes[nextStop] = Math.min(bestBoardingTimes[nextStop], time + transfer.seconds);
      }
    }
  }
  return {
    time: bestTime <= timeLimit ? sign * bestTime : null,
    connectionIndexes: indexBuffer.subarray(0, reachedCount),
  };
}
