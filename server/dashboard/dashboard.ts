import type { Database } from 'better-sqlite3';
import type { Dashboard } from '../../domain/schemas/dashboard';
import { getCounterValue, listCounters } from '../check-ins/check-in-counters';
import { listSessions } from '../events/sessions';
import { getEventCounts } from './event-counts';

function getArrivalStatistics(
  database: Database,
  eventId: string,
  scopeId: string,
) {
  const counters = listCounters(database, eventId, 'arrival', scopeId);
  return {
    attendedCount: counters.reduce((sum, { value }) => sum + value, 0),
    arrivals: counters.map(({ bucketStartMs, value }) => ({
      startsAt: new Date(bucketStartMs).toISOString(),
      arrivalCount: value,
    })),
  };
}

export function getDashboard(database: Database, eventId: string): Dashboard {
  const sessions = listSessions(database, eventId);
  const counts = getEventCounts(database, { id: eventId, sessions });
  return {
    ...counts,
    ...getArrivalStatistics(database, eventId, eventId),
    sessions: counts.sessions.map(sessionCounts => ({
      ...sessionCounts,
      ...getArrivalStatistics(database, eventId, sessionCounts.id),
    })),
    duplicateCount: getCounterValue(database, eventId, 'duplicate'),
    invalidCount: getCounterValue(database, eventId, 'invalid'),
  };
}
