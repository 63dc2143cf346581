import { createSalesClient, logIn } from '../../support/account-fixtures';
import { createAttendee, createEvent } from '../../support/server-fixtures';
import { waitUntil } from '../../support/wait-until';
import { startScenario, summarizeResponse } from '../support/scenario';

/** Returns once the server holds a supervisor's long poll. */
async function startPollScenario({ signal } = {}) {
  const scenario = await startScenario();
  const { server, eventPath, membersPath } = scenario;
  const { changeNotifier } = server.context;
  const member = await scenario.addMember('supervisor');
  const { cursor } = await scenario.fetchResource('/snapshot', member);
  const poll = member.request(
    'GET',
    `${eventPath}/changes?since=${cursor}&timeoutSeconds=25`,
    undefined,
    { signal },
  );
  await waitUntil(() => changeNotifier.getWaiterCount() === 1);

  /** Fails unless the poll has already been resumed. */
  function getPollResponse() {
    expect(changeNotifier.getWaiterCount()).toBe(0);
    return poll;
  }
  const memberPath = `${membersPath}/${member.membershipId}`;
  return {
    ...scenario,
    changeNotifier,
    member,
    memberPath,
    poll,
    getPollResponse,
  };
}

test('ends with the ticket that another gate checked in', async () => {
  const { ticket, uploadRecords, getPollResponse } = await startPollScenario();

  await uploadRecords();

  expect((await getPollResponse()).body.tickets).toMatchObject([
    { id: ticket.id, checkIns: [{ outcome: 'applied' }] },
  ]);
});

test('ends with a ticket that a shop sold', async () => {
  const { server, owner, event, getPollResponse } = await startPollScenario();

  const { id } = await createAttendee(createSalesClient(server, owner), event);

  expect((await getPollResponse()).body.tickets).toMatchObject([{ id }]);
});

test('ignores a ticket of another event', async () => {
  const { owner, event, getPollResponse } = await startPollScenario();

  await createAttendee(owner, await createEvent(owner));
  const { id } = await createAttendee(owner, event);

  expect((await getPollResponse()).body.tickets).toMatchObject([{ id }]);
});

test('ends with the event when a session is deleted', async () => {
  const { owner, eventPath, mainHall, vipLounge, getPollResponse } =
    await startPollScenario();

  await owner.request('DELETE', `${eventPath}/sessions/${mainHall.id}`);

  expect((await getPollResponse()).body.event.sessions).toEqual([vipLounge]);
});

test('ends with the event when the assignment changes', async () => {
  const { owner, event, memberPath, getPollResponse } =
    await startPollScenario();

  await owner.request('PATCH', memberPath, {
    role: 'supervisor',
    eventIds: [],
    allEvents: true,
  });

  expect((await getPollResponse()).body.event.id).toBe(event.id);
});

test.each([
  [
    '403 access_revoked',
    'revocation',
    ({ owner, memberPath }) => owner.request('DELETE', memberPath),
  ],
  [
    '403 access_revoked',
    'deletion of the event',
    ({ owner, eventPath }) => owner.request('DELETE', eventPath),
  ],
  [
    '410 cursor_expired',
    'a role change',
    ({ owner, event, memberPath }) =>
      owner.request('PATCH', memberPath, {
        role: 'volunteer',
        eventIds: [event.id],
      }),
  ],
  [
    '401 invalid_token',
    'logout',
    ({ member }) => member.request('POST', '/auth/logout'),
  ],
  [
    '401 invalid_token',
    'a password change in another login',
    async ({ server, member }) =>
      (await logIn(server, member)).request('POST', '/auth/change-password', {
        currentPassword: member.password,
        newPassword: 'another-password',
      }),
  ],
  ['200', 'shutdown', ({ changeNotifier }) => changeNotifier.close()],
])('ends with %s on %s', async (expectedSummary, _, applyChange) => {
  const scenario = await startPollScenario();

  await applyChange(scenario);

  expect(summarizeResponse(await scenario.getPollResponse())).toBe(
    expectedSummary,
  );
});

test('stops waiting when the client disconnects', async () => {
  const controller = new AbortController();
  const { changeNotifier, poll } = await startPollScenario(controller);

  controller.abort();

  await expect(poll).rejects.toThrow('aborted');
  await waitUntil(() => changeNotifier.getWaiterCount() === 0);
});

test('waits once, without a query loop, and is empty at the timeout', async () => {
  const { server, fetchResource } = await startScenario();
  const { cursor } = await fetchResource('/snapshot');
  const waitForChange = jest.spyOn(
    server.context.changeNotifier,
    'waitForChange',
  );

  const page = await fetchResource(
    `/changes?since=${cursor}&timeoutSeconds=0.1`,
  );

  expect(page).toMatchObject({ tickets: [], cursor });
  expect(waitForChange).toHaveBeenCalledTimes(1);
});
