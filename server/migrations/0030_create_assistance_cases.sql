-- user_id is null for a member who phones and has no account. Member and vehicle are copied, so that a case
-- still reads the same after either is edited or deleted.
CREATE TABLE breakdown_cases (
  id TEXT PRIMARY KEY,
  reference TEXT NOT NULL UNIQUE,
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  member_number TEXT NOT NULL,
  member_name TEXT NOT NULL,
  idempotency_key TEXT,
  vehicle_id TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
  vehicle_json TEXT NOT NULL,
  category TEXT NOT NULL,
  lat REAL,
  lng REAL,
  accuracy_meters REAL,
  address TEXT,
  location_description TEXT,
  phone TEXT NOT NULL,
  note TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('submitted', 'accepted', 'dispatched', 'arrived', 'closed', 'cancelled')),
  eta_at TEXT,
  patrol_position_json TEXT NOT NULL,
  timeline_json TEXT NOT NULL,
  corrections_json TEXT NOT NULL,
  cancellation_json TEXT NOT NULL,
  dispatcher_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  dispatcher_name TEXT,
  version INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  ended_at TEXT,
  UNIQUE (user_id, idempotency_key)
) STRICT;
CREATE UNIQUE INDEX open_breakdown_case_by_user ON breakdown_cases (user_id) WHERE ended_at IS NULL;
CREATE INDEX breakdown_cases_by_end ON breakdown_cases (ended_at);
CREATE INDEX breakdown_cases_by_vehicle ON breakdown_cases (vehicle_id);

CREATE TABLE abroad_cases (
  id TEXT PRIMARY KEY,
  reference TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  idempotency_key TEXT,
  country TEXT NOT NULL,
  situation TEXT NOT NULL,
  has_injuries INTEGER NOT NULL,
  is_drivable INTEGER NOT NULL,
  phone TEXT NOT NULL,
  lat REAL,
  lng REAL,
  state TEXT NOT NULL CHECK (state IN ('open', 'handled', 'closed')),
  version INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  ended_at TEXT,
  UNIQUE (user_id, idempotency_key)
) STRICT;
CREATE UNIQUE INDEX open_abroad_case_by_user ON abroad_cases (user_id) WHERE ended_at IS NULL;
CREATE INDEX abroad_cases_by_end ON abroad_cases (ended_at);

CREATE TABLE abroad_messages (
  id TEXT PRIMARY KEY,
  case_id TEXT NOT NULL REFERENCES abroad_cases (id) ON DELETE CASCADE,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  sender TEXT NOT NULL CHECK (sender IN ('user', 'agent', 'system')),
  sender_name TEXT,
  code TEXT,
  text TEXT NOT NULL,
  idempotency_key TEXT,
  sent_at TEXT NOT NULL,
  UNIQUE (case_id, sender, idempotency_key)
) STRICT;
CREATE INDEX abroad_messages_by_user ON abroad_messages (user_id);
