CREATE TABLE remote_config (
  name TEXT PRIMARY KEY,
  value TEXT
) STRICT;

CREATE TABLE import_runs (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  source TEXT NOT NULL,
  counts_json TEXT NOT NULL,
  finished_at TEXT NOT NULL
) STRICT;
CREATE INDEX import_runs_by_kind ON import_runs (kind, finished_at);

CREATE TABLE staff_actions (
  id INTEGER PRIMARY KEY,
  staff_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  staff_name TEXT NOT NULL,
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  action TEXT NOT NULL,
  detail TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX staff_actions_by_target ON staff_actions (target_type, target_id);
