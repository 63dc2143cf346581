import {
  diagnosticBatchSchema,
  MAX_REPORT_COUNT,
} from '../../domain/schemas/anonymous-data';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import type { TestPhone } from './test-phone';

const TICKET_CODE = 'Zk3mQ9xTb7LpA2vRc8NwEd';
const PERSONAL_TEXT = `Ada Lovelace ada@example.com ${TICKET_CODE}`;
const FRAME_LIKE_TEXT = `Scan failed\n    at Lovelace (ada@example.com:10:42)\n    at ${TICKET_CODE} (gate:1:2)`;

const gate = registerGateFixture();
let phone: TestPhone;

beforeEach(async () => {
  phone = await gate.startPhone();
});

async function waitForReports(reportCount = 1) {
  const { reports } = phone.adapters.diagnostics;
  await waitUntil(() => reports.length >= reportCount);
  return reports;
}

/** Returns an error whose stack keeps originalMessage after `properties` are assigned. */
function buildModifiedError(originalMessage: string, properties: object) {
  const error = new Error(originalMessage);
  return Object.assign(error, { stack: error.stack }, properties);
}

test.each([
  ['the message', new Error(PERSONAL_TEXT)],
  ['a multi-line message', new Error(`Scan failed\n${PERSONAL_TEXT}\n`)],
  ['message lines that resemble stack frames', new Error(FRAME_LIKE_TEXT)],
  [
    'a message that was replaced',
    buildModifiedError(FRAME_LIKE_TEXT, { message: 'Wrapped' }),
  ],
  ['the name', buildModifiedError('Failed', { name: PERSONAL_TEXT })],
  ['the cause', new Error('Failed', { cause: new Error(PERSONAL_TEXT) })],
  ['a thrown string', PERSONAL_TEXT],
  ['a thrown object', { name: PERSONAL_TEXT, stack: FRAME_LIKE_TEXT }],
])('omits personal data in %s', async (_, error) => {
  phone.adapters.lifecycle.emitUncaughtError(error);

  expect(JSON.stringify(await waitForReports())).not.toMatch(
    new RegExp(`Lovelace|example\\.com|${TICKET_CODE}`),
  );
});

test('reports a crash with its class and code positions, and no identity', async () => {
  function createError() {
    return new TypeError('Failed');
  }

  phone.adapters.lifecycle.emitUncaughtError(createError());

  expect(await waitForReports()).toEqual([
    {
      type: 'crash',
      source: 'global_handler',
      appVersion: '1.0.0',
      operatingSystem: 'Android 15',
      errorName: 'TypeError',
      stackFrames: expect.arrayContaining([
        expect.stringMatching(/^createError:\d+:\d+$/),
      ]),
    },
  ]);
});

test('reports a storage error during sync', async () => {
  phone.adapters.storage.failWrites(/^tickets-/);

  await gate.cancelTicket(gate.tickets[0]);

  expect(await waitForReports()).toMatchObject([{ type: 'crash' }]);
});

test('does not report a network failure', async () => {
  phone.isInAirplaneMode = true;

  await phone.syncNow();

  expect(phone.adapters.diagnostics.reports).toEqual([]);
});

test('sends undelivered reports at the next start, as one batch that the server accepts', async () => {
  const { diagnostics, lifecycle } = phone.adapters;
  diagnostics.isFailing = true;
  for (let index = 0; index <= MAX_REPORT_COUNT; index += 1) {
    lifecycle.emitUncaughtError(new Error('Failed'));
  }
  diagnostics.isFailing = false;

  await phone.restartApp();

  const { reports } = diagnosticBatchSchema.parse({
    reports: await waitForReports(),
  });
  expect(reports).toHaveLength(MAX_REPORT_COUNT);
});

test('reports scan and sync latency when the app enters the background', async () => {
  gate.tickets.forEach(ticket => phone.scanTicket(ticket));
  await phone.syncNow();

  phone.adapters.lifecycle.setForeground(false);

  expect(await waitForReports(2)).toMatchObject([
    { type: 'latency', operation: 'scan', sampleCount: 3 },
    { type: 'latency', operation: 'sync', sampleCount: 1 },
  ]);
});
