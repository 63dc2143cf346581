import { setImmediate as waitForNextTask } from 'node:timers/promises';
import fc from 'fast-check';
import { resolveCheckIns } from '../../../domain/check-in-state';
import {
  buildQueueEntry,
  buildRecord,
  buildTicket,
  createFilledStorage,
  EVENT,
  openView,
  storeSnapshot,
  waitForIndex,
} from './cache-fixtures';

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };
const CODE_HASHES = ['01', '02', '11', '31', '71', 'f1'];

const codeHashArbitrary = fc.constantFrom(...CODE_HASHES);
const recordArbitrary = fc
  .record({
    sessionId: fc.constantFrom('day', 'dinner'),
    action: fc.constantFrom('in', 'out'),
    outcome: fc.constantFrom('applied', 'applied', 'invalid'),
  })
  .map(buildRecord);
const ticketsArbitrary = fc.array(
  fc
    .record({
      codeHash: codeHashArbitrary,
      ticketTypeId: fc.constantFrom('general', 'vip', 'parking'),
      status: fc.constantFrom('active', 'cancelled'),
      attendee: fc.record({
        name: fc.constantFrom('ana', 'ana li', 'dan', 'li'),
      }),
      checkIns: fc
        .array(recordArbitrary, { maxLength: 3 })
        .map(resolveCheckIns),
    })
    .map(buildTicket),
);

const OPERATIONS = {
  setTickets: ({ cache }, { tickets }) => cache.setTickets(tickets),
  removeTicket: ({ cache }, { codeHash }) => cache.removeTickets([codeHash]),
  storeSnapshot: ({ cache }, { tickets }) => storeSnapshot(cache, tickets),
  saveEntry: ({ queue }, { codeHash, checkIn }) =>
    queue.saveEntry(buildQueueEntry({ codeHash }, { checkIn })),
  blockEntries: ({ queue }, { codeHash }) =>
    queue
      .getTicketEntries(codeHash)
      .forEach(entry => queue.blockEntry(entry, 'not_found')),
  removeEntries: ({ queue }, { codeHash }) =>
    queue.getTicketEntries(codeHash).forEach(entry => queue.removeEntry(entry)),
  advanceIndexBuild: () => waitForNextTask(),
};

const changesArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    tickets: ticketsArbitrary,
    codeHash: codeHashArbitrary,
    checkIn: recordArbitrary,
  }),
);

/** Calls assertView with the view and its tickets after each generated sequence of changes. */
function assertAfterAnyChanges(assertView) {
  return fc.assert(
    fc.asyncProperty(
      ticketsArbitrary,
      changesArbitrary,
      async (initialTickets, changes) => {
        const phone = openView(createFilledStorage(initialTickets));
        for (const change of changes) {
          await OPERATIONS[change.operation](phone, change);
        }
        const { view } = phone;
        await waitForIndex(view);
        assertView(
          view,
          CODE_HASHES.flatMap(codeHash => view.getTicket(codeHash) ?? []),
        );
      },
    ),
    RUN_OPTIONS,
  );
}

function isCheckedIn({ checkIns }, session) {
  const latestRecord = checkIns.findLast(
    ({ sessionId, outcome }) =>
      sessionId === session.id && outcome !== 'invalid',
  );
  return latestRecord?.action === 'in';
}

test('the counts equal a recount of every ticket', () =>
  assertAfterAnyChanges((view, tickets) => {
    const activeTickets = tickets.filter(({ status }) => status === 'active');

    expect(view.getCounts()).toEqual({
      expectedCount: activeTickets.length,
      checkedInCount: tickets.filter(ticket =>
        EVENT.sessions.some(session => isCheckedIn(ticket, session)),
      ).length,
      sessions: EVENT.sessions.map(session => ({
        id: session.id,
        expectedCount: activeTickets.filter(({ ticketTypeId }) =>
          session.ticketTypeIds.includes(ticketTypeId),
        ).length,
        checkedInCount: tickets.filter(ticket => isCheckedIn(ticket, session))
          .length,
      })),
    });
  }));

test('the search results equal a filter and sort of every ticket', () =>
  assertAfterAnyChanges((view, tickets) => {
    const expectedResults = tickets
      .filter(({ attendee }) => attendee.name.includes('an'))
      .sort((a, b) => a.attendee.name.localeCompare(b.attendee.name, 'en'))
      .map(({ codeHash }) => ({ codeHash }));

    expect(view.searchTickets('an')).toMatchObject(expectedResults);
  }));

test('each summary lists the sessions in which its ticket is checked in', () =>
  assertAfterAnyChanges(view => {
    for (const { codeHash, checkedInSessionIds } of view.searchTickets('')) {
      const expectedSessionIds = EVENT.sessions
        .filter(session => isCheckedIn(view.getTicket(codeHash), session))
        .map(({ id }) => id);

      expect([...checkedInSessionIds].sort()).toEqual(expectedSessionIds);
    }
  }));
