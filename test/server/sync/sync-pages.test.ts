import { SYNC_PAGE_SIZE } from '../../../domain/limits';
import { insertTickets } from '../../../server/attendees/ticket-writes';
import {
  createAttendee,
  createEvent,
  getAttendeePath,
  updateAttendee,
} from '../../support/server-fixtures';
import {
  getTimeAt,
  startScenario,
  summarizeResponse,
} from '../support/scenario';

function addTickets({ server, event, generalType }, ticketCount) {
  const ticket = {
    ticketTypeId: generalType.id,
    name: 'Guest',
    email: null,
    phone: null,
    orderRef: null,
    orderAmountMinor: 0,
  };
  insertTickets(server.context, event.id, Array(ticketCount).fill(ticket));
}

/** Returns firstPage and every page that follows it on the route `<routePrefix><cursor>`. */
async function fetchRemainingPages({ fetchResource }, routePrefix, firstPage) {
  const pages = [firstPage];
  while (pages.at(-1).hasMore) {
    pages.push(await fetchResource(routePrefix + pages.at(-1).cursor));
  }
  return pages;
}

async function fetchSnapshotPages(scenario) {
  const firstPage = await scenario.fetchResource('/snapshot');
  return fetchRemainingPages(scenario, '/snapshot?cursor=', firstPage);
}

function mergePages(pages) {
  const ticketsById = {};
  for (const { tickets, deletedTicketIds } of pages) {
    tickets.forEach(ticket => (ticketsById[ticket.id] = ticket));
    deletedTicketIds.forEach(id => delete ticketsById[id]);
  }
  return ticketsById;
}

describe('snapshot', () => {
  test('has the event and the total ticket count on every page', async () => {
    const scenario = await startScenario();
    addTickets(scenario, SYNC_PAGE_SIZE);
    const sharedFields = {
      event: scenario.event,
      totalTicketCount: SYNC_PAGE_SIZE + 1,
    };

    const pages = await fetchSnapshotPages(scenario);

    expect(pages.map(({ tickets }) => tickets.length)).toEqual([
      SYNC_PAGE_SIZE,
      1,
    ]);
    expect(pages).toMatchObject([sharedFields, sharedFields]);
  });

  test('includes edits, check-ins, additions and deletions made between its pages', async () => {
    const scenario = await startScenario();
    const { owner, event, fetchResource, uploadRecords } = scenario;
    addTickets(scenario, 2 * SYNC_PAGE_SIZE);
    const unsentTicket = await createAttendee(owner, event);
    const firstPage = await fetchResource('/snapshot');

    await uploadRecords();
    await updateAttendee(owner, event, firstPage.tickets[1], {
      name: 'Renamed',
    });
    await owner.request('DELETE', getAttendeePath(event, firstPage.tickets[2]));
    await owner.request('DELETE', getAttendeePath(event, unsentTicket));
    await createAttendee(owner, event);
    const pages = await fetchRemainingPages(
      scenario,
      '/snapshot?cursor=',
      firstPage,
    );

    expect(mergePages(pages)).toEqual(
      mergePages(await fetchSnapshotPages(scenario)),
    );
  });

  test('gives a supervisor codes and amounts', async () => {
    const { ticket, addMember, fetchResource } = await startScenario();

    const { tickets } = await fetchResource(
      '/snapshot',
      await addMember('supervisor'),
    );

    expect(tickets).toMatchObject([
      { code: ticket.code, attendee: ticket.attendee },
    ]);
  });

  test('is compressed on request', async () => {
    const { owner, eventPath } = await startScenario();

    const { headers } = await owner.request(
      'GET',
      `${eventPath}/snapshot`,
      undefined,
      { headers: { 'accept-encoding': 'gzip' } },
    );

    expect(headers['content-encoding']).toBe('gzip');
  });
});

