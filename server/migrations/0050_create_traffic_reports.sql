CREATE TABLE traffic_reports (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  reference TEXT NOT NULL UNIQUE,
  idempotency_key TEXT,
  type TEXT NOT NULL CHECK (type IN ('jam', 'damage', 'signage', 'other')),
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  text TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'received', 'closed', 'deleted')),
  event_id TEXT,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, idempotency_key)
) STRICT;
CREATE INDEX traffic_reports_by_status ON traffic_reports (status, created_at);

-- Stored in the database so that a photo is deleted, backed up and restored atomically with its report.
CREATE TABLE traffic_report_photos (
  report_id TEXT PRIMARY KEY REFERENCES traffic_reports (id) ON DELETE CASCADE,
  jpeg BLOB NOT NULL
) STRICT;
