import type { Database } from 'better-sqlite3';
import type {
  CheckInRecord,
  OutcomeReason,
} from '../../domain/schemas/check-in';
import { getStatement } from '../database/statements';

export interface CheckInRow extends Omit<CheckInRecord, 'reason'> {
  ticketId: string;
  reason: OutcomeReason | null;
}

/** Selects a CheckInRow from check_ins joined with users. */
export const CHECK_IN_COLUMNS = `
  check_ins.id, ticket_id AS ticketId, session_id AS sessionId, action, source,
  staff_user_id AS staffUserId, users.display_name AS staffName,
  device_id AS deviceId, at, outcome, reason`;

const TICKET_CHECK_INS_QUERY = `
  SELECT ${CHECK_IN_COLUMNS} FROM check_ins
  JOIN users ON users.id = staff_user_id
  WHERE ticket_id = ? ORDER BY at, check_ins.id`;

export function parseCheckInRow(row: CheckInRow): CheckInRecord {
  return {
    id: row.id,
    sessionId: row.sessionId,
    action: row.action,
    source: row.source,
    staffUserId: row.staffUserId,
    staffName: row.staffName,
    deviceId: row.deviceId,
    at: row.at,
    outcome: row.outcome,
    reason: row.reason ?? undefined,
  };
}

/** Returns the ticket's records, ordered by (at, id). */
export function listTicketCheckIns(
  database: Database,
  ticketId: string,
): CheckInRecord[] {
  return getStatement<CheckInRow>(database, TICKET_CHECK_INS_QUERY)
    .all(ticketId)
    .map(parseCheckInRow);
}

/** Returns the id of the ticket, in any event, that has the record checkInId. */
export function findCheckInTicketId(
  database: Database,
  checkInId: string,
): string | undefined {
  return getStatement<string>(
    database,
    'SELECT ticket_id FROM check_ins WHERE id = ?',
  )
    .pluck()
    .get(checkInId);
}
