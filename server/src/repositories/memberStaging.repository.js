import { getStatement } from '../config/database.js';

// Temporary tables live in a file of their own, so filling them takes no lock on the main database.

const STAGED_MEMBER_COLUMNS = 'member_number, email, display_name, status, valid_until, has_travel_cover';
const STAGED_PRODUCT_COLUMNS = 'member_number, type, name, description, valid_from, valid_until';
const IN_BATCH = 'member_number > :afterMemberNumber AND member_number <= :lastMemberNumber';
const IS_SAME_PRODUCT = `
  (products.member_number, products.type, products.name, products.description, products.valid_from,
    products.valid_until)
  IS (staged.member_number, staged.type, staged.name, staged.description, staged.valid_from, staged.valid_until)`;

export function createStagingTables(database) {
  database.exec(`
    CREATE TEMP TABLE staged_members (
      member_number TEXT PRIMARY KEY, email TEXT, display_name TEXT, status TEXT, valid_until TEXT,
      has_travel_cover INTEGER, location TEXT);
    CREATE TEMP TABLE staged_products (
      member_number TEXT, type TEXT, name TEXT, description TEXT, valid_from TEXT, valid_until TEXT);
    CREATE INDEX staged_products_by_member ON staged_products (member_number);`);
}

export function dropStagingTables(database) {
  database.exec('DROP TABLE staged_members; DROP TABLE staged_products;');
}

/** A deferred transaction, which locks only the database that `operation` writes to. */
export function runInStagingTransaction(database, operation) {
  database.transaction(operation).deferred();
}

/** Stages the member. If the member number is staged already, returns that earlier row instead. */
export function stageMember(database, member, location) {
  const { memberNumber, email, displayName, status, validUntil, hasTravelCover } = member;
  const { changes } = getStatement(
    database,
    'INSERT INTO staged_members VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
  ).run(memberNumber, email, displayName, status, validUntil, Number(hasTravelCover), location);
  if (changes > 0) {
    return undefined;
  }
  const row = getStatement(
    database,
    `SELECT email, display_name AS displayName, status, valid_until AS validUntil,
       has_travel_cover AS hasTravelCover, location
     FROM staged_members WHERE member_number = ?`,
  ).get(memberNumber);
  return { ...row, hasTravelCover: Boolean(row.hasTravelCover) };
}

export function stageProduct(database, { memberNumber, type, name, description, validFrom, validUntil }) {
  getStatement(database, 'INSERT INTO staged_products VALUES (?, ?, ?, ?, ?, ?)').run(
    memberNumber,
    type,
    name,
    description,
    validFrom,
    validUntil,
  );
}

export function countStagedMembers(database) {
  return getStatement(database, 'SELECT count(*) FROM staged_members').pluck().get();
}

/** Describes the next `batchSize` staged members in the order of their numbers. */
export function getStagedBatch(database, { afterMemberNumber, batchSize }) {
  return getStatement(
    database,
    `SELECT :afterMemberNumber AS afterMemberNumber, max(member_number) AS lastMemberNumber,
       count(*) AS memberCount
     FROM (SELECT member_number FROM staged_members WHERE member_number > :afterMemberNumber
           ORDER BY member_number LIMIT :batchSize)`,
  ).get({ afterMemberNumber, batchSize });
}

/** Copies the members of `batch` to the main database. Returns `{ addedCount, updatedCount }`. */
export function applyStagedMembers(database, batch) {
  const updated = getStatement(
    database,
    `UPDATE memberships
     SET email = staged.email, display_name = staged.display_name, status = staged.status,
       valid_until = staged.valid_until, has_travel_cover = staged.has_travel_cover
     FROM (SELECT * FROM staged_members WHERE ${IN_BATCH}) AS staged
     WHERE memberships.member_number = staged.member_number
       AND (memberships.email, memberships.display_name, memberships.status, memberships.valid_until,
         memberships.has_travel_cover)
       IS NOT (staged.email, staged.display_name, staged.status, staged.valid_until, staged.has_travel_cover)`,
  ).run(batch);
  const added = getStatement(
    database,
    `INSERT INTO memberships (${STAGED_MEMBER_COLUMNS})
     SELECT ${STAGED_MEMBER_COLUMNS} FROM staged_members WHERE ${IN_BATCH} ON CONFLICT DO NOTHING`,
  ).run(batch);
  return { addedCount: added.changes, updatedCount: updated.changes };
}

/** Replaces the imported products of the members of `batch`. Returns `{ addedCount, removedCount }`. */
export function applyStagedProducts(database, batch) {
  const added = getStatement(
    database,
    `INSERT INTO products (${STAGED_PRODUCT_COLUMNS}, is_imported)
     SELECT DISTINCT ${STAGED_PRODUCT_COLUMNS}, 1 FROM staged_products AS staged
     WHERE ${IN_BATCH} AND NOT EXISTS (SELECT 1 FROM products WHERE ${IS_SAME_PRODUCT})`,
  ).run(batch);
  const removed = getStatement(
    database,
    `DELETE FROM products
     WHERE is_imported AND member_number IN (SELECT member_number FROM staged_members WHERE ${IN_BATCH})
       AND NOT EXISTS (SELECT 1 FROM staged_products AS staged WHERE ${IS_SAME_PRODUCT})`,
  ).run(batch);
  return { addedCount: added.changes, removedCount: removed.changes };
}
