-- Timestamps are ISO 8601 UTC text with milliseconds, so they compare as strings.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  display_name TEXT NOT NULL,
  password_hash TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE organizations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  owner_id TEXT NOT NULL UNIQUE REFERENCES users
) STRICT;

CREATE TABLE logins (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  refresh_token_hash TEXT NOT NULL UNIQUE,
  expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX logins_by_user ON logins (user_id);

CREATE TABLE access_tokens (
  token_hash TEXT PRIMARY KEY,
  login_id TEXT NOT NULL REFERENCES logins ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT;

CREATE INDEX access_tokens_by_login ON access_tokens (login_id);

CREATE TABLE api_keys (
  key_hash TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations,
  created_at TEXT NOT NULL
) STRICT;
