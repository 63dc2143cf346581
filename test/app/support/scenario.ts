import type { Role } from '../../../domain/permissions';
import type {
  CreateAttendeeRequest,
  IssuedTicket,
} from '../../../domain/schemas/attendee';
import type { CheckIn } from '../../../domain/schemas/check-in';
import type { CreateEventRequest } from '../../../domain/schemas/event';
import type { AssignmentRequest } from '../../../domain/schemas/team';
import { createMember, createOwner } from '../../support/account-fixtures';
import { FakeClock } from '../../support/fake-clock';
import * as fixtures from '../../support/server-fixtures';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createFakeAdapters } from './fake-adapters';

const openServers: TestServer[] = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

/** Creates a server with one owner and no event, and a phone. It is 10:00 in New York. */
export async function createEmptyScenario() {
  const clock = new FakeClock();
  const server = await startTestServer({ clock });
  openServers.push(server);
  const owner = await createOwner(server);
  return {
    clock,
    server,
    owner,
    user: owner,
    adapters: createFakeAdapters(clock, server.url),
  };
}

/** Adds the event "Harbor Summit" and Ada Lovelace's General ticket. `user` has `role`. */
export async function createScenario(
  role: Role = 'owner',
  eventOverrides: Partial<CreateEventRequest> = {},
) {
  const emptyScenario = await createEmptyScenario();
  const { clock, server, owner } = emptyScenario;
  const event = await fixtures.createEvent(owner, eventOverrides);
  const ticket = await fixtures.createAttendee(owner, event, {
    email: 'ada@example.com',
    phone: '+1 202 555 0143',
    orderRef: 'A-1001',
  });
  const user =
    role === 'owner'
      ? owner
      : await createMember(server, owner, {
          role,
          eventIds: [event.id],
        });
  const membershipPath = `/organizations/${owner.orgId}/members/${user.membershipId}`;

  return {
    ...emptyScenario,
    event,
    ticket,
    user,

    revokeUser: () => owner.request('DELETE', membershipPath),

    reassignUser: (assignment: AssignmentRequest) =>
      owner.request('PATCH', membershipPath, assignment),

    createTicket: (fields: Partial<CreateAttendeeRequest>) =>
      fixtures.createAttendee(owner, event, fields),

    /** Creates "Guest 1" to "Guest <guestCount>". */
    createGuests: (guestCount: number) =>
      fixtures.createAttendees(owner, event, guestCount),

    updateTicket: (changes: object) =>
      fixtures.updateAttendee(owner, event, ticket, changes),

    fetchTicket: (requestedTicket = ticket) =>
      fixtures.fetchTicket(owner, event, requestedTicket),

    /** Checks the ticket in for the first session, as Olivia Owner on another phone. */
    checkInElsewhere: (
      usedTicket: IssuedTicket = ticket,
      fields: Partial<CheckIn> = {},
    ) =>
      fixtures.uploadCheckIns(owner, event, [
        fixtures.buildCheckIn(usedTicket, event.sessions[0], {
          at: new Date(clock.getTimeMs() - 60_000).toISOString(),
          ...fields,
        }),
      ]),
  };
}

/** Returns everything in the phone's storage as one string. */
export function getStoredText({ adapters }: EmptyScenario) {
  return JSON.stringify(adapters.storage.getContents());
}

export type EmptyScenario = Awaited<ReturnType<typeof createEmptyScenario>>;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
