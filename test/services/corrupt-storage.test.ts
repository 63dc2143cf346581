import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = await gate.startPhoneWithPendingScan();
});

function openShard() {
  const [shardName] = gate.tickets[1].codeHash;
  return phone.adapters.storage.openEncryptedStore(
    `tickets-${gate.event.id}-${shardName}`,
  );
}

function openMetadataStore() {
  return phone.adapters.storage.openEncryptedStore('event-caches');
}

describe.each([
  ['a lost shard', () => openShard().clearAll()],
  [
    'a truncated ticket',
    () => openShard().setString(gate.tickets[1].codeHash, '{"id":'),
  ],
  [
    'a ticket with no fields',
    () => openShard().setString(gate.tickets[1].codeHash, '{}'),
  ],
  [
    'truncated metadata',
    () => openMetadataStore().setString(gate.event.id, '{"event":'),
  ],
  [
    'metadata with no fields',
    () => openMetadataStore().setString(gate.event.id, '{}'),
  ],
  ['lost metadata', () => openMetadataStore().clearAll()],
])('a cache with %s', (_, corruptCache) => {
  test('never rejects a valid ticket, and leaves the queue untouched', async () => {
    const storedQueue = phone.getStoredQueue();
    corruptCache();
    await phone.restartApp();
    phone.openEvent();
    phone.services.scanner.setMode('look_up');

    expect(phone.scanTicket(gate.tickets[1]).status).toMatch(
      /^(downloading|found)$/,
    );
    await phone.syncNow();
    expect(phone.getStoredQueue()).toEqual(storedQueue);
  });

  test('is downloaded again', async () => {
    corruptCache();
    phone.isInAirplaneMode = false;
    await phone.restartApp();

    await phone.downloadEvent();

    expect(phone.getRequests('snapshot')).toHaveLength(2);
    expect(phone.services.eventView.getCounts()).toMatchObject({
      checkedInCount: 1,
      expectedCount: 3,
    });
  });
});

test('sign-out deletes the tickets of a cache whose metadata is lost', async () => {
  openMetadataStore().clearAll();
  await phone.restartApp();

  await phone.app.authService.signOut();

  expect(openShard().getString(gate.tickets[1].codeHash)).toBeUndefined();
});

test('a truncated queue entry does not prevent the upload of the others', async () => {
  phone.adapters.storage
    .openDurableStore(`queue-${gate.supervisor.user.id}`)
    .setString('truncated', '{"eventId":');

  await phone.restartApp();
  await gate.reconnectPhone(phone);

  expect(await gate.fetchCheckIns()).toHaveLength(1);
});
