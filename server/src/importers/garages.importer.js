import {
  createBooleanField,
  createIdField,
  createNumberField,
  createTextField,
  listHoursNotices,
  readRecordsById,
  replaceSourceRows,
} from './records/index.js';

const GARAGE_FORMAT = {
  hasPosition: true,
  fields: {
    id: createIdField(),
    name: createTextField({ isRequired: true }),
    operator: createTextField(),
    address: createTextField(),
    priceText: createTextField(),
    openingHours: createTextField(),
    spaces: createNumberField({ isInteger: true, minimum: 0, maximum: 50_000 }),
    memberBenefit: createTextField(),
    isParkAndRide: createBooleanField({ aliases: ['parkAndRide'] }),
  },
};

export async function importGarages(context, options) {
  const { records, notices } = await readRecordsById(options, GARAGE_FORMAT);
  const rows = records.map(garage => ({
    ...garage,
    // Exports write 0 for an unknown count.
    spaces: garage.spaces || null,
    isParkAndRide: garage.isParkAndRide ?? false,
  }));
  const counts = await replaceSourceRows(context, { ...options, table: 'garages', rows });
  return { counts, notices: [...notices, ...listHoursNotices(records)] };
}
