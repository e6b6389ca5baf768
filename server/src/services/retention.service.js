import { setTimeout } from 'node:timers/promises';
import dayjs from 'dayjs';
import {
  clearAbroadPositions,
  clearBreakdownPositions,
  clearPatrolPositions,
  deleteEndedTrafficReports,
  deleteExpiredSessions,
  enableSecureDelete,
} from '../repositories/retention.repository.js';
import { HOUR_MS } from '../utils/duration.js';
import { deleteExpiredCodes } from './verificationCode.service.js';

const RUN_INTERVAL_MS = HOUR_MS;
// Small, because a batch of reports overwrites their photos while requests wait.
const BATCH_ROW_COUNT = 20;
const BATCH_PAUSE_MS = 20;

async function changeInBatches(database, changeRows, cutoffTime) {
  let totalCount = 0;
  let batchCount = BATCH_ROW_COUNT;
  while (batchCount === BATCH_ROW_COUNT && database.open) {
    batchCount = changeRows(database, { cutoff: cutoffTime.toISOString(), limit: BATCH_ROW_COUNT });
    totalCount += batchCount;
    await setTimeout(BATCH_PAUSE_MS);
  }
  return totalCount;
}

/** Removes what has outlived `config.retentionDays` or its own expiry, and returns the row counts. */
export async function applyRetention(context) {
  const { config, database, clock } = context;
  const now = dayjs(clock.now());
  const cutoffTime = now.subtract(config.retentionDays, 'day');
  deleteExpiredCodes(context);
  return {
    breakdownPositions: await changeInBatches(database, clearBreakdownPositions, cutoffTime),
    abroadPositions: await changeInBatches(database, clearAbroadPositions, cutoffTime),
    patrolPositions: await changeInBatches(database, clearPatrolPositions, cutoffTime),
    trafficReports: await changeInBatches(database, deleteEndedTrafficReports, cutoffTime),
    sessions: await changeInBatches(database, deleteExpiredSessions, now),
  };
}

/** Applies retention now and every hour until the context closes. A failed run is logged; the next one catches up. */
export function scheduleRetention(context) {
  const { database, events, logger } = context;
  async function runRetention() {
    try {
      logger.info(await applyRetention(context), 'retention applied');
    } catch (error) {
      logger.error({ stack: error.stack }, 'retention failed');
    }
  }

  enableSecureDelete(database);
  runRetention();
  const interval = setInterval(runRetention, RUN_INTERVAL_MS).unref();
  events.once('close', () => clearInterval(interval));
}
