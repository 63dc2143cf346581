import type { Database } from 'better-sqlite3';
import type { AssignmentRequest, Membership } from '../../domain/schemas/team';
import type { ServerContext } from '../context';
import { getStatement, runInTransaction } from '../database/statements';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../http/api-error';
import { findMembership } from './memberships';

function replaceAssignedEvents(
  database: Database,
  membershipId: string,
  eventIds: string[],
): void {
  getStatement(
    database,
    'DELETE FROM membership_events WHERE membership_id = ?',
  ).run(membershipId);
  for (const eventId of new Set(eventIds)) {
    const { changes: insertedRowCount } = getStatement(
      database,
      `INSERT INTO membership_events (membership_id, event_id)
       SELECT memberships.id, events.id FROM memberships JOIN events USING (org_id)
       WHERE memberships.id = ? AND events.id = ?`,
    ).run(membershipId, eventId);
    if (insertedRowCount === 0) {
      throw createFieldError(
        'eventIds',
        `${eventId} is not an event of this organization`,
      );
    }
  }
}

function replaceAssignedSessions(
  database: Database,
  membershipId: string,
  sessionIds: string[],
): void {
  getStatement(
    database,
    'DELETE FROM membership_sessions WHERE membership_id = ?',
  ).run(membershipId);
  for (const sessionId of new Set(sessionIds)) {
    const { changes: insertedRowCount } = getStatement(
      database,
      `INSERT INTO membership_sessions (membership_id, session_id)
       SELECT membership_id, sessions.id FROM membership_events JOIN sessions USING (event_id)
       WHERE membership_id = ? AND sessions.id = ?`,
    ).run(membershipId, sessionId);
    if (insertedRowCount === 0) {
      throw createFieldError(
        'sessionIds',
        `${sessionId} is not a session of an event in eventIds`,
      );
    }
  }
}

/** Replaces the whole assignment. Call it inside a transaction. */
export function saveAssignment(
  database: Database,
  membershipId: string,
  { role, eventIds, sessionIds }: AssignmentRequest,
): Membership {
  // The schema accepts an empty eventIds only together with allEvents: true.
  const hasAllEvents = eventIds.length === 0;
  const limitedSessionIds = role === 'volunteer' ? sessionIds : null;
  getStatement(
    database,
    `UPDATE memberships SET role = ?, all_events = ?, all_sessions = ?,
       assignment_version = hex(randomblob(8))
     WHERE id = ?`,
  ).run(role, Number(hasAllEvents), Number(!limitedSessionIds), membershipId);
  replaceAssignedEvents(database, membershipId, eventIds);
  replaceAssignedSessions(database, membershipId, limitedSessionIds ?? []);
  return findMembership(database, membershipId)!;
}

/** Runs `write` on a staff membership in a transaction, and notifies the member's long polls. */
function changeMembership<Result>(
  { database, changeNotifier }: ServerContext,
  orgId: string,
  membershipId: string,
  write: () => Result,
): Result {
  const membership = findMembership(database, membershipId);
  if (membership?.orgId !== orgId) {
    throw createNotFoundError('membershipId', membershipId);
  }
  if (membership.role === 'owner') {
    throw new ApiError(
      'role_forbidden',
      `membershipId ${membershipId} is the owner's and cannot be changed`,
    );
  }
  const result = runInTransaction(database, write);
  if (membership.userId) {
    changeNotifier.notifyAccessChange(membership.userId);
  }
  return result;
}

/** Keeps the status, so a revoked member stays revoked. */
export function updateAssignment(
  context: ServerContext,
  orgId: string,
  membershipId: string,
  assignment: AssignmentRequest,
): Membership {
  return changeMembership(context, orgId, membershipId, () =>
    saveAssignment(context.database, membershipId, assignment),
  );
}

export function revokeMembership(
  context: ServerContext,
  orgId: string,
  membershipId: string,
): void {
  changeMembership(context, orgId, membershipId, () =>
    getStatement(
      context.database,
      `UPDATE memberships
       SET status = 'revoked', invite_code_hash = NULL, invite_expires_at = NULL
       WHERE id = ?`,
    ).run(membershipId),
  );
}
