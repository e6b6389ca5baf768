import {
  createIdField,
  createTextField,
  listHoursNotices,
  readRecordsById,
  replaceSourceRows,
} from './records/index.js';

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

export async function importPartners(context, options) {
  const { records, notices } = await readRecordsById(options, BRANCH_FORMAT);
  const counts = await replaceSourceRows(context, { ...options, table: 'partner_branches', rows: records });
  return { counts, notices: [...notices, ...listHoursNotices(records)] };
}
