import { boolean, object, string } from 'yup';
import { phoneNumberSchema } from '../../../src/utils/phoneNumber';
import { isInServiceArea, parseCoordinates } from './coordinates';

const MAX_ETA_MINUTES = 720;

const requiredText = string().trim().required('common.errors.required');
const requiredPassword = string().required('common.errors.required');
const optionalText = string().trim();
const optionalDate = string()
  .nullable()
  .transform(text => text || null);

const coordinatesText = optionalText
  .test('format', 'console.errors.invalid_coordinates', text => !text || parseCoordinates(text) !== null)
  .test('area', 'console.errors.outside_service_area', text => {
    const position = parseCoordinates(text);
    return position === null || isInServiceArea(position);
  });

const isEtaInRange = text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_ETA_MINUTES;

export const signInSchema = object({
  email: requiredText,
  password: requiredPassword,
});

export const passwordChangeSchema = object({
  currentPassword: requiredPassword,
  newPassword: requiredPassword,
});

export const patrolSchema = object({
  etaMinutes: optionalText.test('range', 'console.errors.invalid_eta', text => !text || isEtaInRange(text)),
  patrolPosition: coordinatesText,
});

export const cancellationSchema = object({ reason: requiredText });

export const phoneCaseSchema = object({
  category: requiredText,
  vehicleId: string(),
  plate: optionalText.when('vehicleId', ([vehicleId], schema) => (vehicleId ? schema : requiredText)),
  make: optionalText,
  model: optionalText,
  coordinates: coordinatesText,
  locationDescription: optionalText.when('coordinates', ([coordinates], schema) =>
    coordinates ? schema : schema.required('console.errors.location_required'),
  ),
  phone: phoneNumberSchema.required('common.errors.required'),
  note: optionalText,
});

export const trafficEventSchema = object({
  type: requiredText,
  roadRef: optionalText,
  description: requiredText,
  durationMinutes: requiredText,
});

export const membershipSchema = object({
  memberNumber: requiredText,
  email: optionalText,
  status: requiredText,
  validUntil: optionalDate,
  hasTravelCover: boolean(),
});

export const productSchema = object({
  type: requiredText,
  name: requiredText,
  description: optionalText,
  validFrom: optionalDate,
  validUntil: optionalDate,
});

export const familyCoverSchema = object({ coveredUntil: optionalDate });

/** Sending only what was edited keeps a colleague's concurrent change to another field. */
export function pickEditedValues(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
