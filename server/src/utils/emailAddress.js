import { InvalidFieldError } from '../errors.js';

export function normalizeEmailAddress(text) {
  return text.trim().toLowerCase();
}

// Excludes the characters with which a mail header lists several recipients or a display name.
const EMAIL_ADDRESS = /^[^\s@,;:<>()[\]"\\]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const MAX_EMAIL_ADDRESS_LENGTH = 254;

export function isEmailAddress(text) {
  return text.length <= MAX_EMAIL_ADDRESS_LENGTH && EMAIL_ADDRESS.test(text);
}

/** Returns the normalised address, or throws a field error. */
export function parseEmailAddress(text, fieldName = 'email') {
  const emailAddress = normalizeEmailAddress(text);
  if (!isEmailAddress(emailAddress)) {
    throw new InvalidFieldError(fieldName, 'invalid_email', `${fieldName} is not an e-mail address`);
  }
  return emailAddress;
}
