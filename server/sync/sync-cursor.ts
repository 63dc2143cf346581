import type { Database } from 'better-sqlite3';
import type { MemberAccess } from '../access/event-access';
import { getStatement } from '../database/statements';
import { ApiError } from '../http/api-error';

const CURSOR_PATTERN = /^(\w+)\.(\w+)\.(\w+)\.(\d+)\.(\d+)$/;

/** The state that a client has received. The migrations describe each field. */
export interface SyncCursor {
  syncEpoch: string;
  role: string;
  assignmentVersion: string;
  detailsVersion: number;
  revision: number;
}

/** Returns the cursor of a client that has received everything. */
export function getLatestCursor(
  database: Database,
  { eventId, role, assignmentVersion }: MemberAccess,
): SyncCursor {
  const versions = getStatement<Omit<SyncCursor, 'role' | 'assignmentVersion'>>(
    database,
    `SELECT sync_epoch AS syncEpoch, details_version AS detailsVersion, revision
     FROM events WHERE id = ?`,
  ).get(eventId)!;
  return { ...versions, role, assignmentVersion };
}

export function formatCursor(cursor: SyncCursor): string {
  return [
    cursor.syncEpoch,
    cursor.role,
    cursor.assignmentVersion,
    cursor.detailsVersion,
    cursor.revision,
  ].join('.');
}

/** Throws `cursor_expired` unless a client can continue from cursorText to latestCursor. */
export function parseCursor(
  cursorText: string,
  latestCursor: SyncCursor,
): SyncCursor {
  const match = CURSOR_PATTERN.exec(cursorText);
  if (!match) {
    throw new ApiError('cursor_expired', 'The cursor is malformed');
  }
  const [, syncEpoch, role, assignmentVersion, ...numbers] = match;
  const [detailsVersion, revision] = numbers.map(Number);
  if (
    syncEpoch !== latestCursor.syncEpoch ||
    role !== latestCursor.role ||
    detailsVersion > latestCursor.detailsVersion ||
    revision > latestCursor.revision
  ) {
    throw new ApiError(
      'cursor_expired',
      `Cursor ${cursorText} was issued for another event, role or database state`,
    );
  }
  return { syncEpoch, role, assignmentVersion, detailsVersion, revision };
}
