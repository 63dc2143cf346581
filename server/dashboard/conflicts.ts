import type { Database } from 'better-sqlite3';
import type { ConflictPage } from '../../domain/schemas/dashboard';
import {
  CHECK_IN_COLUMNS,
  parseCheckInRow,
  type CheckInRow,
} from '../check-ins/check-in-records';
import { getStatement } from '../database/statements';
import { ApiError } from '../http/api-error';

export const CONFLICT_PAGE_SIZE = 100;

type ConflictRow = CheckInRow & { codeHash: string; attendeeName: string };
type SortKey = Pick<CheckInRow, 'at' | 'id'>;

const MAX_SORT_KEY: SortKey = { at: '9999-12-31T23:59:59.999Z', id: '' };

/** A cursor is the id of the previous page's last record. */
function getCursorSortKey(
  database: Database,
  eventId: string,
  cursor: string,
): SortKey {
  const sortKey = getStatement<SortKey>(
    database,
    'SELECT at, id FROM check_ins WHERE id = ? AND event_id = ?',
  ).get(cursor, eventId);
  if (!sortKey) {
    throw new ApiError('cursor_expired', `Unknown cursor ${cursor}`);
  }
  return sortKey;
}

export function readConflictPage(
  database: Database,
  eventId: string,
  cursor?: string,
): ConflictPage {
  const { at, id } = cursor
    ? getCursorSortKey(database, eventId, cursor)
    : MAX_SORT_KEY;
  const rows = getStatement<ConflictRow>(
    database,
    `SELECT ${CHECK_IN_COLUMNS}, code_hash AS codeHash, attendees.name AS attendeeName
     FROM check_ins INDEXED BY conflicts_by_event
     JOIN users ON users.id = staff_user_id
     JOIN tickets ON tickets.id = ticket_id
     JOIN attendees ON attendees.id = attendee_id
     WHERE check_ins.event_id = ? AND outcome IN ('duplicate', 'invalid')
       AND (at, check_ins.id) < (?, ?)
     ORDER BY at DESC, check_ins.id DESC LIMIT ?`,
  ).all(eventId, at, id, CONFLICT_PAGE_SIZE + 1);

  const conflicts = rows.slice(0, CONFLICT_PAGE_SIZE).map(row => ({
    ...parseCheckInRow(row),
    ticketId: row.ticketId,
    codeHash: row.codeHash,
    attendeeName: row.attendeeName,
  }));
  const hasMore = rows.length > CONFLICT_PAGE_SIZE;
  return { conflicts, nextCursor: hasMore ? conflicts.at(-1)!.id : null };
}
