-- Has no user, device, IP address or time of day. The id is random and there is
-- no rowid, so row order cannot be matched with the order of check-ins.
CREATE TABLE gate_locations (
  id TEXT PRIMARY KEY DEFAULT (hex(randomblob(16))),
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  -- UTC date as YYYY-MM-DD.
  recorded_on TEXT NOT NULL CHECK (length(recorded_on) = 10)
) STRICT, WITHOUT ROWID;

CREATE INDEX gate_locations_by_session ON gate_locations (session_id);

CREATE TABLE diagnostic_reports (
  id INTEGER PRIMARY KEY,
  -- UTC date as YYYY-MM-DD.
  received_on TEXT NOT NULL CHECK (length(received_on) = 10),
  report_json TEXT NOT NULL CHECK (json_valid(report_json))
) STRICT;
