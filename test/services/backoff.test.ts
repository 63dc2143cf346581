import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const MAX_MEASURED_SECONDS = 300;

const gate = registerGateFixture();
let phone: TestPhone;

/** Advances the time by seconds, and returns the delay before each of the next uploads. */
async function measureRetryDelays(retryCount: number) {
  const delaysInSeconds: number[] = [];
  await drainMicrotasks();
  while (delaysInSeconds.length < retryCount) {
    const uploadCount = phone.getRequests('checkins').length;
    let seconds = 0;
    while (
      phone.getRequests('checkins').length === uploadCount &&
      seconds < MAX_MEASURED_SECONDS
    ) {
      seconds += 1;
      gate.advanceTime(1_000);
      await drainMicrotasks();
    }
    delaysInSeconds.push(seconds);
  }
  return delaysInSeconds;
}

describe('with a pending record and no network', () => {
  beforeEach(async () => {
    phone = await gate.startPhone();
    phone.account.syncEngine.stopDownload();
    phone.isInAirplaneMode = true;
    phone.scanTicket(gate.tickets[0]);
  });

  test('the retry delay doubles from 5 s up to 2 min', async () => {
    expect(await measureRetryDelays(7)).toEqual([5, 10, 20, 40, 80, 120, 120]);
  });

  test('another scan does not change the retry delay', async () => {
    await measureRetryDelays(2);

    phone.scanTicket(gate.tickets[1]);

    expect(await measureRetryDelays(1)).toEqual([20]);
  });

  describe.each([
    ['a manual sync', () => phone.syncNow()],
    ['a network change', () => phone.adapters.networkMonitor.emitChange()],
    [
      'a return to the foreground',
      () => phone.adapters.lifecycle.setForeground(true),
    ],
    [
      'a push message',
      () => phone.adapters.pushGateway.emitMessage({ type: 'sync' }),
    ],
  ])('%s', (_, triggerSync) => {
    beforeEach(() => measureRetryDelays(5));

    test('uploads at once and ends the offline state', async () => {
      phone.isInAirplaneMode = false;

      triggerSync();
      await waitUntil(() => phone.getStatus().isOnline);

      expect(await gate.fetchCheckIns()).toHaveLength(1);
    });

    test('resets the retry delay to 5 s', async () => {
      triggerSync();

      expect(await measureRetryDelays(2)).toEqual([5, 10]);
    });
  });
});

test('a manual sync ends the offline state after a series of 503s', async () => {
  phone = await gate.startPhone();
  gate.server.setFault('unavailable');
  phone.scanTicket(gate.tickets[0]);
  await waitUntil(() => {
    gate.advanceTime(1_000);
    return phone.getRequests('checkins').length >= 6;
  });

  await gate.reconnectPhone(phone);
  await waitUntil(() => phone.getStatus().isOnline);

  expect(phone.getStatus().pendingCount).toBe(0);
});

test('a successful upload ends the retry delay of the download', async () => {
  phone = await gate.startPhone();
  gate.server.setFault('offline');
  await phone.waitUntilOffline();
  gate.server.setFault(null);

  phone.scanTicket(gate.tickets[0]);
  await phone.waitForEmptyQueue();

  expect(phone.getStatus().isOnline).toBe(true);
});

test('a 403 on the event list is not retried before its retry delay', async () => {
  phone = await gate.signInPhone();
  gate.server.setFault('forbidden');

  await phone.syncNow();
  await drainMicrotasks();

  expect(phone.getRequests('events')).toHaveLength(2);
});
