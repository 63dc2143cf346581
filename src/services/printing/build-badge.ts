import { findTicketType } from '../../../domain/event-lookup';
import { formatQrPayload } from '../../../domain/qr-payload';
import type { TicketRecord } from '../../../domain/schemas/attendee';
import type { EventDetails } from '../../../domain/schemas/event';
import type { Badge } from '../../platform/badge-printer';

/** Returns null if `ticket` has no code, as on a volunteer's phone. */
export function buildBadge(
  event: EventDetails,
  ticket: TicketRecord,
): Badge | null {
  if (!ticket.code) {
    return null;
  }
  return {
    attendeeName: ticket.attendee.name,
    ticketTypeName: findTicketType(event, ticket)?.name ?? '',
    eventName: event.name,
    qrPayload: formatQrPayload({ eventId: event.id, ticketCode: ticket.code }),
  };
}
