import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { waitUntil } from '../../support/wait-until';
import {
  buildQueueEntry,
  buildRecord,
  buildTicket,
  createFilledStorage,
  openIndexedView,
  openShard,
  openView,
  searchNames,
  SERVER_COUNTS,
  storeSnapshot,
  USER,
  waitForIndex,
} from './cache-fixtures';

// Shards are indexed in the order of the code hash's first digit.
const firstTicket = buildTicket({ codeHash: '01', attendee: { name: 'Ada' } });
const lastTicket = buildTicket({ codeHash: 'f1', attendee: { name: 'Ben' } });
const tickets = [firstTicket, lastTicket];

describe('getTicket', () => {
  test("adds a queued record to the history as this user's, and pending", () => {
    const { queue, view } = openView(createFilledStorage(tickets));

    queue.saveEntry(buildQueueEntry(firstTicket));

    expect(view.getTicket('01').checkIns).toMatchObject([
      { staffName: USER.displayName, outcome: 'applied', isPending: true },
    ]);
  });

  test('lists a record once while both the queue and the cache hold it', () => {
    const { cache, queue, view } = openView(createFilledStorage(tickets));
    const checkIn = buildRecord();

    queue.saveEntry(buildQueueEntry(firstTicket, { checkIn }));
    cache.setTickets([{ ...firstTicket, checkIns: [checkIn] }]);

    expect(view.getTicket('01').checkIns).toEqual([checkIn]);
  });
});

describe('getOrderTickets', () => {
  async function findOrderNames(orderRef, attendees) {
    const { view } = await openIndexedView(
      attendees.map(attendee => buildTicket({ attendee })),
    );
    return view
      .getOrderTickets(orderRef)
      .map(({ codeHash }) => view.getTicket(codeHash).attendee.name);
  }

  test.each(['A-1', 'Größe 7, b', '12-34', '--', '（）'])(
    'returns the tickets of order %j in name order',
    async orderRef => {
      const names = await findOrderNames(orderRef, [
        { name: 'Cy', orderRef },
        { name: 'Ben' },
        { name: 'Ada', orderRef },
      ]);

      expect(names).toEqual(['Ada', 'Cy']);
    },
  );

  test('omits tickets that only resemble the order reference', async () => {
    const names = await findOrderNames('A-1', [
      { orderRef: 'A-10' },
      { orderRef: 'a-1' },
      { email: 'a-1@example.com' },
    ]);

    expect(names).toEqual([]);
  });
});

describe('while the index is building', () => {
  async function openPartlyIndexedView() {
    const phone = openView(createFilledStorage(tickets));
    while (phone.view.searchTickets('').length === 0) {
      await waitForNextTask();
    }
    return phone;
  }

  test("returns the server's counts", async () => {
    const { view } = await openPartlyIndexedView();

    expect(view.getCounts()).toEqual(SERVER_COUNTS);
  });

  test('returns a ticket that is not indexed yet', async () => {
    const { view } = await openPartlyIndexedView();

    expect(view.getTicket('f1')).toEqual(lastTicket);
  });

  describe.each([
    ['an indexed ticket', firstTicket, 'Ben'],
    ['a ticket that is not indexed yet', lastTicket, 'Ada'],
  ])('for %s', (_, ticket, otherName) => {
    test('counts a scan once', async () => {
      const { queue, view } = await openPartlyIndexedView();

      queue.saveEntry(buildQueueEntry(ticket));
      await waitForIndex(view);

      expect(view.getCounts()).toMatchObject({
        checkedInCount: 1,
        expectedCount: 2,
      });
    });

    test('applies a new name', async () => {
      const { cache, view } = await openPartlyIndexedView();

      cache.setTickets([buildTicket({ ...ticket, attendee: { name: 'Zoe' } })]);
      await waitForIndex(view);

      expect(searchNames(view, '')).toEqual([otherName, 'Zoe']);
    });

    test('applies a deletion', async () => {
      const { cache, view } = await openPartlyIndexedView();

      cache.removeTickets([ticket.codeHash]);
      await waitForIndex(view);

      expect(searchNames(view, '')).toEqual([otherName]);
    });
  });

  test('replaces every ticket with those of a new snapshot', async () => {
    const { cache, view } = await openPartlyIndexedView();

    storeSnapshot(cache, [buildTicket({ attendee: { name: 'Zoe' } })]);
    await waitForIndex(view);

    expect(searchNames(view, '')).toEqual(['Zoe']);
  });

  test('lists only stored tickets after a write to a corrupt shard', () => {
    const storage = createFilledStorage(tickets);
    openShard(storage, lastTicket).clearAll();
    const { cache, view } = openView(storage);

    cache.setTickets(tickets);

    expect(searchNames(view, '')).toEqual(['Ada', 'Ben']);
  });

  describe('with a corrupt ticket', () => {
    function openCorruptView() {
      const storage = createFilledStorage(tickets);
      openShard(storage, lastTicket).setString('f1', '{"id":');
      return openView(storage);
    }

    test('empties the index', async () => {
      const { cache, view } = openCorruptView();

      await waitUntil(() => !cache.getMetadata().isComplete);

      expect(view.searchTickets('')).toEqual([]);
    });

    test('counts a queued record again after the new download', async () => {
      const { cache, queue, view } = openCorruptView();
      queue.saveEntry(buildQueueEntry(firstTicket));
      await waitUntil(() => !cache.getMetadata().isComplete);

      storeSnapshot(cache, tickets);

      expect(view.getCounts().checkedInCount).toBe(1);
    });

    test('recovers from a first failure to clear the cache', async () => {
      const { cache, storage, view } = openCorruptView();
      storage.failWrites();
      await waitUntil(() => !cache.getMetadata().isComplete);

      storage.allowWrites();
      storeSnapshot(cache, tickets);

      expect(view.isIndexReady()).toBe(true);
    });
  });
});

test('is not ready while the snapshot is incomplete', async () => {
  const { cache, view } = await openIndexedView(tickets);

  cache.clearContent();
  cache.setTickets([firstTicket]);

  expect(view.isIndexReady()).toBe(false);
});

test('has the new counts when it emits changed', async () => {
  const { queue, view } = await openIndexedView(tickets);
  const checkedInCounts = [];
  view.on('changed', () =>
    checkedInCounts.push(view.getCounts().checkedInCount),
  );

  queue.saveEntry(buildQueueEntry(firstTicket));

  expect(checkedInCounts).toEqual([1]);
});

test('ignores the cache and the queue after closeView', async () => {
  const { cache, queue, view } = await openIndexedView(tickets);
  const revision = view.getRevision();

  view.closeView();
  queue.saveEntry(buildQueueEntry(firstTicket));
  storeSnapshot(cache, tickets);

  expect(view.getRevision()).toBe(revision);
});

test('keeps the last downloaded event details after the cache is cleared', () => {
  const { cache, view } = openView(createFilledStorage(tickets));
  const event = { ...view.getEvent(), name: 'Renamed event' };
  cache.setMetadata({ ...cache.getMetadata(), event });

  cache.clearContent();

  expect(view.getEvent()).toBe(event);
});
