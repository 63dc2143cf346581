import { existsSync } from 'node:fs';
import { createClient, logIn } from '../../support/account-fixtures';
import { createTemporaryDatabase } from '../support/temporary-database';

const PASSWORD = ' correct horse battery ';
const CREATE_OWNER = [
  'create-owner',
  '--email',
  'Nia@Example.com',
  '--name',
  'Nia',
  '--organization',
  'Night Market',
];

test('create-owner creates an owner who logs in with the password from stdin', async () => {
  const { runAdmin, startServer } = createTemporaryDatabase();

  await runAdmin(CREATE_OWNER, `${PASSWORD}\n`);

  const owner = await logIn(await startServer(), {
    email: 'nia@example.com',
    password: PASSWORD,
  });
  expect(owner.memberships).toMatchObject([
    { role: 'owner', displayName: 'Nia', organizationName: 'Night Market' },
  ]);
});

test('create-owner refuses a short password and creates nothing', async () => {
  const { databasePath, runAdmin } = createTemporaryDatabase();

  const result = await runAdmin(CREATE_OWNER, 'short');

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Invalid password'),
  });
  expect(existsSync(databasePath)).toBe(false);
});

test('create-owner refuses an email that has an account', async () => {
  const { runAdmin } = createTemporaryDatabase();
  await runAdmin(CREATE_OWNER, PASSWORD);

  expect(await runAdmin(CREATE_OWNER, PASSWORD)).toMatchObject({
    exitCode: 1,
    stderr: 'An account with email nia@example.com already exists\n',
  });
});

describe('while the server runs', () => {
  async function startAdminScenario() {
    const { runAdmin, startServerWithEvent } = createTemporaryDatabase();
    return { runAdmin, ...(await startServerWithEvent()) };
  }

  test("reset-password sets the password and revokes the user's tokens", async () => {
    const { server, owner, runAdmin } = await startAdminScenario();

    await runAdmin(['reset-password', '--email', owner.email], PASSWORD);

    expect((await owner.request('GET', '/events')).status).toBe(401);
    expect(
      (await logIn(server, { ...owner, password: PASSWORD })).user,
    ).toEqual(owner.user);
  });

  test('a key from create-api-key works until revoke-api-keys', async () => {
    const { server, owner, runAdmin } = await startAdminScenario();

    const { stdout } = await runAdmin([
      'create-api-key',
      '--owner-email',
      owner.email,
    ]);
    const shop = createClient(server, stdout.trim());
    expect((await shop.request('GET', '/events')).body.events).toHaveLength(1);

    await runAdmin(['revoke-api-keys', '--owner-email', owner.email]);
    expect((await shop.request('GET', '/events')).status).toBe(401);
  });

  test.each([
    ['reset-password', '--email'],
    ['create-api-key', '--owner-email'],
  ])('%s names an unknown email', async (command, option) => {
    const { runAdmin } = await startAdminScenario();

    expect(
      await runAdmin([command, option, 'nobody@example.com'], PASSWORD),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^No \w+ has the email nobody@example.com\n$/,
      ),
    });
  });

  test('print-gate-locations prints the stored locations', async () => {
    const { owner, event, runAdmin } = await startAdminScenario();
    const coordinates = { latitude: 40.71, longitude: -73.98 };
    await owner.request('POST', `/events/${event.id}/gate-locations`, {
      ...coordinates,
      sessionId: event.sessions[0].id,
    });

    const { stdout } = await runAdmin(['print-gate-locations']);

    expect(JSON.parse(stdout)).toMatchObject({
      ...coordinates,
      sessionName: 'Main hall',
    });
  });

  test('print-diagnostics prints the stored reports', async () => {
    const { server, runAdmin } = await startAdminScenario();
    const report = {
      type: 'crash',
      appVersion: '1.0.0',
      operatingSystem: 'ios 18',
      source: 'global_handler',
      errorName: 'TypeError',
      stackFrames: [],
    };
    await createClient(server).request('POST', '/diagnostics', {
      reports: [report],
    });

    const { stdout } = await runAdmin(['print-diagnostics']);

    expect(JSON.parse(stdout)).toMatchObject(report);
  });
});
