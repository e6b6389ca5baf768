-- Raised by every write to a table of map objects. It tells the server that its cached responses are outdated,
-- also after a write by another process.
CREATE TABLE layer_versions (table_name TEXT PRIMARY KEY, version INTEGER NOT NULL) STRICT, WITHOUT ROWID;

-- Only imports write stations and official prices. The server rebuilds its station list once, when the import has
-- finished: a rebuild after each of its transactions would delay every other request.
DROP TRIGGER fuel_stations_after_insert;
DROP TRIGGER fuel_stations_after_update;
DROP TRIGGER official_prices_after_insert;
DROP TRIGGER official_prices_after_update;
CREATE TRIGGER fuel_import_after_insert AFTER INSERT ON import_runs WHEN NEW.kind IN ('fuel-prices', 'osm')
  BEGIN UPDATE fuel_data_version SET version = version + 1; END;
