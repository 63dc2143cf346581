import { screen } from '@testing-library/react-native';
import { buildTicketType } from '../support/server-fixtures';
import { openScanner } from './support/launch-app';
import { createScenario } from './support/scenario';
import { openAttendee, pressButton } from './support/user-actions';

test.each([
  ['USD', '125.00 USD'],
  ['JPY', '12500 JPY'],
  ['KWD', '12.500 KWD'],
])('shows 12500 minor units of %s as %s', async (currency, expectedText) => {
  const ticketTypes = [buildTicketType({ currency, priceMinor: 12_500 })];
  await openScanner(await createScenario('supervisor', { ticketTypes }));

  await openAttendee('Ada Lovelace');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the history shows a record's time, session, staff member, device and sync state", async () => {
  const scenario = await createScenario('supervisor');
  await scenario.checkInElsewhere(scenario.ticket, {
    deviceId: 'gate-phone-4f2a9c',
  });
  await openScanner(scenario);

  await openAttendee('Ada Lovelace');

  expect(screen.getByText('09:59 · Main hall')).toBeOnTheScreen();
  expect(
    screen.getByText('Olivia Owner · Scanned · Phone 4F2A9C'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('the history marks an offline check-in as not synced', async () => {
  const scenario = await createScenario('volunteer');
  await openScanner(scenario);
  scenario.server.setFault('offline');
  await openAttendee('Ada Lovelace');

  await pressButton('Check in');

  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('"Check in whole order" checks in exactly the tickets of that order', async () => {
  const scenario = await createScenario('supervisor');
  await scenario.createTicket({ name: 'Byron Lovelace', orderRef: 'A-1001' });
  await scenario.createTicket({ name: 'Charles Babbage', orderRef: 'A-10011' });
  await openScanner(scenario);
  await openAttendee('Ada Lovelace');

  await pressButton('Check in whole order');
  await pressButton('Check in 2');

  expect(
    await screen.findByText('Ada Lovelace Byron Lovelace'),
  ).toBeOnTheScreen();
});

test('a volunteer has no action but "Check in"', async () => {
  const scenario = await createScenario('volunteer');
  await scenario.createTicket({ name: 'Byron Lovelace', orderRef: 'A-1001' });
  await openScanner(scenario);

  await openAttendee('Ada Lovelace');

  expect(screen.getByLabelText('Check in')).toBeEnabled();
  expect(
    screen.queryByRole('button', {
      name: /Check out|whole order|Edit attendee|Show ticket/,
    }),
  ).not.toBeOnTheScreen();
});
