CREATE TABLE saved_routes (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  from_lat REAL NOT NULL,
  from_lng REAL NOT NULL,
  from_label TEXT NOT NULL,
  to_lat REAL NOT NULL,
  to_lng REAL NOT NULL,
  to_label TEXT NOT NULL,
  -- Sorted and separated by commas.
  modes TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, from_lat, from_lng, to_lat, to_lng, modes)
) STRICT;
