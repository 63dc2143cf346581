import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  openEventList,
  openScanner,
  openSessionPicker,
  waitForTimers,
} from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import { fillField, openAttendee, pressButton } from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

/** Withholds the responses to URLs that match urlPattern. Returns a function that delivers them. */
function deferResponses(urlPattern: RegExp) {
  const { httpAdapter } = scenario.adapters;
  let resolveDelivery: () => void;
  const delivery = new Promise<void>(resolve => (resolveDelivery = resolve));
  const responses: Promise<unknown>[] = [];
  scenario.adapters.httpAdapter = async config => {
    const response = httpAdapter(config);
    if (urlPattern.test(String(config.url))) {
      responses.push(response);
      await delivery;
    }
    return response;
  };
  return async () => {
    await Promise.all(responses);
    resolveDelivery();
    await waitForTimers();
  };
}

/** As pressButton, but does not wait for the promise that the button's handler returns. */
function startRequest(buttonName: string) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  });
}

async function leaveForm() {
  await pressButton('Back');
  await pressButton('Discard');
}

describe('after the user has left a screen, the late response', () => {
  test('to a password change does not close Settings', async () => {
    const deliverResponses = deferResponses(/change-password$/);
    await openEventList(scenario);
    await pressButton('Settings');
    await pressButton('Change password');
    await fillField('Current password', scenario.user.password);
    await fillField('New password', 'a new long password');
    await startRequest('Save');
    await pressButton('Back');

    await deliverResponses();

    expect(screen.getByText('Preferences')).toBeOnTheScreen();
  });

  test('to a new attendee does not replace Manage event', async () => {
    const deliverResponses = deferResponses(/attendees$/);
    await openSessionPicker(scenario);
    await pressButton('Manage event');
    await pressButton('Add attendee');
    await fillField('Name', 'Grace Hopper');
    await startRequest('Save');
    await leaveForm();

    await deliverResponses();

    expect(screen.getByText('Export attendees')).toBeOnTheScreen();
  });

  test('to a new event does not close Settings', async () => {
    const deliverResponses = deferResponses(/events\/[\w-]+$/);
    await openEventList(scenario);
    await pressButton('New event');
    await fillField('Event name', 'Spring Gala');
    await startRequest('Save');
    await leaveForm();
    await pressButton('Settings');

    await deliverResponses();

    expect(screen.getByText('Preferences')).toBeOnTheScreen();
  });

  test('to an invite does not replace Event List', async () => {
    const deliverResponses = deferResponses(/members$/);
    await openEventList(scenario);
    await pressButton('Team');
    await pressButton('Invite staff');
    await fillField('Email', 'nia@example.com');
    await startRequest('Create invite');
    await leaveForm();
    await pressButton('Back');

    await deliverResponses();

    expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  });

  test('to "Show ticket" does not open the ticket', async () => {
    const deliverResponses = deferResponses(/attendees\//);
    await openScanner(scenario);
    await openAttendee('Ada Lovelace');
    await startRequest('Show ticket');
    await pressButton('Back');

    await deliverResponses();

    expect(screen.queryByLabelText('QR code')).not.toBeOnTheScreen();
  });
});
