CREATE TABLE partner_branches (
  row_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  source TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  partner_name TEXT NOT NULL,
  category TEXT NOT NULL,
  discount_text TEXT NOT NULL,
  address TEXT,
  opening_hours TEXT
) STRICT;
CREATE INDEX partner_branches_by_source ON partner_branches (source);
CREATE INDEX partner_branches_by_partner ON partner_branches (partner_name);
CREATE VIRTUAL TABLE partner_branches_bounds USING rtree (row_key, west, east, south, north);

CREATE TABLE partner_alerts (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  branch_id TEXT NOT NULL REFERENCES partner_branches (id) ON DELETE CASCADE,
  enabled INTEGER NOT NULL,
  last_fired_at TEXT,
  UNIQUE (user_id, branch_id)
) STRICT;
CREATE INDEX partner_alerts_by_branch ON partner_alerts (branch_id);
