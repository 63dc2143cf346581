import {
  findOriginalCheckIn,
  getNextCheckInTime,
} from '../../domain/check-in-state';
import { hasPermission } from '../../domain/permissions';
import type {
  CheckIn,
  CheckInBatchResponse,
  RejectedCheckInResult,
} from '../../domain/schemas/check-in';
import type { Session } from '../../domain/schemas/event';
import { canAccessSession, type MemberAccess } from '../access/event-access';
import { getTimestamp } from '../clock';
import type { ServerContext } from '../context';
import { CheckInLog, type TicketHistory } from './check-in-log';
import { findCheckInTicketId } from './check-in-records';

/** A rejection, or the ticket whose history holds the record `id`. */
type StoreResult =
  RejectedCheckInResult | { id: string; ticket: TicketHistory };

function isCheckInAllowed(access: MemberAccess, checkIn: CheckIn): boolean {
  return (
    canAccessSession(access, checkIn.sessionId) &&
    (checkIn.action !== 'out' || hasPermission(access.role, 'checkOut')) &&
    (checkIn.source !== 'bulk' || hasPermission(access.role, 'runBulkAction'))
  );
}

/** A check-in from before the ticket's cancellation is valid, however late it arrives. */
function findInvalidReason(
  checkIn: CheckIn,
  ticket: TicketHistory,
  session: Session,
) {
  if (checkIn.action === 'out') {
    return undefined;
  }
  if (ticket.cancelledAt !== null && checkIn.at > ticket.cancelledAt) {
    return 'cancelled';
  }
  if (!session.ticketTypeIds.includes(ticket.ticketTypeId)) {
    return 'not_valid_for_session';
  }
  return undefined;
}

function storeCheckIn(
  log: CheckInLog,
  checkIn: CheckIn,
  receivedAtMs: number,
): StoreResult {
  const { id } = checkIn;
  const storedTicketId = findCheckInTicketId(log.context.database, id);
  const ticket = log.findTicket(storedTicketId ?? checkIn.ticketId);
  if (ticket && storedTicketId) {
    return { id, ticket };
  }
  const session = log.findSession(checkIn.sessionId);
  if (!ticket || !session) {
    return { id, outcome: 'rejected', reason: 'not_found' };
  }
  if (!isCheckInAllowed(log.access, checkIn)) {
    return { id, outcome: 'rejected', reason: 'role_forbidden' };
  }

  const at =
    Date.parse(checkIn.at) > receivedAtMs
      ? getNextCheckInTime(ticket.checkIns, session.id, receivedAtMs)
      : checkIn.at;
  const invalidReason = findInvalidReason(checkIn, ticket, session);
  log.appendRecord(ticket, { ...checkIn, at }, invalidReason);
  return { id, ticket };
}

/**
 * Stores the records in request order, in one transaction. Outcomes are read at
 * the end, because a later record of the batch can have an earlier `at`.
 */
export function storeCheckIns(
  context: ServerContext,
  access: MemberAccess,
  checkIns: readonly CheckIn[],
): CheckInBatchResponse {
  const receivedAtMs = context.clock.getTimeMs();
  const storeResults = CheckInLog.runTransaction(context, access, log =>
    checkIns.map(checkIn => storeCheckIn(log, checkIn, receivedAtMs)),
  );

  const originalCheckIns: CheckInBatchResponse['originalCheckIns'] = {};
  const results = storeResults.map(result => {
    if (!('ticket' in result)) {
      return result;
    }
    const records = result.ticket.checkIns;
    const record = records.find(({ id }) => id === result.id)!;
    if (record.outcome === 'duplicate') {
      const { staffName, at } = findOriginalCheckIn(records, record)!;
      originalCheckIns[record.id] = { staffName, at };
    }
    return { id: record.id, outcome: record.outcome, reason: record.reason };
  });
  return { results, originalCheckIns, serverTime: getTimestamp(context.clock) };
}
