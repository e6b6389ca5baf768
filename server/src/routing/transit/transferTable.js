/**
 * Packs the transfers of each stop into parallel arrays, which a scan reads several times faster than objects.
 * Those of stop `index` lie from `firstIndexes[index]` up to `firstIndexes[index + 1]`.
 */
export function createTransferTable(transfersByStop, getNextStopIndex) {
  const firstIndexes = new Int32Array(transfersByStop.length + 1);
  transfersByStop.forEach((transfers, stopIndex) => {
    firstIndexes[stopIndex + 1] = firstIndexes[stopIndex] + transfers.length;
  });
  const transfers = transfersByStop.flat();
  return {
    firstIndexes,
    nextStops: Int32Array.from(transfers, getNextStopIndex),
    seconds: Int32Array.from(transfers, transfer => transfer.seconds),
    walkSeconds: Int32Array.from(transfers, transfer => transfer.walkSeconds),
  };
}

export function updateTransferTable(table, stopIndex, nextStopIndex, { seconds, walkSeconds }) {
  const index = table.nextStops.indexOf(nextStopIndex, table.firstIndexes[stopIndex]);
  table.seconds[index] = seconds;
  table.walkSeconds[index] = walkSeconds;
}
