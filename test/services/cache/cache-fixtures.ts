import { hashTicketCode } from '../../../domain/qr-payload';
import { CacheRegistry } from '../../../src/services/cache/cache-registry';
import { EventView } from '../../../src/services/cache/event-view';
import { CheckInQueue } from '../../../src/services/queue/check-in-queue';
import { FakeClock } from '../../support/fake-clock';
import { MemoryStorage } from '../../support/memory-storage';
import { waitUntil } from '../../support/wait-until';

export const EVENT = {
  id: 'event-1',
  sessions: [
    { id: 'day', ticketTypeIds: ['general', 'vip'] },
    { id: 'dinner', ticketTypeIds: ['vip'] },
  ],
};
export const SERVER_COUNTS = {
  checkedInCount: 70,
  expectedCount: 90,
  sessions: [],
};
export const USER = { id: 'user-1', displayName: 'Sam' };

let idCount = 0;

export function buildTicket({ attendee = {}, ...overrides } = {}) {
  const id = `ticket-${idCount++}`;
  return {
    id,
    codeHash: hashTicketCode(id),
    ticketTypeId: 'general',
    status: 'active',
    checkIns: [],
    attendee: {
      name: 'Guest',
      email: null,
      phone: null,
      orderRef: '#',
      ...attendee,
    },
    ...overrides,
  };
}

/** Each record is later than the one built before it. */
export function buildRecord(overrides = {}) {
  return {
    id: `record-${idCount++}`,
    sessionId: 'day',
    action: 'in',
    at: new Date(idCount).toISOString(),
    outcome: 'applied',
    ...overrides,
  };
}

export function buildQueueEntry({ codeHash }, overrides = {}) {
  return {
    eventId: EVENT.id,
    codeHash,
    checkIn: buildRecord(),
    status: 'pending',
    ...overrides,
  };
}

export function openCache(storage) {
  return new CacheRegistry(storage).getCache(EVENT.id);
}

export function openShard(storage, { codeHash }) {
  return storage.openEncryptedStore(`tickets-${EVENT.id}-${codeHash[0]}`);
}

export function storeSnapshot(cache, tickets) {
  cache.clearContent();
  cache.setTickets(tickets);
  cache.setMetadata({
    ...cache.getMetadata(),
    event: EVENT,
    cursor: 'cursor-1',
    isComplete: true,
    totalTicketCount: tickets.length,
  });
}

/** Returns the storage of a phone that has downloaded `tickets`. */
export function createFilledStorage(tickets) {
  const storage = new MemoryStorage();
  storeSnapshot(openCache(storage), tickets);
  return storage;
}

/** Opens the event as after an app start. The index is not built yet. */
export function openView(storage) {
  const cache = openCache(storage);
  const queue = new CheckInQueue(storage.openDurableStore('queue'));
  const view = new EventView({
    cache,
    clock: new FakeClock(),
    queue,
    summary: { ...EVENT, counts: SERVER_COUNTS },
    user: USER,
  });
  return { cache, queue, storage, view };
}

export function waitForIndex(view) {
  return waitUntil(() => view.isIndexReady());
}

export async function openIndexedView(tickets) {
  const phone = openView(createFilledStorage(tickets));
  await waitForIndex(phone.view);
  return phone;
}

export function searchNames(view, query) {
  return view
    .searchTickets(query)
    .map(({ codeHash }) => view.getTicket(codeHash).attendee.name);
}
