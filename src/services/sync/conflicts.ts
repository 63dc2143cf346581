import {
  findOriginalCheckIn,
  isConflictOutcome,
} from '../../../domain/check-in-state';
import type { User } from '../../../domain/schemas/account';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type {
  OriginalCheckIn,
  OutcomeReason,
} from '../../../domain/schemas/check-in';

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

/** Returns the conflicts among the records that `user` made on this device. */
export function findConflicts(
  { codeHash, checkIns, attendee }: TicketRecord,
  eventId: string,
  { deviceId, user }: { deviceId: string; user: User },
): Conflict[] {
  return checkIns
    .filter(
      record =>
        isConflictOutcome(record.outcome) &&
        record.deviceId === deviceId &&
        record.staffUserId === user.id,
    )
    .map(record => ({
      checkInId: record.id,
      eventId,
      codeHash,
      attendeeName: attendee.name,
      originalCheckIn:
        record.outcome === 'duplicate'
          ? findOriginalCheckIn(checkIns, record)
          : undefined,
      reason: record.reason,
    }));
}
