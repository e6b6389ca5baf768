import path from 'node:path';
import Database from 'better-sqlite3';
import { getStatement } from '../config/database.js';

// The index is a rebuildable file of its own, written once, so it has no migrations.
const SCHEMA = `
  CREATE TABLE locations (
    id INTEGER PRIMARY KEY, type TEXT NOT NULL, name TEXT NOT NULL, name_key TEXT NOT NULL, town TEXT, locality TEXT,
    lat REAL NOT NULL, lng REAL NOT NULL, weight REAL NOT NULL, street_id INTEGER UNIQUE
  ) STRICT;
  CREATE VIRTUAL TABLE location_terms USING fts5 (terms, content = '', detail = none, prefix = '1 2 3 4');
  CREATE TABLE houses (
    id INTEGER PRIMARY KEY, street_id INTEGER NOT NULL, number_key TEXT NOT NULL, house_number TEXT NOT NULL,
    lat REAL NOT NULL, lng REAL NOT NULL, UNIQUE (street_id, number_key)
  ) STRICT;
  CREATE VIRTUAL TABLE house_bounds USING rtree (id, west, east, south, north);
  CREATE VIRTUAL TABLE roads USING rtree (
    id, west, east, south, north, +road_class, +name, +street_id, +is_tunnel, +coordinates
  );
  CREATE VIRTUAL TABLE settlements USING rtree (
    id, west, east, south, north, +name, +lat, +lng, +radius_meters, +is_district
  );`;
const BUILD_CACHE_KIBIBYTES = 128 * 1024;
const INTERSECTS_BOUNDS = 'east >= @west AND west <= @east AND north >= @south AND south <= @north';

export const getAddressIndexPath = directory => path.join(directory, 'addresses.sqlite');

/** Creates an empty index inside a transaction that `finishAddressIndex` commits. */
export function createAddressIndex(filePath) {
  const database = new Database(filePath);
  database.pragma(`cache_size = -${BUILD_CACHE_KIBIBYTES}`);
  database.exec(`BEGIN; ${SCHEMA}`);
  return database;
}

export function finishAddressIndex(database) {
  database.exec("INSERT INTO location_terms (location_terms) VALUES ('optimize'); COMMIT");
}

export function openAddressIndex(directory) {
  return new Database(getAddressIndexPath(directory), { readonly: true });
}

/** Returns false for an address that the street already has, as when a building and a shop in it both carry it. */
export function insertHouse(database, house) {
  const { changes, lastInsertRowid } = getStatement(
    database,
    `INSERT INTO houses (street_id, number_key, house_number, lat, lng)
     VALUES (@streetId, @numberKey, @houseNumber, @lat, @lng) ON CONFLICT DO NOTHING`,
  ).run(house);
  if (changes > 0) {
    const { lat, lng } = house;
    getStatement(database, 'INSERT INTO house_bounds VALUES (?, ?, ?, ?, ?)').run(
      lastInsertRowid,
      lng,
      lng,
      lat,
      lat,
    );
  }
  return changes > 0;
}

export function insertRoad(database, road) {
  getStatement(
    database,
    `INSERT INTO roads
     VALUES (NULL, @west, @east, @south, @north, @roadClass, @name, @streetId, @isTunnel, @coordinates)`,
  ).run({ ...road, isTunnel: Number(road.isTunnel), coordinates: JSON.stringify(road.coordinates) });
}

export function insertSettlement(database, settlement) {
  getStatement(
    database,
    `INSERT INTO settlements
     VALUES (NULL, @west, @east, @south, @north, @name, @lat, @lng, @radiusMeters, @isDistrict)`,
  ).run({ ...settlement, isDistrict: Number(settlement.isDistrict) });
}

export function listSettlementsCovering(database, { lat, lng }) {
  return getStatement(
    database,
    `SELECT name, lat, lng, radius_meters AS radiusMeters, is_district AS isDistrict
     FROM settlements WHERE ${INTERSECTS_BOUNDS}`,
  ).all({ west: lng, east: lng, south: lat, north: lat });
}

export function listHousesInBounds(database, bounds) {
  return getStatement(
    database,
    `SELECT locations.name || ' ' || house_number AS name, town, houses.lat, houses.lng
     FROM house_bounds CROSS JOIN houses USING (id) CROSS JOIN locations USING (street_id)
     WHERE ${INTERSECTS_BOUNDS}`,
  ).all(bounds);
}

export function listRoadsInBounds(database, bounds, roadClasses) {
  const rows = getStatement(
    database,
    `SELECT road_class AS roadClass, roads.name, town, is_tunnel AS isTunnel, coordinates
     FROM roads LEFT JOIN locations USING (street_id)
     WHERE ${INTERSECTS_BOUNDS} AND road_class IN (SELECT value FROM json_each(@roadClasses))
     ORDER BY roads.id`,
  ).all({ ...bounds, roadClasses: JSON.stringify(roadClasses) });
  return rows.map(row => ({ ...row, coordinates: JSON.parse(row.coordinates) }));
}
