import type { Database } from 'better-sqlite3';
import type { Membership } from '../../domain/schemas/team';
import { listAssignedSessionIds } from '../access/event-access';
import { getStatement } from '../database/statements';

interface MembershipRow extends Omit<
  Membership,
  'allEvents' | 'eventIds' | 'sessionIds'
> {
  allEvents: number;
  allSessions: number;
}

function listAssignedEventIds(database: Database, membershipId: string) {
  return getStatement<string>(
    database,
    'SELECT event_id FROM membership_events WHERE membership_id = ? ORDER BY rowid',
  )
    .pluck()
    .all(membershipId);
}

function queryMemberships(
  database: Database,
  sqlCondition: string,
  parameter: string,
): Membership[] {
  return getStatement<MembershipRow>(
    database,
    `SELECT memberships.id, org_id AS orgId, organizations.name AS organizationName,
       user_id AS userId, display_name AS displayName, invite_email AS inviteEmail,
       invite_expires_at AS inviteExpiresAt, role, status,
       all_events AS allEvents, all_sessions AS allSessions
     FROM memberships
     JOIN organizations ON organizations.id = org_id
     LEFT JOIN users ON users.id = user_id
     WHERE ${sqlCondition} ORDER BY memberships.rowid`,
  )
    .all(parameter)
    .map(({ allEvents, allSessions, ...fields }) => ({
      ...fields,
      allEvents: allEvents === 1,
      eventIds: listAssignedEventIds(database, fields.id),
      sessionIds: allSessions
        ? null
        : listAssignedSessionIds(database, fields.id),
    }));
}

export function listActiveMemberships(database: Database, userId: string) {
  return queryMemberships(
    database,
    "user_id = ? AND status = 'active'",
    userId,
  );
}

export function listOrganizationMembers(database: Database, orgId: string) {
  return queryMemberships(database, 'org_id = ?', orgId);
}

export function findMembership(database: Database, membershipId: string) {
  return queryMemberships(database, 'memberships.id = ?', membershipId).at(0);
}
