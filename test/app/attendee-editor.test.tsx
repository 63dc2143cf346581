import { screen, waitFor } from '@testing-library/react-native';
import { createClient } from '../support/account-fixtures';
import { buildTicketType } from '../support/server-fixtures';
import { openScanner, waitForSync } from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  fillField,
  openAttendee,
  pressButton,
  pressTab,
  scanCode,
} from './support/user-actions';

async function fillNewAttendee(scenario: Scenario) {
  await openScanner(scenario);
  await pressTab('Sessions');
  await pressButton('Manage event');
  await pressButton('Add attendee');
  await fillField('Name', 'Grace Hopper');
}

async function editAttendee(scenario: Scenario) {
  await openScanner(scenario);
  await openAttendee('Ada Lovelace');
  await pressButton('Edit attendee');
}

test("saving shows the QR code, and the shared link opens that ticket's page", async () => {
  const scenario = await createScenario();
  await fillNewAttendee(scenario);

  await pressButton('Save');
  await pressButton('Share ticket');

  const [sharedText] = scenario.adapters.shareSheet.shareText.mock.lastCall;
  const ticketPage = await createClient(scenario.server).request(
    'GET',
    sharedText.match(/\/tickets\/\w+/)[0],
  );
  expect(screen.getByLabelText('QR code')).toBeOnTheScreen();
  expect(ticketPage.body).toContain('Grace Hopper');
});

test('"Save and check in" checks a walk-in in for the active session', async () => {
  const scenario = await createScenario();
  const { owner, event } = scenario;
  await fillNewAttendee(scenario);

  await pressButton('Save and check in');

  await waitFor(async () => {
    const report = await owner.request(
      'GET',
      `/events/${event.id}/checkins.csv`,
    );
    expect(report.body).toMatch(/Grace Hopper.*Main hall/);
  });
});

test('an invalid email address gets an error at its field', async () => {
  await fillNewAttendee(await createScenario());
  await fillField('Email', 'grace at example.com');

  await pressButton('Save');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
});

test('a full ticket type refuses the attendee and keeps the input', async () => {
  await fillNewAttendee(
    await createScenario('owner', {
      ticketTypes: [buildTicketType({ capacity: 1 })],
    }),
  );

  await pressButton('Save');

  expect(
    await screen.findByText(/^This ticket type is sold out/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grace Hopper');
});

test('the original code scans green with a corrected name', async () => {
  const scenario = await createScenario();
  await editAttendee(scenario);
  await fillField('Name', 'Ada King');
  await pressButton('Save');
  await pressButton('Done');
  await waitForSync(scenario, () =>
    screen.getByRole('heading', { name: 'Ada King' }),
  );
  await pressButton('Back');
  await pressTab('Scan');

  await scanCode(scenario.ticket.qrPayload);

  expect(screen.getByTestId('scan-overlay')).toHaveTextContent(
    /^Valid – checked inAda King/,
  );
});

test('a ticket is cancelled after confirmation', async () => {
  const scenario = await createScenario();
  await editAttendee(scenario);

  await pressButton('Cancel ticket');
  await pressButton('Cancel it');

  await screen.findByText('The ticket is cancelled');
  expect((await scenario.fetchTicket()).status).toBe('cancelled');
});

test('a cancelled ticket can be reactivated', async () => {
  const scenario = await createScenario();
  await scenario.updateTicket({ ticketStatus: 'cancelled' });
  await editAttendee(scenario);

  await pressButton('Reactivate ticket');

  await screen.findByText('The ticket is active again');
  expect((await scenario.fetchTicket()).status).toBe('active');
});

test('a deleted attendee leaves the search results', async () => {
  const scenario = await createScenario();
  await editAttendee(scenario);

  await pressButton('Delete attendee');
  await pressButton('Delete');

  await screen.findByText('Manual Search');
  expect(
    await waitForSync(scenario, () => screen.getByText('No matches')),
  ).toBeOnTheScreen();
});

test('saving a cancelled ticket returns to Attendee Detail without offering to share it', async () => {
  const scenario = await createScenario();
  await scenario.updateTicket({ ticketStatus: 'cancelled' });
  await editAttendee(scenario);

  await pressButton('Save');

  expect(await screen.findByText('History')).toBeOnTheScreen();
  expect(screen.queryByText('Share ticket')).not.toBeOnTheScreen();
});
