import type { Database } from 'better-sqlite3';
import {
  MAX_TICKET_TYPE_COUNT,
  type CreateTicketTypeRequest,
  type TicketType,
  type UpdateTicketTypeRequest,
} from '../../domain/schemas/event';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import {
  ApiError,
  createFieldError,
  createIdConflictError,
  createNotFoundError,
} from '../http/api-error';
import { changeEventDetails } from '../sync/revisions';

type StoredTicketType = Required<TicketType>;

const TICKET_TYPE_QUERY = `
  SELECT id, event_id AS eventId, name, price_minor AS priceMinor, currency, capacity
  FROM ticket_types`;

/** Returns the event's ticket types in creation order. */
export function listTicketTypes(
  database: Database,
  eventId: string,
): StoredTicketType[] {
  return getStatement<StoredTicketType>(
    database,
    `${TICKET_TYPE_QUERY} WHERE event_id = ? ORDER BY rowid`,
  ).all(eventId);
}

function findTicketType(database: Database, ticketTypeId: string) {
  return getStatement<StoredTicketType>(
    database,
    `${TICKET_TYPE_QUERY} WHERE id = ?`,
  ).get(ticketTypeId);
}

function getTicketType(
  database: Database,
  eventId: string,
  ticketTypeId: string,
): StoredTicketType {
  const ticketType = findTicketType(database, ticketTypeId);
  if (ticketType?.eventId !== eventId) {
    throw createNotFoundError('ticketTypeId', ticketTypeId);
  }
  return ticketType;
}

/** Returns the ticket type that the body field at fieldPath names, or throws that field's error. */
export function getReferencedTicketType(
  database: Database,
  eventId: string,
  ticketTypeId: string,
  fieldPath = 'ticketTypeId',
): StoredTicketType {
  const ticketType = findTicketType(database, ticketTypeId);
  if (ticketType?.eventId !== eventId) {
    throw createFieldError(
      fieldPath,
      `${ticketTypeId} is not a ticket type of this event`,
    );
  }
  return ticketType;
}

export function createTicketType(
  context: ServerContext,
  eventId: string,
  request: CreateTicketTypeRequest,
): StoredTicketType {
  const { database } = context;
  const storedTicketType = findTicketType(database, request.id);
  if (storedTicketType?.eventId === eventId) {
    return storedTicketType;
  }
  if (storedTicketType) {
    throw createIdConflictError(request.id);
  }
  const ticketTypeCount = getStatement<number>(
    database,
    'SELECT count(*) FROM ticket_types WHERE event_id = ?',
  )
    .pluck()
    .get(eventId)!;
  if (ticketTypeCount >= MAX_TICKET_TYPE_COUNT) {
    throw createFieldError(
      'body',
      `An event has at most ${MAX_TICKET_TYPE_COUNT} ticket types`,
    );
  }
  const ticketType = {
    ...request,
    eventId,
    capacity: request.capacity ?? null,
  };
  changeEventDetails(context, eventId, () => {
    getStatement(
      database,
      `INSERT INTO ticket_types (id, event_id, name, price_minor, currency, capacity)
       VALUES (@id, @eventId, @name, @priceMinor, @currency, @capacity)`,
    ).run(ticketType);
  });
  return ticketType;
}

export function updateTicketType(
  context: ServerContext,
  eventId: string,
  ticketTypeId: string,
  changes: UpdateTicketTypeRequest,
): StoredTicketType {
  const { database } = context;
  const ticketType = {
    ...getTicketType(database, eventId, ticketTypeId),
    ...changes,
  };
  changeEventDetails(context, eventId, () => {
    getStatement(
      database,
      `UPDATE ticket_types
       SET name = @name, price_minor = @priceMinor, currency = @currency, capacity = @capacity
       WHERE id = @id`,
    ).run(ticketType);
  });
  return ticketType;
}

export function deleteTicketType(
  context: ServerContext,
  eventId: string,
  ticketTypeId: string,
): void {
  const { database } = context;
  const { id } = getTicketType(database, eventId, ticketTypeId);
  const hasTickets = getStatement(
    database,
    'SELECT 1 FROM tickets WHERE ticket_type_id = ?',
  ).get(id);
  if (hasTickets) {
    throw new ApiError('in_use', `Ticket type ${id} has tickets`);
  }
  changeEventDetails(context, eventId, () => {
    getStatement(database, 'DELETE FROM ticket_types WHERE id = ?').run(id);
  });
}
