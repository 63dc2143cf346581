import type { Database } from 'better-sqlite3';
import {
  MAX_SESSION_COUNT,
  sessionSchema,
  type CreateSessionRequest,
  type Session,
  type UpdateSessionRequest,
} from '../../domain/schemas/event';
import { assertNoCheckIns } from '../check-ins/assert-no-check-ins';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import {
  createFieldError,
  createIdConflictError,
  createNotFoundError,
} from '../http/api-error';
import { parseInput } from '../http/parse-request';
import { changeEventDetails } from '../sync/revisions';
import { getReferencedTicketType } from './ticket-types';

type SessionRow = Omit<Session, 'ticketTypeIds'> & {
  ticketTypeIdsJson: string;
};

const SESSION_QUERY = `
  SELECT id, event_id AS eventId, name, starts_at AS startsAt, ends_at AS endsAt, (
    SELECT json_group_array(ticket_type_id ORDER BY rowid)
    FROM session_ticket_types WHERE session_id = sessions.id
  ) AS ticketTypeIdsJson
  FROM sessions`;

function parseSessionRow({
  ticketTypeIdsJson,
  ...fields
}: SessionRow): Session {
  return { ...fields, ticketTypeIds: JSON.parse(ticketTypeIdsJson) };
}

/** Returns the event's sessions in start order. */
export function listSessions(database: Database, eventId: string): Session[] {
  return getStatement<SessionRow>(
    database,
    `${SESSION_QUERY} WHERE event_id = ? ORDER BY starts_at, rowid`,
  )
    .all(eventId)
    .map(parseSessionRow);
}

export function findSession(
  database: Database,
  sessionId: string,
): Session | undefined {
  const row = getStatement<SessionRow>(
    database,
    `${SESSION_QUERY} WHERE id = ?`,
  ).get(sessionId);
  return row && parseSessionRow(row);
}

export function getSession(
  database: Database,
  eventId: string,
  sessionId: string,
): Session {
  const session = findSession(database, sessionId);
  if (session?.eventId !== eventId) {
    throw createNotFoundError('sessionId', sessionId);
  }
  return session;
}

function saveSession(
  context: ServerContext,
  session: Session,
  fieldPathPrefix = '',
): Session {
  const { database } = context;
  const { id, eventId } = session;
  changeEventDetails(context, eventId, () => {
    getStatement(
      database,
      `INSERT INTO sessions (id, event_id, name, starts_at, ends_at)
       VALUES (@id, @eventId, @name, @startsAt, @endsAt)
       ON CONFLICT DO UPDATE SET name = @name, starts_at = @startsAt, ends_at = @endsAt`,
    ).run(session);
    getStatement(
      database,
      'DELETE FROM session_ticket_types WHERE session_id = ?',
    ).run(id);
    for (const ticketTypeId of new Set(session.ticketTypeIds)) {
      getReferencedTicketType(
        database,
        eventId,
        ticketTypeId,
        `${fieldPathPrefix}ticketTypeIds`,
      );
      getStatement(
        database,
        'INSERT INTO session_ticket_types (session_id, ticket_type_id) VALUES (?, ?)',
      ).run(id, ticketTypeId);
    }
  });
  return getSession(database, eventId, id);
}

/** fieldPathPrefix locates `request` in a larger body, as in `sessions.0.`. */
export function createSession(
  context: ServerContext,
  eventId: string,
  request: CreateSessionRequest,
  fieldPathPrefix?: string,
): Session {
  const storedSession = findSession(context.database, request.id);
  if (storedSession?.eventId === eventId) {
    return storedSession;
  }
  if (storedSession) {
    throw createIdConflictError(request.id);
  }
  const sessionCount = getStatement<number>(
    context.database,
    'SELECT count(*) FROM sessions WHERE event_id = ?',
  )
    .pluck()
    .get(eventId)!;
  if (sessionCount >= MAX_SESSION_COUNT) {
    throw createFieldError(
      'body',
      `An event has at most ${MAX_SESSION_COUNT} sessions`,
    );
  }
  return saveSession(context, { ...request, eventId }, fieldPathPrefix);
}

export function updateSession(
  context: ServerContext,
  eventId: string,
  sessionId: string,
  changes: UpdateSessionRequest,
): Session {
  // The time range can be validated only together with the stored values.
  const fields = parseInput(sessionSchema, {
    ...getSession(context.database, eventId, sessionId),
    ...changes,
  });
  return saveSession(context, { ...fields, eventId });
}

export function deleteSession(
  context: ServerContext,
  eventId: string,
  sessionId: string,
): void {
  const { database } = context;
  const { id } = getSession(database, eventId, sessionId);
  assertNoCheckIns(database, 'session', id);
  changeEventDetails(context, eventId, () => {
    getStatement(database, 'DELETE FROM sessions WHERE id = ?').run(id);
  });
}
