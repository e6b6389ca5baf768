export {
  createBooleanField,
  createDateField,
  createEnumField,
  createField,
  createIdField,
  createInstantField,
  createNumberField,
  createTextField,
} from './fields.js';
export { readJsonFile } from './geoJsonRows.js';
export { listHoursNotices } from './hoursNotice.js';
export { ValueError } from './recordError.js';
export { isJsonFile, readRecordsById, streamRecords } from './recordReader.js';
export {
  applySourceRows,
  checkRemovalShare,
  planSourceRows,
  replaceSourceRows,
  writeInBatches,
} from './sourceRows.js';
