-- Set when staff withdraw reporter rights, so that registering again is refused.
ALTER TABLE users ADD COLUMN is_reporter_blocked INTEGER NOT NULL DEFAULT 0;
CREATE INDEX users_by_phone ON users (phone) WHERE phone IS NOT NULL;
CREATE INDEX vehicles_by_compact_plate ON vehicles (replace(replace(plate, ' ', ''), '-', ''));

CREATE TABLE products (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  member_number TEXT NOT NULL REFERENCES memberships (member_number) ON DELETE CASCADE,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  description TEXT,
  valid_from TEXT,
  valid_until TEXT,
  is_imported INTEGER NOT NULL
) STRICT;
CREATE INDEX products_by_member ON products (member_number);

CREATE TABLE family_members (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  first_name TEXT NOT NULL,
  birth_date TEXT NOT NULL,
  covered_until TEXT
) STRICT;
CREATE INDEX family_members_by_user ON family_members (user_id);

CREATE TABLE newsletter_subscriptions (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  topic TEXT NOT NULL,
  subscribed INTEGER NOT NULL,
  changed_at TEXT NOT NULL,
  PRIMARY KEY (user_id, topic)
) STRICT;

-- target_id has no foreign key: a favourite outlives an import that drops its target for a while.
CREATE TABLE favourites (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (user_id, target_type, target_id)
) STRICT;

CREATE TABLE verification_codes (
  id INTEGER PRIMARY KEY,
  email TEXT NOT NULL,
  purpose TEXT NOT NULL CHECK (purpose IN ('signUp', 'passwordReset')),
  code_hash TEXT NOT NULL,
  remaining_attempt_count INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX verification_codes_by_email ON verification_codes (email, purpose);
CREATE INDEX verification_codes_by_age ON verification_codes (created_at);

CREATE VIRTUAL TABLE membership_names USING fts5 (member_number, display_name);

CREATE TRIGGER index_membership_name AFTER INSERT ON memberships BEGIN
  INSERT INTO membership_names VALUES (new.member_number, new.display_name);
END;

CREATE TRIGGER reindex_membership_name AFTER UPDATE OF display_name ON memberships
WHEN new.display_name <> old.display_name BEGIN
  UPDATE membership_names SET display_name = new.display_name
  WHERE member_number MATCH '"' || old.member_number || '"' AND member_number = old.member_number;
END;
