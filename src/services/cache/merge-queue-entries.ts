import { resolveCheckIns } from '../../../domain/check-in-state';
import type { User } from '../../../domain/schemas/account';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { CheckInRecord } from '../../../domain/schemas/check-in';
import type { QueueEntry } from '../queue/check-in-queue';

export interface LocalCheckInRecord extends CheckInRecord {
  /** True until the server has stored the record. */
  isPending?: boolean;
}

/** A ticket as this phone shows it: the cached copy plus the queue. */
export interface LocalTicket extends TicketRecord {
  checkIns: LocalCheckInRecord[];
}

/** Merges the ticket's queue entries into its history by record id. Blocked entries have no effect. */
export function mergeQueueEntries(
  ticket: TicketRecord,
  entries: readonly QueueEntry[],
  user: User,
): LocalTicket {
  if (entries.length === 0) {
    return ticket;
  }
  const queuedRecords = entries
    .filter(({ status }) => status !== 'blocked')
    .filter(
      ({ checkIn }) => !ticket.checkIns.some(({ id }) => id === checkIn.id),
    )
    .map(({ checkIn, status, result }): LocalCheckInRecord => ({
      ...checkIn,
      staffUserId: user.id,
      staffName: user.displayName,
      outcome: result?.outcome ?? 'applied',
      reason: result?.reason,
      isPending: status === 'pending',
    }));
  return {
    ...ticket,
    checkIns: resolveCheckIns([...ticket.checkIns, ...queuedRecords]),
  };
}
