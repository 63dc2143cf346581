import { randomUUID } from 'node:crypto';
import { formatQrPayload } from '../../domain/qr-payload';
import { recordManualAction } from '../../src/services/check-in/check-in-service';
import { createAttendee, createAttendees } from '../support/server-fixtures';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import { DEBOUNCE_MS, type TestPhone } from './test-phone';

const gate = registerGateFixture();
let phone: TestPhone;
let shownStatuses: string[];

beforeEach(async () => {
  phone = await gate.startPhone();
  shownStatuses = [];
  phone.services.scanner.on('resultShown', ({ status }) =>
    shownStatuses.push(status),
  );
});

function scanWithCamera({ qrPayload }: { qrPayload: string }) {
  phone.services.scanner.handleCode(
    qrPayload,
    'camera',
    gate.event.sessions[0],
  );
}

function buildUnknownPayload(eventId: string) {
  return formatQrPayload({ eventId, ticketCode: 'x'.repeat(22) });
}

describe('a scan', () => {
  test('is in the stored queue before it is shown as valid', () => {
    let storedIds: string[] = [];
    phone.services.scanner.once('changed', () => {
      storedIds = Object.keys(phone.getStoredQueue());
    });

    const result = phone.scanTicket(gate.tickets[0]);

    expect(result).toMatchObject({ status: 'valid', checkInId: storedIds[0] });
  });

  test('shows a storage error and leaves the ticket unused if the queue write fails', () => {
    phone.adapters.storage.failWrites(/^queue-/);
    phone.scanTicket(gate.tickets[0]);
    phone.adapters.storage.allowWrites();
    gate.advanceTime(DEBOUNCE_MS);
    phone.scanTicket(gate.tickets[0]);

    expect(shownStatuses).toEqual(['storage_error', 'valid']);
  });

  test('of a used ticket shows the earlier check-in and writes no record', async () => {
    await gate.uploadOwnerRecord('in', -60_000);
    await waitUntil(() => phone.getTicket(gate.tickets[0])?.checkIns.length);

    expect(phone.scanTicket(gate.tickets[0])).toMatchObject({
      status: 'duplicate',
      ticket: { attendee: { name: 'Guest 1' } },
      originalCheckIn: {
        staffName: 'Olivia Owner',
        at: '2027-02-10T14:59:00.000Z',
      },
    });
    expect(phone.getStoredQueue()).toEqual({});
  });

  test.each([
    ['not_a_ticket', () => 'https://example.com'],
    ['wrong_event', () => buildUnknownPayload(randomUUID())],
    ['not_found', () => buildUnknownPayload(gate.event.id)],
    ['not_valid_for_session', () => gate.tickets[0].qrPayload],
  ])('that is invalid as %s writes no record', (reason, getPayload) => {
    const [, vipLounge] = gate.event.sessions;

    expect(
      phone.scanTicket({ qrPayload: getPayload() }, vipLounge),
    ).toMatchObject({ status: 'invalid', reason });
    expect(phone.getStoredQueue()).toEqual({});
  });

  test('leaves the other tickets of the order valid', async () => {
    const tickets = await createAttendees(gate.owner, gate.event, 2, {
      orderRef: 'ORDER-1',
    });
    await waitUntil(() => phone.getTicket(tickets[1]));

    tickets.forEach(ticket => phone.scanTicket(ticket));

    expect(shownStatuses).toEqual(['valid', 'valid']);
  });

  test('in check-out mode applies only to a checked-in ticket', () => {
    phone.scanTicket(gate.tickets[0]);
    gate.advanceTime(DEBOUNCE_MS);
    phone.services.scanner.setMode('check_out');
    phone.scanTicket(gate.tickets[0]);
    phone.scanTicket(gate.tickets[1]);

    expect(shownStatuses).toEqual(['valid', 'checked_out', 'not_checked_in']);
  });

  test('in look-up mode finds the ticket and writes no record', () => {
    phone.services.scanner.setMode('look_up');

    expect(phone.scanTicket(gate.tickets[0]).status).toBe('found');
    expect(phone.getStoredQueue()).toEqual({});
  });
});

describe('the debounce', () => {
  test('ignores a code for exactly 3 s', () => {
    phone.scanTicket(gate.tickets[0]);
    gate.advanceTime(DEBOUNCE_MS - 1);
    expect(phone.scanTicket(gate.tickets[0]).status).toBe('valid');

    gate.advanceTime(1);
    phone.scanTicket(gate.tickets[0]);
    expect(shownStatuses).toEqual(['valid', 'duplicate']);
  });

  test('applies to each code separately', () => {
    [0, 1, 0].forEach(index => phone.scanTicket(gate.tickets[index]));

    expect(shownStatuses).toEqual(['valid', 'valid']);
  });

  test('covers the camera and a hardware scanner together', () => {
    scanWithCamera(gate.tickets[0]);
    phone.scanTicket({ qrPayload: `\\000026${gate.tickets[0].qrPayload}\r\n` });

    expect(shownStatuses).toEqual(['valid']);
  });
});

describe('the overlay', () => {
  test('pauses the camera for 1.5 s', () => {
    scanWithCamera({ qrPayload: 'https://example.com' });
    gate.advanceTime(1_499);
    scanWithCamera(gate.tickets[0]);
    expect(shownStatuses).toEqual(['invalid']);

    gate.advanceTime(1);
    scanWithCamera(gate.tickets[0]);
    expect(shownStatuses).toEqual(['invalid', 'valid']);
  });

  test('restarts its timer when a hardware scan replaces it', () => {
    phone.scanTicket(gate.tickets[0]);
    gate.advanceTime(1_000);
    phone.scanTicket(gate.tickets[1]);
    gate.advanceTime(1_000);

    expect(phone.services.scanner.getState().isOverlayVisible).toBe(true);
  });
});

test.each([
  ['a downloaded ticket', async () => gate.tickets[0]],
  [
    'a ticket that is not downloaded yet',
    () => createAttendee(gate.owner, gate.event),
  ],
])('three manual check-ins of %s write one record', async (_, getTicket) => {
  gate.server.setFault('offline');
  const command = {
    ticket: await getTicket(),
    session: gate.event.sessions[0],
    action: 'in',
  } as const;

  const skipReasons = [1, 2, 3].map(() =>
    recordManualAction(phone.services, command),
  );

  expect(skipReasons).toEqual([
    null,
    'already_checked_in',
    'already_checked_in',
  ]);
  expect(phone.getStatus().pendingCount).toBe(1);
});
