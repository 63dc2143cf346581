import type { Database } from 'better-sqlite3';
import type { Role } from '../../domain/permissions';
import { getStatement } from '../database/statements';
import type { Caller } from './authenticate';

export interface MemberAccess {
  eventId: string;
  role: Role;
  userId: string;
  displayName: string;
  /** Null means every session. */
  sessionIds: string[] | null;
  assignmentVersion: string;
}

export interface SalesAccess {
  eventId: string;
  role: 'sales';
  sessionIds: null;
}

/** What a caller may do in one event. */
export type EventAccess = MemberAccess | SalesAccess;

interface EventAccessRow {
  membershipId: string;
  role: Role;
  allSessions: number;
  assignmentVersion: string;
}

export function listAssignedSessionIds(
  database: Database,
  membershipId: string,
): string[] {
  return getStatement<string>(
    database,
    'SELECT session_id FROM membership_sessions WHERE membership_id = ? ORDER BY rowid',
  )
    .pluck()
    .all(membershipId);
}

export function findEventAccess(
  database: Database,
  caller: Caller,
  eventId: string,
): EventAccess | undefined {
  if (caller.type === 'apiKey') {
    return getStatement<SalesAccess>(
      database,
      `SELECT id AS eventId, 'sales' AS role, NULL AS sessionIds
       FROM events WHERE id = ? AND org_id = ?`,
    ).get(eventId, caller.orgId);
  }
  const row = getStatement<EventAccessRow>(
    database,
    `SELECT membership_id AS membershipId, role, all_sessions AS allSessions,
       assignment_version AS assignmentVersion
     FROM event_access WHERE user_id = ? AND event_id = ?`,
  ).get(caller.userId, eventId);
  return (
    row && {
      eventId,
      role: row.role,
      userId: caller.userId,
      displayName: caller.displayName,
      sessionIds: row.allSessions
        ? null
        : listAssignedSessionIds(database, row.membershipId),
      assignmentVersion: row.assignmentVersion,
    }
  );
}

export function listEventAccess(
  database: Database,
  caller: Caller,
): EventAccess[] {
  const [sql, callerId] =
    caller.type === 'apiKey'
      ? ['SELECT id FROM events WHERE org_id = ?', caller.orgId]
      : ['SELECT event_id FROM event_access WHERE user_id = ?', caller.userId];
  return getStatement<string>(database, sql)
    .pluck()
    .all(callerId)
    .flatMap(eventId => findEventAccess(database, caller, eventId) ?? []);
}

export function canAccessSession(
  { sessionIds }: EventAccess,
  sessionId: string,
): boolean {
  return sessionIds === null || sessionIds.includes(sessionId);
}
