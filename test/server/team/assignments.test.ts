import { createInvite } from '../../support/account-fixtures';
import { buildSession, createEvent } from '../../support/server-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

async function startRevokedScenario() {
  const scenario = await startScenario();
  const member = await scenario.addMember('supervisor', {
    eventIds: [],
    allEvents: true,
  });
  const memberPath = `${scenario.membersPath}/${member.membershipId}`;
  await scenario.owner.request('DELETE', memberPath);
  return { ...scenario, member, memberPath };
}

async function listEventIds(client) {
  const { body } = await client.request('GET', '/events');
  return body.events.map(({ id }) => id);
}

test('a supervisor of all events can access an event created later', async () => {
  const { owner, addMember } = await startScenario();
  const supervisor = await addMember('supervisor', {
    eventIds: [],
    allEvents: true,
  });

  const newEvent = await createEvent(owner);

  expect(await listEventIds(supervisor)).toContain(newEvent.id);
});

test('a list of events limits a supervisor despite allEvents', async () => {
  const { owner, event, addMember } = await startScenario();
  await createEvent(owner);

  const supervisor = await addMember('supervisor', { allEvents: true });

  expect(await listEventIds(supervisor)).toEqual([event.id]);
});

test('a volunteer sees only the assigned sessions', async () => {
  const { vipLounge, addMember, fetchResource } = await startScenario();

  const volunteer = await addMember('volunteer', {
    sessionIds: [vipLounge.id],
  });

  expect((await fetchResource('', volunteer)).sessions).toEqual([vipLounge]);
});

test('a role change replaces the whole assignment', async () => {
  const { owner, event, membersPath, addMember } = await startScenario();
  const member = await addMember('supervisor', {
    eventIds: [],
    allEvents: true,
  });
  await createEvent(owner);
  const assignment = { role: 'volunteer', eventIds: [event.id] };

  const { body } = await owner.request(
    'PATCH',
    `${membersPath}/${member.membershipId}`,
    assignment,
  );

  expect(body).toMatchObject({ ...assignment, allEvents: false });
  expect(await listEventIds(member)).toEqual([event.id]);
});

test.each(['PATCH', 'DELETE'])(
  "%s refuses the owner's membership",
  async method => {
    const { owner, event, membersPath } = await startScenario();

    const response = await owner.request(
      method,
      `${membersPath}/${owner.membershipId}`,
      { role: 'volunteer', eventIds: [event.id] },
    );

    expect(summarizeResponse(response)).toBe('403 role_forbidden');
  },
);

test('a revoked member gets an empty event list', async () => {
  const { member } = await startRevokedScenario();

  const { body } = await member.request('GET', '/events');

  expect(body).toEqual({ events: [], memberships: [] });
});

describe('access does not widen', () => {
  test("when a supervisor's last event is deleted", async () => {
    const { owner, eventPath, addMember } = await startScenario();
    const supervisor = await addMember('supervisor');
    await createEvent(owner);

    await owner.request('DELETE', eventPath);

    expect(await listEventIds(supervisor)).toEqual([]);
  });

  test("when a deleted event's id is used again", async () => {
    const { owner, event, eventPath, addMember } = await startScenario();
    const volunteer = await addMember('volunteer');

    await owner.request('DELETE', eventPath);
    await createEvent(owner, { id: event.id });

    expect(await listEventIds(volunteer)).toEqual([]);
  });

  test("when a volunteer's last session is deleted and its id is used again", async () => {
    const { owner, eventPath, vipLounge, addMember, fetchResource } =
      await startScenario();
    const volunteer = await addMember('volunteer', {
      sessionIds: [vipLounge.id],
    });

    await owner.request('DELETE', `${eventPath}/sessions/${vipLounge.id}`);
    await owner.request(
      'POST',
      `${eventPath}/sessions`,
      buildSession([], { id: vipLounge.id }),
    );

    expect((await fetchResource('', volunteer)).sessions).toEqual([]);
  });

  test("when a revoked member's assignment is changed", async () => {
    const { owner, event, member, memberPath } = await startRevokedScenario();

    await owner.request('PATCH', memberPath, {
      role: 'volunteer',
      eventIds: [event.id],
    });

    expect(await listEventIds(member)).toEqual([]);
  });

  test('when a revoked member has a new invite that is not accepted', async () => {
    const { owner, event, member } = await startRevokedScenario();

    await createInvite(owner, {
      id: member.membershipId,
      inviteEmail: member.email,
      role: 'volunteer',
      eventIds: [event.id],
    });

    expect(await listEventIds(member)).toEqual([]);
  });

  test('when a revoked member accepts a narrower invite', async () => {
    const { owner, event, member, addMember } = await startRevokedScenario();
    await createEvent(owner);

    await addMember('volunteer', { inviteEmail: member.email });

    expect(await listEventIds(member)).toEqual([event.id]);
  });
});
