import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import { HOUR_MS, MINUTE_MS } from '../../domain/durations';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type { CheckIn } from '../../domain/schemas/check-in';
import type { Conference } from './events';

const ARRIVAL_PERIOD_MS = 2 * HOUR_MS;
const DUPLICATE_COUNT = 3;
const INVALID_COUNT = 2;

interface Arrival extends Pick<CheckIn, 'ticketId' | 'sessionId' | 'source'> {
  timeMs: number;
  /** Selects the staff member, modulo their count. */
  staffIndex: number;
}

/** Spreads the tickets over ARRIVAL_PERIOD_MS, with a peak in the middle. */
function buildArrivals(
  tickets: TicketRecord[],
  sessionId: string,
  startMs: number,
): Arrival[] {
  return tickets.map((ticket, index) => {
    const periodFraction =
      Math.acos(1 - (2 * (index + 1)) / (tickets.length + 1)) / Math.PI;
    return {
      ticketId: ticket.id,
      sessionId,
      source: index % 12 === 11 ? 'manual' : 'scan',
      timeMs: startMs + periodFraction * ARRIVAL_PERIOD_MS,
      staffIndex: index,
    };
  });
}

function buildRecentArrivals(
  { runningSession }: Conference,
  tickets: TicketRecord[],
): Arrival[] {
  const startMs = Date.now() - ARRIVAL_PERIOD_MS;
  const isAllowed = (ticket: TicketRecord) =>
    runningSession.ticketTypeIds.includes(ticket.ticketTypeId);
  const arrivedTickets = tickets
    .filter(isAllowed)
    .filter((_, index) => index % 5 < 3);
  const disallowedTickets = tickets
    .filter(ticket => !isAllowed(ticket))
    .slice(0, INVALID_COUNT);

  const arrivals = buildArrivals(arrivedTickets, runningSession.id, startMs);
  const duplicates = arrivals.slice(0, DUPLICATE_COUNT).map(arrival => ({
    ...arrival,
    timeMs: arrival.timeMs + 4 * MINUTE_MS,
    staffIndex: arrival.staffIndex + 1,
  }));
  return [
    ...arrivals,
    ...duplicates,
    ...buildArrivals(disallowedTickets, runningSession.id, startMs),
  ];
}

/** Records the arrivals of the first day and of the last 2 hours. Each staff member uses one device. */
export async function createArrivals(
  staffClients: AxiosInstance[],
  conference: Conference,
  tickets: TicketRecord[],
): Promise<void> {
  const { event, pastSession } = conference;
  const firstDayTickets = tickets.filter((_, index) => index % 7 < 2);
  const arrivals = [
    ...buildArrivals(
      firstDayTickets,
      pastSession.id,
      Date.parse(pastSession.startsAt) - HOUR_MS,
    ),
    ...buildRecentArrivals(conference, tickets),
  ];

  for (const [clientIndex, client] of staffClients.entries()) {
    const deviceId = randomUUID();
    const checkIns = arrivals
      .filter(
        ({ staffIndex }) => staffIndex % staffClients.length === clientIndex,
      )
      .map(({ ticketId, sessionId, source, timeMs }): CheckIn => ({
        id: randomUUID(),
        ticketId,
        sessionId,
        action: 'in',
        source,
        deviceId,
        at: new Date(timeMs).toISOString(),
      }));
    await client.post(`/events/${event.id}/checkins`, { checkIns });
  }
}
