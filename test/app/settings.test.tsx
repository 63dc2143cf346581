import { screen, waitFor } from '@testing-library/react-native';
import { logIn } from '../support/account-fixtures';
import { getAttendeePath } from '../support/server-fixtures';
import {
  launchApp,
  openEventList,
  openScanner,
  restartApp,
  restoreNetwork,
} from './support/launch-app';
import {
  createScenario,
  getStoredText,
  type Scenario,
} from './support/scenario';
import {
  chooseOption,
  fillField,
  pressButton,
  pressTab,
  scanAndDismiss,
  submitSignIn,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('volunteer');
});

describe('with an unsent check-in', () => {
  beforeEach(async () => {
    await openScanner(scenario);
    scenario.server.setFault('offline');
    await scanAndDismiss(scenario.ticket.qrPayload);
    await screen.findByText('Offline – 1 pending');
    await pressTab('Settings');
  });

  async function openBlockedRecords() {
    const { owner, event, ticket } = scenario;
    await owner.request('DELETE', getAttendeePath(event, ticket));
    await restoreNetwork(scenario);
    await pressButton('Blocked check-ins');
  }

  test('"Sync now" uploads it at once', async () => {
    scenario.server.setFault(null);

    await pressButton('Sync now');

    expect(
      await screen.findByText('Nothing waiting to be sent'),
    ).toBeOnTheScreen();
    expect((await scenario.fetchTicket()).checkIns).toHaveLength(1);
  });

  test('sign-out needs confirmation', async () => {
    await pressButton('Sign out');

    expect(screen.getByText("1 check-in hasn't been sent")).toBeOnTheScreen();
  });

  test('the record uploads after a sign-out and a new sign-in', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    scenario.server.setFault(null);

    await submitSignIn(scenario.user);

    await waitFor(async () =>
      expect((await scenario.fetchTicket()).checkIns).toHaveLength(1),
    );
  });

  test('a rejected record is listed with its reason', async () => {
    await openBlockedRecords();

    expect(
      screen.getByText('Its ticket or session was deleted'),
    ).toBeOnTheScreen();
  });

  test('a rejected record can be discarded', async () => {
    await openBlockedRecords();

    await pressButton('Discard');
    await pressButton('Discard it');

    expect(screen.getByText('Nothing is blocked')).toBeOnTheScreen();
  });
});

test('sign-out leaves nothing of the user, the event or its attendees in storage', async () => {
  await openScanner(scenario);
  await pressTab('Settings');

  await pressButton('Sign out');

  await waitFor(() =>
    expect(getStoredText(scenario)).not.toMatch(/Vera|Harbor|Lovelace/),
  );
});

describe('preferences', () => {
  beforeEach(async () => {
    await openEventList(scenario);
    await pressButton('Settings');
  });

  test('the light theme survives a restart', async () => {
    await pressButton('Theme');
    await chooseOption('Light');

    await restartApp(scenario);

    expect(await screen.findByText('Events')).toHaveStyle({ color: '#000000' });
  });

  test('the language can be changed to Spanish', async () => {
    await pressButton('Language');

    await chooseOption('Español');

    expect(
      await screen.findByRole('heading', { name: 'Ajustes' }),
    ).toBeOnTheScreen();
  });
});

test("the device's first supported language is the default", async () => {
  scenario.adapters.deviceInfo.getLanguageCodes = () => ['ca', 'es', 'en'];

  launchApp(scenario);

  expect(await screen.findByText('Iniciar sesión')).toBeOnTheScreen();
});

describe('changing the password', () => {
  async function changePassword(currentPassword: string) {
    await openEventList(scenario);
    await pressButton('Settings');
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new long password');
    await pressButton('Save');
  }

  test('makes the new password valid', async () => {
    const { server, user } = scenario;

    await changePassword(user.password);

    await screen.findByText('Password changed');
    await expect(
      logIn(server, { ...user, password: 'a new long password' }),
    ).resolves.toMatchObject({ email: user.email });
  });

  test('says so if the current password is incorrect', async () => {
    await changePassword('incorrect');

    expect(
      await screen.findByText('The current password is incorrect.'),
    ).toBeOnTheScreen();
  });
});
