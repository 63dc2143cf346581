import pino from 'pino';
import { buildAttendee } from '../../support/server-fixtures';
import { startScenario } from '../support/scenario';

async function startLoggedScenario() {
  const logLines = [];
  const logger = pino(
    { level: 'debug' },
    { write: line => logLines.push(line) },
  );
  return {
    ...(await startScenario({ logger })),
    readLog: () => logLines.join(''),
  };
}

test('logs the route pattern of a ticket page and not its code', async () => {
  const { owner, ticket, readLog } = await startLoggedScenario();

  for (const suffix of ['', '/qr.png', '/unknown', '%E0%A4%A']) {
    await owner.request('GET', `/tickets/${ticket.code}${suffix}`);
  }

  expect(readLog()).toContain('GET /tickets/:code');
  expect(readLog()).not.toContain(ticket.code);
});

test('logs no token, password or email address, also for malformed JSON', async () => {
  const { owner, readLog } = await startLoggedScenario();
  const { accessToken, refreshToken, password, email } = owner;

  await owner.request('POST', '/auth/login', `{"password": ${password}}`);

  expect(readLog()).toContain('POST /auth/login');
  expect(
    [accessToken, refreshToken, password, email].filter(text =>
      readLog().includes(text),
    ),
  ).toEqual([]);
});

test("an internal error's message reaches neither the log nor the client", async () => {
  const { server, owner, event, eventPath, readLog } =
    await startLoggedScenario();
  server.database.exec(`
    CREATE TRIGGER fail_insert BEFORE INSERT ON attendees
    BEGIN SELECT RAISE(ABORT, 'Cannot store' || char(10) || NEW.name); END
  `);

  const { body } = await owner.request(
    'POST',
    `${eventPath}/attendees`,
    buildAttendee(event),
  );

  expect(body).toEqual({
    error: { code: 'internal_error', message: 'Internal server error' },
  });
  expect(readLog()).toContain('SQLITE_CONSTRAINT_TRIGGER');
  expect(readLog()).not.toContain('Lovelace');
});
