import { screen } from '@testing-library/react-native';
import { createSalesClient } from '../support/account-fixtures';
import { createAttendee } from '../support/server-fixtures';
import {
  advanceTime,
  closeApp,
  enterEvent,
  launchApp,
  openScanner,
  restoreNetwork,
  waitForSync,
} from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  getOverlay,
  openAttendee,
  pressTab,
  scanAndDismiss,
  scanCode,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('volunteer');
  await openScanner(scenario);
});

async function scanOfflineAfterAnotherGate() {
  scenario.server.setFault('offline');
  await scenario.checkInElsewhere();
  await scanAndDismiss(scenario.ticket.qrPayload);
  await screen.findByText('Offline – 1 pending');
}

test('a ticket sold online scans green on an open scanner', async () => {
  const shop = createSalesClient(scenario.server, scenario.owner);
  const soldTicket = await createAttendee(shop, scenario.event);
  await waitForSync(scenario, () => screen.getByText('0/2'));

  await scanCode(soldTicket.qrPayload);

  expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
});

test('a cancellation reaches an open scanner', async () => {
  await scenario.updateTicket({ ticketStatus: 'cancelled' });
  await waitForSync(scenario, () => screen.getByText('0/0'));

  await scanCode(scenario.ticket.qrPayload);

  expect(getOverlay().getByText('Invalid cancelled')).toBeOnTheScreen();
});

test('deleting the active session returns to Session Picker', async () => {
  const { owner, event } = scenario;

  await owner.request(
    'DELETE',
    `/events/${event.id}/sessions/${event.sessions[0].id}`,
  );

  await waitForSync(scenario, () =>
    screen.getByText('Tap a session to start scanning.'),
  );
  expect(screen.queryByText('Main hall')).not.toBeOnTheScreen();
});

test('after a restart the app scans with no network and an expired access token', async () => {
  await closeApp();
  scenario.server.setFault('offline');
  scenario.clock.advanceTime(5 * 60 * 60_000);
  launchApp(scenario);

  await enterEvent();
  await pressTab('Scan');
  await scanCode(scenario.ticket.qrPayload);

  expect(getOverlay().getByText('Valid – checked in')).toBeOnTheScreen();
});

test('a conflict of the latest scan replaces its overlay', async () => {
  await scanOfflineAfterAnotherGate();

  await restoreNetwork(scenario);

  expect(
    await screen.findByText('Already checked in at 09:59 by Olivia Owner'),
  ).toBeOnTheScreen();
  expect(scenario.adapters.vibrator.playVibration).toHaveBeenLastCalledWith(
    'duplicate',
  );
});

test('a conflict of an older scan is a silent notice', async () => {
  await scanOfflineAfterAnotherGate();
  await advanceTime(scenario, 10_000);

  await restoreNetwork(scenario);

  expect(
    await screen.findByText(
      'Ada Lovelace was already checked in by Olivia Owner',
    ),
  ).toBeOnTheScreen();
  expect(scenario.adapters.vibrator.playVibration).toHaveBeenCalledTimes(1);
});

test('the offline banner also appears on Attendee Detail', async () => {
  scenario.server.setFault('captivePortal');
  await scanAndDismiss(scenario.ticket.qrPayload);

  await openAttendee('Ada Lovelace');

  expect(await screen.findByText('Offline – 1 pending')).toBeOnTheScreen();
});
