import { formatQrPayload } from '../../domain/qr-payload';
import type { TicketStatus } from '../../domain/schemas/attendee';
import { getTicketUrl } from '../attendees/ticket-url';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { type CsvExport, EXPORT_PAGE_SIZE } from './csv-response';

interface AttendeeExportRow {
  rowId: number;
  name: string;
  email: string | null;
  phone: string | null;
  ticketTypeName: string;
  orderRef: string;
  status: TicketStatus;
  ticketCode: string;
  firstCheckInAt: string | null;
}

/** Pages by rowid, which unlike a ticket's revision is the same after an edit. */
const PAGE_QUERY = `
  SELECT attendees.rowid AS rowId, attendees.name, email, phone,
    ticket_types.name AS ticketTypeName, order_ref AS orderRef, status,
    code AS ticketCode,
    (SELECT min(at) FROM check_ins
     WHERE ticket_id = tickets.id AND action = 'in' AND outcome = 'applied'
    ) AS firstCheckInAt
  FROM attendees
  JOIN tickets ON tickets.attendee_id = attendees.id
  JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
  WHERE attendees.event_id = ? AND attendees.rowid > ?
  ORDER BY attendees.rowid
  LIMIT ${EXPORT_PAGE_SIZE}`;

export function createAttendeeExport(
  { database, publicUrl }: ServerContext,
  eventId: string,
): CsvExport<AttendeeExportRow> {
  const statement = getStatement<AttendeeExportRow>(database, PAGE_QUERY);
  return {
    fileName: 'attendees.csv',
    readPageAfter: lastRow => statement.all(eventId, lastRow?.rowId ?? 0),
    columns: {
      name: row => row.name,
      email: row => row.email,
      phone: row => row.phone,
      ticket_type: row => row.ticketTypeName,
      order_ref: row => row.orderRef,
      status: row => row.status,
      qr_payload: ({ ticketCode }) => formatQrPayload({ eventId, ticketCode }),
      ticket_url: ({ ticketCode }) => getTicketUrl(publicUrl, ticketCode),
      first_check_in_at: row => row.firstCheckInAt,
    },
  };
}
