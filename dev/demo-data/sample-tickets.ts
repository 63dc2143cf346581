import type { Database } from 'better-sqlite3';
import { formatQrPayload } from '../../domain/qr-payload';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type { CreateSessionRequest } from '../../domain/schemas/event';
import { verifyTicket } from '../../domain/verify-ticket';
import {
  listChangedTickets,
  serializeTicket,
} from '../../server/attendees/ticket-records';
import type { SampleTicket, SampleTickets } from '../preview/preview-routes';
import type { DemoData } from './create-demo-data';

const MAX_TICKET_COUNT = 1000;
const REFUSED_LABELS = [
  'Used ticket',
  'Cancelled ticket',
  'Wrong event',
  'Wrong session',
  'Not a ticket',
];

function getSampleLabel(
  ticket: TicketRecord,
  session: CreateSessionRequest,
): string {
  const verification = verifyTicket(ticket, session);
  if (verification.status === 'invalid') {
    return verification.reason === 'cancelled'
      ? 'Cancelled ticket'
      : 'Wrong session';
  }
  return verification.status === 'duplicate' ? 'Used ticket' : 'Valid ticket';
}

function listSamples(
  database: Database,
  eventId: string,
  getLabel: (ticket: TicketRecord) => string,
): SampleTicket[] {
  return listChangedTickets(database, eventId, 0, MAX_TICKET_COUNT).map(
    row => ({
      label: getLabel(serializeTicket(database, row)),
      caption: row.name,
      qrPayload: formatQrPayload({ eventId, ticketCode: row.code }),
    }),
  );
}

/** Reads the current state, so a reloaded preview never offers a used ticket as valid. */
export function getSampleTickets(
  database: Database,
  { conference, upcomingEventId }: DemoData,
): SampleTickets {
  const { event, runningSession } = conference;
  const samples = [
    ...listSamples(database, event.id, ticket =>
      getSampleLabel(ticket, runningSession),
    ),
    ...listSamples(database, upcomingEventId, () => 'Wrong event'),
    {
      label: 'Not a ticket',
      caption: 'A lunch menu',
      qrPayload: 'https://example.com/menu',
    },
  ];
  return {
    sessionName: runningSession.name,
    validTickets: samples.filter(({ label }) => label === 'Valid ticket'),
    refusedTickets: REFUSED_LABELS.flatMap(
      label => samples.find(sample => sample.label === label) ?? [],
    ),
  };
}
