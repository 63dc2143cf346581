import type { EventDetails, Session, TicketType } from './schemas/event';

export function findTicketType(
  event: EventDetails,
  { ticketTypeId }: { ticketTypeId: string },
): TicketType | undefined {
  return event.ticketTypes.find(({ id }) => id === ticketTypeId);
}

export function isSessionRunning(session: Session, nowMs: number): boolean {
  return (
    Date.parse(session.startsAt) <= nowMs && nowMs < Date.parse(session.endsAt)
  );
}

/** If activeSession is not running, returns the running session that started last. */
export function findSuggestedSession(
  event: EventDetails,
  activeSession: Session,
  nowMs: number,
): Session | undefined {
  if (isSessionRunning(activeSession, nowMs)) {
    return undefined;
  }
  return event.sessions
    .filter(session => isSessionRunning(session, nowMs))
    .pop();
}
