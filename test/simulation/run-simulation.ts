import assert from 'node:assert/strict';
import { SYNC_PAGE_SIZE } from '../../domain/limits';
import { createOwner } from '../support/account-fixtures';
import { startTestServer } from '../support/test-server';
import {
  assertConflictsAreReportedOnce,
  assertNoRecordIsLost,
  assertNoRecordIsUnconfirmed,
  assertQueueIsDrained,
  assertStorageMatchesAccess,
  assertViewEqualsServer,
  fetchServerEvents,
  listBlockedEntries,
  type ServerEvent,
} from './invariants';
import { Organizer } from './organizer';
import { CLOCK_ERRORS_MS, runRandomAction } from './random-actions';
import { Scheduler } from './scheduler';
import { SeededRandom } from './seeded-random';
import { SimulatedPhone } from './simulated-phone';
import { Totals, type SimulationContext } from './simulation-context';

const ACTION_COUNT = 400;
const MAX_ACTION_INTERVAL_MS = 300;
/** Every request with an injected fault has ended after this time. */
const MIN_RECOVERY_DURATION_MS = 31_000;
const MAX_RETRY_DELAY_MS = 120_000;
const STEP_DURATION_MS = 2_500;

const SMALL_TICKET_COUNT = 60;
const LARGE_TICKET_COUNT = SYNC_PAGE_SIZE + SMALL_TICKET_COUNT;
/** A multi-page snapshot is expensive, so only seeds divisible by this have one. */
const LARGE_EVENT_SEED_INTERVAL = 10;

class Simulation {
  private readonly phones: SimulatedPhone[] = [];

  constructor(
    private readonly context: SimulationContext,
    private readonly organizer: Organizer,
  ) {}

  /** Each phone has its own member, and one further member uses every phone. */
  async addPhones(): Promise<void> {
    const { random } = this.context;
    const sharedMember = await this.organizer.addMember();
    // Small teams are more frequent, because they are cheaper to simulate.
    const phoneCount = random.generateInteger(
      5,
      random.selectItem([7, 7, 10, 20]),
    );
    while (this.phones.length < phoneCount) {
      const member = await this.organizer.addMember();
      const phone = new SimulatedPhone(this.context, [member, sharedMember]);
      phone.clockErrorMs = random.selectItem(CLOCK_ERRORS_MS);
      await phone.startApp();
      phone.signIn(member);
      this.phones.push(phone);
    }
  }

  async runActions(): Promise<void> {
    const { random, scheduler } = this.context;
    for (let index = 0; index < ACTION_COUNT; index += 1) {
      await runRandomAction(
        this.context,
        this.organizer,
        random.selectItem(this.phones),
      );
      await scheduler.advanceTime(
        random.generateInteger(0, MAX_ACTION_INTERVAL_MS),
      );
    }
  }

  /** Once the faults end, every phone must catch up with no action from its user. */
  async verifyRecovery(): Promise<void> {
    const { scheduler } = this.context;
    for (const { link, process } of this.phones) {
      link.isOffline = false;
      link.isInjectingFaults = false;
      process.killAfterWrites(Infinity);
    }
    await scheduler.advanceTime(MIN_RECOVERY_DURATION_MS);
    const deadlineMs = scheduler.getTimeMs() + MAX_RETRY_DELAY_MS;
    while (this.phones.some(phone => phone.isWaitingForServer())) {
      assert.ok(scheduler.getTimeMs() < deadlineMs, 'A phone did not recover');
      await scheduler.advanceTime(STEP_DURATION_MS);
    }
    await scheduler.advanceTime(STEP_DURATION_MS);
    await this.verifyPhones();
  }

  /** Signs each member in on each of their phones, which uploads what a sign-out left. */
  async verifyQueues(): Promise<void> {
    for (const member of this.organizer.members.filter(
      ({ assignment }) => !assignment,
    )) {
      await this.organizer.reassignMember(member);
    }
    await this.runOnEveryPhone(phone =>
      phone.getAccount()
        ? phone.adapters.lifecycle.setForeground(true)
        : phone.signIn(phone.members[0]),
    );
    await this.verifySignedInMembers();
    await this.runOnEveryPhone(async phone => {
      const otherMember = phone.members.find(
        member => member !== phone.getSignedInMember(),
      )!;
      await phone.authService!.signOut();
      phone.signIn(otherMember);
    });
    await this.verifySignedInMembers();
  }

  async verifyRecords(): Promise<void> {
    const { totals } = this.context;
    const events = await fetchServerEvents(this.organizer);
    assertNoRecordIsUnconfirmed(this.phones, events);
    for (const phone of this.phones) {
      assertNoRecordIsLost(phone, events);
      totals.addCount('phones');
      totals.addCount('blockedRecords', listBlockedEntries(phone).length);
      totals.addCount('conflicts', phone.reportedConflictIds.length);
    }
  }

  private async verifySignedInMembers(): Promise<void> {
    let events: ServerEvent[] = [];
    for (const { id } of this.organizer.events) {
      await this.runOnEveryPhone(phone => {
        if (phone.getSignedInMember()!.assignment!.eventIds.includes(id)) {
          phone.openEvent(phone.listedEvents.find(event => event.id === id)!);
        }
      });
      events = await this.verifyPhones();
    }
    for (const phone of this.phones) {
      const member = phone.getSignedInMember()!;
      assertQueueIsDrained(phone, member);
      assertConflictsAreReportedOnce(phone, member, events);
    }
  }

  /** Returns the server's state with which the phones were compared. */
  private async verifyPhones(): Promise<ServerEvent[]> {
    const events = await fetchServerEvents(this.organizer);
    for (const phone of this.phones) {
      expect(phone.unexpectedErrors).toEqual([]);
      assertStorageMatchesAccess(phone, this.organizer);
      if (phone.eventServices) {
        const { eventView } = phone.eventServices;
        assertViewEqualsServer(eventView, phone.getSignedInMember()!, events);
      }
    }
    return events;
  }

  private async runOnEveryPhone(action: (phone: SimulatedPhone) => unknown) {
    for (const phone of this.phones) {
      await action(phone);
    }
    await this.context.scheduler.advanceTime(STEP_DURATION_MS);
  }
}

/** Runs one seed and returns its totals. Throws if an invariant does not hold. */
export async function runSimulation(seed: number): Promise<Totals> {
  const scheduler = new Scheduler();
  const server = await startTestServer({ clock: scheduler });
  const totals = new Totals();
  const context = { random: new SeededRandom(seed), scheduler, server, totals };
  try {
    const organizer = new Organizer(context, await createOwner(server));
    const isLarge = seed % LARGE_EVENT_SEED_INTERVAL === 0;
    await organizer.addEvent(isLarge ? LARGE_TICKET_COUNT : SMALL_TICKET_COUNT);
    await organizer.addEvent(SMALL_TICKET_COUNT);

    const simulation = new Simulation(context, organizer);
    await simulation.addPhones();
    await simulation.runActions();
    await simulation.verifyRecovery();
    await simulation.verifyQueues();
    await simulation.verifyRecords();
    return totals;
  } finally {
    await server.close();
  }
}
