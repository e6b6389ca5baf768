-- A station comes from the map, the price feed or both. Each source writes only its own columns.
-- A station that leaves the map loses osm_source but keeps its row, so its ID and reports survive.
CREATE TABLE fuel_stations (
  id TEXT PRIMARY KEY,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  osm_id TEXT UNIQUE,
  osm_source TEXT,
  osm_name TEXT,
  osm_brand TEXT,
  osm_address TEXT,
  osm_opening_hours TEXT,
  feed_id TEXT UNIQUE,
  feed_name TEXT,
  feed_address TEXT,
  feed_opening_hours TEXT
) STRICT;

-- Prices are in thousandths of a euro. reported_at is the last time that the feed stated the price.
CREATE TABLE official_prices (
  station_id TEXT NOT NULL REFERENCES fuel_stations (id),
  fuel_type TEXT NOT NULL,
  price_millis INTEGER NOT NULL,
  reported_at TEXT NOT NULL,
  PRIMARY KEY (station_id, fuel_type)
) STRICT, WITHOUT ROWID;

-- One row per change of an official price.
CREATE TABLE official_price_history (
  station_id TEXT NOT NULL REFERENCES fuel_stations (id),
  fuel_type TEXT NOT NULL,
  reported_at TEXT NOT NULL,
  price_millis INTEGER NOT NULL,
  PRIMARY KEY (station_id, fuel_type, reported_at)
) STRICT, WITHOUT ROWID;

-- A report is pending before publish_at and published from then on, unless deleted_at is set.
CREATE TABLE price_reports (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  station_id TEXT NOT NULL REFERENCES fuel_stations (id),
  fuel_type TEXT NOT NULL,
  price_millis INTEGER NOT NULL,
  local_median_millis INTEGER,
  created_at TEXT NOT NULL,
  publish_at TEXT NOT NULL,
  deleted_at TEXT
) STRICT;
CREATE INDEX price_reports_by_user ON price_reports (user_id, created_at);
CREATE INDEX price_reports_by_station ON price_reports (station_id, fuel_type, created_at);
CREATE INDEX price_reports_by_publication ON price_reports (publish_at);

-- Tells the server that its in-memory station list is outdated, also after a write by another process.
CREATE TABLE fuel_data_version (version INTEGER NOT NULL) STRICT;
INSERT INTO fuel_data_version VALUES (0);
CREATE TRIGGER fuel_stations_after_insert AFTER INSERT ON fuel_stations
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER fuel_stations_after_update AFTER UPDATE ON fuel_stations
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER official_prices_after_insert AFTER INSERT ON official_prices
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER official_prices_after_update AFTER UPDATE ON official_prices
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER price_reports_after_insert AFTER INSERT ON price_reports
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER price_reports_after_update AFTER UPDATE ON price_reports
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
CREATE TRIGGER price_reports_after_delete AFTER DELETE ON price_reports
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
