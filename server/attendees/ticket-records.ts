import type { Database } from 'better-sqlite3';
import type { Attendee, TicketRecord } from '../../domain/schemas/attendee';
import { listTicketCheckIns } from '../check-ins/check-in-records';
import { getStatement } from '../database/statements';

export interface TicketRow
  extends
    Omit<Required<TicketRecord>, 'attendee' | 'checkIns'>,
    Omit<Required<Attendee>, 'id'> {
  attendeeId: string;
  revision: number;
}

const TICKET_QUERY = `
  SELECT tickets.id, code_hash AS codeHash, code, ticket_type_id AS ticketTypeId,
    status, revision, attendee_id AS attendeeId, name, email, phone,
    order_ref AS orderRef, order_amount_minor AS orderAmountMinor
  FROM tickets JOIN attendees ON attendees.id = attendee_id
  WHERE tickets.event_id = ?`;

export function findAttendeeTicket(
  database: Database,
  eventId: string,
  attendeeId: string,
): TicketRow | undefined {
  return getStatement<TicketRow>(
    database,
    `${TICKET_QUERY} AND attendee_id = ?`,
  ).get(eventId, attendeeId);
}

/** Returns up to maxCount tickets with a revision after afterRevision, in revision order. */
export function listChangedTickets(
  database: Database,
  eventId: string,
  afterRevision: number,
  maxCount: number,
): TicketRow[] {
  return getStatement<TicketRow>(
    database,
    `${TICKET_QUERY} AND revision > ? ORDER BY revision LIMIT ${maxCount}`,
  ).all(eventId, afterRevision);
}

/** Returns a volunteer's view, which has no ticket code and no amount. */
export function serializeVolunteerTicket(
  database: Database,
  row: TicketRow,
): TicketRecord {
  return {
    id: row.id,
    codeHash: row.codeHash,
    ticketTypeId: row.ticketTypeId,
    status: row.status,
    attendee: {
      id: row.attendeeId,
      name: row.name,
      email: row.email,
      phone: row.phone,
      orderRef: row.orderRef,
    },
    checkIns: listTicketCheckIns(database, row.id),
  };
}

export function serializeTicket(
  database: Database,
  row: TicketRow,
): TicketRecord {
  const ticket = serializeVolunteerTicket(database, row);
  ticket.code = row.code;
  ticket.attendee.orderAmountMinor = row.orderAmountMinor;
  return ticket;
}
