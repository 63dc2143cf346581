import { findOriginalCheckIn } from '../../../domain/check-in-state';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type {
  CheckInOutcome,
  OriginalCheckIn,
  OutcomeReason,
} from '../../../domain/schemas/check-in';
import type { EventCache } from '../cache/event-cache';
import type { CheckInQueue } from '../queue/check-in-queue';

/** A check-in from this device that the server marked `duplicate` or `invalid`. */
export interface Conflict {
  checkInId: string;
  eventId: string;
  codeHash: string;
  /** Absent if the event's cache has been deleted. */
  attendeeName?: string;
  /** Set for a duplicate. */
  originalCheckIn?: OriginalCheckIn;
  /** Set for an invalid check-in. */
  reason?: OutcomeReason;
}

export function isConflictOutcome(outcome: CheckInOutcome | undefined) {
  return outcome === 'duplicate' || outcome === 'invalid';
}

/**
 * Returns the conflicts that a downloaded ticket reveals: this device's records
 * that the cache or the queue still holds without a conflict. Call it before
 * the ticket is stored.
 */
export function findNewConflicts(
  ticket: TicketRecord,
  cache: EventCache,
  { deviceId, queue }: { deviceId: string; queue: CheckInQueue },
): Conflict[] {
  const { codeHash, checkIns, attendee } = ticket;

  function isKnownWithoutConflict(checkInId: string): boolean {
    const cachedRecord = cache
      .getTicket(codeHash)
      ?.checkIns.find(({ id }) => id === checkInId);
    const entry = queue.findEntry(codeHash, checkInId);
    return (
      Boolean(cachedRecord ?? entry) &&
      !isConflictOutcome(cachedRecord?.outcome) &&
      !isConflictOutcome(entry?.result?.outcome)
    );
  }

  return checkIns
    .filter(
      record =>
        record.deviceId === deviceId &&
        isConflictOutcome(record.outcome) &&
        isKnownWithoutConflict(record.id),
    )
    .map(record => ({
      checkInId: record.id,
      eventId: cache.eventId,
      codeHash,
      attendeeName: attendee.name,
      originalCheckIn:
        record.outcome === 'duplicate'
          ? findOriginalCheckIn(checkIns, record)
          : undefined,
      reason: record.reason,
    }));
}
