import { getStatement } from '../config/database.js';

const MAX_LISTED_CASE_COUNT = 50;
const JSON_FIELDS = ['vehicle', 'patrolPosition', 'timeline', 'corrections', 'cancellation'];

const SELECT_CASES = `SELECT id, reference, user_id AS userId, member_number AS memberNumber,
  member_name AS memberName, idempotency_key AS idempotencyKey, vehicle_id AS vehicleId, vehicle_json AS vehicle,
  category, lat, lng, accuracy_meters AS accuracyMeters, address, location_description AS locationDescription,
  phone, note, state, eta_at AS etaAt, patrol_position_json AS patrolPosition, timeline_json AS timeline,
  corrections_json AS corrections, cancellation_json AS cancellation, dispatcher_id AS dispatcherId,
  dispatcher_name AS dispatcherName, version, created_at AS createdAt, updated_at AS updatedAt,
  ended_at AS endedAt FROM breakdown_cases`;

function convertJsonFields(record, convertValue) {
  return { ...record, ...Object.fromEntries(JSON_FIELDS.map(name => [name, convertValue(record[name])])) };
}

function selectCases(database, clause, ...parameters) {
  return getStatement(database, `${SELECT_CASES} ${clause}`)
    .all(...parameters)
    .map(row => convertJsonFields(row, JSON.parse));
}

export function upsertBreakdownCase(database, breakdownCase) {
  getStatement(
    database,
    `INSERT INTO breakdown_cases (id, reference, user_id, member_number, member_name, idempotency_key, vehicle_id,
       vehicle_json, category, lat, lng, accuracy_meters, address, location_description, phone, note, state, eta_at,
       patrol_position_json, timeline_json, corrections_json, cancellation_json, dispatcher_id, dispatcher_name,
       version, created_at, updated_at, ended_at)
     VALUES (:id, :reference, :userId, :memberNumber, :memberName, :idempotencyKey, :vehicleId, :vehicle, :category,
       :lat, :lng, :accuracyMeters, :address, :locationDescription, :phone, :note, :state, :etaAt, :patrolPosition,
       :timeline, :corrections, :cancellation, :dispatcherId, :dispatcherName, :version, :createdAt, :updatedAt,
       :endedAt)
     ON CONFLICT (id) DO UPDATE SET vehicle_id = :vehicleId, vehicle_json = :vehicle, category = :category,
       lat = :lat, lng = :lng, accuracy_meters = :accuracyMeters, address = :address,
       location_description = :locationDescription, phone = :phone, note = :note, state = :state, eta_at = :etaAt,
       patrol_position_json = :patrolPosition, timeline_json = :timeline, corrections_json = :corrections,
       cancellation_json = :cancellation, dispatcher_id = :dispatcherId, dispatcher_name = :dispatcherName,
       version = :version, updated_at = :updatedAt, ended_at = :endedAt`,
  ).run(convertJsonFields(breakdownCase, JSON.stringify));
}

export function findBreakdownCase(database, caseId) {
  return selectCases(database, 'WHERE id = ?', caseId)[0];
}

export function findBreakdownCaseByReference(database, reference) {
  return selectCases(database, 'WHERE reference = ?', reference)[0];
}

export function findBreakdownCaseByKey(database, { userId, idempotencyKey }) {
  return selectCases(database, 'WHERE user_id = ? AND idempotency_key = ?', userId, idempotencyKey)[0];
}

export function findOpenBreakdownCase(database, userId) {
  return selectCases(database, 'WHERE user_id = ? AND ended_at IS NULL', userId)[0];
}

export function findOpenBreakdownCaseOfMember(database, { memberNumber, userId }) {
  const clause = 'WHERE ended_at IS NULL AND (member_number = ? OR user_id = ?)';
  return selectCases(database, clause, memberNumber, userId)[0];
}

export function listBreakdownCasesOfUser(database, userId) {
  return selectCases(
    database,
    'WHERE user_id = ? ORDER BY rowid DESC LIMIT ?',
    userId,
    MAX_LISTED_CASE_COUNT,
  );
}

export function listOpenBreakdownCases(database) {
  return selectCases(database, "WHERE ended_at IS NULL ORDER BY state <> 'submitted', rowid");
}

export function listEndedBreakdownCases(database) {
  const clause = 'WHERE ended_at IS NOT NULL ORDER BY ended_at DESC LIMIT ?';
  return selectCases(database, clause, MAX_LISTED_CASE_COUNT);
}

/** The club's record of the member who phones. `userId` is null for a member without an account. */
export function findCallingMember(database, memberNumber) {
  return getStatement(
    database,
    `SELECT member_number AS memberNumber, user_id AS userId, display_name AS memberName, status,
       valid_until AS validUntil
     FROM memberships WHERE member_number = ?`,
  ).get(memberNumber);
}
