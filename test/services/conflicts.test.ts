import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = await gate.startPhoneWithPendingScan();
});

async function uploadScan() {
  await gate.reconnectPhone(phone);
  await phone.waitForEmptyQueue();
}

function waitForRecordCount(recordCount: number) {
  return waitUntil(
    () => phone.getTicket(gate.tickets[0])?.checkIns.length === recordCount,
  );
}

describe('a scan of a ticket that another gate admitted earlier', () => {
  beforeEach(() => gate.uploadOwnerRecord('in', -3_000));

  test('replaces the overlay once if it is the latest scan and under 10 s old', async () => {
    const onResultShown = jest.fn();
    phone.services.scanner.on('resultShown', onResultShown);
    gate.advanceTime(9_999);

    await uploadScan();

    expect(onResultShown.mock.calls).toMatchObject([
      [{ status: 'duplicate', originalCheckIn: { staffName: 'Olivia Owner' } }],
    ]);
    expect(phone.notices).toEqual([]);
  });

  test.each([
    ['it is 10 s old', () => gate.advanceTime(10_000)],
    ['another ticket was scanned', () => phone.scanTicket(gate.tickets[1])],
    [
      'the scanner is not focused',
      () => phone.services.scanner.setFocused(false),
    ],
  ])('creates one notice if %s', async (_, prepareScanner) => {
    prepareScanner();

    await uploadScan();

    expect(phone.getLastResult().status).toBe('valid');
    expect(phone.notices).toMatchObject([
      {
        attendeeName: 'Guest 1',
        originalCheckIn: { staffName: 'Olivia Owner' },
      },
    ]);
  });

  test('is not reported again if it becomes a duplicate a second time', async () => {
    gate.advanceTime(10_000);
    await uploadScan();

    await gate.uploadOwnerRecord('out', -12_000);
    await waitForRecordCount(3);
    await gate.uploadOwnerRecord('in', -11_000);
    await waitForRecordCount(4);

    expect(phone.notices).toHaveLength(1);
  });

  test('is not reported again by a new snapshot', async () => {
    await uploadScan();

    await phone.switchUser(gate.supervisor);
    await phone.downloadEvent();

    expect(phone.notices).toEqual([]);
  });
});

test('reports an applied scan when an earlier record arrives later', async () => {
  await uploadScan();

  await gate.uploadOwnerRecord('in', -3_000);
  await waitForRecordCount(2);

  expect(phone.getLastResult().status).toBe('duplicate');
});

test('replaces the overlay with the reason if the ticket was cancelled', async () => {
  await gate.cancelTicket(gate.tickets[1]);
  gate.advanceTime(1_000);
  expect(phone.scanTicket(gate.tickets[1]).status).toBe('valid');

  await uploadScan();

  expect(phone.getLastResult()).toMatchObject({
    status: 'invalid',
    reason: 'cancelled',
  });
});

test("does not report another device's duplicate", async () => {
  await uploadScan();
  gate.advanceTime(1_000);

  await gate.uploadOwnerRecord('in', 0);
  await waitForRecordCount(2);

  expect(phone.getLastResult().status).toBe('valid');
  expect(phone.notices).toEqual([]);
});

test('reports a conflict that arose after sign-out only to the user who scanned', async () => {
  await uploadScan();
  await phone.switchUser(await gate.addMember('volunteer'));
  await gate.uploadOwnerRecord('in', -3_000);

  await phone.downloadEvent();
  expect(phone.notices).toEqual([]);

  await phone.switchUser(gate.supervisor);
  await phone.downloadEvent();
  expect(phone.notices).toHaveLength(1);
});
