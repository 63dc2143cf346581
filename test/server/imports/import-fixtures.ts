import type { CreateEventRequest } from '../../../domain/schemas/event';
import type { ImportResult } from '../../../domain/schemas/import';
import { createOwner } from '../../support/account-fixtures';
import { getSuccessBody } from '../../support/api-client';
import { createEvent } from '../../support/server-fixtures';
import { startTestServer, type TestServer } from '../../support/test-server';

export const HEADER_ROW = 'name,email,phone,ticket_type,order_ref,status';

interface ImportedTicket {
  attendeeId: string;
  name: string;
  email: string | null;
  phone: string | null;
  ticketType: string;
  orderRef: string;
  orderAmountMinor: number;
  status: string;
}

const TICKET_QUERY = `
  SELECT attendees.id AS attendeeId, attendees.name, email, phone,
    ticket_types.name AS ticketType, order_ref AS orderRef,
    order_amount_minor AS orderAmountMinor, status
  FROM attendees
  JOIN tickets ON tickets.attendee_id = attendees.id
  JOIN ticket_types ON ticket_types.id = tickets.ticket_type_id
  WHERE attendees.event_id = ? ORDER BY attendees.rowid`;

async function createEventFixture(
  server: TestServer,
  overrides?: Partial<CreateEventRequest>,
) {
  const owner = await createOwner(server);
  const event = await createEvent(owner, overrides);
  const attendeesPath = `/events/${event.id}/attendees`;

  const postFile = (file: string | Buffer, query = '') =>
    owner.request('POST', `${attendeesPath}/import${query}`, file, {
      headers: { 'content-type': 'text/csv' },
    });
  const importFile = (
    file: string | Buffer,
    query?: string,
  ): Promise<ImportResult> => getSuccessBody(postFile(file, query));
  const listTickets = () =>
    server.database.prepare<string, ImportedTicket>(TICKET_QUERY).all(event.id);

  return {
    server,
    owner,
    event,
    postFile,
    importFile,
    listTickets,
    /** Imports `rows` below HEADER_ROW. */
    importRows: (...rows: string[]) =>
      importFile([HEADER_ROW, ...rows].join('\n')),
    listNames: () => listTickets().map(ticket => ticket.name),
    listStatuses: () => listTickets().map(ticket => ticket.status),
    editTicket(ticketIndex: number, changes: object) {
      const { attendeeId } = listTickets()[ticketIndex];
      return getSuccessBody(
        owner.request('PATCH', `${attendeesPath}/${attendeeId}`, changes),
      );
    },
  };
}

/** Starts a server for each test, and returns a function that creates an empty event on it. */
export function setUpEventFactory() {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(() => server.close());
  return (overrides?: Partial<CreateEventRequest>) =>
    createEventFixture(server, overrides);
}
