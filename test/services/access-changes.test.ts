import { createEvent } from '../support/server-fixtures';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();

describe('a demotion to volunteer', () => {
  function listStoredCodes(phone: TestPhone) {
    return gate.tickets
      .map(({ code }) => code!)
      .filter(code => phone.getStoredText().includes(code));
  }

  test('replaces the open cache with one that has no codes or amounts', async () => {
    const phone = await gate.startPhone();
    expect(listStoredCodes(phone)).toHaveLength(3);

    await gate.reassignSupervisor({ role: 'volunteer' });
    await waitUntil(
      () => phone.services.eventView.getEvent().role === 'volunteer',
    );

    expect(listStoredCodes(phone)).toEqual([]);
    expect(phone.getStoredText()).not.toMatch(/orderAmountMinor|priceMinor/);
    expect(phone.scanTicket(gate.tickets[0]).status).toBe('valid');
  });

  test('removes the codes of an event that is not open', async () => {
    const phone = await gate.startPhone();
    phone.services.closeEvent();

    await gate.reassignSupervisor({ role: 'volunteer' });
    await phone.syncNow();

    expect(listStoredCodes(phone)).toEqual([]);
  });

  test('removes the codes that an interrupted first page left', async () => {
    const phone = await gate.signInPhone();
    phone.interceptNextRequest('snapshot', sendRequest => {
      phone.adapters.storage.failWrites(/^event-caches$/);
      return sendRequest();
    });
    phone.openEvent();
    await waitUntil(() => listStoredCodes(phone).length);
    phone.services.closeEvent();
    phone.adapters.storage.allowWrites();

    await gate.reassignSupervisor({ role: 'volunteer' });
    await phone.syncNow();

    expect(listStoredCodes(phone)).toEqual([]);
  });
});

describe('a revocation', () => {
  test('reaches an open event through the long poll and deletes its cache', async () => {
    const phone = await gate.startPhone();
    const revokedEventId = new Promise(resolve =>
      phone.account.syncEngine.once('accessRevoked', resolve),
    );

    await gate.revokeSupervisor();

    expect(await revokedEventId).toBe(gate.event.id);
    expect(phone.getStoredText()).not.toMatch(/Guest|Harbor Summit/);
  });

  test('reloads the event list and does not sign the user out', async () => {
    const phone = await gate.startPhone();
    const eventList = new Promise(resolve =>
      phone.account.syncEngine.once('eventListLoaded', resolve),
    );

    await gate.revokeSupervisor();

    expect(await eventList).toEqual({ events: [], memberships: [] });
    expect(phone.signOutReasons).toEqual([]);
  });

  test('deletes the cache of an event that is not open', async () => {
    const phone = await gate.startPhone();
    phone.services.closeEvent();

    await gate.revokeSupervisor();
    await phone.syncNow();

    expect(phone.getStoredText()).not.toMatch(/Guest|Harbor Summit/);
  });
});

test('a role_forbidden response keeps the cache', async () => {
  const phone = await gate.startPhone(await gate.addMember('volunteer'));

  await expect(
    phone.account.eventApi.getDashboard(gate.event.id),
  ).rejects.toMatchObject({ status: 403 });
  await phone.syncNow();

  expect(phone.getTicket(gate.tickets[0])).toBeDefined();
});

describe.each([
  [
    'access_revoked',
    async () => ({ eventIds: [(await createEvent(gate.owner)).id] }),
  ],
  [
    'role_forbidden',
    async () => ({
      role: 'volunteer' as const,
      sessionIds: [gate.event.sessions[1].id],
    }),
  ],
])(
  'a record that the server refuses as %s',
  (blockedReason, createAssignment) => {
    let phone: TestPhone;

    beforeEach(async () => {
      phone = await gate.startPhoneWithPendingScan();
      await gate.reassignSupervisor(await createAssignment());
      await gate.reconnectPhone(phone);
      await phone.account.syncEngine.flushQueue();
    });

    test('is blocked with that reason', () => {
      expect(phone.account.queue.getEntries('blocked')).toMatchObject([
        { blockedReason },
      ]);
    });

    test('is uploaded once the assignment is restored', async () => {
      await gate.reassignSupervisor({ role: 'supervisor' });
      await phone.account.syncEngine.reloadEventList();
      await waitUntil(() => phone.getStatus().pendingCount === 0);

      expect(await gate.fetchCheckIns()).toHaveLength(1);
    });
  },
);
