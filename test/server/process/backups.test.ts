import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { createApiKey } from '../../../server/accounts/organizations';
import { openDatabase } from '../../../server/database/open-database';
import {
  createClient,
  createInvite,
  logIn,
} from '../../support/account-fixtures';
import { createAttendee } from '../../support/server-fixtures';
import { summarizeResponse } from '../support/scenario';
import { createTemporaryDatabase } from '../support/temporary-database';

async function startBackupScenario() {
  const temporaryDatabase = createTemporaryDatabase();
  const { directory, runAdmin, startServer, startServerWithEvent } =
    temporaryDatabase;
  const { server, owner, event } = await startServerWithEvent();
  const backupPath = path.join(directory, 'backup.db');
  const runRestore = () => runAdmin(['restore', '--input', backupPath]);
  return {
    ...temporaryDatabase,
    server,
    owner,
    event,
    backupPath,
    runRestore,
    runBackup: () => runAdmin(['backup', '--output', backupPath]),
    async restoreAndRestart() {
      await server.stopProcess('SIGKILL');
      const { stdout } = await runRestore();
      return { stdout, restoredServer: await startServer() };
    },
  };
}

function listAttendeeNames(databasePath) {
  const database = openDatabase(databasePath);
  const names = database.prepare('SELECT name FROM attendees').pluck().all();
  database.close();
  return names;
}

test('restore returns to the backup and keeps the replaced database', async () => {
  const { databasePath, owner, event, runBackup, restoreAndRestart } =
    await startBackupScenario();
  await createAttendee(owner, event, { name: 'Before' });
  await runBackup();
  await createAttendee(owner, event, { name: 'After' });

  const { stdout } = await restoreAndRestart();

  const [, archivePath] = /The replaced database is (.+)/.exec(stdout);
  expect(listAttendeeNames(databasePath)).toEqual(['Before']);
  expect(listAttendeeNames(archivePath)).toEqual(['Before', 'After']);
});

test("restore revokes the backup's tokens, API keys and invites", async () => {
  const { owner, event, runWithContext, runBackup, restoreAndRestart } =
    await startBackupScenario();
  const { accessToken, refreshToken, password } = owner;
  const apiKey = await runWithContext(context =>
    createApiKey(context, owner.orgId),
  );
  const { inviteCode } = await createInvite(owner, {
    role: 'volunteer',
    eventIds: [event.id],
  });
  await runBackup();

  const { restoredServer } = await restoreAndRestart();

  const { request } = createClient(restoredServer);
  const responses = await Promise.all([
    createClient(restoredServer, accessToken).request('GET', '/events'),
    createClient(restoredServer, apiKey).request('GET', '/events'),
    request('POST', '/auth/refresh', { refreshToken }),
    request('POST', '/auth/accept-invite', {
      inviteCode,
      displayName: 'Ivy',
      password,
    }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
});

test('restore expires every sync cursor', async () => {
  const { owner, event, runBackup, restoreAndRestart } =
    await startBackupScenario();
  const { cursor } = (
    await owner.request('GET', `/events/${event.id}/snapshot`)
  ).body;
  await runBackup();

  const { restoredServer } = await restoreAndRestart();

  const { request } = await logIn(restoredServer, owner);
  const response = await request(
    'GET',
    `/events/${event.id}/changes?since=${cursor}`,
  );
  expect(summarizeResponse(response)).toBe('410 cursor_expired');
});

test('restore replaces a corrupt database', async () => {
  const { databasePath, server, owner, event, runBackup, runRestore } =
    await startBackupScenario();
  await createAttendee(owner, event);
  await runBackup();
  await server.stopProcess('SIGTERM');
  writeFileSync(databasePath, 'corrupt'.repeat(1000));

  await runRestore();

  expect(listAttendeeNames(databasePath)).toEqual(['Ada Lovelace']);
});

test('restore ignores the write-ahead log of a removed database file', async () => {
  const { databasePath, server, owner, event, runBackup, runRestore } =
    await startBackupScenario();
  await createAttendee(owner, event, { name: 'Before' });
  await runBackup();
  await createAttendee(owner, event, { name: 'After' });
  await server.stopProcess('SIGKILL');
  rmSync(databasePath);

  await runRestore();

  expect(listAttendeeNames(databasePath)).toEqual(['Before']);
});

test('restore refuses to run beside the server', async () => {
  const { runBackup, runRestore } = await startBackupScenario();
  await runBackup();

  expect(await runRestore()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Stop the server first'),
  });
});

test.each([
  ['a missing file', () => {}],
  ['an empty file', backupPath => writeFileSync(backupPath, '')],
  [
    'a text file',
    backupPath => writeFileSync(backupPath, 'name,email\n'.repeat(100)),
  ],
  [
    'a newer database',
    backupPath =>
      openDatabase(backupPath).exec('PRAGMA user_version = 999').close(),
  ],
])('restore of %s fails and changes nothing', async (_, writeBackup) => {
  const { databasePath, backupPath, server, runRestore } =
    await startBackupScenario();
  await server.stopProcess('SIGTERM');
  const originalBytes = readFileSync(databasePath);
  writeBackup(backupPath);

  const { exitCode } = await runRestore();

  expect(exitCode).toBe(1);
  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
  expect(readdirSync(path.dirname(databasePath))).toEqual(['gatelight.db']);
});

test('backup does not overwrite a file', async () => {
  const { backupPath, runBackup } = await startBackupScenario();
  writeFileSync(backupPath, 'earlier backup');

  const { exitCode } = await runBackup();

  expect(exitCode).toBe(1);
  expect(readFileSync(backupPath, 'utf8')).toBe('earlier backup');
});

test('backup of a missing database fails and writes no file', async () => {
  const { directory, runAdmin } = createTemporaryDatabase();
  const backupPath = path.join(directory, 'backup.db');

  const { exitCode } = await runAdmin(['backup', '--output', backupPath]);

  expect(exitCode).toBe(1);
  expect(existsSync(backupPath)).toBe(false);
});
