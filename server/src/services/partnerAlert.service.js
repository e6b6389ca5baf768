import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { ConflictError, InvalidFieldError, NotFoundError } from '../errors.js';
import { listBranchesByIds } from '../repositories/partner.repository.js';
import { deleteAlertRow, listAlertRows, saveAlertRow } from '../repositories/partnerAlert.repository.js';

// iOS monitors at most 20 regions for an app.
const MAX_ENABLED_ALERT_COUNT = 20;

/** The user's alerts, oldest first, each with its branch. */
export function listPartnerAlerts({ database }, userId) {
  const alerts = listAlertRows(database, userId);
  const branchIds = alerts.map(alert => alert.branchId);
  const branchesById = new Map(listBranchesByIds(database, branchIds).map(branch => [branch.id, branch]));
  return alerts.map(alert => ({ ...alert, branch: branchesById.get(alert.branchId) }));
}

function getOwnAlert(context, { userId, alertId }) {
  const alert = listPartnerAlerts(context, userId).find(({ id }) => id === alertId);
  if (!alert) {
    throw new NotFoundError(`Partner alert ${alertId} does not exist`);
  }
  return alert;
}

function saveAlert(context, userId, alert) {
  const otherEnabledAlerts = listAlertRows(context.database, userId).filter(
    ({ id, enabled }) => enabled && id !== alert.id,
  );
  if (alert.enabled && otherEnabledAlerts.length >= MAX_ENABLED_ALERT_COUNT) {
    throw new ConflictError(
      'partner_alert_limit',
      `At most ${MAX_ENABLED_ALERT_COUNT} partner alerts can be enabled`,
    );
  }
  saveAlertRow(context.database, { ...alert, userId });
  return getOwnAlert(context, { userId, alertId: alert.id });
}

/** A user has one alert for a branch: repeating the call updates it. */
export function createPartnerAlert(context, userId, { branchId, enabled = true }) {
  return runInTransaction(context.database, () => {
    if (listBranchesByIds(context.database, [branchId]).length === 0) {
      throw new InvalidFieldError('branchId', 'not_found', `Partner branch ${branchId} does not exist`);
    }
    const existingAlert = listAlertRows(context.database, userId).find(alert => alert.branchId === branchId);
    return saveAlert(context, userId, {
      id: randomUUID(),
      branchId,
      lastFiredAt: null,
      ...existingAlert,
      enabled,
    });
  });
}

/** A phone's clock can be wrong, so `lastFiredAt` is capped at the current time. It never moves backwards. */
function mergeLastFiredAt(clock, storedInstant, reportedInstant) {
  const reportedMs = Date.parse(reportedInstant);
  if (Number.isNaN(reportedMs)) {
    throw new InvalidFieldError(
      'lastFiredAt',
      'invalid',
      `lastFiredAt "${reportedInstant}" is not an instant`,
    );
  }
  const cappedInstant = new Date(Math.min(reportedMs, clock.now().getTime())).toISOString();
  return storedInstant !== null && storedInstant > cappedInstant ? storedInstant : cappedInstant;
}

export function updatePartnerAlert(context, { userId, alertId }, changes) {
  return runInTransaction(context.database, () => {
    const alert = getOwnAlert(context, { userId, alertId });
    const lastFiredAt = changes.lastFiredAt
      ? mergeLastFiredAt(context.clock, alert.lastFiredAt, changes.lastFiredAt)
      : alert.lastFiredAt;
    return saveAlert(context, userId, { ...alert, enabled: changes.enabled ?? alert.enabled, lastFiredAt });
  });
}

export function deletePartnerAlert(context, { userId, alertId }) {
  deleteAlertRow(context.database, getOwnAlert(context, { userId, alertId }).id);
}
