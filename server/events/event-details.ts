import type { Database } from 'better-sqlite3';
import { hasPermission } from '../../domain/permissions';
import type {
  Event,
  EventDetails,
  EventListResponse,
  TicketType,
} from '../../domain/schemas/event';
import type { Caller } from '../access/authenticate';
import {
  canAccessSession,
  listEventAccess,
  type EventAccess,
} from '../access/event-access';
import { getEventCounts } from '../dashboard/event-counts';
import { getStatement } from '../database/statements';
import { listActiveMemberships } from '../team/memberships';
import { listSessions } from './sessions';
import { listTicketTypes } from './ticket-types';

export function findEvent(
  database: Database,
  eventId: string,
): Event | undefined {
  return getStatement<Event>(
    database,
    `SELECT id, org_id AS orgId, name, starts_at AS startsAt, ends_at AS endsAt,
       venue, timezone, status
     FROM events WHERE id = ?`,
  ).get(eventId);
}

function omitPrice(ticketType: TicketType): TicketType {
  const { id, eventId, name, currency, capacity } = ticketType;
  return { id, eventId, name, currency, capacity };
}

/** Returns the event with the sessions and prices that `access` allows. */
export function getEventDetails(
  database: Database,
  access: EventAccess,
): EventDetails {
  const { eventId, role } = access;
  const ticketTypes = listTicketTypes(database, eventId);
  return {
    ...findEvent(database, eventId)!,
    // A sales API key acts for the owner who created it.
    role: role === 'sales' ? 'owner' : role,
    sessions: listSessions(database, eventId).filter(({ id }) =>
      canAccessSession(access, id),
    ),
    ticketTypes: hasPermission(role, 'viewAmounts')
      ? ticketTypes
      : ticketTypes.map(omitPrice),
  };
}

/** Returns the caller's events in start order, and the caller's memberships. */
export function listEvents(
  database: Database,
  caller: Caller,
): EventListResponse {
  const events = listEventAccess(database, caller)
    .map(access => getEventDetails(database, access))
    .map(event => ({ ...event, counts: getEventCounts(database, event) }))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  const memberships =
    caller.type === 'user'
      ? listActiveMemberships(database, caller.userId)
      : [];
  return { events, memberships };
}
