import type { IssuedTicket } from '../../domain/schemas/attendee';
import type { EventDetails } from '../../domain/schemas/event';
import type { AssignmentRequest } from '../../domain/schemas/team';
import { getTimestamp } from '../../server/clock';
import {
  createMember,
  createOwner,
  type TestUser,
} from '../support/account-fixtures';
import { getSuccessBody } from '../support/api-client';
import { FakeClock } from '../support/fake-clock';
import {
  buildCheckIn,
  createAttendees,
  createEvent,
  fetchTicket,
  updateAttendee,
  uploadCheckIns,
} from '../support/server-fixtures';
import { startTestServer, type TestServer } from '../support/test-server';
import { TestPhone, type PhoneOptions } from './test-phone';

/** A server with an owner, a supervisor, and an event with three General tickets. */
class GateFixture {
  serverClock!: FakeClock;
  server!: TestServer;
  owner!: TestUser;
  supervisor!: TestUser;
  event!: EventDetails;
  tickets!: IssuedTicket[];
  private phones: TestPhone[] = [];

  async setUp() {
    this.serverClock = new FakeClock();
    this.server = await startTestServer({ clock: this.serverClock });
    this.owner = await createOwner(this.server);
    this.event = await createEvent(this.owner);
    this.tickets = await createAttendees(this.owner, this.event, 3);
    this.supervisor = await this.addMember('supervisor');
  }

  async tearDown() {
    this.phones.splice(0).forEach(phone => phone.app.stopServices());
    await this.server.close();
  }

  addMember(role: AssignmentRequest['role']) {
    return createMember(this.server, this.owner, {
      role,
      eventIds: [this.event.id],
    });
  }

  async signInPhone(user = this.supervisor, options?: Partial<PhoneOptions>) {
    const phone = new TestPhone({
      serverUrl: this.server.url,
      event: this.event,
      timeMs: this.serverClock.getTimeMs(),
      ...options,
    });
    await phone.startApp();
    this.phones.push(phone);
    await phone.signIn(user);
    return phone;
  }

  /** Returns a signed-in phone with the event open and downloaded. */
  async startPhone(user?: TestUser, options?: Partial<PhoneOptions>) {
    const phone = await this.signInPhone(user, options);
    await phone.downloadEvent();
    return phone;
  }

  /** Returns a phone in airplane mode that has scanned the first ticket. */
  async startPhoneWithPendingScan(user?: TestUser) {
    const phone = await this.startPhone(user);
    phone.isInAirplaneMode = true;
    // Opening the event again ends the long poll that is in flight.
    phone.services.closeEvent();
    await phone.downloadEvent();
    phone.scanTicket(this.tickets[0]);
    await phone.syncNow();
    return phone;
  }

  async reconnectPhone(phone: TestPhone) {
    this.server.setFault(null);
    phone.isInAirplaneMode = false;
    await phone.syncNow();
  }

  /** Advances the clocks of the server and of every phone. */
  advanceTime(durationMs: number) {
    this.serverClock.advanceTime(durationMs);
    this.phones.forEach(phone => phone.advanceTime(durationMs));
  }

  async fetchCheckIns(ticket = this.tickets[0]) {
    return (await fetchTicket(this.owner, this.event, ticket)).checkIns;
  }

  /** Stores a record of the first ticket from the owner's device, offsetMs from now. */
  uploadOwnerRecord(action: 'in' | 'out', offsetMs: number) {
    const at = getTimestamp(this.serverClock, offsetMs);
    return uploadCheckIns(this.owner, this.event, [
      buildCheckIn(this.tickets[0], this.event.sessions[0], { action, at }),
    ]);
  }

  updateTicket(ticket: IssuedTicket, changes: object) {
    return updateAttendee(this.owner, this.event, ticket, changes);
  }

  cancelTicket(ticket: IssuedTicket) {
    return this.updateTicket(ticket, { ticketStatus: 'cancelled' });
  }

  reassignSupervisor(changes: Partial<AssignmentRequest>) {
    return this.sendMemberRequest('PATCH', {
      role: 'supervisor',
      eventIds: [this.event.id],
      ...changes,
    });
  }

  revokeSupervisor() {
    return this.sendMemberRequest('DELETE');
  }

  private sendMemberRequest(method: string, body?: object) {
    const { orgId, membershipId } = this.supervisor;
    const path = `/organizations/${orgId}/members/${membershipId}`;
    return getSuccessBody(this.owner.request(method, path, body));
  }
}

/** Returns a fixture that is set up anew for each test of the calling file. */
export function registerGateFixture() {
  const gate = new GateFixture();
  beforeEach(() => gate.setUp());
  afterEach(() => gate.tearDown());
  return gate;
}
