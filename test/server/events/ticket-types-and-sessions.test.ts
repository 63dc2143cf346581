import {
  buildSession,
  buildTicketType,
  createEvent,
  updateAttendee,
} from '../../support/server-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

describe.each([
  {
    segment: 'ticket-types',
    listName: 'ticketTypes',
    buildItem: () => buildTicketType(),
  },
  {
    segment: 'sessions',
    listName: 'sessions',
    buildItem: () => buildSession([]),
  },
])('/events/:eventId/$segment', ({ segment, listName, buildItem }) => {
  async function startItemScenario() {
    const scenario = await startScenario();
    const listPath = `${scenario.eventPath}/${segment}`;
    const request = buildItem();
    const { body: item } = await scenario.owner.request(
      'POST',
      listPath,
      request,
    );
    return {
      ...scenario,
      request,
      item,
      listPath,
      itemPath: `${listPath}/${item.id}`,
    };
  }

  test('POST adds the object to the event', async () => {
    const { event, request, item, fetchResource } = await startItemScenario();

    expect(item).toEqual({ ...request, eventId: event.id });
    expect((await fetchResource(''))[listName]).toContainEqual(item);
  });

  test('a repeated POST returns the stored object', async () => {
    const { owner, item, listPath } = await startItemScenario();

    const { body } = await owner.request('POST', listPath, {
      ...item,
      name: 'Other',
    });

    expect(body).toEqual(item);
  });

  test("POST with the id of another event's object returns id_conflict", async () => {
    const { owner, request } = await startItemScenario();
    const otherEvent = await createEvent(owner);

    const response = await owner.request(
      'POST',
      `/events/${otherEvent.id}/${segment}`,
      request,
    );

    expect(summarizeResponse(response)).toBe('409 id_conflict');
  });

  test('POST refuses object number 201', async () => {
    const { owner } = await startScenario();
    const { id } = await createEvent(owner, {
      [listName]: Array.from({ length: 200 }, buildItem),
    });

    const response = await owner.request(
      'POST',
      `/events/${id}/${segment}`,
      buildItem(),
    );

    expect(summarizeResponse(response)).toBe('400 invalid_request');
  });

  test('PATCH changes only the given fields', async () => {
    const { owner, item, itemPath, fetchResource } = await startItemScenario();

    const { body } = await owner.request('PATCH', itemPath, {
      name: 'Renamed',
    });

    expect(body).toEqual({ ...item, name: 'Renamed' });
    expect((await fetchResource(''))[listName]).toContainEqual(body);
  });

  test('DELETE removes the object', async () => {
    const { owner, event, itemPath, fetchResource } = await startItemScenario();

    await owner.request('DELETE', itemPath);

    expect(await fetchResource('')).toEqual(event);
  });
});

test('a ticket type with only a cancelled ticket is still in use', async () => {
  const { owner, event, eventPath, ticket, generalType } =
    await startScenario();
  await updateAttendee(owner, event, ticket, { ticketStatus: 'cancelled' });

  const response = await owner.request(
    'DELETE',
    `${eventPath}/ticket-types/${generalType.id}`,
  );

  expect(summarizeResponse(response)).toBe('409 in_use');
});

test('deleting a ticket type removes it from the sessions', async () => {
  const { owner, eventPath, generalType, vipType, fetchResource } =
    await startScenario();

  await owner.request('DELETE', `${eventPath}/ticket-types/${vipType.id}`);

  expect((await fetchResource('')).sessions).toMatchObject([
    { ticketTypeIds: [generalType.id] },
    { ticketTypeIds: [] },
  ]);
});

test('a session with a check-in cannot be deleted', async () => {
  const { owner, eventPath, mainHall, uploadRecords } = await startScenario();
  await uploadRecords();

  const response = await owner.request(
    'DELETE',
    `${eventPath}/sessions/${mainHall.id}`,
  );

  expect(summarizeResponse(response)).toBe('409 has_check_ins');
});

test('a session refuses an end before its stored start', async () => {
  const { owner, eventPath, mainHall } = await startScenario();

  const { body } = await owner.request(
    'PATCH',
    `${eventPath}/sessions/${mainHall.id}`,
    { endsAt: '2020-01-01T00:00:00.000Z' },
  );

  expect(body.error.fields).toHaveProperty('endsAt');
});

test("a session update with another event's ticket type changes nothing", async () => {
  const { owner, event, eventPath, mainHall, fetchResource } =
    await startScenario();
  const otherEvent = await createEvent(owner);
  const changes = {
    name: 'Renamed',
    ticketTypeIds: [otherEvent.ticketTypes[0].id],
  };

  const { body } = await owner.request(
    'PATCH',
    `${eventPath}/sessions/${mainHall.id}`,
    changes,
  );

  expect(body.error.fields).toHaveProperty('ticketTypeIds');
  expect(await fetchResource('')).toEqual(event);
});
