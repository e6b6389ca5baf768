CREATE TABLE traffic_events (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  -- The affected section, starting at lat and lng; null for an event at one point.
  polyline TEXT,
  type TEXT NOT NULL CHECK (type IN ('jam', 'roadworks', 'closure', 'accident', 'other')),
  subtype TEXT,
  road_ref TEXT NOT NULL,
  description TEXT NOT NULL,
  direction TEXT,
  direction_name TEXT,
  delay_seconds INTEGER,
  -- The start of the first period and the end of the last.
  start_at TEXT NOT NULL,
  end_at TEXT,
  -- Each `{ start, end }` of an event that pauses, such as night roadworks; null for one period.
  periods_json TEXT
) STRICT;
CREATE INDEX traffic_events_by_source ON traffic_events (source);
CREATE VIRTUAL TABLE traffic_events_bounds USING rtree (row_key, west, east, south, north);

CREATE TABLE traffic_flow_segments (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  polyline TEXT NOT NULL,
  road_ref TEXT NOT NULL,
  level TEXT NOT NULL CHECK (level IN ('free', 'slow', 'jammed', 'closed')),
  measured_at TEXT NOT NULL
) STRICT;
CREATE INDEX traffic_flow_segments_by_source ON traffic_flow_segments (source);
CREATE INDEX traffic_flow_segments_by_time ON traffic_flow_segments (measured_at);
CREATE VIRTUAL TABLE traffic_flow_segments_bounds USING rtree (row_key, west, east, south, north);

CREATE TABLE traffic_cameras (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  name TEXT NOT NULL,
  image_url TEXT NOT NULL,
  updated_at TEXT
) STRICT;
CREATE INDEX traffic_cameras_by_source ON traffic_cameras (source);
CREATE VIRTUAL TABLE traffic_cameras_bounds USING rtree (row_key, west, east, south, north);
