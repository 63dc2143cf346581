import { CacheRegistry } from '../../../src/services/cache/cache-registry';
import {
  buildTicket,
  createFilledStorage,
  EVENT,
  openCache,
  openShard,
} from './cache-fixtures';

const ticket = buildTicket({ codeHash: 'a1', attendee: { name: 'Ada' } });
const otherTicket = buildTicket({ codeHash: 'f1' });
let storage;

beforeEach(() => {
  storage = createFilledStorage([ticket, otherTicket]);
});

function listenForInvalidation(cache) {
  const listener = jest.fn();
  cache.on('invalidated', listener);
  return listener;
}

test('returns a stored ticket after a restart', () => {
  expect(openCache(storage).getTicket('a1')).toEqual(ticket);
});

test('stays complete after the lookup of an unknown code hash', () => {
  const cache = openCache(storage);

  expect(cache.getTicket('b1')).toBeUndefined();
  expect(cache.getMetadata().isComplete).toBe(true);
});

test("does not return another event's ticket", () => {
  const otherCache = new CacheRegistry(storage).getCache('event-2');

  expect(otherCache.getTicket('a1')).toBeUndefined();
});

test('opens one shard to read one ticket', () => {
  const cache = openCache(storage);
  const openStore = jest.spyOn(storage, 'openEncryptedStore');

  cache.getTicket('a1');

  expect(openStore).toHaveBeenCalledTimes(1);
});

test('has no cursor if its metadata is corrupt', () => {
  storage.openEncryptedStore('event-caches').setString(EVENT.id, '{"cur');

  expect(openCache(storage).getMetadata().cursor).toBeNull();
});

test('keeps the previous cursor if the metadata write fails', () => {
  const cache = openCache(storage);
  storage.failWrites();

  expect(() => cache.setMetadata({ cursor: 'cursor-2' })).toThrow(
    'write failure',
  );
  expect(cache.getMetadata().cursor).toBe('cursor-1');
});

describe.each([
  ['a truncated value', shard => shard.setString('a1', '{"id":')],
  [
    "another ticket's value",
    shard => shard.setString('a1', JSON.stringify(otherTicket)),
  ],
  ['a shard that opens empty', shard => shard.clearAll()],
])('on reading %s', (_, corruptShard) => {
  let cache;

  beforeEach(() => {
    corruptShard(openShard(storage, ticket));
    cache = openCache(storage);
  });

  test('discards the cursor and every ticket', () => {
    expect(cache.getTicket('a1')).toBeUndefined();

    const restartedCache = openCache(storage);
    expect(restartedCache.getMetadata().cursor).toBeNull();
    expect(restartedCache.getTicket('f1')).toBeUndefined();
  });

  test('invalidates once even if listeners read the same ticket', () => {
    const onInvalidated = listenForInvalidation(cache);
    cache.on('metadataChanged', () => cache.getTicket('a1'));
    cache.on('cleared', () => cache.getTicket('a1'));

    cache.getTicket('a1');

    expect(onInvalidated).toHaveBeenCalledTimes(1);
  });

  test('becomes incomplete even if nothing can be written', () => {
    storage.failWrites();

    expect(() => cache.getTicket('a1')).toThrow('write failure');
    expect(cache.getMetadata().isComplete).toBe(false);
  });

  test('emits invalidated even if a shard cannot be cleared', () => {
    const onInvalidated = listenForInvalidation(cache);
    storage.failWrites(/-c$/);

    expect(() => cache.getTicket('a1')).toThrow('write failure');
    expect(onInvalidated).toHaveBeenCalledTimes(1);
  });
});

test('has no cursor after a restart that follows an interrupted clear', () => {
  storage.failWrites(/-c$/);

  expect(() => openCache(storage).clearContent()).toThrow('write failure');
  expect(openCache(storage).getMetadata().cursor).toBeNull();
});

describe('deleteCache', () => {
  test('leaves no attendee data in storage', () => {
    new CacheRegistry(storage).deleteCache(EVENT.id);

    expect(JSON.stringify(storage.getContents())).not.toContain('Ada');
  });

  test('unlists the event', () => {
    new CacheRegistry(storage).deleteCache(EVENT.id);

    expect(new CacheRegistry(storage).getCachedEventIds()).toEqual([]);
  });

  test('keeps the event listed if it is interrupted', () => {
    storage.failWrites(/-c$/);

    expect(() => new CacheRegistry(storage).deleteCache(EVENT.id)).toThrow(
      'write failure',
    );
    expect(new CacheRegistry(storage).getCachedEventIds()).toEqual([EVENT.id]);
  });
});
