-- Append-only. Only outcome and reason change, when an earlier record arrives late.
-- The checks use OR: for an IN list of three or more values, SQLite builds a
-- temporary table on every insert.
CREATE TABLE check_ins (
  id TEXT PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events,
  ticket_id TEXT NOT NULL REFERENCES tickets,
  session_id TEXT NOT NULL REFERENCES sessions,
  action TEXT NOT NULL CHECK (action = 'in' OR action = 'out'),
  source TEXT NOT NULL CHECK (source = 'scan' OR source = 'manual' OR source = 'bulk'),
  staff_user_id TEXT NOT NULL REFERENCES users,
  device_id TEXT NOT NULL,
  at TEXT NOT NULL,
  outcome TEXT NOT NULL CHECK (
    outcome = 'applied' OR outcome = 'duplicate' OR outcome = 'skipped' OR outcome = 'invalid'
  ),
  reason TEXT CHECK (
    reason = 'not_checked_in' OR reason = 'cancelled' OR reason = 'not_valid_for_session'
  )
) STRICT;

CREATE INDEX check_ins_by_ticket ON check_ins (ticket_id);
CREATE INDEX check_ins_by_session ON check_ins (session_id);
CREATE INDEX check_ins_by_event ON check_ins (event_id, at, id);
CREATE INDEX conflicts_by_event ON check_ins (event_id, at, id)
WHERE outcome IN ('duplicate', 'invalid');

-- Totals of check_ins, updated in the transaction that writes the records.
CREATE TABLE check_in_counters (
  event_id TEXT NOT NULL REFERENCES events,
  metric TEXT NOT NULL,
  -- A session id, or the event id for the whole event.
  scope_id TEXT NOT NULL,
  -- The 15-minute bucket of the metric 'arrival', and 0 for the other metrics.
  bucket_start_ms INTEGER NOT NULL,
  value INTEGER NOT NULL,
  PRIMARY KEY (event_id, metric, scope_id, bucket_start_ms)
) STRICT, WITHOUT ROWID;
