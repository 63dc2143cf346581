import { DAY_MS, MINUTE_MS } from '../../domain/durations';
import { getTimestamp } from '../../server/clock';
import { recordManualAction } from '../../src/services/check-in/check-in-service';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();

function getPendingTimes(phone: TestPhone) {
  return phone.account.queue
    .getEntries('pending')
    .map(({ checkIn }) => checkIn.at);
}

describe.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])('a phone whose clock is a day %s', (_, errorMs) => {
  let phone: TestPhone;

  beforeEach(async () => {
    const timeMs = gate.serverClock.getTimeMs() + errorMs;
    phone = await gate.startPhone(gate.supervisor, { timeMs });
  });

  test('records the server time', () => {
    phone.scanTicket(gate.tickets[0]);

    expect(getPendingTimes(phone)).toEqual(['2027-02-10T15:00:00.000Z']);
  });

  test('records the server time after a restart with no network', async () => {
    phone.isInAirplaneMode = true;
    await phone.restartApp();
    phone.openEvent();
    gate.advanceTime(MINUTE_MS);

    phone.scanTicket(gate.tickets[0]);

    expect(getPendingTimes(phone)).toEqual(['2027-02-10T15:01:00.000Z']);
  });
});

test('orders a check-out after its check-in if the clock is set back between them', async () => {
  const phone = await gate.startPhoneWithPendingScan();
  phone.advanceTime(-DAY_MS);

  recordManualAction(phone.services, {
    ticket: gate.tickets[0],
    session: gate.event.sessions[0],
    action: 'out',
  });
  await gate.reconnectPhone(phone);

  expect(await gate.fetchCheckIns()).toMatchObject([
    { action: 'in', outcome: 'applied' },
    { action: 'out', outcome: 'applied' },
  ]);
});

test('ignores the server time of a response that waited while the app was suspended', async () => {
  const { serverClock } = (await gate.signInPhone()).account;
  const response = { serverTime: getTimestamp(gate.serverClock) };

  const measurement = serverClock.measureOffset(Promise.resolve(response));
  gate.advanceTime(10 * MINUTE_MS);
  await measurement;

  expect(serverClock.getTimeMs()).toBe(gate.serverClock.getTimeMs());
});
