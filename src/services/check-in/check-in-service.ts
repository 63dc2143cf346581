import { getNextCheckInTime } from '../../../domain/check-in-state';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type {
  CheckInAction,
  CheckInSource,
  SkipReason,
} from '../../../domain/schemas/check-in';
import type { Session } from '../../../domain/schemas/event';
import { getSkipReason } from '../../../domain/verify-ticket';
import type { EventView } from '../cache/event-view';
import type { CheckInQueue } from '../queue/check-in-queue';
import type { ServerClock } from '../sync/server-clock';

export interface CheckInDependencies {
  deviceId: string;
  eventView: EventView;
  generateUuid(): string;
  queue: CheckInQueue;
  serverClock: ServerClock;
}

export interface CheckInCommand {
  ticket: TicketRecord;
  session: Session;
  action: CheckInAction;
  source: CheckInSource;
}

/** Writes a pending record to the queue and returns its id. Throws if the write fails. */
export function enqueueCheckIn(
  dependencies: CheckInDependencies,
  { ticket, session, action, source }: CheckInCommand,
  id = dependencies.generateUuid(),
): string {
  const { deviceId, queue, serverClock } = dependencies;
  const sessionId = session.id;
  const at = getNextCheckInTime(
    ticket.checkIns,
    sessionId,
    serverClock.getTimeMs(),
  );
  queue.saveEntry({
    eventId: session.eventId,
    codeHash: ticket.codeHash,
    checkIn: {
      id,
      ticketId: ticket.id,
      sessionId,
      action,
      deviceId,
      at,
      source,
    },
    status: 'pending',
  });
  return id;
}

/**
 * Queues a manual check-in or check-out, or returns why it does not apply. It
 * reads the ticket again, so a repeated tap sees the record of the first one.
 */
export function recordManualAction(
  dependencies: CheckInDependencies,
  { ticket, session, action }: Omit<CheckInCommand, 'source'>,
): SkipReason | null {
  const { eventView } = dependencies;
  // A walk-in's ticket can be checked in before the cache has received it.
  const currentTicket =
    eventView.getTicket(ticket.codeHash) ?? eventView.mergeQueue(ticket);
  const skipReason = getSkipReason(action, currentTicket, session);
  if (!skipReason) {
    enqueueCheckIn(dependencies, {
      ticket: currentTicket,
      session,
      action,
      source: 'manual',
    });
  }
  return skipReason;
}
