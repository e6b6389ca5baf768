CREATE TABLE chargers (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  name TEXT,
  operator TEXT,
  address TEXT,
  -- Connector names separated by semicolons; empty if unknown.
  connectors TEXT NOT NULL,
  max_kw REAL,
  point_count INTEGER,
  opening_hours TEXT
) STRICT;
CREATE INDEX chargers_by_source ON chargers (source);
CREATE VIRTUAL TABLE chargers_bounds USING rtree (row_key, west, east, south, north);

CREATE TABLE garages (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  name TEXT,
  operator TEXT,
  address TEXT,
  price_text TEXT,
  opening_hours TEXT,
  spaces INTEGER,
  member_benefit TEXT,
  is_park_and_ride INTEGER NOT NULL
) STRICT;
CREATE INDEX garages_by_source ON garages (source);
CREATE VIRTUAL TABLE garages_bounds USING rtree (row_key, west, east, south, north);
