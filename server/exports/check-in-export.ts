import moment from 'moment-timezone';
import type { CheckInRecord } from '../../domain/schemas/check-in';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { type CsvExport, EXPORT_PAGE_SIZE } from './csv-response';

/** Spreadsheets read this format as a date and time in every locale. */
const LOCAL_TIME_FORMAT = 'YYYY-MM-DD HH:mm:ss';

interface CheckInExportRow extends Omit<
  CheckInRecord,
  'sessionId' | 'staffUserId' | 'reason'
> {
  attendeeName: string;
  orderRef: string;
  ticketTypeName: string;
  sessionName: string;
  timezone: string;
  reason: string | null;
}

const PAGE_QUERY = `
  SELECT check_ins.id, at, action, outcome, reason, source, device_id AS deviceId,
    attendees.name AS attendeeName, order_ref AS orderRef,
    ticket_types.name AS ticketTypeName, sessions.name AS sessionName,
    users.display_name AS staffName, timezone
  FROM check_ins
  JOIN events ON events.id = check_ins.event_id
  JOIN tickets ON tickets.id = check_ins.ticket_id
  JOIN attendees ON attendees.id = tickets.attendee_id
  JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
  JOIN sessions ON sessions.id = check_ins.session_id
  JOIN users ON users.id = check_ins.staff_user_id
  WHERE check_ins.event_id = ? AND (at, check_ins.id) > (?, ?)
  ORDER BY at, check_ins.id
  LIMIT ${EXPORT_PAGE_SIZE}`;

export function createCheckInExport(
  { database }: ServerContext,
  eventId: string,
): CsvExport<CheckInExportRow> {
  const statement = getStatement<CheckInExportRow>(database, PAGE_QUERY);
  return {
    fileName: 'checkins.csv',
    readPageAfter: lastRow =>
      statement.all(eventId, lastRow?.at ?? '', lastRow?.id ?? ''),
    columns: {
      attendee: row => row.attendeeName,
      ticket_type: row => row.ticketTypeName,
      session: row => row.sessionName,
      action: row => row.action,
      outcome: row => row.outcome,
      staff: row => row.staffName,
      device: row => row.deviceId,
      time: row =>
        moment.tz(new Date(row.at), row.timezone).format(LOCAL_TIME_FORMAT),
      time_zone: row => row.timezone,
      source: row => row.source,
      reason: row => row.reason,
      order_ref: row => row.orderRef,
    },
  };
}
