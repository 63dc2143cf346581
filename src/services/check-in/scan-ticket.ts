import { hashTicketCode, parseQrPayload } from '../../../domain/qr-payload';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { OriginalCheckIn } from '../../../domain/schemas/check-in';
import type { Session } from '../../../domain/schemas/event';
import {
  getSkipReason,
  verifyTicket,
  type InvalidTicketReason,
} from '../../../domain/verify-ticket';
import { enqueueCheckIn, type CheckInDependencies } from './check-in-service';

export type ScanMode = 'check_in' | 'check_out' | 'look_up';

export type InvalidScanReason =
  InvalidTicketReason | 'not_a_ticket' | 'wrong_event';

export type ScanResult =
  | { status: 'valid' | 'checked_out'; ticket: TicketRecord; checkInId: string }
  | {
      status: 'duplicate';
      ticket: TicketRecord;
      originalCheckIn: OriginalCheckIn;
    }
  | { status: 'invalid'; ticket?: TicketRecord; reason: InvalidScanReason }
  | { status: 'not_checked_in' | 'found'; ticket: TicketRecord }
  | { status: 'downloading' | 'storage_error'; ticket?: undefined };

function checkInTicket(
  dependencies: CheckInDependencies,
  ticket: TicketRecord,
  session: Session,
): ScanResult {
  const verification = verifyTicket(ticket, session);
  if (verification.status === 'invalid') {
    return { ...verification, ticket };
  }
  if (verification.status === 'duplicate') {
    const originalCheckIn = verification.activeCheckIn;
    return { status: 'duplicate', ticket, originalCheckIn };
  }
  const checkInId = enqueueCheckIn(dependencies, {
    ticket,
    session,
    action: 'in',
    source: 'scan',
  });
  return { status: 'valid', ticket, checkInId };
}

function checkOutTicket(
  dependencies: CheckInDependencies,
  ticket: TicketRecord,
  session: Session,
): ScanResult {
  if (getSkipReason('out', ticket, session)) {
    return { status: 'not_checked_in', ticket };
  }
  const checkInId = enqueueCheckIn(dependencies, {
    ticket,
    session,
    action: 'out',
    source: 'scan',
  });
  return { status: 'checked_out', ticket, checkInId };
}

/**
 * Decides a scan from the cache and the queue, without the network. A `valid`
 * or `checked_out` result is in the queue when this returns; it throws if that
 * write fails.
 */
export function scanTicket(
  dependencies: CheckInDependencies,
  scannedText: string,
  session: Session,
  mode: ScanMode,
): ScanResult {
  const { eventView } = dependencies;
  const payload = parseQrPayload(scannedText);
  if (!payload) {
    return { status: 'invalid', reason: 'not_a_ticket' };
  }
  if (payload.eventId !== session.eventId) {
    return { status: 'invalid', reason: 'wrong_event' };
  }
  const ticket = eventView.getTicket(hashTicketCode(payload.ticketCode));
  if (!ticket) {
    return eventView.getCacheMetadata().isComplete
      ? { status: 'invalid', reason: 'not_found' }
      : { status: 'downloading' };
  }
  switch (mode) {
    case 'check_in':
      return checkInTicket(dependencies, ticket, session);
    case 'check_out':
      return checkOutTicket(dependencies, ticket, session);
    case 'look_up':
      return { status: 'found', ticket };
  }
}
