import type { CheckInOutcome, CheckInRecord } from './schemas/check-in';

/** The fields of a check-in record that determine a ticket's state. */
export type CheckInLogEntry = Pick<
  CheckInRecord,
  'id' | 'sessionId' | 'action' | 'at' | 'outcome' | 'reason'
>;

function compareByTimeAndId(a: CheckInLogEntry, b: CheckInLogEntry): number {
  if (a.at !== b.at) {
    return a.at < b.at ? -1 : 1;
  }
  return a.id < b.id ? -1 : 1;
}

/**
 * Sorts one ticket's records by (at, id) and derives the outcome of each, so
 * the result does not depend on upload order. An `invalid` record keeps its
 * outcome and has no effect.
 */
export function resolveCheckIns<Entry extends CheckInLogEntry>(
  records: readonly Entry[],
): Entry[] {
  const checkedInSessionIds = new Set<string>();

  return [...records].sort(compareByTimeAndId).map((record): Entry => {
    if (record.outcome === 'invalid') {
      return record;
    }
    const wasCheckedIn = checkedInSessionIds.has(record.sessionId);
    if (record.action === 'in') {
      checkedInSessionIds.add(record.sessionId);
      const outcome = wasCheckedIn ? 'duplicate' : 'applied';
      return { ...record, outcome, reason: undefined };
    }
    checkedInSessionIds.delete(record.sessionId);
    return wasCheckedIn
      ? { ...record, outcome: 'applied', reason: undefined }
      : { ...record, outcome: 'skipped', reason: 'not_checked_in' };
  });
}

export function isConflictOutcome(
  outcome: CheckInOutcome,
): outcome is 'duplicate' | 'invalid' {
  return outcome === 'duplicate' || outcome === 'invalid';
}

/** Returns the applied `in` record of each session in which the ticket is checked in. */
export function getActiveCheckIns<Entry extends CheckInLogEntry>(
  resolvedRecords: readonly Entry[],
): Entry[] {
  let activeCheckIns: Entry[] = [];
  for (const record of resolvedRecords) {
    if (record.outcome !== 'applied') {
      continue;
    }
    if (record.action === 'in') {
      activeCheckIns.push(record);
    } else {
      activeCheckIns = activeCheckIns.filter(
        ({ sessionId }) => sessionId !== record.sessionId,
      );
    }
  }
  return activeCheckIns;
}

/** Returns the applied `in` record if the ticket is checked in for sessionId. */
export function findActiveCheckIn<Entry extends CheckInLogEntry>(
  resolvedRecords: readonly Entry[],
  sessionId: string,
): Entry | undefined {
  return getActiveCheckIns(resolvedRecords).find(
    record => record.sessionId === sessionId,
  );
}

/** Returns the applied `in` record that `duplicate`, one of resolvedRecords, repeats. */
export function findOriginalCheckIn<Entry extends CheckInLogEntry>(
  resolvedRecords: readonly Entry[],
  duplicate: Entry,
): Entry | undefined {
  const index = resolvedRecords.findIndex(({ id }) => id === duplicate.id);
  return findActiveCheckIn(
    resolvedRecords.slice(0, index),
    duplicate.sessionId,
  );
}

/** Returns the later of nowMs and 1 ms after the newest record of sessionId. */
export function getNextCheckInTime(
  records: readonly CheckInLogEntry[],
  sessionId: string,
  nowMs: number,
): string {
  const timeMs = records
    .filter(record => record.sessionId === sessionId)
    .reduce((maxMs, { at }) => Math.max(maxMs, Date.parse(at) + 1), nowMs);
  return new Date(timeMs).toISOString();
}
