CREATE TABLE memberships (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations,
  user_id TEXT REFERENCES users,
  invite_email TEXT NOT NULL,
  invite_code_hash TEXT UNIQUE,
  invite_expires_at TEXT,
  role TEXT NOT NULL CHECK (role IN ('owner', 'supervisor', 'volunteer')),
  status TEXT NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
  -- Explicit flags: deleting the last assigned event or session leaves an empty
  -- list, which must not grant access to all of them.
  all_events INTEGER NOT NULL DEFAULT 0 CHECK (all_events IN (0, 1)),
  all_sessions INTEGER NOT NULL DEFAULT 0 CHECK (all_sessions IN (0, 1)),
  -- Replaced by every change of the assignment. Sync cursors contain it.
  assignment_version TEXT NOT NULL DEFAULT (hex(randomblob(8))),
  UNIQUE (org_id, invite_email),
  UNIQUE (user_id, org_id),
  CHECK (role <> 'volunteer' OR all_events = 0),
  CHECK (status <> 'active' OR user_id IS NOT NULL),
  CHECK ((status = 'invited') = (invite_code_hash IS NOT NULL))
) STRICT;

CREATE TABLE membership_events (
  membership_id TEXT NOT NULL REFERENCES memberships ON DELETE CASCADE,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  PRIMARY KEY (membership_id, event_id)
) STRICT;

CREATE TABLE membership_sessions (
  membership_id TEXT NOT NULL REFERENCES memberships ON DELETE CASCADE,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  PRIMARY KEY (membership_id, session_id)
) STRICT;

-- One row for each event that a user can access.
CREATE VIEW event_access AS
SELECT
  memberships.user_id,
  events.id AS event_id,
  memberships.id AS membership_id,
  memberships.role,
  memberships.all_sessions,
  memberships.assignment_version
FROM memberships
JOIN events USING (org_id)
WHERE memberships.status = 'active' AND (
  memberships.all_events OR EXISTS (
    SELECT 1 FROM membership_events
    WHERE membership_id = memberships.id AND event_id = events.id
  )
);
