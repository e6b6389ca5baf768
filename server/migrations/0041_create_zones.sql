CREATE TABLE zones (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  -- The centre of the bounds.
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  city TEXT NOT NULL,
  name TEXT,
  max_minutes INTEGER,
  paid_hours TEXT,
  time_limit_hours TEXT,
  tariff_text TEXT,
  residents_only INTEGER NOT NULL,
  spaces INTEGER,
  -- 0 for a line.
  area_square_meters INTEGER NOT NULL,
  geometry_hash TEXT NOT NULL,
  -- Simplified for a zoomed-out map; null for a shape that is too small to show there.
  overview_geometry_json TEXT,
  geometry_json TEXT NOT NULL
) STRICT;
CREATE INDEX zones_by_source ON zones (source);
CREATE INDEX zones_by_city ON zones (city);
CREATE VIRTUAL TABLE zones_bounds USING rtree (row_key, west, east, south, north);
