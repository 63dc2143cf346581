import type { Session } from '../../domain/schemas/event';
import { getSuccessBody } from '../support/api-client';
import { createAttendee } from '../support/server-fixtures';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import { DEBOUNCE_MS } from './test-phone';

const gate = registerGateFixture();

async function allowOnlyGeneralTickets(session: Session) {
  const { id, ticketTypes } = gate.event;
  session.ticketTypeIds = [ticketTypes[0].id];
  await getSuccessBody(
    gate.owner.request('PATCH', `/events/${id}/sessions/${session.id}`, {
      ticketTypeIds: session.ticketTypeIds,
    }),
  );
}

test.each([
  ['online', false],
  ['offline', true],
])(
  'a phone that is %s admits the ticket types that the server accepts',
  async (_, isOffline) => {
    const { sessions, ticketTypes } = gate.event;
    await allowOnlyGeneralTickets(sessions[0]);
    const vipTicket = await createAttendee(gate.owner, gate.event, {
      ticketTypeId: ticketTypes[1].id,
    });
    const tickets = [gate.tickets[0], vipTicket];
    const phone = await gate.startPhone();
    phone.isInAirplaneMode = isOffline;

    const statuses = sessions.flatMap(session => {
      gate.advanceTime(DEBOUNCE_MS);
      return tickets.map(ticket => phone.scanTicket(ticket, session).status);
    });
    await gate.reconnectPhone(phone);

    expect(statuses).toEqual(['valid', 'invalid', 'invalid', 'valid']);
    for (const ticket of tickets) {
      expect(await gate.fetchCheckIns(ticket)).toMatchObject([
        { outcome: 'applied' },
      ]);
    }
  },
);

test('counts a ticket once for two sessions and once for two offline phones', async () => {
  const [sessionA, sessionB] = gate.event.sessions;
  await allowOnlyGeneralTickets(sessionB);
  const phones = [await gate.startPhone(), await gate.startPhone(gate.owner)];
  phones.forEach(phone => {
    phone.isInAirplaneMode = true;
    phone.scanTicket(gate.tickets[1], sessionA);
  });
  phones[0].scanTicket(gate.tickets[0], sessionA);
  gate.advanceTime(DEBOUNCE_MS);
  phones[0].scanTicket(gate.tickets[0], sessionB);

  await Promise.all(phones.map(phone => gate.reconnectPhone(phone)));

  for (const phone of phones) {
    await waitUntil(
      () => phone.getTicket(gate.tickets[1])?.checkIns.length === 2,
    );
    expect(phone.services.eventView.getCounts()).toEqual({
      checkedInCount: 2,
      expectedCount: 3,
      sessions: [
        { id: sessionA.id, checkedInCount: 2, expectedCount: 3 },
        { id: sessionB.id, checkedInCount: 1, expectedCount: 3 },
      ],
    });
  }
});
