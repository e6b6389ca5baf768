import { getStatement } from '../config/database.js';
import { getNameKey, listSearchTerms, splitWords } from '../geocoding/searchText.js';

// Bounds the work for a query of a letter or two. Locations are stored most important first.
const MAX_MATCH_COUNT = 5000;
const MAX_ROW_COUNT = 30;

const MATCHES = `(SELECT rowid AS id FROM location_terms WHERE location_terms MATCH @match LIMIT ${MAX_MATCH_COUNT})`;
// 0: the query is the name; 1: the name begins with the query, or the query with the name; 2: any other match.
const MATCH_TIER = `CASE
  WHEN name_key = @nameKey THEN 0
  WHEN instr(name_key, @nameKey) = 1 OR instr(@nameKey, name_key) = 1 THEN 1
  ELSE 2 END`;

/** The distance of `table`'s row in degrees of latitude, plus about 500 m, over its weight; lower is better. */
const createCostSql = table =>
  `(0.005 + coalesce(sqrt(pow(${table}.lat - @lat, 2) + pow((${table}.lng - @lng) * @lngScale, 2)), 0)) / weight`;

function createSearchParameters(text, position) {
  return {
    // Quoted, because FTS5 has keywords and punctuation of its own.
    match: [...new Set(splitWords(text))].map(word => `"${word}"*`).join(' '),
    nameKey: getNameKey(text),
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    lngScale: position ? Math.cos((position.lat * Math.PI) / 180) : null,
  };
}

export function insertLocation(database, location) {
  const {
    type,
    name,
    lat,
    lng,
    weight,
    town = null,
    locality = null,
    streetId = null,
    postcodes = [],
  } = location;
  const { lastInsertRowid } = getStatement(
    database,
    'INSERT INTO locations VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
  ).run(type, name, getNameKey(name), town, locality, lat, lng, weight, streetId);
  const terms = [name, town ?? '', ...postcodes].flatMap(listSearchTerms).join(' ');
  getStatement(database, 'INSERT INTO location_terms (rowid, terms) VALUES (?, ?)').run(
    lastInsertRowid,
    terms,
  );
}

/** Locations that match every word of `text` as a prefix, ordered by `tier`, then `cost`. */
export function listMatchingLocations(database, { text, position }) {
  return getStatement(
    database,
    `SELECT type, name, town, locality, lat, lng, ${MATCH_TIER} AS tier, ${createCostSql('locations')} AS cost
     FROM ${MATCHES} CROSS JOIN locations USING (id) ORDER BY tier, cost, id LIMIT ${MAX_ROW_COUNT}`,
  ).all(createSearchParameters(text, position));
}

/** Houses on matching streets whose number begins with `numberKey`; the exact number has the better `tier`. */
export function listMatchingHouses(database, { text, numberKey, position }) {
  return getStatement(
    database,
    `SELECT 'address' AS type, name || ' ' || house_number AS name, town, locality, houses.lat, houses.lng,
       ${MATCH_TIER} + (number_key != @numberKey) * 2 AS tier, ${createCostSql('houses')} AS cost
     FROM ${MATCHES} CROSS JOIN locations USING (id) CROSS JOIN houses USING (street_id)
     WHERE number_key >= @numberKey AND number_key < @numberKey || '~'
       AND substr(number_key, length(@numberKey) + 1, 1) NOT BETWEEN '0' AND '9'
     ORDER BY tier, cost, locations.id LIMIT ${MAX_ROW_COUNT}`,
  ).all({ ...createSearchParameters(text, position), numberKey });
}
