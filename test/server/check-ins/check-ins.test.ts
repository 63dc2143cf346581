import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../domain/durations';
import {
  buildCheckIn,
  createAttendee,
  createEvent,
  fetchTicket,
  updateAttendee,
  uploadCheckIns,
} from '../../support/server-fixtures';
import {
  getTimeAt,
  startScenario,
  summarizeResponse,
} from '../support/scenario';

const id = randomUUID();

async function fetchHistory({ owner, event, ticket }) {
  return (await fetchTicket(owner, event, ticket)).checkIns;
}

test('stores a check-in with the staff member of the token', async () => {
  const scenario = await startScenario();
  const volunteer = await scenario.addMember('volunteer');

  const response = await scenario.uploadRecords(
    [{ id, staffUserId: scenario.owner.user.id }],
    volunteer,
  );

  expect(response).toEqual({
    results: [{ id, outcome: 'applied' }],
    originalCheckIns: {},
    serverTime: getTimeAt(0),
  });
  expect(await fetchHistory(scenario)).toEqual([
    {
      id,
      sessionId: scenario.mainHall.id,
      action: 'in',
      source: 'scan',
      staffUserId: volunteer.user.id,
      staffName: 'Vera Volunteer',
      deviceId: 'test-device',
      at: getTimeAt(-10),
      outcome: 'applied',
    },
  ]);
});

test('a later check-in is a duplicate that names the original', async () => {
  const { uploadRecords } = await startScenario();
  await uploadRecords([{ at: getTimeAt(-10) }]);

  expect(await uploadRecords([{ id, at: getTimeAt(-5) }])).toMatchObject({
    results: [{ id, outcome: 'duplicate' }],
    originalCheckIns: {
      [id]: { staffName: 'Olivia Owner', at: getTimeAt(-10) },
    },
  });
});

test('an earlier check-in that arrives late makes the stored one a duplicate', async () => {
  const scenario = await startScenario();
  await scenario.uploadRecords([{ id, at: getTimeAt(-5) }]);

  await scenario.uploadRecords([{ at: getTimeAt(-10) }]);

  expect(await fetchHistory(scenario)).toMatchObject([
    { outcome: 'applied' },
    { id, outcome: 'duplicate' },
  ]);
});

test('results have the outcomes that hold after the whole batch', async () => {
  const { uploadRecords } = await startScenario();

  const { results } = await uploadRecords([
    { at: getTimeAt(-5) },
    { at: getTimeAt(-10) },
  ]);

  expect(results).toMatchObject([
    { outcome: 'duplicate' },
    { outcome: 'applied' },
  ]);
});

test('a skipped check-out takes effect when the earlier check-in arrives', async () => {
  const { uploadRecords } = await startScenario();
  const checkOut = { id, action: 'out', at: getTimeAt(-5) };

  const firstResponse = await uploadRecords([checkOut]);
  await uploadRecords([{ at: getTimeAt(-10) }]);
  const secondResponse = await uploadRecords([checkOut]);

  expect(firstResponse.results).toEqual([
    { id, outcome: 'skipped', reason: 'not_checked_in' },
  ]);
  expect(secondResponse.results).toEqual([{ id, outcome: 'applied' }]);
});

test('a repeated id is stored once, within a batch and across batches', async () => {
  const scenario = await startScenario();

  await scenario.uploadRecords([{ id }, { id }]);
  await scenario.uploadRecords([{ id, action: 'out' }]);

  expect(await fetchHistory(scenario)).toMatchObject([
    { id, action: 'in', outcome: 'applied' },
  ]);
});

test('future times become consecutive milliseconds in request order', async () => {
  const scenario = await startScenario();

  await scenario.uploadRecords([
    { at: getTimeAt(900) },
    { action: 'out', at: getTimeAt(800) },
  ]);

  expect(await fetchHistory(scenario)).toMatchObject([
    { action: 'in', outcome: 'applied', at: '2027-02-10T16:00:00.000Z' },
    { action: 'out', outcome: 'applied', at: '2027-02-10T16:00:00.001Z' },
  ]);
});

test('a ticket type that the session does not allow is stored as invalid', async () => {
  const scenario = await startScenario();

  await scenario.uploadRecords([{ sessionId: scenario.vipLounge.id }]);

  expect(await fetchHistory(scenario)).toMatchObject([
    { outcome: 'invalid', reason: 'not_valid_for_session' },
  ]);
});

