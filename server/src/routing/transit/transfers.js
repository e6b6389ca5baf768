import { createTransferTable, updateTransferTable } from './transferTable.js';
import { estimateWalk } from './walkingEstimate.js';

const MAX_TRANSFER_RADIUS_METERS = 400;
const MIN_TRANSFER_SECONDS = 120;
const TRANSFER_BUFFER_SECONDS = 60;

/** The time to allow for a change whose walk takes `walkSeconds`. */
function getTransferSeconds(walkSeconds) {
  return Math.max(MIN_TRANSFER_SECONDS, walkSeconds + TRANSFER_BUFFER_SECONDS);
}

function createTransfer(from, to, ruleSeconds) {
  const walkSeconds = estimateWalk(from, to).durationSeconds;
  return {
    fromStopIndex: from.index,
    toStopIndex: to.index,
    walkSeconds,
    seconds: ruleSeconds ?? getTransferSeconds(walkSeconds),
    isPublished: ruleSeconds !== undefined,
  };
}

/**
 * Returns the possible changes from each stop, including the change at the stop itself.
 * `rules` are the feeds' `{ from, to, seconds }`; they override the estimate, and null forbids the change.
 */
function listOutgoingTransfers(stops, rules, listStopsNear) {
  const ruleSecondsByStop = new Map(rules.map(({ from }) => [from, new Map()]));
  rules.forEach(({ from, to, seconds }) => ruleSecondsByStop.get(from).set(to, seconds));

  return stops.map(from => {
    const ruleSeconds = ruleSecondsByStop.get(from) ?? new Map();
    const nearbyStops = listStopsNear(from, MAX_TRANSFER_RADIUS_METERS).map(({ stop }) => stop);
    return [...new Set([...nearbyStops, ...from.station.stops, ...ruleSeconds.keys()])]
      .filter(to => ruleSeconds.get(to) !== null)
      .map(to => createTransfer(from, to, ruleSeconds.get(to)));
  });
}

/** The possible changes, as a table for each scan direction, with the functions to look up and to correct one. */
export function createTransfers(stops, rules, listStopsNear) {
  const outgoingTransfers = listOutgoingTransfers(stops, rules, listStopsNear);
  const incomingTransfers = stops.map(() => []);
  outgoingTransfers.flat().forEach(transfer => incomingTransfers[transfer.toStopIndex].push(transfer));
  const outgoingTable = createTransferTable(outgoingTransfers, transfer => transfer.toStopIndex);
  const incomingTable = createTransferTable(incomingTransfers, transfer => transfer.fromStopIndex);

  function findTransfer(fromStopIndex, toStopIndex) {
    return outgoingTransfers[fromStopIndex].find(transfer => transfer.toStopIndex === toStopIndex);
  }

  /** Replaces the straight-line estimate of a change by the `walkSeconds` measured on the streets. */
  function correctTransfer({ fromStopIndex, toStopIndex, walkSeconds }) {
    const durations = { walkSeconds, seconds: getTransferSeconds(walkSeconds) };
    Object.assign(findTransfer(fromStopIndex, toStopIndex), durations);
    updateTransferTable(outgoingTable, fromStopIndex, toStopIndex, durations);
    updateTransferTable(incomingTable, toStopIndex, fromStopIndex, durations);
  }

  return { outgoingTransfers, outgoingTable, incomingTable, findTransfer, correctTransfer };
}
