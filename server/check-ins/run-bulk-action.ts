import { getNextCheckInTime } from '../../domain/check-in-state';
import type {
  BulkActionRequest,
  BulkActionResponse,
  BulkActionResult,
  CheckIn,
  SkipReason,
} from '../../domain/schemas/check-in';
import type { Session } from '../../domain/schemas/event';
import { getSkipReason } from '../../domain/verify-ticket';
import type { MemberAccess } from '../access/event-access';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { getSession } from '../events/sessions';
import { CheckInLog } from './check-in-log';
import { findCheckInTicketId } from './check-in-records';

/** Returns why checkIn is skipped, or null if it is stored now or was stored before. */
function applyBulkItem(
  log: CheckInLog,
  session: Session,
  checkIn: Omit<CheckIn, 'at'>,
  timeMs: number,
): SkipReason | null {
  const ticket = log.findTicket(checkIn.ticketId);
  if (!ticket) {
    return 'not_found';
  }
  const storedTicketId = findCheckInTicketId(log.context.database, checkIn.id);
  if (storedTicketId) {
    return storedTicketId === checkIn.ticketId ? null : 'not_found';
  }
  const skipReason = getSkipReason(checkIn.action, ticket, session);
  if (!skipReason) {
    // The decision used the current state, so the record must sort last to take effect.
    const at = getNextCheckInTime(ticket.checkIns, session.id, timeMs);
    log.appendRecord(ticket, { ...checkIn, at });
  }
  return skipReason;
}

export function runBulkAction(
  context: ServerContext,
  access: MemberAccess,
  { items, at, ...sharedFields }: BulkActionRequest,
): BulkActionResponse {
  const { database, clock } = context;
  const session = getSession(database, access.eventId, sharedFields.sessionId);
  const timeMs = Math.min(Date.parse(at), clock.getTimeMs());
  const result: BulkActionResult = { succeeded: [], skipped: [] };

  CheckInLog.runTransaction(context, access, log => {
    for (const item of items) {
      const checkIn = { ...sharedFields, ...item, source: 'bulk' } as const;
      const reason = applyBulkItem(log, session, checkIn, timeMs);
      if (reason) {
        result.skipped.push({ ...item, reason });
      } else {
        result.succeeded.push(item);
      }
    }
  });
  return { ...result, serverTime: getTimestamp(clock) };
}