describe('for a ticket cancelled at minute 0, uploaded at minute 20', () => {
  async function startCancelledScenario() {
    const scenario = await startScenario();
    const { clock, owner, event, ticket } = scenario;
    const setStatus = ticketStatus =>
      updateAttendee(owner, event, ticket, { ticketStatus });
    await setStatus('cancelled');
    clock.advanceTime(20 * MINUTE_MS);
    return { ...scenario, setStatus };
  }

  test.each([
    [-5, { outcome: 'applied' }],
    [5, { outcome: 'invalid', reason: 'cancelled' }],
  ])('a check-in at minute %d is %j', async (offsetMinutes, expected) => {
    const { uploadRecords } = await startCancelledScenario();

    const { results } = await uploadRecords([
      { id, at: getTimeAt(offsetMinutes) },
    ]);

    expect(results).toEqual([{ id, ...expected }]);
  });

  test('a check-out still applies', async () => {
    const { uploadRecords } = await startCancelledScenario();

    const { results } = await uploadRecords([
      { at: getTimeAt(-5) },
      { action: 'out', at: getTimeAt(5) },
    ]);

    expect(results[1].outcome).toBe('applied');
  });

  test('a repeated cancellation keeps the first cancellation time', async () => {
    const { uploadRecords, setStatus } = await startCancelledScenario();
    await setStatus('cancelled');

    const { results } = await uploadRecords([{ at: getTimeAt(5) }]);

    expect(results[0].outcome).toBe('invalid');
  });

  test('an invalid record stays without effect after a reactivation', async () => {
    const scenario = await startCancelledScenario();
    await scenario.uploadRecords([{ at: getTimeAt(5) }]);

    await scenario.setStatus('active');
    await scenario.uploadRecords([{ at: getTimeAt(20) }]);

    expect(await fetchHistory(scenario)).toMatchObject([
      { outcome: 'invalid' },
      { outcome: 'applied' },
    ]);
  });
});

test.each(['id', 'ticketId', 'sessionId'])(
  'a record whose %s belongs to another event is rejected alone',
  async fieldName => {
    const { owner, uploadRecords } = await startScenario();
    const otherEvent = await createEvent(owner);
    const otherRecord = buildCheckIn(
      await createAttendee(owner, otherEvent),
      otherEvent.sessions[0],
    );
    await uploadCheckIns(owner, otherEvent, [otherRecord]);

    const { results } = await uploadRecords([
      { [fieldName]: otherRecord[fieldName] },
      {},
    ]);

    expect(results).toMatchObject([
      { outcome: 'rejected', reason: 'not_found' },
      { outcome: 'applied' },
    ]);
  },
);

test.each([
  ['check-out', () => ({ action: 'out' })],
  ['bulk record', () => ({ source: 'bulk' })],
  [
    'record for an unassigned session',
    ({ vipLounge }) => ({ sessionId: vipLounge.id }),
  ],
])("a volunteer's %s is rejected and not stored", async (_, getOverrides) => {
  const scenario = await startScenario();
  const volunteer = await scenario.addMember('volunteer', {
    sessionIds: [scenario.mainHall.id],
  });

  const { results } = await scenario.uploadRecords(
    [{ id, ...getOverrides(scenario) }],
    volunteer,
  );

  expect(results).toEqual([
    { id, outcome: 'rejected', reason: 'role_forbidden' },
  ]);
  expect(await fetchHistory(scenario)).toEqual([]);
});

test('a stored record keeps its outcome when a demoted member repeats it', async () => {
  const { owner, event, membersPath, addMember, uploadRecords } =
    await startScenario();
  const member = await addMember('supervisor');
  await uploadRecords([{ id, source: 'bulk' }], member);
  await owner.request('PATCH', `${membersPath}/${member.membershipId}`, {
    role: 'volunteer',
    eventIds: [event.id],
  });

  const { results } = await uploadRecords([{ id, source: 'bulk' }], member);

  expect(results).toEqual([{ id, outcome: 'applied' }]);
});

test.each([0, 501])('a batch of %d records is refused', async recordCount => {
  const { uploadRecords } = await startScenario();

  await expect(uploadRecords(Array(recordCount).fill({}))).rejects.toThrow(
    'invalid_request',
  );
});

test('a failed write returns 500 and stores no record of the batch', async () => {
  const scenario = await startScenario();
  const { server, owner, eventPath, ticket, mainHall } = scenario;
  const checkIns = Array.from({ length: 100 }, () =>
    buildCheckIn(ticket, mainHall),
  );
  // The database cannot grow, so the batch fails partway with SQLITE_FULL.
  server.database.pragma('max_page_count = 1');

  const response = await owner.request('POST', `${eventPath}/checkins`, {
    checkIns,
  });

  expect(summarizeResponse(response)).toBe('500 internal_error');
  expect(await fetchHistory(scenario)).toEqual([]);
});
