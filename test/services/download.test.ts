import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { SYNC_PAGE_SIZE } from '../../domain/limits';
import type { IssuedTicket } from '../../domain/schemas/attendee';
import { FakeClock } from '../support/fake-clock';
import { importGuests } from '../support/import-guests';
import {
  createAttendee,
  createEvent,
  getAttendeePath,
} from '../support/server-fixtures';
import { waitUntil } from '../support/wait-until';
import { registerGateFixture } from './gate-fixture';
import { POLL_INTERVAL_MS, type TestPhone } from './test-phone';

const gate = registerGateFixture();

function deleteTicket(ticket: IssuedTicket) {
  return gate.owner.request('DELETE', getAttendeePath(gate.event, ticket));
}

describe('a first download that stops after one page', () => {
  let phone: TestPhone;
  let lastTicket: IssuedTicket;

  beforeEach(async () => {
    await importGuests(gate.owner, gate.event.id, SYNC_PAGE_SIZE);
    lastTicket = await createAttendee(gate.owner, gate.event);
    phone = await gate.signInPhone();
    phone.interceptNextRequest('snapshot', sendRequest => {
      phone.dropNextResponse('snapshot');
      return sendRequest();
    });
    phone.openEvent();
    await phone.waitUntilOffline();
  });

  test('shows the progress for a ticket of the missing page', () => {
    expect(phone.scanTicket(lastTicket).status).toBe('downloading');
    expect(phone.services.eventView.getCacheMetadata()).toMatchObject({
      downloadedTicketCount: SYNC_PAGE_SIZE,
      totalTicketCount: SYNC_PAGE_SIZE + 4,
    });
  });

  test('admits a ticket of the stored page', () => {
    expect(phone.scanTicket(gate.tickets[0]).status).toBe('valid');
  });

  test('resumes at the missing page after a restart', async () => {
    await phone.restartApp();
    await phone.downloadEvent();

    const [, failedRequest, ...laterRequests] = phone.getRequests('snapshot');
    expect(laterRequests).toMatchObject([{ params: failedRequest.params }]);
    expect(phone.scanTicket(lastTicket).status).toBe('valid');
  });

  test('receives the changes to the stored page when it resumes', async () => {
    await gate.cancelTicket(gate.tickets[0]);
    await deleteTicket(gate.tickets[1]);

    await phone.syncNow();
    await phone.waitForDownload();

    expect(gate.tickets.map(ticket => phone.getTicket(ticket)?.status)).toEqual(
      ['cancelled', undefined, 'active'],
    );
  });
});

test('long-polls for 8 s after a pause of 500 ms', async () => {
  const phone = await gate.startPhone(gate.supervisor, {
    clock: new FakeClock(),
  });

  gate.advanceTime(POLL_INTERVAL_MS - 1);
  await drainMicrotasks();
  expect(phone.getRequests('changes')).toEqual([]);

  gate.advanceTime(1);
  await drainMicrotasks();
  expect(phone.getRequests('changes')).toMatchObject([
    { params: { timeoutSeconds: 8 } },
  ]);
});

test('gives every sync request a timeout', async () => {
  const phone = await gate.startPhone();
  phone.scanTicket(gate.tickets[0]);
  await phone.waitForEmptyQueue();

  for (const route of ['login', 'events', 'snapshot', 'changes', 'checkins']) {
    expect(phone.getRequests(route)[0].timeout).toBeGreaterThan(0);
  }
});

test('shows a corrected name for the original code', async () => {
  const phone = await gate.startPhone();
  const [ticket] = gate.tickets;

  await gate.updateTicket(ticket, { name: 'Grace Hopper' });
  await waitUntil(() => phone.getTicket(ticket)?.attendee.name !== 'Guest 1');

  expect(phone.scanTicket(ticket)).toMatchObject({
    status: 'valid',
    ticket: { attendee: { name: 'Grace Hopper' } },
  });
});

test('removes a deleted session from the open event', async () => {
  const { eventView } = (await gate.startPhone()).services;
  const [mainHall, vipLounge] = gate.event.sessions;

  await gate.owner.request(
    'DELETE',
    `/events/${gate.event.id}/sessions/${vipLounge.id}`,
  );
  await waitUntil(() => eventView.getEvent().sessions.length < 2);

  expect(eventView.getEvent().sessions).toEqual([mainHall]);
});

test('downloads a page again after a failed cache write', async () => {
  const phone = await gate.startPhone();
  phone.adapters.storage.failWrites(/^tickets-/);
  const ticket = await createAttendee(gate.owner, gate.event);
  await phone.waitUntilOffline();

  phone.adapters.storage.allowWrites();
  gate.advanceTime(5_000);
  await waitUntil(() => phone.getStatus().isOnline);

  expect(phone.scanTicket(ticket).status).toBe('valid');
});

test('continues a download when the previous event is closed late', async () => {
  const phone = await gate.startPhone(gate.owner);
  const previousServices = phone.services;
  const nextEvent = await createEvent(gate.owner);

  phone.openEvent(nextEvent);
  previousServices.closeEvent();
  await phone.waitForDownload();

  expect(phone.services.eventView.getCacheMetadata().event).toEqual(nextEvent);
});

describe('after a 410', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await gate.startPhoneWithPendingScan();
    await deleteTicket(gate.tickets[1]);
    gate.server.database.exec("UPDATE events SET sync_epoch = 'restored'");
    await gate.reconnectPhone(phone);
    await waitUntil(() => phone.getRequests('snapshot').length > 1);
    await phone.waitForDownload();
  });

  test('the new snapshot replaces the cache', () => {
    expect(phone.getTicket(gate.tickets[1])).toBeUndefined();
    expect(phone.services.eventView.getTicketCount()).toBe(2);
  });

  test('the unsent record is on the server', async () => {
    expect(await gate.fetchCheckIns()).toHaveLength(1);
  });
});
