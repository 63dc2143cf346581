import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../domain/durations';
import {
  createClient,
  createInvite,
  createOwner,
  TEST_PASSWORD,
} from '../../support/account-fixtures';
import { createEvent } from '../../support/server-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

async function startInviteScenario() {
  const scenario = await startScenario();
  const { server, owner, event, membersPath } = scenario;
  const request = {
    id: randomUUID(),
    inviteEmail: 'vera@example.com',
    role: 'volunteer',
    eventIds: [event.id],
  };
  return {
    ...scenario,
    invite: await createInvite(owner, request),
    postInvite: (overrides = {}) =>
      owner.request('POST', membersPath, { ...request, ...overrides }),
    acceptInvite: ({ inviteCode }, password = TEST_PASSWORD) =>
      createClient(server).request('POST', '/auth/accept-invite', {
        inviteCode,
        displayName: 'Vera',
        password,
      }),
  };
}

test('lists a pending invite without its code', async () => {
  const { owner, membersPath, invite } = await startInviteScenario();

  const { body } = await owner.request('GET', membersPath);

  expect(body.members).toMatchObject([
    { role: 'owner', status: 'active' },
    {
      inviteEmail: 'vera@example.com',
      status: 'invited',
      userId: null,
      sessionIds: null,
    },
  ]);
  expect(JSON.stringify(body)).not.toContain(invite.inviteCode);
});

test('accepting an invite creates the account and logs in', async () => {
  const { event, invite, acceptInvite } = await startInviteScenario();

  const { body } = await acceptInvite(invite);

  expect(body).toMatchObject({
    accessToken: expect.any(String),
    user: { email: 'vera@example.com', displayName: 'Vera' },
    memberships: [
      { role: 'volunteer', status: 'active', eventIds: [event.id] },
    ],
  });
});

test('an invite code works once, also for concurrent requests', async () => {
  const { invite, acceptInvite } = await startInviteScenario();

  const responses = await Promise.all([
    acceptInvite(invite),
    acceptInvite(invite),
  ]);

  expect(responses.map(summarizeResponse).sort()).toEqual([
    '200',
    '401 invalid_invite',
  ]);
});

test('an invite code expires after 30 days', async () => {
  const { clock, invite, acceptInvite } = await startInviteScenario();
  clock.advanceTime(30 * DAY_MS);

  expect(summarizeResponse(await acceptInvite(invite))).toBe(
    '401 invalid_invite',
  );
});

test('a withdrawn invite cannot be accepted', async () => {
  const { owner, membersPath, invite, acceptInvite } =
    await startInviteScenario();

  await owner.request('DELETE', `${membersPath}/${invite.membership.id}`);

  expect(summarizeResponse(await acceptInvite(invite))).toBe(
    '401 invalid_invite',
  );
});

test.each([
  ['the same id', {}],
  ['a new id', { id: randomUUID() }],
])(
  'repeating a pending invite with %s replaces its code',
  async (_, overrides) => {
    const { invite, postInvite, acceptInvite } = await startInviteScenario();

    const { body: renewedInvite } = await postInvite(overrides);

    expect((await acceptInvite(invite)).status).toBe(401);
    expect((await acceptInvite(renewedInvite)).status).toBe(200);
  },
);

test('inviting an active member returns already_member', async () => {
  const { invite, postInvite, acceptInvite } = await startInviteScenario();
  await acceptInvite(invite);

  const response = await postInvite({
    id: randomUUID(),
    inviteEmail: 'VERA@example.com',
  });

  expect(summarizeResponse(response)).toBe('409 already_member');
});

test("an invite cannot replace the owner's membership through its id", async () => {
  const { owner, postInvite } = await startInviteScenario();

  const response = await postInvite({ id: owner.membershipId });

  expect(summarizeResponse(response)).toBe('409 already_member');
});

test("the id of another organization's membership returns id_conflict", async () => {
  const { server, postInvite } = await startInviteScenario();
  const otherOwner = await createOwner(server);

  expect(
    summarizeResponse(await postInvite({ id: otherOwner.membershipId })),
  ).toBe('409 id_conflict');
});

test.each([
  ['a volunteer without events', { eventIds: [], allEvents: true }, 'eventIds'],
  [
    'a supervisor without events or allEvents',
    { role: 'supervisor', eventIds: [] },
    'eventIds',
  ],
  ['the role owner', { role: 'owner' }, 'role'],
  ['an unknown session', { sessionIds: [randomUUID()] }, 'sessionIds'],
])('refuses an invite for %s', async (_, overrides, fieldPath) => {
  const { postInvite } = await startInviteScenario();

  const { body } = await postInvite({ id: randomUUID(), ...overrides });

  expect(body.error.fields).toHaveProperty(fieldPath);
});

test("an invite to another organization's event changes nothing", async () => {
  const { server, invite, postInvite, acceptInvite } =
    await startInviteScenario();
  const otherEvent = await createEvent(await createOwner(server));

  const response = await postInvite({
    id: randomUUID(),
    eventIds: [otherEvent.id],
  });

  expect(response.status).toBe(400);
  expect((await acceptInvite(invite)).status).toBe(200);
});

describe('for an existing account', () => {
  async function startExistingAccountScenario() {
    const scenario = await startInviteScenario();
    const user = await createOwner(scenario.server, {
      email: 'vera@example.com',
    });
    return { ...scenario, user };
  }

  test('a matching email address gives no access', async () => {
    const { user, eventPath } = await startExistingAccountScenario();

    expect((await user.request('GET', eventPath)).status).toBe(403);
  });

  test('a wrong password is refused and leaves the invite valid', async () => {
    const { invite, acceptInvite } = await startExistingAccountScenario();

    const response = await acceptInvite(invite, 'not-the-password');

    expect(summarizeResponse(response)).toBe('401 invalid_credentials');
    expect((await acceptInvite(invite)).status).toBe(200);
  });

  test('accepting adds a membership to the unchanged account', async () => {
    const { user, invite, acceptInvite } = await startExistingAccountScenario();

    const { body } = await acceptInvite(invite);

    expect(body.user).toEqual(user.user);
    expect(body.memberships).toHaveLength(2);
  });
});
