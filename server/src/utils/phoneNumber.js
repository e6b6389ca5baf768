import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { InvalidFieldError } from '../errors.js';

/** Returns `text` in E.164 format. A number without a country code is Austrian. */
export function normalizePhoneNumber(text, fieldName = 'phone') {
  const phoneNumber = parsePhoneNumberFromString(text, 'AT');
  if (!phoneNumber?.isPossible()) {
    throw new InvalidFieldError(fieldName, 'invalid_phone', `${fieldName} is not a possible phone number`);
  }
  return phoneNumber.number;
}
