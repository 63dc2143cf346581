import { createHash } from 'node:crypto';
import { createSalesClient } from '../../support/account-fixtures';
import {
  buildAttendee,
  createAttendee,
  createEvent,
  fetchTicket,
  getAttendeePath,
  updateAttendee,
} from '../../support/server-fixtures';
import { startScenario, summarizeResponse } from '../support/scenario';

test('a new attendee gets a ticket with a code, its hash, a QR payload and a URL', async () => {
  const { server, event, ticket } = await startScenario();

  expect(ticket).toMatchObject({
    status: 'active',
    code: expect.stringMatching(/^[0-9A-Za-z]{22}$/),
    codeHash: createHash('sha256')
      .update(ticket.code)
      .digest('hex')
      .slice(0, 32),
    qrPayload: `EVT1:${event.id}:${ticket.code}`,
    ticketUrl: `${server.url}/tickets/${ticket.code}`,
    checkIns: [],
  });
});

test('a missing order gets a generated reference and the price of the ticket type', async () => {
  const { ticket, generalType } = await startScenario();

  expect(ticket.attendee).toMatchObject({
    orderRef: expect.stringMatching(/^GL-\w{10}$/),
    orderAmountMinor: generalType.priceMinor,
  });
});

test('refuses a name without a visible character', async () => {
  const { owner, event } = await startScenario();

  const { body } = await owner.request(
    'POST',
    `/events/${event.id}/attendees`,
    buildAttendee(event, { name: '\u200B' }),
  );

  expect(body.error.fields).toHaveProperty('name');
});

test('stores the given fields as text, and an amount of 0', async () => {
  const { owner, event } = await startScenario();
  const fields = {
    name: "Robert'); DROP TABLE tickets;--",
    email: 'bob@example.com',
    phone: '+1 555 0100',
    orderRef: '0042',
    orderAmountMinor: 0,
  };

  expect((await createAttendee(owner, event, fields)).attendee).toMatchObject(
    fields,
  );
});

test("the id of another event's attendee returns id_conflict", async () => {
  const { owner, ticket } = await startScenario();
  const otherEvent = await createEvent(owner);

  await expect(
    createAttendee(owner, otherEvent, { id: ticket.attendee.id }),
  ).rejects.toThrow('id_conflict');
});

test("another event's ticket type is a field error", async () => {
  const { owner, eventPath } = await startScenario();
  const otherEvent = await createEvent(owner);

  const { body } = await owner.request(
    'POST',
    `${eventPath}/attendees`,
    buildAttendee(otherEvent),
  );

  expect(body.error.fields).toHaveProperty('ticketTypeId');
});

test('an edit keeps the code and every other field', async () => {
  const { owner, event } = await startScenario();
  const ticket = await createAttendee(owner, event, {
    email: 'ada@example.com',
    phone: '555',
  });

  const editedTicket = await updateAttendee(owner, event, ticket, {
    name: 'Ada King',
  });

  expect(editedTicket).toEqual({
    ...ticket,
    attendee: { ...ticket.attendee, name: 'Ada King' },
  });
});

test('an edit with null clears the email', async () => {
  const { owner, event } = await startScenario();
  const ticket = await createAttendee(owner, event, {
    email: 'ada@example.com',
  });

  const { attendee } = await updateAttendee(owner, event, ticket, {
    email: null,
  });

  expect(attendee.email).toBeNull();
});

test('a sales API key creates and cancels a ticket', async () => {
  const { server, owner, event } = await startScenario();
  const shop = createSalesClient(server, owner);

  const ticket = await createAttendee(shop, event);
  await updateAttendee(shop, event, ticket, { ticketStatus: 'cancelled' });

  expect(await fetchTicket(owner, event, ticket)).toEqual({
    ...ticket,
    status: 'cancelled',
  });
});

test('an update with status in place of ticketStatus is refused', async () => {
  const { owner, event, ticket } = await startScenario();

  const { body } = await owner.request(
    'PATCH',
    getAttendeePath(event, ticket),
    { status: 'cancelled' },
  );

  expect(body.error.fields).toEqual({
    status: 'Set ticketStatus instead of status',
  });
});

test('a deleted attendee is not found', async () => {
  const { owner, event, ticket } = await startScenario();
  const attendeePath = getAttendeePath(event, ticket);

  await owner.request('DELETE', attendeePath);

  expect(summarizeResponse(await owner.request('GET', attendeePath))).toBe(
    '404 not_found',
  );
});

test('an attendee with a check-in cannot be deleted', async () => {
  const { owner, event, ticket, uploadRecords } = await startScenario();
  await uploadRecords();

  const response = await owner.request(
    'DELETE',
    getAttendeePath(event, ticket),
  );

  expect(summarizeResponse(response)).toBe('409 has_check_ins');
});

describe('a ticket type at its capacity', () => {
  async function startFullScenario() {
    const scenario = await startScenario();
    const { owner, eventPath, generalType } = scenario;
    await owner.request(
      'PATCH',
      `${eventPath}/ticket-types/${generalType.id}`,
      { capacity: 1 },
    );
    return scenario;
  }

  test('refuses a new attendee', async () => {
    const { owner, event, eventPath } = await startFullScenario();

    const response = await owner.request(
      'POST',
      `${eventPath}/attendees`,
      buildAttendee(event),
    );

    expect(summarizeResponse(response)).toBe('409 capacity_reached');
  });

  test('returns the stored ticket for a repeated create', async () => {
    const { owner, event, ticket } = await startFullScenario();

    expect(
      await createAttendee(owner, event, {
        id: ticket.attendee.id,
        name: 'Other',
      }),
    ).toEqual(ticket);
  });

  test('allows an edit that repeats the type and status of its ticket', async () => {
    const { owner, event, ticket } = await startFullScenario();
    const changes = {
      ticketTypeId: ticket.ticketTypeId,
      ticketStatus: 'active',
    };

    expect(await updateAttendee(owner, event, ticket, changes)).toEqual(ticket);
  });

  test('refuses a change to this type', async () => {
    const { owner, event, generalType, vipType } = await startFullScenario();
    const vipTicket = await createAttendee(owner, event, {
      ticketTypeId: vipType.id,
    });

    await expect(
      updateAttendee(owner, event, vipTicket, { ticketTypeId: generalType.id }),
    ).rejects.toThrow('capacity_reached');
  });

  test('refuses a reactivation after the capacity was sold again', async () => {
    const { owner, event, ticket } = await startFullScenario();
    await updateAttendee(owner, event, ticket, { ticketStatus: 'cancelled' });
    await createAttendee(owner, event);

    await expect(
      updateAttendee(owner, event, ticket, { ticketStatus: 'active' }),
    ).rejects.toThrow('capacity_reached');
  });
});
