import type { Session } from '../../../domain/schemas/event';
import type { TicketSummary } from '../cache/ticket-index';

export const ATTENDANCE_FILTERS = ['all', 'checked_in', 'not_yet'] as const;

export type AttendanceFilter = (typeof ATTENDANCE_FILTERS)[number];

/** Keeps the tickets that `session` counts: those checked in, those still expected, or both. */
export function filterByAttendance(
  tickets: TicketSummary[],
  session: Session,
  filter: AttendanceFilter,
): TicketSummary[] {
  return tickets.filter(({ checkedInSessionIds, isActive, ticketTypeId }) =>
    checkedInSessionIds.includes(session.id)
      ? filter !== 'not_yet'
      : filter !== 'checked_in' &&
        isActive &&
        session.ticketTypeIds.includes(ticketTypeId),
  );
}
