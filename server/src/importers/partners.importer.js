import { isValidOpeningHours } from '../utils/openingHours.js';
import { createIdField, createTextField, readRecordsById, replaceSourceRows } from './records/index.js';

const BRANCH_FORMAT = {
  hasPosition: true,
  fields: {
    id: createIdField(),
    partnerName: createTextField({ isRequired: true, maxLength: 120, aliases: ['partner', 'name'] }),
    category: createTextField({ isRequired: true, maxLength: 60, aliases: ['Kategorie'] }),
    discountText: createTextField({ isRequired: true, aliases: ['discount', 'Rabatt', 'Vorteil'] }),
    address: createTextField({ aliases: ['Adresse'] }),
    openingHours: createTextField({ aliases: ['Öffnungszeiten'] }),
  },
};

function describeUnreadableHours(branches) {
  const affectedBranches = branches.filter(
    ({ openingHours }) => openingHours && !isValidOpeningHours(openingHours),
  );
  if (affectedBranches.length === 0) {
    return [];
  }
  const [{ id, openingHours }] = affectedBranches;
  return [
    `Branches whose openingHours are not in OpenStreetMap syntax and show as unknown: ${affectedBranches.length} ` +
      `(first: id "${id}", "${openingHours}")`,
  ];
}

export async function importPartners(context, options) {
  const { records, notices } = await readRecordsById(options, BRANCH_FORMAT);
  const counts = await replaceSourceRows(context, { ...options, table: 'partner_branches', rows: records });
  return { counts, notices: [...notices, ...describeUnreadableHours(records)] };
}
