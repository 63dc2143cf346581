import { randomUUID } from 'node:crypto';
import {
  createAttendees,
  fetchTicket,
  updateAttendee,
} from '../../support/server-fixtures';
import {
  getTimeAt,
  startScenario,
  summarizeResponse,
} from '../support/scenario';

function buildItems(tickets) {
  return tickets.map(ticket => ({ id: randomUUID(), ticketId: ticket.id }));
}

async function startBulkScenario() {
  const scenario = await startScenario();
  const { owner, eventPath, mainHall, ticket } = scenario;
  const items = buildItems([ticket]);
  const request = {
    sessionId: mainHall.id,
    action: 'in',
    deviceId: 'desk',
    at: getTimeAt(-5),
    items,
  };
  return {
    ...scenario,
    item: items[0],
    postBulk: (overrides = {}) =>
      owner.request('POST', `${eventPath}/bulk`, { ...request, ...overrides }),
  };
}

test('stores each success as a bulk record with the id of its item', async () => {
  const { owner, event, ticket, item, postBulk } = await startBulkScenario();

  const { body } = await postBulk();

  expect(body).toEqual({
    succeeded: [item],
    skipped: [],
    serverTime: getTimeAt(0),
  });
  expect((await fetchTicket(owner, event, ticket)).checkIns).toMatchObject([
    { id: item.id, source: 'bulk', at: getTimeAt(-5), outcome: 'applied' },
  ]);
});

test('a repeated request succeeds again and does not undo a later check-out', async () => {
  const { item, postBulk, uploadRecords, fetchResource } =
    await startBulkScenario();
  await postBulk();
  await uploadRecords([{ action: 'out', at: getTimeAt(-1) }]);

  const { body } = await postBulk();

  expect(body.succeeded).toEqual([item]);
  expect((await fetchResource('/dashboard')).checkedInCount).toBe(0);
});

test('an upload of the same id after a lost response adds no record', async () => {
  const { item, postBulk, uploadRecords } = await startBulkScenario();
  await postBulk();

  const { results } = await uploadRecords([{ id: item.id, source: 'bulk' }]);

  expect(results).toEqual([{ id: item.id, outcome: 'applied' }]);
});

test('reports each skip with its reason and stores none', async () => {
  const { server, owner, event, ticket, postBulk } = await startBulkScenario();
  const [cancelledTicket] = await createAttendees(owner, event, 1);
  await updateAttendee(owner, event, cancelledTicket, {
    ticketStatus: 'cancelled',
  });
  const items = buildItems([
    ticket,
    ticket,
    cancelledTicket,
    { id: randomUUID() },
  ]);

  const { body } = await postBulk({ items });

  expect(body.skipped).toEqual([
    { ...items[1], reason: 'already_checked_in' },
    { ...items[2], reason: 'cancelled' },
    { ...items[3], reason: 'not_found' },
  ]);
  expect(server.database.prepare('SELECT id FROM check_ins').all()).toEqual([
    { id: items[0].id },
  ]);
});

test('skips a ticket type that the session does not allow', async () => {
  const { vipLounge, item, postBulk } = await startBulkScenario();

  const { body } = await postBulk({ sessionId: vipLounge.id });

  expect(body.skipped).toEqual([{ ...item, reason: 'not_valid_for_session' }]);
});

test('checking out 14 tickets of which 7 are checked in gives 7 successes and 7 skips', async () => {
  const { owner, event, postBulk } = await startBulkScenario();
  const tickets = await createAttendees(owner, event, 14);
  await postBulk({ items: buildItems(tickets.slice(0, 7)) });
  const items = buildItems(tickets);

  const { body } = await postBulk({ action: 'out', items });

  expect(body.succeeded).toEqual(items.slice(0, 7));
  expect(body.skipped).toMatchObject(
    Array(7).fill({ reason: 'not_checked_in' }),
  );
});

test.each([-600, 600])(
  'a check-out takes effect with a clock that is %d minutes off',
  async offsetMinutes => {
    const { postBulk, uploadRecords, fetchResource } =
      await startBulkScenario();
    await uploadRecords();

    await postBulk({ action: 'out', at: getTimeAt(offsetMinutes) });

    expect((await fetchResource('/dashboard')).checkedInCount).toBe(0);
  },
);

test('an unknown session returns not_found', async () => {
  const { postBulk } = await startBulkScenario();

  expect(summarizeResponse(await postBulk({ sessionId: randomUUID() }))).toBe(
    '404 not_found',
  );
});

test('refuses 501 items', async () => {
  const { ticket, postBulk } = await startBulkScenario();

  const { body } = await postBulk({
    items: buildItems(Array(501).fill(ticket)),
  });

  expect(body.error.fields).toHaveProperty('items');
});
