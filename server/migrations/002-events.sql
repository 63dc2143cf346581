CREATE TABLE events (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations,
  name TEXT NOT NULL CHECK (name <> ''),
  starts_at TEXT NOT NULL,
  ends_at TEXT NOT NULL CHECK (ends_at > starts_at),
  venue TEXT NOT NULL,
  timezone TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'live', 'ended')),
  -- Identifies this sequence of revisions. A cursor of another event, of a
  -- deleted event with the same id, or from before a restore does not match it.
  sync_epoch TEXT NOT NULL DEFAULT (hex(randomblob(8))),
  -- The last revision given to a ticket or a deleted ticket.
  revision INTEGER NOT NULL DEFAULT 0,
  -- Incremented by a change to the event, its sessions or its ticket types.
  details_version INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX events_by_organization ON events (org_id);

CREATE TABLE ticket_types (
  id TEXT PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  price_minor INTEGER NOT NULL CHECK (price_minor >= 0),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  capacity INTEGER CHECK (capacity >= 0),
  -- Both counts are maintained by the triggers on tickets.
  ticket_count INTEGER NOT NULL DEFAULT 0,
  active_ticket_count INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX ticket_types_by_event ON ticket_types (event_id);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  starts_at TEXT NOT NULL,
  ends_at TEXT NOT NULL CHECK (ends_at > starts_at)
) STRICT;

CREATE INDEX sessions_by_event ON sessions (event_id);

CREATE TABLE session_ticket_types (
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  ticket_type_id TEXT NOT NULL REFERENCES ticket_types ON DELETE CASCADE,
  PRIMARY KEY (session_id, ticket_type_id)
) STRICT;
