import { randomUUID } from 'node:crypto';
import type {
  CreateAttendeeRequest,
  IssuedTicket,
} from '../../domain/schemas/attendee';
import type {
  CheckIn,
  CheckInBatchResponse,
} from '../../domain/schemas/check-in';
import type {
  CreateEventRequest,
  CreateSessionRequest,
  CreateTicketTypeRequest,
  EventDetails,
} from '../../domain/schemas/event';
import type { TestClient, TestUser } from './account-fixtures';
import { getSuccessBody } from './api-client';

const TIME_RANGE = {
  startsAt: '2027-02-10T14:00:00.000Z',
  endsAt: '2027-02-10T23:00:00.000Z',
};

export function buildTicketType(
  overrides: Partial<CreateTicketTypeRequest> = {},
): CreateTicketTypeRequest {
  return {
    id: randomUUID(),
    name: 'General',
    priceMinor: 4900,
    currency: 'USD',
    capacity: null,
    ...overrides,
  };
}

export function buildSession(
  ticketTypes: readonly { id: string }[],
  overrides: Partial<CreateSessionRequest> = {},
): CreateSessionRequest {
  return {
    id: randomUUID(),
    name: 'Main hall',
    ...TIME_RANGE,
    ticketTypeIds: ticketTypes.map(({ id }) => id),
    ...overrides,
  };
}

/**
 * By default the event has the ticket types General and VIP, the session
 * "Main hall" for all types, and the session "VIP lounge" for the last type.
 */
export function buildEvent(
  orgId: string,
  overrides: Partial<CreateEventRequest> = {},
): CreateEventRequest {
  const ticketTypes = overrides.ticketTypes ?? [
    buildTicketType(),
    buildTicketType({ name: 'VIP', priceMinor: 19900 }),
  ];
  return {
    id: randomUUID(),
    orgId,
    name: 'Harbor Summit',
    ...TIME_RANGE,
    venue: 'Pier 36',
    timezone: 'America/New_York',
    status: 'live',
    ticketTypes,
    sessions: [
      buildSession(ticketTypes),
      buildSession(ticketTypes.slice(-1), { name: 'VIP lounge' }),
    ],
    ...overrides,
  };
}

export function createEvent(
  owner: TestUser,
  overrides: Partial<CreateEventRequest> = {},
): Promise<EventDetails> {
  return getSuccessBody(
    owner.request('POST', '/events', buildEvent(owner.orgId, overrides)),
  );
}

/** By default the attendee has the event's first ticket type. */
export function buildAttendee(
  event: EventDetails,
  overrides: Partial<CreateAttendeeRequest> = {},
): CreateAttendeeRequest {
  return {
    id: randomUUID(),
    name: 'Ada Lovelace',
    ticketTypeId: event.ticketTypes[0].id,
    ...overrides,
  };
}

export function createAttendee(
  client: TestClient,
  event: EventDetails,
  overrides: Partial<CreateAttendeeRequest> = {},
): Promise<IssuedTicket> {
  const attendee = buildAttendee(event, overrides);
  return getSuccessBody(
    client.request('POST', `/events/${event.id}/attendees`, attendee),
  );
}

/** Creates the attendees "Guest 1" to "Guest <attendeeCount>". */
export async function createAttendees(
  client: TestClient,
  event: EventDetails,
  attendeeCount: number,
  overrides: Partial<CreateAttendeeRequest> = {},
): Promise<IssuedTicket[]> {
  const tickets: IssuedTicket[] = [];
  while (tickets.length < attendeeCount) {
    const name = `Guest ${tickets.length + 1}`;
    tickets.push(await createAttendee(client, event, { name, ...overrides }));
  }
  return tickets;
}

export function getAttendeePath(event: EventDetails, ticket: IssuedTicket) {
  return `/events/${event.id}/attendees/${ticket.attendee.id}`;
}

/** Returns the server's current copy of `ticket`. */
export function fetchTicket(
  client: TestClient,
  event: EventDetails,
  ticket: IssuedTicket,
): Promise<IssuedTicket> {
  return getSuccessBody(client.request('GET', getAttendeePath(event, ticket)));
}

export function updateAttendee(
  client: TestClient,
  event: EventDetails,
  ticket: IssuedTicket,
  changes: object,
): Promise<IssuedTicket> {
  return getSuccessBody(
    client.request('PATCH', getAttendeePath(event, ticket), changes),
  );
}

/** By default a scanned `in` at the start of the default event. */
export function buildCheckIn(
  ticket: { id: string },
  session: { id: string },
  overrides: Partial<CheckIn> = {},
): CheckIn {
  return {
    id: randomUUID(),
    ticketId: ticket.id,
    sessionId: session.id,
    action: 'in',
    deviceId: 'test-device',
    at: TIME_RANGE.startsAt,
    source: 'scan',
    ...overrides,
  };
}

export function uploadCheckIns(
  client: TestClient,
  event: EventDetails,
  checkIns: CheckIn[],
): Promise<CheckInBatchResponse> {
  return getSuccessBody(
    client.request('POST', `/events/${event.id}/checkins`, { checkIns }),
  );
}
