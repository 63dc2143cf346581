import { randomUUID } from 'node:crypto';
import type { LoginResponse } from '../../domain/schemas/account';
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
import type { InviteRequest, InviteResponse } from '../../domain/schemas/team';
import {
  createApiKey,
  createOwnerAccount,
  type NewOwner,
} from '../../server/accounts/organizations';
import type { ServerContext } from '../../server/context';
import {
  createRequestFunction,
  getSuccessBody,
  type RequestFunction,
} from './api-client';

export const TEST_PASSWORD = 'test-password-1234';

const TIME_RANGE = {
  startsAt: '2027-02-10T14:00:00.000Z',
  endsAt: '2027-02-10T23:00:00.000Z',
};

/** The part of a test server that the fixtures use. */
export interface FixtureServer {
  directUrl: string;
  context: ServerContext;
}

export interface TestClient {
  /** Authenticated, and unaffected by the test server's faults. */
  request: RequestFunction;
}

export interface TestUser extends LoginResponse, TestClient {
  email: string;
  password: string;
  orgId: string;
  membershipId: string;
}

/** Returns a client with `token` as its bearer token, or with no token. */
export function createClient(
  server: FixtureServer,
  token?: string,
): TestClient {
  return { request: createRequestFunction(server.directUrl, token) };
}

async function requestLogin(
  server: FixtureServer,
  path: string,
  body: { password: string } & Record<string, string>,
): Promise<TestUser> {
  const login: LoginResponse = await getSuccessBody(
    createClient(server).request('POST', path, body),
  );
  return {
    ...login,
    ...createClient(server, login.accessToken),
    email: login.user.email,
    password: body.password,
    orgId: login.memberships[0].orgId,
    membershipId: login.memberships[0].id,
  };
}

export function logIn(
  server: FixtureServer,
  { email, password }: { email: string; password: string },
): Promise<TestUser> {
  return requestLogin(server, '/auth/login', { email, password });
}

/** Creates an owner with a new organization, and logs in. */
export async function createOwner(
  server: FixtureServer,
  overrides: Partial<NewOwner> = {},
): Promise<TestUser> {
  const owner = {
    email: `owner-${randomUUID()}@example.com`,
    displayName: 'Olivia Owner',
    organizationName: 'Harbor Events',
    password: TEST_PASSWORD,
    ...overrides,
  };
  await createOwnerAccount(server.context, owner);
  return logIn(server, owner);
}

/** Returns a client that uses a new sales API key of the owner's organization. */
export function createSalesClient(
  server: FixtureServer,
  owner: TestUser,
): TestClient {
  return createClient(server, createApiKey(server.context, owner.orgId));
}

type InviteOptions = Pick<InviteRequest, 'role' | 'eventIds'> &
  Partial<InviteRequest>;

export function createInvite(
  owner: TestUser,
  options: InviteOptions,
): Promise<InviteResponse> {
  return getSuccessBody(
    owner.request('POST', `/organizations/${owner.orgId}/members`, {
      id: randomUUID(),
      inviteEmail: `${options.role}-${randomUUID()}@example.com`,
      ...options,
    }),
  );
}

/** Invites a member and accepts the invite. */
export async function createMember(
  server: FixtureServer,
  owner: TestUser,
  { displayName, ...options }: InviteOptions & { displayName?: string },
): Promise<TestUser> {
  const { inviteCode, membership } = await createInvite(owner, options);
  const defaultName =
    options.role === 'supervisor' ? 'Sam Supervisor' : 'Vera Volunteer';
  const member = await requestLogin(server, '/auth/accept-invite', {
    inviteCode,
    displayName: displayName ?? defaultName,
    password: TEST_PASSWORD,
  });
  return { ...member, orgId: membership.orgId, membershipId: membership.id };
}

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
