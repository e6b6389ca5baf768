import { getStatement } from '../config/database.js';

const MAX_LISTED_CASE_COUNT = 50;

const SELECT_CASES = `SELECT id, reference, user_id AS userId, idempotency_key AS idempotencyKey, country,
  situation, has_injuries AS hasInjuries, is_drivable AS isDrivable, phone, lat, lng, state, version,
  created_at AS createdAt, updated_at AS updatedAt, ended_at AS endedAt FROM abroad_cases`;

function listMessages(database, caseId) {
  return getStatement(
    database,
    `SELECT id, case_id AS caseId, sender, sender_name AS senderName, code, text,
       idempotency_key AS idempotencyKey, sent_at AS sentAt
     FROM abroad_messages WHERE case_id = ? ORDER BY rowid`,
  ).all(caseId);
}

function selectCases(database, clause, ...parameters) {
  return getStatement(database, `${SELECT_CASES} ${clause}`)
    .all(...parameters)
    .map(row => ({
      ...row,
      hasInjuries: Boolean(row.hasInjuries),
      isDrivable: Boolean(row.isDrivable),
      messages: listMessages(database, row.id),
    }));
}

export function upsertAbroadCase(database, abroadCase) {
  getStatement(
    database,
    `INSERT INTO abroad_cases (id, reference, user_id, idempotency_key, country, situation, has_injuries,
       is_drivable, phone, lat, lng, state, version, created_at, updated_at, ended_at)
     VALUES (:id, :reference, :userId, :idempotencyKey, :country, :situation, :hasInjuries, :isDrivable, :phone,
       :lat, :lng, :state, :version, :createdAt, :updatedAt, :endedAt)
     ON CONFLICT (id) DO UPDATE SET country = :country, situation = :situation, has_injuries = :hasInjuries,
       is_drivable = :isDrivable, phone = :phone, lat = :lat, lng = :lng, state = :state, version = :version,
       updated_at = :updatedAt, ended_at = :endedAt`,
  ).run({
    ...abroadCase,
    hasInjuries: Number(abroadCase.hasInjuries),
    isDrivable: Number(abroadCase.isDrivable),
  });
}

/** `userId` is the owner of the case, whoever the sender is. */
export function insertAbroadMessage(database, { userId, message }) {
  getStatement(
    database,
    `INSERT INTO abroad_messages (id, case_id, user_id, sender, sender_name, code, text, idempotency_key, sent_at)
     VALUES (:id, :caseId, :userId, :sender, :senderName, :code, :text, :idempotencyKey, :sentAt)`,
  ).run({ ...message, userId });
}

export function findAbroadCase(database, caseId) {
  return selectCases(database, 'WHERE id = ?', caseId)[0];
}

export function findAbroadCaseByReference(database, reference) {
  return selectCases(database, 'WHERE reference = ?', reference)[0];
}

export function findAbroadCaseByKey(database, { userId, idempotencyKey }) {
  return selectCases(database, 'WHERE user_id = ? AND idempotency_key = ?', userId, idempotencyKey)[0];
}

export function findOpenAbroadCase(database, userId) {
  return selectCases(database, 'WHERE user_id = ? AND ended_at IS NULL', userId)[0];
}

export function listAbroadCasesOfUser(database, userId) {
  return selectCases(
    database,
    'WHERE user_id = ? ORDER BY rowid DESC LIMIT ?',
    userId,
    MAX_LISTED_CASE_COUNT,
  );
}

export function listOpenAbroadCases(database) {
  return selectCases(database, 'WHERE ended_at IS NULL ORDER BY has_injuries DESC, rowid');
}

export function listEndedAbroadCases(database) {
  const clause = 'WHERE ended_at IS NOT NULL ORDER BY ended_at DESC LIMIT ?';
  return selectCases(database, clause, MAX_LISTED_CASE_COUNT);
}
