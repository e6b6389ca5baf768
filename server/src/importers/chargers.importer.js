import { parseConnectorList } from '../utils/connectors.js';
import {
  createIdField,
  createNumberField,
  createTextField,
  listHoursNotices,
  readRecordsById,
  replaceSourceRows,
} from './records/index.js';

export const MAX_CHARGER_KW = 2000;

const CHARGER_FORMAT = {
  hasPosition: true,
  fields: {
    id: createIdField(),
    operator: createTextField(),
    name: createTextField(),
    address: createTextField(),
    connectors: createTextField(),
    maxKw: createNumberField({ minimum: 0, maximum: MAX_CHARGER_KW, unitPattern: /kW$/i }),
    pointCount: createNumberField({ isInteger: true, minimum: 0, maximum: 1000 }),
    openingHours: createTextField(),
  },
};

export async function importChargers(context, options) {
  const { records, notices } = await readRecordsById(options, CHARGER_FORMAT);
  const rows = records.map(charger => ({
    ...charger,
    connectors: parseConnectorList(charger.connectors ?? '').join(';'),
    // Exports write 0 for an unknown value.
    maxKw: charger.maxKw || null,
    pointCount: charger.pointCount || null,
  }));
  const counts = await replaceSourceRows(context, { ...options, table: 'chargers', rows });
  return { counts, notices: [...notices, ...listHoursNotices(records)] };
}
