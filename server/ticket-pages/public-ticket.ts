import type { Database } from 'better-sqlite3';
import type { QrPayload } from '../../domain/qr-payload';
import type { TicketStatus } from '../../domain/schemas/attendee';
import { getStatement } from '../database/statements';

/** What anyone with the ticket's link may see: no email, phone or amount. */
export interface PublicTicket extends QrPayload {
  status: TicketStatus;
  attendeeName: string;
  orderRef: string;
  ticketTypeName: string;
  eventName: string;
  venue: string;
  startsAt: string;
  endsAt: string;
  timezone: string;
}

export function findPublicTicket(
  database: Database,
  ticketCode: string,
): PublicTicket | undefined {
  return getStatement<PublicTicket>(
    database,
    `SELECT events.id AS eventId, code AS ticketCode, tickets.status,
       attendees.name AS attendeeName, order_ref AS orderRef,
       ticket_types.name AS ticketTypeName, events.name AS eventName, venue,
       starts_at AS startsAt, ends_at AS endsAt, timezone
     FROM tickets
     JOIN attendees ON attendees.id = tickets.attendee_id
     JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
     JOIN events ON events.id = tickets.event_id
     WHERE code = ?`,
  ).get(ticketCode);
}
