import { MINUTE_MS } from '../../../domain/durations';
import {
  createClient,
  createInvite,
  createOwner,
} from '../../support/account-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

const WRONG_PASSWORD = 'wrong-password';

function postLogin(server, { email, password }, headers = {}) {
  return createClient(server).request(
    'POST',
    '/auth/login',
    { email, password },
    { headers },
  );
}

function repeatConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

function failLogins(server, { email }, attemptCount) {
  return repeatConcurrently(attemptCount, () =>
    postLogin(server, { email, password: WRONG_PASSWORD }),
  );
}

test('refuses even the correct password after 10 failures', async () => {
  const { server, owner } = await startScenario();
  await failLogins(server, owner, 10);

  const response = await postLogin(server, owner);

  expect(summarizeResponse(response)).toBe('429 rate_limited');
  expect(response.headers['retry-after']).toBe('900');
});

test('accepts the password again after 15 minutes', async () => {
  const { clock, server, owner } = await startScenario();
  await failLogins(server, owner, 10);
  clock.advanceTime(15 * MINUTE_MS);

  expect((await postLogin(server, owner)).status).toBe(200);
});

test('keeps recent failures during cleanup', async () => {
  const { server, owner } = await startScenario();
  await failLogins(server, owner, 10);

  server.context.passwordAttemptLimiter.removeExpiredHistories();

  expect((await postLogin(server, owner)).status).toBe(429);
});

describe('with a hash that is slow enough for attempts to overlap', () => {
  async function startSlowScenario() {
    const { server } = await startScenario();
    server.context.scryptCost = 2 ** 11;
    return { server, owner: await createOwner(server) };
  }

  test('checks only 10 of 40 concurrent wrong passwords', async () => {
    const { server, owner } = await startSlowScenario();

    const responses = await failLogins(server, owner, 40);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(30);
  });

  test('accepts 40 concurrent correct passwords', async () => {
    const { server, owner } = await startSlowScenario();

    const responses = await repeatConcurrently(40, () =>
      postLogin(server, owner),
    );

    expect(responses.map(summarizeResponse)).toEqual(Array(40).fill('200'));
  });
});

test('does not limit another account at the same IP address', async () => {
  const { server, owner, addMember } = await startScenario();
  const volunteer = await addMember('volunteer');
  await failLogins(server, owner, 10);

  expect((await postLogin(server, volunteer)).status).toBe(200);
});

test.each([
  { trustProxy: 1, expectedStatus: 200 },
  { trustProxy: 0, expectedStatus: 429 },
])(
  'answers $expectedStatus for another X-Forwarded-For address with $trustProxy trusted proxies',
  async ({ trustProxy, expectedStatus }) => {
    const { server, owner } = await startScenario();
    server.app.set('trust proxy', trustProxy);
    await failLogins(server, owner, 10);

    const response = await postLogin(server, owner, {
      'x-forwarded-for': '203.0.113.7',
    });

    expect(response.status).toBe(expectedStatus);
  },
);

test('counts failed password changes', async () => {
  const { server, owner } = await startScenario();
  const body = { currentPassword: WRONG_PASSWORD, newPassword: 'new-password' };

  await repeatConcurrently(10, () =>
    owner.request('POST', '/auth/change-password', body),
  );

  expect((await postLogin(server, owner)).status).toBe(429);
});

test('counts failed invite acceptances by an existing account', async () => {
  const { server, owner, event } = await startScenario();
  const user = await createOwner(server);
  const { inviteCode } = await createInvite(owner, {
    role: 'volunteer',
    eventIds: [event.id],
    inviteEmail: user.email,
  });
  const body = { inviteCode, displayName: 'Guess', password: WRONG_PASSWORD };

  await repeatConcurrently(10, () =>
    createClient(server).request('POST', '/auth/accept-invite', body),
  );

  expect((await postLogin(server, user)).status).toBe(429);
});
