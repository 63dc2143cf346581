import { MINUTE_MS } from '../../domain/durations';
import { setDatabaseReadOnly } from '../support/server-faults';
import { buildCheckIn, getAttendeePath } from '../support/server-fixtures';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();

function getUploadedBatches(phone: TestPhone) {
  return phone
    .getRequests('checkins')
    .map(({ data }) => JSON.parse(data).checkIns);
}

function enqueueRecord(phone: TestPhone, overrides = {}) {
  const [ticket] = gate.tickets;
  phone.account.queue.saveEntry({
    eventId: gate.event.id,
    codeHash: ticket.codeHash,
    checkIn: buildCheckIn(ticket, gate.event.sessions[0], overrides),
    status: 'pending',
  });
}

test('uploads a scan at once', async () => {
  const phone = await gate.startPhone();

  phone.scanTicket(gate.tickets[0]);
  await phone.waitForEmptyQueue();

  expect(await gate.fetchCheckIns()).toMatchObject([
    { outcome: 'applied', source: 'scan', staffName: 'Sam Supervisor' },
  ]);
});

test('keeps an acknowledged record until the cache holds it', async () => {
  const phone = await gate.startPhone();
  phone.account.syncEngine.stopDownload();

  phone.scanTicket(gate.tickets[0]);
  await phone.syncNow();
  expect(phone.account.queue.getEntryCount('acknowledged')).toBe(1);
  expect(phone.services.eventView.getCounts().checkedInCount).toBe(1);

  phone.openEvent();
  await phone.waitForEmptyQueue();
  expect(phone.getTicket(gate.tickets[0])?.checkIns).toHaveLength(1);
});

test('does not queue a record again if its download precedes the upload response', async () => {
  const phone = await gate.startPhone();
  const deferredResponse = phone.deferNextResponse('checkins');
  phone.scanTicket(gate.tickets[0]);
  const deliverResponse = await deferredResponse;
  await phone.waitForEmptyQueue();

  deliverResponse();
  await phone.syncNow();

  expect(phone.getStoredQueue()).toEqual({});
});

test('uploads a long queue in batches of 500', async () => {
  const phone = await gate.signInPhone();

  Array.from({ length: 501 }).forEach(() => enqueueRecord(phone));
  await waitUntil(() => phone.getStatus().pendingCount === 0);

  expect(getUploadedBatches(phone).map(batch => batch.length)).toEqual([
    500, 1,
  ]);
});

test('uploads a pending record after a restart', async () => {
  const phone = await gate.startPhoneWithPendingScan();
  phone.isInAirplaneMode = false;

  await phone.restartApp();
  await waitUntil(() => phone.getStatus().pendingCount === 0);

  expect(await gate.fetchCheckIns()).toHaveLength(1);
});

test('retries an unanswered upload with the same ids after its timeout', async () => {
  const phone = await gate.startPhone();
  gate.server.setFault('noResponse');

  const results = gate.tickets
    .slice(0, 2)
    .map(ticket => phone.scanTicket(ticket));
  await waitUntil(() => phone.getRequests('checkins').length);
  gate.advanceTime(10_000);
  await phone.waitUntilOffline();
  gate.server.setFault(null);
  gate.advanceTime(5_000);
  await waitUntil(() => phone.getStatus().pendingCount === 0);

  const [firstBatch, secondBatch] = getUploadedBatches(phone);
  expect(results).toMatchObject([{ status: 'valid' }, { status: 'valid' }]);
  expect(secondBatch).toEqual(firstBatch);
});

test('stores a record once if the upload response is lost', async () => {
  const phone = await gate.startPhone();
  phone.account.syncEngine.stopDownload();
  phone.dropNextResponse('checkins');

  phone.scanTicket(gate.tickets[0]);
  await phone.syncNow();

  expect(getUploadedBatches(phone)).toHaveLength(2);
  expect(await gate.fetchCheckIns()).toMatchObject([{ outcome: 'applied' }]);
});

