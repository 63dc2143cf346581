import { DAY_MS, HOUR_MS } from '../../../domain/durations';
import { removeExpiredTokens } from '../../../server/accounts/tokens';
import { createApiKey } from '../../../server/accounts/organizations';
import {
  createClient,
  createInvite,
  logIn,
} from '../../support/account-fixtures';
import {
  getTimeAt,
  startScenario,
  summarizeResponse,
} from '../support/scenario';

const NEW_PASSWORD = 'another-password-5678';

function postLogin(server, email, password) {
  return createClient(server).request('POST', '/auth/login', {
    email,
    password,
  });
}

function postRefresh(server, { refreshToken }) {
  return createClient(server).request('POST', '/auth/refresh', {
    refreshToken,
  });
}

function postPasswordChange(user, currentPassword, newPassword = NEW_PASSWORD) {
  return user.request('POST', '/auth/change-password', {
    currentPassword,
    newPassword,
  });
}

async function getEventListStatus(client) {
  return summarizeResponse(await client.request('GET', '/events'));
}

describe('login', () => {
  test('returns tokens, the user and the memberships', async () => {
    const { server, owner } = await startScenario();

    const { body } = await postLogin(server, owner.email, owner.password);

    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: owner.user.id,
        email: owner.email,
        displayName: 'Olivia Owner',
        createdAt: getTimeAt(0),
      },
      memberships: [
        expect.objectContaining({
          role: 'owner',
          status: 'active',
          eventIds: [],
        }),
      ],
    });
  });

  test('ignores the case and surrounding spaces of the email', async () => {
    const { server, owner } = await startScenario();

    const response = await postLogin(
      server,
      ` ${owner.email.toUpperCase()} `,
      owner.password,
    );

    expect(response.status).toBe(200);
  });

  test('gives the same 401 for a wrong password and an unknown email', async () => {
    const { server, owner } = await startScenario();

    const wrongPassword = await postLogin(server, owner.email, 'wrong');
    const unknownEmail = await postLogin(server, 'nobody@example.com', 'wrong');

    expect(summarizeResponse(wrongPassword)).toBe('401 invalid_credentials');
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('returns no_active_access for a revoked member', async () => {
    const { server, owner, membersPath, addMember } = await startScenario();
    const member = await addMember('volunteer');
    await owner.request('DELETE', `${membersPath}/${member.membershipId}`);

    const response = await postLogin(server, member.email, member.password);

    expect(summarizeResponse(response)).toBe('403 no_active_access');
  });
});

describe('tokens', () => {
  test('an access token expires after 1 hour', async () => {
    const { clock, owner } = await startScenario();

    clock.advanceTime(HOUR_MS - 1);
    expect(await getEventListStatus(owner)).toBe('200');
    clock.advanceTime(1);
    expect(await getEventListStatus(owner)).toBe('401 invalid_token');
  });

  test('each use extends a refresh token by 30 days', async () => {
    const { clock, server, owner } = await startScenario();
    clock.advanceTime(29 * DAY_MS);
    await postRefresh(server, owner);
    clock.advanceTime(29 * DAY_MS);

    const { body } = await postRefresh(server, owner);

    expect(
      await getEventListStatus(createClient(server, body.accessToken)),
    ).toBe('200');
  });

  test('a refresh token expires after 30 days without use', async () => {
    const { clock, server, owner } = await startScenario();
    clock.advanceTime(30 * DAY_MS);

    expect(summarizeResponse(await postRefresh(server, owner))).toBe(
      '401 invalid_token',
    );
  });

  test('a refresh leaves the earlier access token valid', async () => {
    const { server, owner } = await startScenario();

    await postRefresh(server, owner);

    expect(await getEventListStatus(owner)).toBe('200');
  });

  test('a refresh token is not a bearer token', async () => {
    const { server, owner } = await startScenario();

    expect(
      await getEventListStatus(createClient(server, owner.refreshToken)),
    ).toBe('401 invalid_token');
  });

  test('logout revokes both tokens of this login only', async () => {
    const { server, owner } = await startScenario();
    const otherLogin = await logIn(server, owner);

    await owner.request('POST', '/auth/logout');

    expect(await getEventListStatus(owner)).toBe('401 invalid_token');
    expect((await postRefresh(server, owner)).status).toBe(401);
    expect(await getEventListStatus(otherLogin)).toBe('200');
  });

  test('cleanup removes expired tokens and keeps valid ones', async () => {
    const { clock, server, owner } = await startScenario();
    clock.advanceTime(30 * DAY_MS);
    const validLogin = await logIn(server, owner);

    removeExpiredTokens(server.context);

    expect(server.database.prepare('SELECT * FROM logins').all()).toHaveLength(
      1,
    );
    expect(
      server.database.prepare('SELECT * FROM access_tokens').all(),
    ).toHaveLength(1);
    expect(await getEventListStatus(validLogin)).toBe('200');
  });

  test('the database contains no password, token, invite code or API key', async () => {
    const { server, owner, event } = await startScenario();
    const { inviteCode } = await createInvite(owner, {
      role: 'volunteer',
      eventIds: [event.id],
    });
    const apiKey = createApiKey(server.context, owner.orgId);
    const secrets = [
      owner.password,
      owner.accessToken,
      owner.refreshToken,
      inviteCode,
      apiKey,
    ];

    const databaseBytes = server.database.serialize();

    expect(secrets.filter(secret => databaseBytes.includes(secret))).toEqual(
      [],
    );
  });
});

describe('password change', () => {
  test('replaces the password', async () => {
    const { server, owner } = await startScenario();

    await postPasswordChange(owner, owner.password);

    expect((await postLogin(server, owner.email, NEW_PASSWORD)).status).toBe(
      200,
    );
    expect((await postLogin(server, owner.email, owner.password)).status).toBe(
      401,
    );
  });

  test('revokes the other logins and keeps this one', async () => {
    const { server, owner } = await startScenario();
    const otherLogin = await logIn(server, owner);

    await postPasswordChange(owner, owner.password);

    expect(await getEventListStatus(owner)).toBe('200');
    expect(await getEventListStatus(otherLogin)).toBe('401 invalid_token');
  });

  test('requires the current password', async () => {
    const { owner } = await startScenario();

    expect(summarizeResponse(await postPasswordChange(owner, 'wrong'))).toBe(
      '401 invalid_credentials',
    );
  });

  test('refuses 9 characters without quoting them', async () => {
    const { owner } = await startScenario();

    const { body } = await postPasswordChange(
      owner,
      owner.password,
      'nine-char',
    );

    expect(body.error.fields).toHaveProperty('newPassword');
    expect(JSON.stringify(body)).not.toContain('nine-char');
  });
});
