import { getStatement } from '../config/database.js';

export function listProducts(database, memberNumber) {
  return getStatement(
    database,
    `SELECT CAST(id AS TEXT) AS id, type, name, description, valid_from AS validFrom, valid_until AS validUntil
     FROM products WHERE member_number = ? ORDER BY valid_until DESC NULLS FIRST, products.id`,
  ).all(memberNumber);
}

/** Inserts a product that no import removes. */
export function insertProduct(database, product) {
  getStatement(
    database,
    `INSERT INTO products (member_number, type, name, description, valid_from, valid_until, is_imported)
     VALUES (:memberNumber, :type, :name, :description, :validFrom, :validUntil, 0)`,
  ).run(product);
}

export function updateProduct(database, product) {
  getStatement(
    database,
    `UPDATE products
     SET type = :type, name = :name, description = :description, valid_from = :validFrom, valid_until = :validUntil
     WHERE id = :id`,
  ).run(product);
}

export function deleteProduct(database, productId) {
  getStatement(database, 'DELETE FROM products WHERE id = ?').run(productId);
}