test('retries after a failed database write on the server', async () => {
  const phone = await gate.startPhone();
  setDatabaseReadOnly(gate.server, true);

  phone.scanTicket(gate.tickets[0]);
  await phone.waitUntilOffline();
  expect(phone.getStatus().pendingCount).toBe(1);
  expect(await gate.fetchCheckIns()).toEqual([]);

  setDatabaseReadOnly(gate.server, false);
  gate.advanceTime(5_000);
  await phone.waitForEmptyQueue();
  expect(await gate.fetchCheckIns()).toHaveLength(1);
});

test('treats a 409 as a duplicate and not as an error', async () => {
  const phone = await gate.startPhone();
  phone.account.syncEngine.stopDownload();
  phone.interceptNextRequest('checkins', async sendRequest => ({
    ...(await sendRequest()),
    status: 409,
    data: { error: { code: 'id_conflict', message: 'Injected conflict' } },
  }));

  phone.scanTicket(gate.tickets[0]);
  await phone.syncNow();

  expect(phone.account.queue.getEntries('acknowledged')).toMatchObject([
    { result: { outcome: 'duplicate' } },
  ]);
  expect(phone.getStatus().isOnline).toBe(true);
});

test('blocks only the malformed record of a batch that gets a 400', async () => {
  const phone = await gate.signInPhone();

  enqueueRecord(phone, { deviceId: '' });
  enqueueRecord(phone);
  await waitUntil(() => phone.getStatus().pendingCount === 0);

  expect(phone.account.queue.getEntries('blocked')).toMatchObject([
    { blockedReason: 'invalid_request', checkIn: { deviceId: '' } },
  ]);
  expect(await gate.fetchCheckIns()).toHaveLength(1);
});

test('keeps an offline scan of a cancelled ticket in the history as invalid', async () => {
  const phone = await gate.startPhone();
  gate.server.setFault('offline');
  gate.advanceTime(5 * MINUTE_MS);
  await gate.cancelTicket(gate.tickets[0]);
  gate.advanceTime(5 * MINUTE_MS);
  phone.scanTicket(gate.tickets[0]);
  gate.advanceTime(10 * MINUTE_MS);

  await gate.reconnectPhone(phone);
  await phone.waitForEmptyQueue();

  expect(await gate.fetchCheckIns()).toMatchObject([
    { at: '2027-02-10T15:10:00.000Z', outcome: 'invalid', reason: 'cancelled' },
  ]);
  expect(phone.scanTicket(gate.tickets[0])).toMatchObject({
    status: 'invalid',
    reason: 'cancelled',
  });
});

describe('a record of a deleted ticket', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await gate.startPhoneWithPendingScan();
    phone.scanTicket(gate.tickets[1]);
    await gate.owner.request(
      'DELETE',
      getAttendeePath(gate.event, gate.tickets[0]),
    );
    await gate.reconnectPhone(phone);
  });

  test('is blocked with its reason and is not counted as pending', () => {
    expect(phone.account.queue.getEntries('blocked')).toMatchObject([
      { blockedReason: 'not_found' },
    ]);
    expect(phone.getStatus()).toMatchObject({
      pendingCount: 0,
      blockedCount: 1,
    });
  });

  test('does not delay later records', async () => {
    expect(await gate.fetchCheckIns(gate.tickets[1])).toHaveLength(1);
  });

  test('is uploaded again only when the user retries all records', async () => {
    const uploadCount = getUploadedBatches(phone).length;

    await phone.syncNow();
    await phone.account.syncEngine.retryAllRecords();
    await phone.syncNow();

    expect(getUploadedBatches(phone)).toHaveLength(uploadCount + 1);
  });

  test('stays discarded after a restart', async () => {
    const { queue } = phone.account;

    queue.removeEntry(queue.getEntries('blocked')[0]);
    await phone.restartApp();

    expect(phone.getStatus()).toMatchObject({
      pendingCount: 0,
      blockedCount: 0,
    });
  });
});
