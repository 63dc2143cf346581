import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../limits';
import { idSchema, timestampSchema } from './common';

export const checkInSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  sessionId: idSchema,
  action: z.enum(['in', 'out']),
  deviceId: z.string().min(1).max(200),
  at: timestampSchema,
  source: z.enum(['scan', 'manual', 'bulk']),
});

export const checkInBatchSchema = z.object({
  checkIns: z.array(checkInSchema).min(1).max(MAX_BATCH_SIZE),
});

export const bulkActionSchema = checkInSchema
  .pick({ sessionId: true, action: true, deviceId: true, at: true })
  .extend({
    items: z
      .array(checkInSchema.pick({ id: true, ticketId: true }))
      .min(1)
      .max(MAX_BATCH_SIZE),
  });

/** A check-in or check-out as a phone reports it. */
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInAction = CheckIn['action'];
export type CheckInSource = CheckIn['source'];
export type BulkActionRequest = z.infer<typeof bulkActionSchema>;

export type CheckInOutcome = 'applied' | 'duplicate' | 'skipped' | 'invalid';
export type OutcomeReason =
  'not_checked_in' | 'cancelled' | 'not_valid_for_session';
export type RejectionReason = 'not_found' | 'role_forbidden';
export type SkipReason = OutcomeReason | 'already_checked_in' | 'not_found';

/** One entry of a ticket's check-in history. */
export interface CheckInRecord extends Omit<CheckIn, 'ticketId'> {
  staffUserId: string;
  staffName: string;
  outcome: CheckInOutcome;
  reason?: OutcomeReason;
}

export interface StoredCheckInResult {
  id: string;
  outcome: CheckInOutcome;
  reason?: OutcomeReason;
}

export interface RejectedCheckInResult {
  id: string;
  outcome: 'rejected';
  reason: RejectionReason;
}

export type CheckInResult = StoredCheckInResult | RejectedCheckInResult;

export type OriginalCheckIn = Pick<CheckInRecord, 'staffName' | 'at'>;

export interface CheckInBatchResponse {
  results: CheckInResult[];
  /** For each `duplicate` result, by its id: the check-in that it repeats. */
  originalCheckIns: Record<string, OriginalCheckIn>;
  serverTime: string;
}

export interface BulkActionResult {
  succeeded: { id: string; ticketId: string }[];
  skipped: { id: string; ticketId: string; reason: SkipReason }[];
}

export interface BulkActionResponse extends BulkActionResult {
  serverTime: string;
}
