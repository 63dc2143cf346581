import assert from 'node:assert/strict';
import type { TicketRecord } from '../../domain/schemas/attendee';
import type { EventSummary } from '../../domain/schemas/event';
import type { EventView } from '../../src/services/cache/event-view';
import { CheckInQueue } from '../../src/services/queue/check-in-queue';
import type { Organizer, StaffMember } from './organizer';
import type { SimulatedPhone } from './simulated-phone';

/** A delayed response and a slow bulk action each make `at` earlier than the confirmation. */
const MAX_TIME_ERROR_MS = 60_000;
const TICKET_CODE_PATTERN = /\b[0-9A-Za-z]{22}\b/g;

export interface ServerEvent extends EventSummary {
  tickets: TicketRecord[];
}

export async function fetchServerEvents(
  organizer: Organizer,
): Promise<ServerEvent[]> {
  const { events } = await organizer.fetchEventList();
  return Promise.all(
    events.map(async event => ({
      ...event,
      tickets: await organizer.fetchTickets(event.id),
    })),
  );
}

function listServerRecords(events: ServerEvent[]) {
  return events.flatMap(({ tickets }) =>
    tickets.flatMap(({ id, checkIns }) =>
      checkIns.map(record => ({ ...record, ticketId: id })),
    ),
  );
}

function readQueue(phone: SimulatedPhone, { login }: StaffMember) {
  return new CheckInQueue(
    phone.adapters.storage.openDurableStore(`queue-${login.user.id}`),
  );
}

export function listBlockedEntries(phone: SimulatedPhone) {
  return phone.members.flatMap(member =>
    readQueue(phone, member).getEntries('blocked'),
  );
}

/** Serializes the fields that every role receives. */
function serializeTicketState(ticket: TicketRecord | undefined): string {
  return JSON.stringify([ticket?.id, ticket?.status, ticket?.checkIns]);
}

export function assertViewEqualsServer(
  eventView: EventView,
  { assignment }: StaffMember,
  events: ServerEvent[],
): void {
  const { id, role } = eventView.getEvent();
  const { counts, tickets } = events.find(event => event.id === id)!;
  assert.ok(assignment, 'A revoked member has an event open');
  assert.ok(assignment.eventIds.includes(id), 'An unassigned event is open');
  assert.ok(eventView.isIndexReady(), 'The download is incomplete');
  assert.equal(role, assignment.role);
  assert.equal(eventView.getTicketCount(), tickets.length);
  for (const ticket of tickets) {
    assert.equal(
      serializeTicketState(eventView.getTicket(ticket.codeHash)),
      serializeTicketState(ticket),
    );
  }
  const sessions = counts.sessions.filter(
    session => assignment.sessionIds?.includes(session.id) ?? true,
  );
  expect(eventView.getCounts()).toEqual({ ...counts, sessions });
}

/** Only the signed-in member's events are stored, and only a supervisor's with codes. */
export function assertStorageMatchesAccess(
  phone: SimulatedPhone,
  { ticketCodes }: Organizer,
): void {
  const { role, eventIds = [] } = phone.getSignedInMember()?.assignment ?? {};
  for (const [name, values] of Object.entries(
    phone.adapters.storage.getContents(),
  )) {
    const text = Object.values(values).join();
    const isAssigned = eventIds.some(eventId => name.includes(eventId));
    if (!isAssigned) {
      assert.ok(!text.includes('Guest'), `Store ${name} holds attendee data`);
    }
    if (!isAssigned || role !== 'supervisor') {
      assert.ok(
        !text.match(TICKET_CODE_PATTERN)?.some(code => ticketCodes.has(code)),
        `Store ${name} holds a ticket code`,
      );
    }
  }
}

export function assertQueueIsDrained(
  phone: SimulatedPhone,
  member: StaffMember,
): void {
  const queue = readQueue(phone, member);
  const retryableEntries = queue
    .getEntries('blocked')
    .filter(({ blockedReason }) => blockedReason === 'access_revoked')
    .filter(({ eventId }) => member.assignment?.eventIds.includes(eventId));
  expect(queue.getEntries('pending')).toEqual([]);
  expect(queue.getEntries('acknowledged')).toEqual([]);
  expect(retryableEntries).toEqual([]);
}

/** Each confirmed record is on the server once, with its true time, or is listed as blocked. */
export function assertNoRecordIsLost(
  phone: SimulatedPhone,
  events: ServerEvent[],
): void {
  const serverRecords = listServerRecords(events);
  const blockedIds = listBlockedEntries(phone).map(({ checkIn }) => checkIn.id);
  for (const { timeMs, ...record } of phone.confirmedRecords) {
    const matches = serverRecords.filter(({ id }) => id === record.id);
    if (matches.length === 0) {
      assert.ok(blockedIds.includes(record.id), `Record ${record.id} is lost`);
      continue;
    }
    expect(matches).toMatchObject([record]);
    const errorMs = timeMs === null ? 0 : Date.parse(matches[0].at) - timeMs;
    assert.ok(
      Math.abs(errorMs) <= MAX_TIME_ERROR_MS,
      `The time of record ${record.id} is wrong by ${errorMs} ms`,
    );
  }
}

/** A bulk item can be stored without a confirmation, if its response was lost. */
export function assertNoRecordIsUnconfirmed(
  phones: SimulatedPhone[],
  events: ServerEvent[],
): void {
  const expectedIds = new Set(
    phones.flatMap(({ bulkItemIds, confirmedRecords }) => [
      ...bulkItemIds,
      ...confirmedRecords.map(({ id }) => id),
    ]),
  );
  expect(
    listServerRecords(events).filter(({ id }) => !expectedIds.has(id)),
  ).toEqual([]);
}

/** No conflict was reported twice, and each one in the member's events was reported. */
export function assertConflictsAreReportedOnce(
  { confirmedRecords, reportedConflictIds }: SimulatedPhone,
  { assignment, login }: StaffMember,
  events: ServerEvent[],
): void {
  const reportedIds = new Set(reportedConflictIds);
  assert.equal(
    reportedConflictIds.length,
    reportedIds.size,
    'A conflict was reported twice',
  );
  const unreportedConflicts = listServerRecords(
    events.filter(({ id }) => assignment?.eventIds.includes(id)),
  )
    .filter(({ outcome }) => outcome === 'duplicate' || outcome === 'invalid')
    .filter(({ staffUserId }) => staffUserId === login.user.id)
    .filter(({ id }) => confirmedRecords.some(record => record.id === id))
    .filter(({ id }) => !reportedIds.has(id));
  assert.equal(unreportedConflicts.length, 0, 'A conflict was not reported');
}
