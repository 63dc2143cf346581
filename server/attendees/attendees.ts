import type { Database } from 'better-sqlite3';
import { formatQrPayload } from '../../domain/qr-payload';
import type {
  CreateAttendeeRequest,
  IssuedTicket,
  UpdateAttendeeRequest,
} from '../../domain/schemas/attendee';
import { assertNoCheckIns } from '../check-ins/assert-no-check-ins';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import { getReferencedTicketType } from '../events/ticket-types';
import {
  ApiError,
  createIdConflictError,
  createNotFoundError,
} from '../http/api-error';
import { allocateRevisions, markTicketsChanged } from '../sync/revisions';
import {
  findAttendeeTicket,
  serializeTicket,
  type TicketRow,
} from './ticket-records';
import { getTicketUrl } from './ticket-url';
import {
  cancelTickets,
  generateOrderRef,
  getRemainingCapacity,
  insertTickets,
} from './ticket-writes';

function getAttendeeTicket(
  database: Database,
  eventId: string,
  attendeeId: string,
): TicketRow {
  const ticket = findAttendeeTicket(database, eventId, attendeeId);
  if (!ticket) {
    throw createNotFoundError('attendeeId', attendeeId);
  }
  return ticket;
}

function assertRemainingCapacity(database: Database, ticketTypeId: string) {
  if (getRemainingCapacity(database, ticketTypeId) === 0) {
    throw new ApiError(
      'capacity_reached',
      `ticketTypeId ${ticketTypeId} has no remaining capacity`,
    );
  }
}

export function getIssuedTicket(
  { database, publicUrl }: ServerContext,
  eventId: string,
  attendeeId: string,
): IssuedTicket {
  const ticket = getAttendeeTicket(database, eventId, attendeeId);
  return {
    ...serializeTicket(database, ticket),
    qrPayload: formatQrPayload({ eventId, ticketCode: ticket.code }),
    ticketUrl: getTicketUrl(publicUrl, ticket.code),
  };
}

function insertAttendee(
  context: ServerContext,
  eventId: string,
  request: CreateAttendeeRequest,
): void {
  const { database } = context;
  const ticketType = getReferencedTicketType(
    database,
    eventId,
    request.ticketTypeId,
  );
  assertRemainingCapacity(database, ticketType.id);
  const ticket = {
    attendeeId: request.id,
    ticketTypeId: ticketType.id,
    name: request.name,
    email: request.email ?? null,
    phone: request.phone ?? null,
    orderRef: request.orderRef ?? null,
    orderAmountMinor: request.orderAmountMinor ?? ticketType.priceMinor,
  };
  runInTransaction(database, () => insertTickets(context, eventId, [ticket]));
}

export function createAttendee(
  context: ServerContext,
  eventId: string,
  request: CreateAttendeeRequest,
): IssuedTicket {
  const storedAttendee = getStatement<{ eventId: string }>(
    context.database,
    'SELECT event_id AS eventId FROM attendees WHERE id = ?',
  ).get(request.id);
  if (!storedAttendee) {
    insertAttendee(context, eventId, request);
  } else if (storedAttendee.eventId !== eventId) {
    throw createIdConflictError(request.id);
  }
  return getIssuedTicket(context, eventId, request.id);
}

function saveTicket(
  context: ServerContext,
  eventId: string,
  ticket: TicketRow,
) {
  const { database } = context;
  getStatement(
    database,
    `UPDATE attendees SET name = @name, email = @email, phone = @phone,
       order_ref = @orderRef, order_amount_minor = @orderAmountMinor
     WHERE id = @attendeeId`,
  ).run(ticket);
  getStatement(
    database,
    'UPDATE tickets SET ticket_type_id = @ticketTypeId WHERE id = @id',
  ).run(ticket);
  if (ticket.status === 'cancelled') {
    cancelTickets(context, eventId, [ticket.id]);
    return;
  }
  getStatement(
    database,
    "UPDATE tickets SET status = 'active', cancelled_at = NULL WHERE id = ?",
  ).run(ticket.id);
  markTicketsChanged(context, eventId, [ticket.id]);
}

export function updateAttendee(
  context: ServerContext,
  eventId: string,
  attendeeId: string,
  { ticketStatus, ...changes }: UpdateAttendeeRequest,
): IssuedTicket {
  const { database } = context;
  const oldTicket = getAttendeeTicket(database, eventId, attendeeId);
  const fields = { ...oldTicket, ...changes };
  const ticket = {
    ...fields,
    orderRef: fields.orderRef ?? generateOrderRef(),
    status: ticketStatus ?? oldTicket.status,
  };

  const ticketType = getReferencedTicketType(
    database,
    eventId,
    ticket.ticketTypeId,
  );
  const isAlreadyCounted =
    oldTicket.status === 'active' && oldTicket.ticketTypeId === ticketType.id;
  if (ticket.status === 'active' && !isAlreadyCounted) {
    assertRemainingCapacity(database, ticketType.id);
  }
  runInTransaction(database, () => saveTicket(context, eventId, ticket));
  return getIssuedTicket(context, eventId, attendeeId);
}

/** Deletes the attendee and the ticket, and records the deletion for the sync routes. */
export function deleteAttendee(
  context: ServerContext,
  eventId: string,
  attendeeId: string,
): void {
  const { database } = context;
  const { id, codeHash } = getAttendeeTicket(database, eventId, attendeeId);
  assertNoCheckIns(database, 'ticket', id);
  runInTransaction(database, () => {
    getStatement(database, 'DELETE FROM attendees WHERE id = ?').run(
      attendeeId,
    );
    getStatement(
      database,
      'INSERT INTO deleted_tickets (event_id, revision, ticket_id, code_hash) VALUES (?, ?, ?, ?)',
    ).run(eventId, allocateRevisions(context, eventId), id, codeHash);
  });
}
