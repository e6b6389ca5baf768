import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { mixed, object, string } from 'yup';
import { HOME_COUNTRY_CODE, MINUTE_MS } from '../config/constants';
import { getCountryCode } from './country';
import { phoneNumberSchema } from './phoneNumber';

const MAX_UNCONFIRMED_ACCURACY_METERS = 100;
const MAX_FIX_AGE_MS = 15_000;
const MAX_PIN_AGE_MS = 15 * MINUTE_MS;

export const MAX_NOTE_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 200;
export const CATEGORY_ICONS = {
  battery: 'car-battery',
  tyre: 'car-tire-alert',
  engine: 'engine',
  lockout: 'car-key',
  fuel: 'gas-station-off',
  other: 'dots-horizontal',
};

/**
 * @typedef {object} Pin
 * @property {number} lat
 * @property {number} lng
 * @property {number | null} accuracyMeters Null for a pin that was placed by hand.
 * @property {boolean} isConfirmed The user has placed or confirmed it.
 * @property {number | null} checkedAtMs When it was last known to be right. Null for a fix that was already old.
 */

/** @returns {Pin} */
export function createPinFromFix({ lat, lng, accuracyMeters, timestampMs }, nowMs) {
  const checkedAtMs = nowMs - timestampMs <= MAX_FIX_AGE_MS ? nowMs : null;
  return { lat, lng, accuracyMeters, isConfirmed: false, checkedAtMs };
}

/** @returns {Pin} */
export function createConfirmedPin({ lat, lng, accuracyMeters = null }, nowMs) {
  return { lat, lng, accuracyMeters, isConfirmed: true, checkedAtMs: nowMs };
}

/** Why the pin cannot be sent as it is: `outdated`, `abroad`, `inaccurate`, or null. */
export function findPinProblem(pin, nowMs) {
  if (pin.checkedAtMs === null || nowMs - pin.checkedAtMs > MAX_PIN_AGE_MS) {
    return 'outdated';
  }
  if (getCountryCode(pin) !== HOME_COUNTRY_CODE) {
    return 'abroad';
  }
  return !pin.isConfirmed && pin.accuracyMeters > MAX_UNCONFIRMED_ACCURACY_METERS ? 'inaccurate' : null;
}

/** Whether `fix` replaces `pin`. The user's own choice stays, and an inaccurate pin gives way only to a better fix. */
export function shouldAdoptFix(pin, fix, nowMs) {
  if (pin.isConfirmed) {
    return false;
  }
  return findPinProblem(pin, nowMs) !== 'inaccurate' || fix.accuracyMeters < pin.accuracyMeters;
}

export const breakdownDetailsSchema = object({
  pin: mixed()
    .nullable()
    .test('usable', 'breakdown.validation.pin', pin => !pin || findPinProblem(pin, Date.now()) === null),
  locationDescription: string()
    .trim()
    .when('pin', ([pin], schema) => (pin ? schema : schema.required('breakdown.errors.location_required'))),
  phone: phoneNumberSchema.required('breakdown.validation.phone'),
  note: string().trim(),
});

export const breakdownRequestSchema = breakdownDetailsSchema.shape({
  category: string().required('breakdown.validation.category'),
  vehicleId: string().required('breakdown.validation.vehicle'),
});

/** Converts form values to the body of a request or a correction. */
export function createRequestBody({ pin, ...values }) {
  if (!pin) {
    return values;
  }
  return { ...values, lat: pin.lat, lng: pin.lng, accuracyMeters: pin.accuracyMeters ?? undefined };
}

/** True when the request behind `draft` arrived as `breakdownCase` and the draft was edited afterwards. */
export function hasUnsentCorrection(draft, breakdownCase) {
  if (draft?.idempotencyKey !== breakdownCase.idempotencyKey) {
    return false;
  }
  const { pin, locationDescription, phone, note, category, vehicleId } = draft.values;
  const draftFields = {
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    locationDescription: locationDescription.trim() || null,
    phone: parsePhoneNumberFromString(phone, HOME_COUNTRY_CODE)?.number,
    note: note.trim(),
    category,
    vehicleId,
  };
  return Object.entries(draftFields).some(([name, value]) => value !== breakdownCase[name]);
}