test('no response to a volunteer has a ticket code, an amount or a price', async () => {
  const { owner, ticket, eventPath, addMember, fetchResource, uploadRecords } =
    await startScenario();
  const volunteer = await addMember('volunteer');
  const snapshot = await fetchResource('/snapshot', volunteer);
  await owner.request('PATCH', eventPath, { name: 'Renamed' });

  const responseText = JSON.stringify([
    snapshot,
    await uploadRecords([{}], volunteer),
    await fetchResource(`/changes?since=${snapshot.cursor}`, volunteer),
    await fetchResource('', volunteer),
    (await volunteer.request('GET', '/events')).body,
  ]);

  expect(responseText).toContain(ticket.codeHash);
  expect(responseText).not.toMatch(
    new RegExp(`${ticket.code}|orderAmountMinor|priceMinor`),
  );
});

describe('changes', () => {
  async function startSyncedScenario() {
    const scenario = await startScenario();
    const { cursor } = await scenario.fetchResource('/snapshot');
    const getChanges = (since = cursor, client = scenario.owner) =>
      client.request('GET', `${scenario.eventPath}/changes?since=${since}`);
    return { ...scenario, cursor, getChanges };
  }

  test('is empty when nothing changed', async () => {
    const { cursor, getChanges } = await startSyncedScenario();

    expect((await getChanges()).body).toEqual({
      tickets: [],
      deletedTicketIds: [],
      deletedCodeHashes: [],
      cursor,
      hasMore: false,
      serverTime: getTimeAt(0),
    });
  });

  test('lists the id and code hash of a deleted ticket', async () => {
    const { owner, event, ticket, getChanges } = await startSyncedScenario();

    await owner.request('DELETE', getAttendeePath(event, ticket));

    expect((await getChanges()).body).toMatchObject({
      deletedTicketIds: [ticket.id],
      deletedCodeHashes: [ticket.codeHash],
    });
  });

  test('sends the event once after a session edit', async () => {
    const { owner, eventPath, mainHall, getChanges } =
      await startSyncedScenario();
    await owner.request('PATCH', `${eventPath}/sessions/${mainHall.id}`, {
      name: 'Renamed',
    });

    const { body } = await getChanges();

    expect(body.event.sessions[0].name).toBe('Renamed');
    expect((await getChanges(body.cursor)).body.event).toBeUndefined();
  });

  test('is paged', async () => {
    const scenario = await startSyncedScenario();
    addTickets(scenario, SYNC_PAGE_SIZE + 5);

    const { body } = await scenario.getChanges();
    const pages = await fetchRemainingPages(scenario, '/changes?since=', body);

    expect(pages.map(({ tickets }) => tickets.length)).toEqual([
      SYNC_PAGE_SIZE,
      5,
    ]);
  });

  test.each([
    ['is malformed', () => 'garbage'],
    ['is ahead of the server', ({ cursor }) => `${cursor}0`],
    [
      'belongs to another event',
      async ({ owner }) => {
        const { id } = await createEvent(owner);
        return (await owner.request('GET', `/events/${id}/snapshot`)).body
          .cursor;
      },
    ],
    [
      'belongs to a deleted event with the same id',
      async ({ owner, event, eventPath, cursor }) => {
        await owner.request('DELETE', eventPath);
        await createAttendee(owner, await createEvent(owner, { id: event.id }));
        return cursor;
      },
    ],
    [
      'was issued under another role',
      async ({ addMember, fetchResource }) =>
        (await fetchResource('/snapshot', await addMember('volunteer'))).cursor,
    ],
  ])('returns cursor_expired for a cursor that %s', async (_, getCursor) => {
    const scenario = await startSyncedScenario();

    const response = await scenario.getChanges(await getCursor(scenario));

    expect(summarizeResponse(response)).toBe('410 cursor_expired');
  });

  test('refuses a timeout over 25 seconds', async () => {
    const { cursor, getChanges } = await startSyncedScenario();

    const { body } = await getChanges(`${cursor}&timeoutSeconds=26`);

    expect(body.error.fields).toHaveProperty('timeoutSeconds');
  });
});
