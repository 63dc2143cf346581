import { DAY_MS } from '../../domain/durations';
import { expireAccessTokens } from '../support/server-faults';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const gate = registerGateFixture();

test('refreshes the token once for concurrent 401s', async () => {
  const phone = await gate.signInPhone();
  expireAccessTokens(gate.server, gate.supervisor);

  const dashboards = await Promise.all(
    [1, 2, 3].map(() => phone.account.eventApi.getDashboard(gate.event.id)),
  );

  expect(dashboards.map(({ expectedCount }) => expectedCount)).toEqual([
    3, 3, 3,
  ]);
  expect(phone.getRequests('refresh')).toHaveLength(1);
});

test('stays signed in if the refresh response is lost', async () => {
  const phone = await gate.signInPhone();
  expireAccessTokens(gate.server, gate.supervisor);
  phone.dropNextResponse('refresh');

  await phone.syncNow();
  await phone.syncNow();

  expect(phone.getRequests('refresh')).toHaveLength(2);
  expect(phone.getStatus().isOnline).toBe(true);
  expect(phone.signOutReasons).toEqual([]);
});

test('signs out and keeps the queue if the server refuses the refresh token', async () => {
  const phone = await gate.startPhoneWithPendingScan();
  gate.advanceTime(31 * DAY_MS);

  await gate.reconnectPhone(phone);

  expect(phone.signOutReasons).toEqual(['expired']);
  expect(Object.keys(phone.getStoredQueue())).toHaveLength(1);
});

test.each([
  'offline',
  'unavailable',
  'captivePortal',
  'captivePortal401',
  'captivePortal403',
] as const)(
  'treats the fault %s as offline and deletes nothing',
  async fault => {
    const phone = await gate.startPhone();
    gate.server.setFault(fault);

    phone.scanTicket(gate.tickets[0]);
    await phone.syncNow();

    expect(phone.getStatus()).toMatchObject({
      isOnline: false,
      pendingCount: 1,
    });
    expect(phone.signOutReasons).toEqual([]);
    expect(phone.scanTicket(gate.tickets[1]).status).toBe('valid');
  },
);

test('starts and scans with no network long after the tokens expired', async () => {
  const phone = await gate.startPhoneWithPendingScan();
  gate.advanceTime(90 * DAY_MS);

  await phone.restartApp();
  phone.openEvent();

  expect(phone.scanTicket(gate.tickets[0]).status).toBe('duplicate');
  expect(phone.scanTicket(gate.tickets[1]).status).toBe('valid');
});

test('stops the services of the first of two sign-ins', async () => {
  const phone = await gate.signInPhone();
  const { syncEngine } = phone.account;

  await phone.signIn(gate.supervisor);

  expect(syncEngine.isStopped()).toBe(true);
});

test('sends one request for two concurrent sign-ins', async () => {
  const phone = await gate.signInPhone();
  await phone.app.authService.signOut();
  const loginCount = phone.getRequests('login').length;

  await Promise.all([phone.signIn(gate.owner), phone.signIn(gate.owner)]);

  expect(phone.getRequests('login')).toHaveLength(loginCount + 1);
});

test("signs the previous user out before it stores the next user's tokens", async () => {
  const phone = await gate.signInPhone();
  const { tokenStore } = phone.adapters;
  const previousTokens = await tokenStore.getTokens();
  const tokensAtSignOut = new Promise(resolve =>
    phone.app.authService.once('signedOut', () =>
      resolve(tokenStore.getTokens()),
    ),
  );

  await phone.signIn(gate.owner);

  expect(await tokensAtSignOut).toEqual(previousTokens);
});

test('revokes the login on the server at sign-out', async () => {
  const phone = await gate.signInPhone();
  const { syncApi } = phone.account;
  const deferredResponse = phone.deferNextResponse('logout');

  await phone.app.authService.signOut();
  await deferredResponse;

  await expect(syncApi.getEventList()).rejects.toMatchObject({ status: 401 });
});

describe('a sign-out with an unsent record', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await gate.startPhoneWithPendingScan();
  });

  test('leaves no token, ticket code or attendee data', async () => {
    await phone.app.authService.signOut();

    expect(await phone.adapters.tokenStore.getTokens()).toBeNull();
    expect(phone.getStoredText()).not.toContain(gate.tickets[0].code);
    expect(phone.getStoredText()).not.toContain('Guest');
  });

  test('uploads the record when the same user signs in again', async () => {
    await phone.switchUser(gate.supervisor);
    await waitUntil(() => phone.getStatus().pendingCount === 0);

    expect(await gate.fetchCheckIns()).toMatchObject([
      { staffName: 'Sam Supervisor' },
    ]);
  });

  test('removes the uploaded record even if its event is not opened again', async () => {
    await phone.switchUser(gate.supervisor);
    await phone.account.syncEngine.flushQueue();
    await phone.account.syncEngine.reloadEventList();

    expect(phone.getStoredQueue()).toEqual({});
  });

  test('neither shows nor uploads the record for the next user', async () => {
    await phone.switchUser(await gate.addMember('volunteer'));
    await phone.downloadEvent();
    await phone.syncNow();

    expect(phone.getTicket(gate.tickets[0])?.checkIns).toEqual([]);
    expect(await gate.fetchCheckIns()).toEqual([]);
  });

  describe('and a storage error', () => {
    beforeEach(async () => {
      phone.adapters.storage.failWrites();
      await phone.app.authService.signOut().catch(() => {});
      phone.adapters.storage.allowWrites();
      phone.isInAirplaneMode = false;
    });

    test('still deletes the tokens', async () => {
      expect(await phone.adapters.tokenStore.getTokens()).toBeNull();
    });

    test('deletes the cache when the next user signs in', async () => {
      const { email, password } = await gate.addMember('volunteer');

      await phone.app.authService.signIn(gate.server.url, { email, password });

      expect(phone.getStoredText()).not.toContain('Guest');
    });
  });
});
