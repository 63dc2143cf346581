CREATE TABLE attendees (
  id TEXT PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  email TEXT,
  phone TEXT,
  order_ref TEXT NOT NULL,
  order_amount_minor INTEGER NOT NULL CHECK (order_amount_minor >= 0),
  -- The identity of the CSV row as first imported. Null if not imported.
  import_key TEXT
) STRICT;

CREATE INDEX attendees_by_event ON attendees (event_id);

CREATE TABLE tickets (
  id TEXT PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  attendee_id TEXT NOT NULL UNIQUE REFERENCES attendees ON DELETE CASCADE,
  ticket_type_id TEXT NOT NULL REFERENCES ticket_types,
  code TEXT NOT NULL UNIQUE CHECK (length(code) = 22),
  code_hash TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'cancelled')),
  cancelled_at TEXT,
  -- Replaced by any change to the ticket, its attendee or its check-ins.
  revision INTEGER NOT NULL,
  UNIQUE (event_id, revision),
  CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL))
) STRICT;

CREATE INDEX tickets_by_type ON tickets (ticket_type_id);

CREATE TABLE deleted_tickets (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  revision INTEGER NOT NULL,
  ticket_id TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  PRIMARY KEY (event_id, revision)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER count_inserted_ticket AFTER INSERT ON tickets
BEGIN
  UPDATE ticket_types
  SET ticket_count = ticket_count + 1,
    active_ticket_count = active_ticket_count + (NEW.status = 'active')
  WHERE id = NEW.ticket_type_id;
END;

CREATE TRIGGER count_deleted_ticket AFTER DELETE ON tickets
BEGIN
  UPDATE ticket_types
  SET ticket_count = ticket_count - 1,
    active_ticket_count = active_ticket_count - (OLD.status = 'active')
  WHERE id = OLD.ticket_type_id;
END;

CREATE TRIGGER count_updated_ticket AFTER UPDATE OF ticket_type_id, status ON tickets
BEGIN
  UPDATE ticket_types
  SET ticket_count = ticket_count - (id = OLD.ticket_type_id) + (id = NEW.ticket_type_id),
    active_ticket_count = active_ticket_count
      - (id = OLD.ticket_type_id AND OLD.status = 'active')
      + (id = NEW.ticket_type_id AND NEW.status = 'active')
  WHERE id IN (OLD.ticket_type_id, NEW.ticket_type_id);
END;
