import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { runInTransaction } from '../../config/database.js';
import { OperatorError } from '../../errors.js';
import {
  deleteSpatialRow,
  findRowOwner,
  listSourceIds,
  upsertSpatialRow,
} from '../../repositories/spatialTable.repository.js';
import { getDistanceMeters } from '../../utils/geometry.js';

const MAX_REMOVED_SHARE = 1 / 5;
const BATCH_ROW_COUNT = 500;
const BATCH_PAUSE_MS = 10;
const SAME_OBJECT_METERS = 100;

/** Refuses a file that looks cut off. */
export function checkRemovalShare({ removedCount, existingCount, source, allowRemovals, label = 'rows' }) {
  if (!allowRemovals && removedCount > existingCount * MAX_REMOVED_SHARE) {
    throw new OperatorError(
      `The file would remove ${removedCount} of the ${existingCount} ${label} of source "${source}". ` +
        'Check that it is complete, then pass --allow-removals',
    );
  }
}

/** Calls `writeItem` for each item in short transactions, and pauses between them so that the server can write. */
export async function writeInBatches(database, items, writeItem) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ROW_COUNT) {
    if (startIndex > 0) {
      await setTimeout(BATCH_PAUSE_MS);
    }
    runInTransaction(database, () =>
      items.slice(startIndex, startIndex + BATCH_ROW_COUNT).forEach(writeItem),
    );
  }
}

/**
 * A row keeps the ID from its file. If another source uses that ID at the same position, the file was renamed and
 * takes the row over. If it uses it elsewhere, the ID gets a suffix, so that neither row overwrites the other.
 */
function resolveRowId(database, { table, row, sourceIds, idSuffix }) {
  if (sourceIds.has(row.id + idSuffix)) {
    return row.id + idSuffix;
  }
  const otherRow = sourceIds.has(row.id) ? undefined : findRowOwner(database, table, row.id);
  return otherRow && getDistanceMeters(otherRow, row) > SAME_OBJECT_METERS ? row.id + idSuffix : row.id;
}

/** Checks what replacing the rows of `source` would change, and writes nothing. */
export function planSourceRows({ database }, { table, rows, source, allowRemovals }) {
  const sourceIds = new Set(listSourceIds(database, table, source));
  const idSuffix = `-${createHash('sha256').update(source).digest('hex').slice(0, 6)}`;
  const resolvedRows = rows.map(row => ({
    ...row,
    id: resolveRowId(database, { table, row, sourceIds, idSuffix }),
    source,
  }));
  const keptIds = new Set(resolvedRows.map(row => row.id));
  const removedIds = [...sourceIds].filter(id => !keptIds.has(id));
  checkRemovalShare({
    removedCount: removedIds.length,
    existingCount: sourceIds.size,
    source,
    allowRemovals,
    label: table,
  });
  return { table, rows: resolvedRows, removedIds };
}

/** Writes the result of `planSourceRows`, removals last, and returns `{ added, updated, unchanged, removed }`. */
export async function applySourceRows({ database }, { table, rows, removedIds }) {
  const counts = { added: 0, updated: 0, unchanged: 0, removed: removedIds.length };
  await writeInBatches(database, rows, row => {
    counts[upsertSpatialRow(database, table, row)] += 1;
  });
  await writeInBatches(database, removedIds, id => deleteSpatialRow(database, table, id));
  return counts;
}

/** Makes `rows` the rows of `source` in a spatial table, see spatialTable.repository.js. Returns the counts. */
export function replaceSourceRows(context, { table, rows, source, allowRemovals }) {
  return applySourceRows(context, planSourceRows(context, { table, rows, source, allowRemovals }));
}
