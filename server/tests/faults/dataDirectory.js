import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { insertTestAccount } from '../../dev/sample/accounts.js';
import { systemClock } from '../../src/config/clock.js';
import { openDatabase } from '../../src/config/database.js';
import { startSession } from '../../src/services/session.service.js';

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'wegwart-test-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function createProcessConfig() {
  return { dataDirectory: createTemporaryDirectory(), tokenSigningSecret: 'x'.repeat(32) };
}

/** Opens the database only for `operation(context)`, so that no connection of the test outlives a killed process. */
export function useDataDirectory(config, operation) {
  const database = openDatabase(config.dataDirectory);
  try {
    return operation({ config, database, clock: systemClock });
  } finally {
    database.close();
  }
}

/** Returns `{ userId, vehicleId, headers }` of a new active member. */
export function insertSignedInMember(context, memberNumber) {
  const account = {
    role: 'member',
    email: `${memberNumber}@example.at`,
    memberNumber,
    passwordHash: 'unused',
  };
  const ids = insertTestAccount(context, account);
  return { ...ids, headers: { Authorization: `Bearer ${startSession(context, ids.userId).accessToken}` } };
}
