import { runInTransaction } from '../config/database.js';
import { InvalidFieldError } from '../errors.js';
import { getRemoteConfig, saveRemoteConfig } from '../repositories/remoteConfig.repository.js';
import { insertStaffAction, listStaffActions } from '../repositories/staffAction.repository.js';
import { parseEmailAddress } from '../utils/emailAddress.js';
import { normalizePhoneNumber } from '../utils/phoneNumber.js';

const CONFIG_TARGET = { targetType: 'config', targetId: 'remoteConfig' };
const SHORT_NUMBER = /^1\d{2,4}$/;

/** A short service number, as motoring clubs have, is dialled as it is and has no international form. */
function parseDomesticPhoneNumber(text, fieldName) {
  return SHORT_NUMBER.test(text) ? text : normalizePhoneNumber(text, fieldName);
}

function parseInternationalPhoneNumber(text, fieldName) {
  if (SHORT_NUMBER.test(text)) {
    throw new InvalidFieldError(fieldName, 'invalid_phone', `${fieldName} must be reachable from abroad`);
  }
  return normalizePhoneNumber(text, fieldName);
}

function parseHttpsUrl(text, fieldName) {
  const url = URL.parse(text);
  if (url?.protocol !== 'https:') {
    throw new InvalidFieldError(fieldName, 'invalid_url', `${fieldName} must be an https:// URL`);
  }
  return url.href;
}

const VALUE_PARSERS = {
  supportEmail: parseEmailAddress,
  breakdownPhone: parseDomesticPhoneNumber,
  abroadPhone: parseInternationalPhoneNumber,
  memberServicePhone: parseDomesticPhoneNumber,
  privacyUrl: parseHttpsUrl,
};

export function getStaffConfig({ database }) {
  return { ...getRemoteConfig(database), staffActions: listStaffActions(database, CONFIG_TARGET) };
}

export function changeRemoteConfig(context, staff, input) {
  const { database, clock } = context;
  const stored = getRemoteConfig(database);
  const changedEntries = Object.entries(input)
    .map(([name, text]) => [name, text?.trim() ? VALUE_PARSERS[name](text.trim(), name) : null])
    .filter(([name, value]) => value !== stored[name]);

  if (changedEntries.length > 0) {
    const changes = Object.fromEntries(changedEntries);
    runInTransaction(database, () => {
      saveRemoteConfig(database, changes);
      insertStaffAction(database, {
        ...CONFIG_TARGET,
        staff,
        action: 'configChanged',
        detail: JSON.stringify(changes),
        createdAt: clock.now().toISOString(),
      });
    });
  }
  return getStaffConfig(context);
}
