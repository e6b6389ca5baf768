const MAX_SECONDS_BY_MODE = { walk: 90 * 60, bike: 3 * 3600 };
const MAX_DURATION_FACTOR = 2;
const DURATION_ALLOWANCE_SECONDS = 2 * 3600;

export const compareByArrival = (first, second) =>
  first.arriveAt.localeCompare(second.arriveAt) || first.durationSeconds - second.durationSeconds;

function exceedsEffortLimit(option) {
  return option.durationSeconds > (MAX_SECONDS_BY_MODE[option.mode] ?? Infinity);
}

/** Such as a journey that spends the night at a stop to arrive just before the first one of the morning. */
function isMuchSlowerThanSameMode(option, options) {
  return options.some(
    other =>
      other.mode === option.mode &&
      option.durationSeconds > other.durationSeconds * MAX_DURATION_FACTOR + DURATION_ALLOWANCE_SECONDS,
  );
}

function isNoBetterThanTransit(option, options) {
  return (
    option.mode === 'combined' &&
    options.some(
      other =>
        other.mode === 'transit' &&
        other.arriveAt <= option.arriveAt &&
        other.durationSeconds <= option.durationSeconds,
    )
  );
}

/** Such as a drive to a park-and-ride site that takes as long as the drive to the destination. */
function savesNoStreetTime({ mode, legs }, options) {
  return (
    mode === 'combined' &&
    options.some(other => other.mode === legs[0].mode && other.durationSeconds <= legs[0].durationSeconds)
  );
}

/** Orders `options` by arrival and leaves out the absurd ones. A long walk or ride stays if nothing else exists. */
export function rankOptions(options) {
  const hasEasyOption = !options.every(exceedsEffortLimit);
  return options
    .filter(option => !(hasEasyOption && exceedsEffortLimit(option)))
    .filter(option => !isMuchSlowerThanSameMode(option, options) && !isNoBetterThanTransit(option, options))
    .filter(option => !savesNoStreetTime(option, options))
    .sort(compareByArrival);
}
