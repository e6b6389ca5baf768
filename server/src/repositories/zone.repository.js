import { getStatement } from '../config/database.js';
import { listRowsByIds, listRowsInBounds } from './spatialTable.repository.js';

const RULE_QUERY = {
  table: 'zones',
  columns: `id, city, name, lat, lng, max_minutes AS maxMinutes, paid_hours AS paidHours,
    time_limit_hours AS timeLimitHours, tariff_text AS tariffText, residents_only AS residentsOnly, spaces,
    area_square_meters AS areaSquareMeters, geometry_hash AS geometryHash`,
};

/** A zone as JSON text. The stored geometry is appended as it is, so a list parses no coordinates. */
function createJsonColumn(geometryColumn) {
  return `rtrim(json_object(
      'id', id, 'city', city, 'name', name, 'lat', round(lat, 5), 'lng', round(lng, 5), 'maxMinutes', max_minutes,
      'paidHours', paid_hours, 'timeLimitHours', time_limit_hours, 'tariffText', tariff_text, 'spaces', spaces,
      'residentsOnly', json(iif(residents_only, 'true', 'false')), 'areaSquareMeters', area_square_meters
    ), '}') || ',"polygon":' || ${geometryColumn} || '}' AS zoneJson`;
}

const JSON_QUERIES = {
  full: { table: 'zones', columns: createJsonColumn('geometry_json'), condition: 'TRUE' },
  simplified: {
    table: 'zones',
    columns: createJsonColumn('coalesce(overview_geometry_json, geometry_json)'),
    condition: 'TRUE',
  },
  overview: {
    table: 'zones',
    columns: createJsonColumn('overview_geometry_json'),
    condition: 'overview_geometry_json IS NOT NULL',
  },
};

/** `detail` is "full", "simplified" or "overview". */
export function listZoneJsonInBounds(database, { bounds, detail }) {
  return listRowsInBounds(database, JSON_QUERIES[detail], bounds).map(row => row.zoneJson);
}

export function listZoneJsonInCity(database, { city, detail }) {
  const { columns, condition } = JSON_QUERIES[detail];
  return getStatement(
    database,
    `SELECT ${columns} FROM zones WHERE city = ? AND ${condition} ORDER BY row_key`,
  )
    .pluck()
    .all(city);
}

export function findZoneJson(database, zoneId) {
  return listRowsByIds(database, JSON_QUERIES.full, [zoneId])[0]?.zoneJson;
}

/** Zones without their geometry. */
export function listZoneRulesInBounds(database, bounds) {
  return listRowsInBounds(database, RULE_QUERY, bounds).map(row =>
    Object.assign(row, { residentsOnly: row.residentsOnly === 1 }),
  );
}

export function getZoneGeometry(database, zoneId) {
  return JSON.parse(
    getStatement(database, 'SELECT geometry_json FROM zones WHERE id = ?').pluck().get(zoneId),
  );
}

export function listZoneCities(database) {
  return getStatement(
    database,
    `SELECT city AS name, count(*) AS zoneCount, round(avg(lat), 5) AS lat, round(avg(lng), 5) AS lng,
       round(min(west), 5) AS west, round(min(south), 5) AS south, round(max(east), 5) AS east, round(max(north), 5) AS north
     FROM zones JOIN zones_bounds USING (row_key) GROUP BY city ORDER BY city`,
  )
    .all()
    .map(({ west, south, east, north, ...city }) => ({ ...city, bounds: { west, south, east, north } }));
}
