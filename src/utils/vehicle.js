import dayjs from 'dayjs';
import { number, object, string } from 'yup';
import { PRICED_FUEL_TYPES } from '../config/constants';

export const VEHICLE_FUEL_TYPES = [...PRICED_FUEL_TYPES, 'electric', 'other'];

const MAX_PLATE_LENGTH = 12;
const MAX_NAME_LENGTH = 50;
const MIN_YEAR = 1900;
const INSPECTION_NOTICE_MONTHS = 2;

const createTextSchema = max =>
  string().trim().required('common.errors.required').max(max, { key: 'account.errors.tooLong', max });

export const vehicleSchema = object({
  plate: createTextSchema(MAX_PLATE_LENGTH),
  make: createTextSchema(MAX_NAME_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH),
  fuelType: string().required('account.errors.fuelTypeRequired'),
  year: number()
    .transform((year, text) => (String(text).trim() === '' ? null : year))
    .nullable()
    .typeError('account.errors.invalidYear')
    .test('year', 'account.errors.invalidYear', year => year === null || isPlausibleYear(year)),
  inspectionMonth: string().nullable(),
});

function isPlausibleYear(year) {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= new Date().getFullYear() + 1;
}

export function getVehicleName({ make, model }) {
  return `${make} ${model}`;
}

/** Returns `near`, `overdue` or null. It goes by the month punched on the sticker and assumes no grace period. */
export function getInspectionState({ inspectionMonth }, today) {
  if (!inspectionMonth) {
    return null;
  }
  const remainingMonths = dayjs(inspectionMonth).diff(dayjs(today).startOf('month'), 'month');
  if (remainingMonths < 0) {
    return 'overdue';
  }
  return remainingMonths <= INSPECTION_NOTICE_MONTHS ? 'near' : null;
}

export function findMostUrgentInspection(vehicles, today) {
  return vehicles
    .filter(vehicle => getInspectionState(vehicle, today))
    .sort((first, second) => first.inspectionMonth.localeCompare(second.inspectionMonth))[0];
}
