import { setTimeout } from 'node:timers/promises';
import { runInTransaction } from '../config/database.js';
import { OperatorError } from '../errors.js';
import {
  claimMembership,
  listClaimableEmails,
  listDuplicateEmails,
} from '../repositories/membership.repository.js';
import {
  applyStagedMembers,
  applyStagedProducts,
  countStagedMembers,
  createStagingTables,
  dropStagingTables,
  getStagedBatch,
  runInStagingTransaction,
  stageMember,
  stageProduct,
} from '../repositories/memberStaging.repository.js';
import { extractMember, extractProduct, MEMBER_FORMAT } from './memberFormat.js';
import { streamRecords, writeInBatches } from './records/index.js';

const STAGING_BATCH_ROW_COUNT = 5000;
const WRITE_BATCH_MEMBER_COUNT = 250;
// SQLite retries a blocked write at growing intervals of up to 100 ms, so the lock must be free for much of the time.
const WRITE_PAUSE_MS = 10;
const MAX_LISTED_DUPLICATE_COUNT = 1000;
const REPEATED_FIELD_NAMES = ['email', 'displayName', 'status', 'validUntil', 'hasTravelCover'];

function stageRow(database, { record, location }) {
  const member = extractMember(record);
  const earlierRow = stageMember(database, member, location);
  const differingName = earlierRow && REPEATED_FIELD_NAMES.find(name => earlierRow[name] !== member[name]);
  if (differingName) {
    throw new OperatorError(
      `${location}: member ${member.memberNumber} has ${differingName} ${JSON.stringify(member[differingName])}, ` +
        `but ${JSON.stringify(earlierRow[differingName])} in ${earlierRow.location.toLowerCase()}`,
    );
  }
  const product = extractProduct(record, location);
  if (product) {
    stageProduct(database, product);
  }
}

async function stageFile(database, options, notices) {
  const rows = [];
  const flushRows = () =>
    runInStagingTransaction(database, () => rows.splice(0).forEach(row => stageRow(database, row)));
  for await (const row of streamRecords(options, MEMBER_FORMAT, notices)) {
    rows.push(row);
    if (rows.length === STAGING_BATCH_ROW_COUNT) {
      flushRows();
    }
  }
  flushRows();
}

async function applyStagedRows(database, onProgress) {
  const total = countStagedMembers(database);
  if (total === 0) {
    throw new OperatorError('The file has no records');
  }

  const counts = { added: 0, updated: 0, unchanged: 0, 'products added': 0, 'products removed': 0 };
  let afterMemberNumber = '';
  for (let completed = 0; completed < total; completed += WRITE_BATCH_MEMBER_COUNT) {
    onProgress({ phase: 'Writing', completed, total });
    const batch = getStagedBatch(database, { afterMemberNumber, batchSize: WRITE_BATCH_MEMBER_COUNT });
    const [members, products] = runInTransaction(database, () => [
      applyStagedMembers(database, batch),
      applyStagedProducts(database, batch),
    ]);
    counts.added += members.addedCount;
    counts.updated += members.updatedCount;
    counts.unchanged += batch.memberCount - members.addedCount - members.updatedCount;
    counts['products added'] += products.addedCount;
    counts['products removed'] += products.removedCount;
    afterMemberNumber = batch.lastMemberNumber;
    await setTimeout(WRITE_PAUSE_MS);
  }
  return counts;
}

function describeDuplicates(duplicates) {
  const lines = duplicates
    .slice(0, MAX_LISTED_DUPLICATE_COUNT)
    .map(({ email, memberNumbers }) => `Duplicate address ${email}: members ${memberNumbers}`);
  if (duplicates.length > 0) {
    lines.push(
      `Listed ${lines.length} of ${duplicates.length} duplicate addresses. An account claims none of their records`,
    );
  }
  return lines;
}

/** Validates the whole file into temporary tables, then copies it to the main database in short transactions. */
export async function importMembers({ database }, options) {
  const notices = [];
  createStagingTables(database);
  try {
    await stageFile(database, options, notices);
    const counts = await applyStagedRows(database, options.onProgress);
    const claimableEmails = listClaimableEmails(database);
    await writeInBatches(database, claimableEmails, email => claimMembership(database, email));
    const duplicates = listDuplicateEmails(database);
    return {
      counts: {
        ...counts,
        'accounts linked': claimableEmails.length,
        'duplicate addresses': duplicates.length,
      },
      notices: [...notices, ...describeDuplicates(duplicates)],
    };
  } finally {
    dropStagingTables(database);
  }
}
