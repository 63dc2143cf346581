import {
  createEventSchema,
  type CreateEventRequest,
  type EventDetails,
  type UpdateEventRequest,
} from '../../domain/schemas/event';
import type { Caller } from '../access/authenticate';
import { findEventAccess, type EventAccess } from '../access/event-access';
import { assertNoCheckIns } from '../check-ins/assert-no-check-ins';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { createIdConflictError } from '../http/api-error';
import { parseInput } from '../http/parse-request';
import { changeEventDetails } from '../sync/revisions';
import { findEvent, getEventDetails } from './event-details';
import { createSession } from './sessions';
import { createTicketType } from './ticket-types';

function insertEvent(
  context: ServerContext,
  { ticketTypes = [], sessions = [], ...event }: CreateEventRequest,
): void {
  runInTransaction(context.database, () => {
    getStatement(
      context.database,
      `INSERT INTO events (id, org_id, name, starts_at, ends_at, venue, timezone, status)
       VALUES (@id, @orgId, @name, @startsAt, @endsAt, @venue, @timezone, @status)`,
    ).run({ ...event, status: event.status ?? 'draft' });
    ticketTypes.forEach(type => createTicketType(context, event.id, type));
    sessions.forEach((session, index) =>
      createSession(context, event.id, session, `sessions.${index}.`),
    );
  });
}

/** `owner` must be the owner of request.orgId. */
export function createEvent(
  context: ServerContext,
  owner: Caller,
  request: CreateEventRequest,
): EventDetails {
  const { database } = context;
  const storedEvent = findEvent(database, request.id);
  if (!storedEvent) {
    insertEvent(context, request);
  } else if (storedEvent.orgId !== request.orgId) {
    throw createIdConflictError(request.id);
  }
  const access = findEventAccess(database, owner, request.id)!;
  return getEventDetails(database, access);
}

export function updateEvent(
  context: ServerContext,
  access: EventAccess,
  changes: UpdateEventRequest,
): EventDetails {
  const { database } = context;
  // The time range can be validated only together with the stored values.
  const event = parseInput(createEventSchema, {
    ...findEvent(database, access.eventId),
    ...changes,
  });
  changeEventDetails(context, event.id, () => {
    getStatement(
      database,
      `UPDATE events SET name = @name, starts_at = @startsAt, ends_at = @endsAt,
         venue = @venue, timezone = @timezone, status = @status
       WHERE id = @id`,
    ).run(event);
  });
  return getEventDetails(database, access);
}

export function deleteEvent(
  { database, changeNotifier }: ServerContext,
  eventId: string,
): void {
  assertNoCheckIns(database, 'event', eventId);
  getStatement(database, 'DELETE FROM events WHERE id = ?').run(eventId);
  changeNotifier.notifyEventChange(eventId);
}
