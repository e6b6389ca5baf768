-- Set by staff. It keeps the user from registering as a reporter again.
ALTER TABLE users ADD COLUMN is_reporter_withdrawn INTEGER NOT NULL DEFAULT 0;
