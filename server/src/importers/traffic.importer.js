import { OperatorError } from '../errors.js';
import { createTrafficEventRow, TRAFFIC_EVENT_TABLE } from '../repositories/trafficEvent.repository.js';
import { readSituationRecords } from './datex/publication.js';
import { replaceSourceRows } from './records/index.js';

const MAX_LISTED_ID_COUNT = 10;

const hasCoordinates = record => record.coordinates.length > 0;
const isPublic = record => record.informationStatus === 'real' && record.confidentiality !== 'internalUse';

function describeRecords(records, description) {
  const listedIds = records.slice(0, MAX_LISTED_ID_COUNT).map(record => record.id);
  const ellipsis = records.length > MAX_LISTED_ID_COUNT ? ', ...' : '';
  return `${description} (${records.length}): ${listedIds.join(', ')}${ellipsis}`;
}

/** The file is a snapshot: it replaces every event of its source, with no limit on removals. */
export async function importTraffic(context, { filePath, source }) {
  const allRecords = await readSituationRecords(filePath, context.clock.now());
  const records = [...new Map(allRecords.map(record => [record.id, record])).values()];
  const unlocatedRecords = records.filter(record => !hasCoordinates(record));
  const unlocatedNotice = describeRecords(
    unlocatedRecords,
    'Records skipped because they have no coordinates',
  );
  if (records.length > 0 && unlocatedRecords.length === records.length) {
    throw new OperatorError(`No record can be placed, so nothing was changed. ${unlocatedNotice}`);
  }

  const locatedRecords = records.filter(hasCoordinates);
  const publicRecords = locatedRecords.filter(isPublic);
  const currentRecords = publicRecords.filter(record => record.periods.length > 0);
  const rows = currentRecords.map(createTrafficEventRow);
  const table = TRAFFIC_EVENT_TABLE;
  const rowCounts = await replaceSourceRows(context, { table, rows, source, allowRemovals: true });

  const notices = unlocatedRecords.length > 0 ? [unlocatedNotice] : [];
  const restrictedRecords = currentRecords.filter(record => record.confidentiality !== 'noRestriction');
  if (restrictedRecords.length > 0) {
    const description =
      'Imported records with a confidentiality restriction; check that your licence covers them';
    notices.push(describeRecords(restrictedRecords, description));
  }
  const counts = {
    ...rowCounts,
    ended: publicRecords.length - currentRecords.length,
    'skipped without coordinates': unlocatedRecords.length,
    'skipped as test or internal': locatedRecords.length - publicRecords.length,
  };
  return { counts, notices };
}
