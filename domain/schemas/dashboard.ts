import { MINUTE_MS } from '../durations';
import type { CheckInRecord } from './check-in';
import type { AttendanceCounts } from './event';

export const ARRIVAL_BUCKET_MS = 15 * MINUTE_MS;

export interface ArrivalBucket {
  startsAt: string;
  arrivalCount: number;
}

export interface AttendanceStatistics extends AttendanceCounts {
  /** Tickets with any applied `in`. */
  attendedCount: number;
  /** Non-empty buckets in time order, counting each ticket's first applied `in`. */
  arrivals: ArrivalBucket[];
}

export interface Dashboard extends AttendanceStatistics {
  sessions: (AttendanceStatistics & { id: string })[];
  duplicateCount: number;
  invalidCount: number;
}

/** A check-in record whose outcome is `duplicate` or `invalid`. */
export interface ConflictRecord extends CheckInRecord {
  ticketId: string;
  codeHash: string;
  attendeeName: string;
}

export interface ConflictPage {
  /** Newest first. */
  conflicts: ConflictRecord[];
  nextCursor: string | null;
}
