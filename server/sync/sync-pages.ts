import type { Database } from 'better-sqlite3';
import { SYNC_PAGE_SIZE } from '../../domain/limits';
import { hasPermission } from '../../domain/permissions';
import type { SyncPage } from '../../domain/schemas/sync';
import type { MemberAccess } from '../access/event-access';
import {
  listChangedTickets,
  serializeTicket,
  serializeVolunteerTicket,
} from '../attendees/ticket-records';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getStatement } from '../database/statements';
import { getEventDetails } from '../events/event-details';
import {
  formatCursor,
  getLatestCursor,
  parseCursor,
  type SyncCursor,
} from './sync-cursor';

function listDeletedTickets(
  database: Database,
  eventId: string,
  afterRevision: number,
  lastRevision: number,
) {
  if (afterRevision === 0) {
    // The client has no tickets yet.
    return [];
  }
  return getStatement<{ id: string; codeHash: string }>(
    database,
    `SELECT ticket_id AS id, code_hash AS codeHash FROM deleted_tickets
     WHERE event_id = ? AND revision > ? AND revision <= ?`,
  ).all(eventId, afterRevision, lastRevision);
}

/**
 * Reads the revisions that follow afterRevision. A write gives its ticket a
 * revision above every issued cursor, so no change between two pages is missed.
 */
function readPage(
  { database, clock }: ServerContext,
  { eventId, role }: MemberAccess,
  afterRevision: number,
  latestCursor: SyncCursor,
): SyncPage {
  const rows = listChangedTickets(
    database,
    eventId,
    afterRevision,
    SYNC_PAGE_SIZE,
  );
  const { revision } = rows[SYNC_PAGE_SIZE - 1] ?? latestCursor;
  const deletedTickets = listDeletedTickets(
    database,
    eventId,
    afterRevision,
    revision,
  );
  const serializeRow = hasPermission(role, 'viewTicketCodes')
    ? serializeTicket
    : serializeVolunteerTicket;
  return {
    tickets: rows.map(row => serializeRow(database, row)),
    deletedTicketIds: deletedTickets.map(({ id }) => id),
    deletedCodeHashes: deletedTickets.map(({ codeHash }) => codeHash),
    cursor: formatCursor({ ...latestCursor, revision }),
    hasMore: revision < latestCursor.revision,
    serverTime: getTimestamp(clock),
  };
}

export function readSnapshotPage(
  context: ServerContext,
  access: MemberAccess,
  cursorText?: string,
): SyncPage {
  const { database } = context;
  const latestCursor = getLatestCursor(database, access);
  const afterRevision =
    cursorText === undefined
      ? 0
      : parseCursor(cursorText, latestCursor).revision;
  const { totalTicketCount } = getStatement<{ totalTicketCount: number }>(
    database,
    'SELECT total(ticket_count) AS totalTicketCount FROM ticket_types WHERE event_id = ?',
  ).get(access.eventId)!;
  return {
    event: getEventDetails(database, access),
    totalTicketCount,
    ...readPage(context, access, afterRevision, latestCursor),
  };
}

export function readChangesPage(
  context: ServerContext,
  access: MemberAccess,
  cursorText: string,
): SyncPage {
  const { database } = context;
  const latestCursor = getLatestCursor(database, access);
  const cursor = parseCursor(cursorText, latestCursor);
  const hasEventChanged =
    cursor.detailsVersion !== latestCursor.detailsVersion ||
    cursor.assignmentVersion !== latestCursor.assignmentVersion;
  return {
    event: hasEventChanged ? getEventDetails(database, access) : undefined,
    ...readPage(context, access, cursor.revision, latestCursor),
  };
}
