import { isValidOpeningHours } from '../../utils/openingHours.js';

/** Unreadable `openingHours` do not stop an import. Returns a notice for the operator if there are any. */
export function listHoursNotices(records) {
  const unreadableRecords = records.filter(
    ({ openingHours }) => openingHours && !isValidOpeningHours(openingHours),
  );
  if (unreadableRecords.length === 0) {
    return [];
  }
  const [{ id, openingHours }] = unreadableRecords;
  return [
    `openingHours is not in OpenStreetMap syntax in ${unreadableRecords.length} rows, which show "Hours unknown"; ` +
      `the first is id "${id}" with "${openingHours}"`,
  ];
}
