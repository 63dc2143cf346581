import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterEvent,
  openSessionPicker,
  restartApp,
} from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import { pressButton, pressTab } from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('supervisor');
});

async function openDashboard() {
  await openSessionPicker(scenario);
  await pressTab('Dashboard');
  await screen.findByText('Arrivals per 15 minutes');
}

test('refreshes after 10 s', async () => {
  await openDashboard();
  await scenario.checkInElsewhere();

  await advanceTime(scenario, 10_000);

  expect(await screen.findByText('1/1')).toBeOnTheScreen();
});

test('shows the time of the last refresh while offline, also after a restart', async () => {
  await openDashboard();
  scenario.server.setFault('offline');
  await advanceTime(scenario, 5 * 60_000);
  await restartApp(scenario);

  await enterEvent();
  await pressTab('Dashboard');

  expect(await screen.findByText('Last refreshed at 10:00')).toBeOnTheScreen();
});

test('labels the arrivals of each 15 minutes', async () => {
  await scenario.checkInElsewhere(scenario.ticket, {
    at: '2027-02-10T14:20:00.000Z',
  });

  await openDashboard();

  expect(
    screen.getByLabelText('Arrivals per 15 minutes from 09:00: 0, 1, 0, 0'),
  ).toBeOnTheScreen();
});

test('opens the list of duplicate check-ins from their count', async () => {
  await scenario.checkInElsewhere();
  await scenario.checkInElsewhere();
  await openDashboard();

  await pressButton('1 duplicate · 0 invalid');

  expect(
    await screen.findByRole('button', { name: 'Ada Lovelace' }),
  ).toHaveTextContent(/Duplicate/);
});

test("opens a session's attendee list from its count", async () => {
  await openDashboard();

  await pressButton('0/1');

  expect(screen.getByText('Ada Lovelace')).toBeOnTheScreen();
});
