import { screen } from '@testing-library/react-native';
import { formatInviteLink } from '../../domain/invite-link';
import { createInvite } from '../support/account-fixtures';
import { launchApp, openEventList, waitForSync } from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  fillField,
  pressButton,
  scanCode,
  submitSignIn,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('volunteer');
});

describe('sign-in', () => {
  test('a wrong password shows "Email or password incorrect"', async () => {
    launchApp(scenario);

    await submitSignIn({ ...scenario.user, password: 'incorrect' });

    expect(
      await screen.findByText('Email or password incorrect'),
    ).toBeOnTheScreen();
  });

  test.each(['offline', 'captivePortal401'] as const)(
    'the fault %s shows that the server is unreachable',
    async fault => {
      scenario.server.setFault(fault);
      launchApp(scenario);

      await submitSignIn(scenario.user);

      expect(
        await screen.findByText(/^Can't reach the server/),
      ).toBeOnTheScreen();
    },
  );

  test('an account without a membership sees "No active organizer access"', async () => {
    await scenario.revokeUser();
    launchApp(scenario);

    await submitSignIn(scenario.user);

    expect(
      await screen.findByText('No active organizer access'),
    ).toBeOnTheScreen();
  });

  test('staff without an event are told that they have none', async () => {
    await scenario.owner.request('DELETE', `/events/${scenario.event.id}`);

    await openEventList(scenario);

    expect(
      await screen.findByText("You haven't been assigned to an event"),
    ).toBeOnTheScreen();
  });

  test('uses the server address that the user enters', async () => {
    scenario.adapters.buildConfig.defaultServerUrl = '';
    launchApp(scenario);
    await pressButton('Choose a server');
    await fillField('Server address', ` ${scenario.server.url}/ `);
    await pressButton('Save');

    await submitSignIn(scenario.user);

    expect(await screen.findByText('Harbor Summit')).toBeOnTheScreen();
  });

  test('a release build says that it needs HTTPS', async () => {
    scenario.adapters.buildConfig.isHttpsRequired = true;
    launchApp(scenario);

    await submitSignIn(scenario.user);

    expect(
      await screen.findByText('The server address must start with https://'),
    ).toBeOnTheScreen();
  });

  test('a revoked login returns to Sign-in with an explanation', async () => {
    await openEventList(scenario);

    scenario.server.setFault('unauthorized');

    expect(
      await waitForSync(scenario, () =>
        screen.getByText(/^You were signed out/),
      ),
    ).toBeOnTheScreen();
  });
});

describe('joining with an invite', () => {
  async function createInviteLink() {
    const { inviteCode } = await createInvite(scenario.owner, {
      role: 'volunteer',
      eventIds: [scenario.event.id],
    });
    return formatInviteLink({ serverUrl: scenario.server.url, inviteCode });
  }

  async function submitJoinForm(password = 'a long password') {
    await fillField('Your name', 'Nia New');
    await fillField('Password', password);
    await pressButton('Join');
  }

  beforeEach(async () => {
    scenario.adapters.buildConfig.defaultServerUrl = '';
    launchApp(scenario);
    await pressButton('Join with an invite');
  });

  test('a scanned invite leads to Event List', async () => {
    await scanCode(await createInviteLink());

    await submitJoinForm();

    expect(await screen.findByText('Harbor Summit')).toBeOnTheScreen();
  });

  test('a pasted message shows which server the invite is for', async () => {
    await fillField(
      'Or paste the invite message',
      `Hello! ${await createInviteLink()} See you there.`,
    );

    await pressButton('Continue');

    expect(screen.getByText(scenario.server.url)).toBeOnTheScreen();
  });

  test('a ticket is not accepted as an invite', async () => {
    await scanCode(scenario.ticket.qrPayload);

    expect(screen.getByText(/isn't a Gatelight invite/)).toBeOnTheScreen();
  });

  test('a short password gets an error at its field', async () => {
    await scanCode(await createInviteLink());

    await submitJoinForm('short');

    expect(
      await screen.findByText('Use at least 10 characters'),
    ).toBeOnTheScreen();
  });

  test('an unknown code is explained', async () => {
    await scanCode(
      formatInviteLink({
        serverUrl: scenario.server.url,
        inviteCode: 'unknown',
      }),
    );

    await submitJoinForm();

    expect(
      await screen.findByText(/expired or was already used/),
    ).toBeOnTheScreen();
  });
});
