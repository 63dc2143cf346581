import type { CheckInLogEntry } from '../../domain/check-in-state';
import type { CheckInAction } from '../../domain/schemas/check-in';

export const START_MS = Date.parse('2027-02-10T15:00:00.000Z');

/** Returns a record of the session `main`, made offsetMs after START_MS. */
export function buildLogEntry(
  action: CheckInAction,
  offsetMs: number,
  overrides: Partial<CheckInLogEntry> = {},
): CheckInLogEntry {
  return {
    id: `${action}-${offsetMs}`,
    sessionId: 'main',
    action,
    at: new Date(START_MS + offsetMs).toISOString(),
    outcome: 'applied',
    ...overrides,
  };
}
