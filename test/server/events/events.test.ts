import { randomUUID } from 'node:crypto';
import { createOwner } from '../../support/account-fixtures';
import {
  buildEvent,
  buildSession,
  buildTicketType,
  createEvent,
} from '../../support/server-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

const repeatedTicketType = buildTicketType();

test('creates an event with its ticket types and sessions', async () => {
  const { owner } = await startScenario();
  const request = buildEvent(owner.orgId);

  const response = await owner.request('POST', '/events', request);

  expect(response).toMatchObject({
    status: 201,
    body: { ...request, role: 'owner' },
  });
});

test('a new event without optional fields is an empty draft', async () => {
  const { owner } = await startScenario();

  const event = await createEvent(owner, {
    status: undefined,
    ticketTypes: undefined,
    sessions: undefined,
  });

  expect(event).toMatchObject({
    status: 'draft',
    ticketTypes: [],
    sessions: [],
  });
});

test('repeating a create returns the stored event', async () => {
  const { owner, event } = await startScenario();

  expect(await createEvent(owner, { id: event.id, name: 'Other' })).toEqual(
    event,
  );
});

test("the id of another organization's event returns id_conflict", async () => {
  const { server, event } = await startScenario();
  const otherOwner = await createOwner(server);

  const response = await otherOwner.request(
    'POST',
    '/events',
    buildEvent(otherOwner.orgId, { id: event.id }),
  );

  expect(summarizeResponse(response)).toBe('409 id_conflict');
});

test('a conflicting session id rolls back the whole event', async () => {
  const { owner, mainHall } = await startScenario();
  const sessions = [buildSession([], { id: mainHall.id })];

  const response = await owner.request(
    'POST',
    '/events',
    buildEvent(owner.orgId, { sessions }),
  );

  expect(summarizeResponse(response)).toBe('409 id_conflict');
  expect((await owner.request('GET', '/events')).body.events).toHaveLength(1);
});

test.each([
  ['name', { name: ' ' }],
  ['name', { name: 'x'.repeat(121) }],
  ['endsAt', { endsAt: '2020-01-01T00:00:00.000Z' }],
  ['startsAt', { startsAt: '2027-02-30T00:00:00.000Z' }],
  ['timezone', { timezone: 'Mars/Olympus' }],
  [
    'ticketTypes.0.priceMinor',
    { ticketTypes: [buildTicketType({ priceMinor: -1 })] },
  ],
  ['ticketTypes', { ticketTypes: [repeatedTicketType, repeatedTicketType] }],
  [
    'sessions.0.ticketTypeIds',
    { sessions: [buildSession([{ id: randomUUID() }])] },
  ],
])(
  'an invalid %s is named in the error (case %#)',
  async (fieldPath, overrides) => {
    const { owner } = await startScenario();

    const { body } = await owner.request(
      'POST',
      '/events',
      buildEvent(owner.orgId, overrides),
    );

    expect(Object.keys(body.error.fields)).toContain(fieldPath);
  },
);

test('PATCH changes only the given fields', async () => {
  const { owner, event, eventPath } = await startScenario();

  const { body } = await owner.request('PATCH', eventPath, { status: 'ended' });

  expect(body).toEqual({ ...event, status: 'ended' });
});

test('PATCH refuses a start after the stored end', async () => {
  const { owner, eventPath } = await startScenario();

  const { body } = await owner.request('PATCH', eventPath, {
    startsAt: '2030-01-01T00:00:00.000Z',
  });

  expect(body.error.fields).toHaveProperty('endsAt');
});

test('deleting an event deletes its attendees', async () => {
  const { server, owner, eventPath } = await startScenario();

  await owner.request('DELETE', eventPath);

  expect(summarizeResponse(await owner.request('GET', eventPath))).toBe(
    '403 access_revoked',
  );
  expect(server.database.prepare('SELECT * FROM attendees').all()).toEqual([]);
});

test('an event with any check-in record cannot be deleted', async () => {
  const { owner, eventPath, uploadRecords } = await startScenario();
  await uploadRecords([{ action: 'out' }]);

  expect(summarizeResponse(await owner.request('DELETE', eventPath))).toBe(
    '409 has_check_ins',
  );
});

test('the event list is in start order', async () => {
  const { owner, event } = await startScenario();
  const earlierEvent = await createEvent(owner, {
    startsAt: '2027-01-01T00:00:00.000Z',
  });

  const { body } = await owner.request('GET', '/events');

  expect(body.events).toMatchObject([earlierEvent, event]);
});

test("a volunteer's event count includes unassigned sessions", async () => {
  const { vipLounge, addMember, uploadRecords } = await startScenario();
  const volunteer = await addMember('volunteer', {
    sessionIds: [vipLounge.id],
  });
  await uploadRecords();

  const { body } = await volunteer.request('GET', '/events');

  expect(body.events[0].counts).toEqual({
    checkedInCount: 1,
    expectedCount: 1,
    sessions: [{ id: vipLounge.id, checkedInCount: 0, expectedCount: 0 }],
  });
});
