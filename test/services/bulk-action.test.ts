import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { CheckInAction } from '../../domain/schemas/check-in';
import { runBulkAction } from '../../src/services/check-in/bulk-action';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = await gate.startPhone();
});

/** Returns the skip reason of each ticket. */
async function runOnTickets(action: CheckInAction, tickets = gate.tickets) {
  const results = await runBulkAction(phone.services, {
    codeHashes: tickets.map(({ codeHash }) => codeHash),
    session: gate.event.sessions[0],
    action,
  });
  return results.map(({ skipReason }) => skipReason);
}

describe('while the download is behind', () => {
  beforeEach(() => phone.account.syncEngine.stopDownload());

  test('the server decides each ticket in one request', async () => {
    await gate.uploadOwnerRecord('in', -1_000);
    await gate.cancelTicket(gate.tickets[1]);

    expect(await runOnTickets('in')).toEqual([
      'already_checked_in',
      'cancelled',
      null,
    ]);
    expect(phone.getRequests('bulk')).toHaveLength(1);
  });

  test('the successes are counted at once and are not pending', async () => {
    await runOnTickets('in');

    expect(phone.services.eventView.getCounts().checkedInCount).toBe(3);
    expect(phone.getStatus().pendingCount).toBe(0);
  });

  test('a lost response stores each record once', async () => {
    phone.dropNextResponse('bulk');

    expect(await runOnTickets('in')).toEqual([null, null, null]);
    await phone.syncNow();

    expect(phone.getRequests('checkins')).toHaveLength(1);
    expect(await gate.fetchCheckIns()).toMatchObject([{ outcome: 'applied' }]);
  });

  test('a refusal by the server queues nothing', async () => {
    await gate.reassignSupervisor({ role: 'volunteer' });

    await expect(runOnTickets('in')).rejects.toMatchObject({ status: 403 });
    expect(phone.getStoredQueue()).toEqual({});
  });
});

test('uploads pending scans before the server decides a check-out', async () => {
  phone.isInAirplaneMode = true;
  phone.scanTicket(gate.tickets[0]);
  await phone.syncNow();
  phone.isInAirplaneMode = false;

  expect(await runOnTickets('out')).toEqual([
    null,
    'not_checked_in',
    'not_checked_in',
  ]);
  expect(await gate.fetchCheckIns()).toMatchObject([
    { action: 'in' },
    { action: 'out' },
  ]);
});

test('decides locally while offline, and uploads the successes later', async () => {
  phone.isInAirplaneMode = true;
  phone.scanTicket(gate.tickets[2]);

  expect(await runOnTickets('in')).toEqual([null, null, 'already_checked_in']);
  await gate.reconnectPhone(phone);

  expect(await gate.fetchCheckIns()).toMatchObject([{ source: 'bulk' }]);
  expect(phone.getRequests('bulk')).toEqual([]);
});

test('reports successes if the records are downloaded and the response is lost', async () => {
  phone.interceptNextRequest('bulk', async sendRequest => {
    await sendRequest();
    await waitUntil(() => phone.services.eventView.getCounts().checkedInCount);
    throw new Error('Injected loss of the bulk response');
  });

  expect(await runOnTickets('in')).toEqual([null, null, null]);
  expect(phone.getStoredQueue()).toEqual({});
});

test('writes nothing to the queue after a sign-out', async () => {
  const deferredResponse = phone.deferNextResponse('bulk');
  const bulkAction = runOnTickets('in');
  const deliverResponse = await deferredResponse;

  await phone.app.authService.signOut();
  deliverResponse();

  await expect(bulkAction).rejects.toThrow('signed out');
  expect(phone.getStoredQueue()).toEqual({});
});

test('refuses more than 500 tickets', async () => {
  const tickets = Array(MAX_BATCH_SIZE + 1).fill(gate.tickets[0]);

  await expect(runOnTickets('in', tickets)).rejects.toThrow(RangeError);
});
