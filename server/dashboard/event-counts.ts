import type { Database } from 'better-sqlite3';
import type { EventCounts, EventDetails } from '../../domain/schemas/event';
import { getCounterValue } from '../check-ins/check-in-counters';
import { getStatement } from '../database/statements';

/** Reads stored totals only, so the cost does not depend on the number of tickets. */
export function getEventCounts(
  database: Database,
  event: Pick<EventDetails, 'id' | 'sessions'>,
): EventCounts {
  const activeTicketCounts = new Map(
    getStatement<[string, number]>(
      database,
      'SELECT id, active_ticket_count FROM ticket_types WHERE event_id = ?',
    )
      .raw()
      .all(event.id),
  );
  const getCounts = (scopeId: string, ticketTypeIds: string[]) => ({
    checkedInCount: getCounterValue(database, event.id, 'checkedIn', scopeId),
    expectedCount: ticketTypeIds.reduce(
      (sum, id) => sum + activeTicketCounts.get(id)!,
      0,
    ),
  });
  return {
    ...getCounts(event.id, [...activeTicketCounts.keys()]),
    sessions: event.sessions.map(({ id, ticketTypeIds }) => ({
      id,
      ...getCounts(id, ticketTypeIds),
    })),
  };
}
