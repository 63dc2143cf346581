import { screen, waitFor } from '@testing-library/react-native';
import { createAttendee, createEvent } from '../support/server-fixtures';
import { createFakeAdapters } from './support/fake-adapters';
import {
  advanceTime,
  closeApp,
  enterEvent,
  launchApp,
  openEventList,
  openScanner,
  restartApp,
  restoreNetwork,
  waitForSync,
} from './support/launch-app';
import {
  createEmptyScenario,
  createScenario,
  getStoredText,
} from './support/scenario';
import {
  getOverlay,
  longPressRow,
  openAttendee,
  pressButton,
  pressTab,
  scanAndDismiss,
  scanCode,
  searchAttendees,
  switchSession,
} from './support/user-actions';

test('acceptance 1: a fresh owner sees "No events yet" and a "New event" button', async () => {
  await openEventList(await createEmptyScenario());

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New event' })).toBeOnTheScreen();
});

test('acceptance 2: a valid ticket shows a green overlay and the count 1/1', async () => {
  const scenario = await createScenario();
  await openScanner(scenario);

  await scanCode(scenario.ticket.qrPayload);

  expect(screen.getByTestId('scan-overlay')).toHaveStyle({
    backgroundColor: '#62C268',
  });
  expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
  expect(await screen.findByText('1/1')).toBeOnTheScreen();
});

test('acceptance 3: a second scan shows an amber overlay with the earlier time and staff member', async () => {
  const scenario = await createScenario('volunteer');
  await openScanner(scenario);
  await scanCode(scenario.ticket.qrPayload);
  await advanceTime(scenario, 120_000);

  await scanCode(scenario.ticket.qrPayload);

  expect(screen.getByTestId('scan-overlay')).toHaveStyle({
    backgroundColor: '#FFB020',
  });
  expect(
    getOverlay().getByText('Already checked in at 10:00 by Vera Volunteer'),
  ).toBeOnTheScreen();
});

test('acceptance 4: a ticket of another event shows a red overlay with "wrong event"', async () => {
  const scenario = await createScenario();
  const otherEvent = await createEvent(scenario.owner, { name: 'Winter Fair' });
  const otherTicket = await createAttendee(scenario.owner, otherEvent);
  await openScanner(scenario);

  await scanCode(otherTicket.qrPayload);

  expect(screen.getByTestId('scan-overlay')).toHaveStyle({
    backgroundColor: '#D32525',
  });
  expect(getOverlay().getByText('Invalid wrong event')).toBeOnTheScreen();
});

test('acceptance 5: a ticket type that the session does not allow shows "not valid for this session"', async () => {
  const scenario = await createScenario();
  await openScanner(scenario, 'VIP lounge');

  await scanCode(scenario.ticket.qrPayload);

  expect(
    getOverlay().getByText('Invalid not valid for this session'),
  ).toBeOnTheScreen();
});

test('acceptance 6: after a check-in for session A, session B shows 0 checked in', async () => {
  const scenario = await createScenario();
  const vipTicket = await scenario.createTicket({
    ticketTypeId: scenario.event.ticketTypes[1].id,
  });
  await openScanner(scenario);
  await scanAndDismiss(vipTicket.qrPayload);
  await screen.findByText('1/2');

  await switchSession('VIP lounge');

  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

describe('acceptance 7: a volunteer', () => {
  test('gets no multi-select from a long press', async () => {
    const scenario = await createScenario('volunteer');
    await openScanner(scenario);
    await searchAttendees('ada');

    await longPressRow(scenario.ticket);

    expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
  });

  test('sees no order amount on Attendee Detail', async () => {
    await openScanner(await createScenario('volunteer'));

    await openAttendee('Ada Lovelace');

    expect(screen.getByText('A-1001')).toBeOnTheScreen();
    expect(screen.queryByText('Order amount')).not.toBeOnTheScreen();
  });
});

test('acceptance 8: a bulk check-in of 20 is confirmed with its count and reaches the dashboard', async () => {
  const scenario = await createScenario('supervisor');
  const guests = await scenario.createGuests(20);
  await openScanner(scenario);
  await searchAttendees('guest');
  await longPressRow(guests[0]);
  await pressButton('Select all results');

  await pressButton('Check in');
  expect(screen.getByText('Check in 20 attendees?')).toBeOnTheScreen();
  await pressButton('Check in 20');
  await pressButton('Done');
  await pressTab('Dashboard');

  expect(await screen.findByText('20/21')).toBeOnTheScreen();
});

test('acceptance 9: three offline scans show "3 pending" and reach the server after reconnecting', async () => {
  const scenario = await createScenario('volunteer');
  const guests = await scenario.createGuests(3);
  await openScanner(scenario);
  scenario.server.setFault('offline');

  for (const guest of guests) {
    await scanAndDismiss(guest.qrPayload);
  }
  expect(await screen.findByText('Offline – 3 pending')).toBeOnTheScreen();
  await restoreNetwork(scenario);

  await waitFor(() =>
    expect(screen.queryByText(/pending/)).not.toBeOnTheScreen(),
  );
  for (const guest of guests) {
    expect((await scenario.fetchTicket(guest)).checkIns).toHaveLength(1);
  }
});

test('acceptance 10: two offline phones that check in one ticket leave two entries, one marked duplicate', async () => {
  const firstGate = await createScenario('volunteer');
  const { clock, server, owner, ticket } = firstGate;
  const secondGate = {
    ...firstGate,
    user: owner,
    adapters: createFakeAdapters(clock, server.url),
  };
  for (const gate of [firstGate, secondGate]) {
    await openScanner(gate);
    server.setFault('offline');
    await scanAndDismiss(ticket.qrPayload);
    await screen.findByText('Offline – 1 pending');
    await closeApp();
    server.setFault(null);
    clock.advanceTime(60_000);
  }

  launchApp(secondGate);
  await waitFor(async () =>
    expect((await firstGate.fetchTicket()).checkIns).toHaveLength(1),
  );
  await restartApp(firstGate);
  await enterEvent();
  await openAttendee('Ada Lovelace');

  await waitForSync(firstGate, () =>
    expect(screen.getAllByText('Synced')).toHaveLength(2),
  );
  expect(screen.getAllByText('Duplicate – Already checked in')).toHaveLength(1);
  expect((await firstGate.fetchTicket()).checkIns).toMatchObject([
    { staffName: 'Vera Volunteer', outcome: 'applied' },
    { staffName: 'Olivia Owner', outcome: 'duplicate' },
  ]);
});

test('acceptance 11: a denied camera shows the explanation, and the Settings and Manual Search buttons', async () => {
  const scenario = await createScenario();
  scenario.adapters.camera.getPermission.mockResolvedValue('denied');

  await openScanner(scenario);

  expect(await screen.findByText(/needs the camera/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Manual Search' }),
  ).toBeOnTheScreen();
});

test('acceptance 12: the next sync after a revocation removes the event and deletes its cache', async () => {
  const scenario = await createScenario('volunteer');
  await openScanner(scenario);
  expect(getStoredText(scenario)).toContain('Ada Lovelace');

  await scenario.revokeUser();

  await waitForSync(scenario, () => screen.getByText('Access removed'));
  await pressButton('OK');
  expect(
    await screen.findByText('No active organizer access'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Summit')).not.toBeOnTheScreen();
  expect(getStoredText(scenario)).not.toContain('Ada Lovelace');
});
