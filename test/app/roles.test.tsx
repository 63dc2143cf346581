import { screen, within } from '@testing-library/react-native';
import {
  openEventList,
  openSessionPicker,
  waitForSync,
} from './support/launch-app';
import { createScenario, getStoredText } from './support/scenario';

test.each([
  ['volunteer', ['Search', 'Scan', 'Settings']],
  ['supervisor', ['Sessions', 'Search', 'Scan', 'Dashboard', 'Settings']],
] as const)('the tab bar of a %s holds %j', async (role, expectedLabels) => {
  await openSessionPicker(await createScenario(role));

  const labels = screen
    .getAllByRole('tab')
    .map(tab => within(tab).getByText(/./).props.children);

  expect(labels).toEqual(expectedLabels);
});

test('a supervisor has neither "New event" nor "Team"', async () => {
  await openEventList(await createScenario('supervisor'));
  await screen.findByText('Harbor Summit');

  expect(
    screen.queryByRole('button', { name: /New event|Team/ }),
  ).not.toBeOnTheScreen();
});

test('a supervisor has no "Manage event"', async () => {
  await openSessionPicker(await createScenario('supervisor'));

  expect(screen.queryByText('Manage event')).not.toBeOnTheScreen();
});

test('a volunteer sees only the assigned sessions', async () => {
  const scenario = await createScenario('volunteer');
  const { id, sessions } = scenario.event;
  await scenario.reassignUser({
    role: 'volunteer',
    eventIds: [id],
    sessionIds: [sessions[1].id],
  });

  await openSessionPicker(scenario);

  expect(screen.getByRole('radio')).toHaveTextContent(/^VIP lounge/);
});

test('a demoted supervisor keeps no ticket code on the phone', async () => {
  const scenario = await createScenario('supervisor');
  await openSessionPicker(scenario);
  expect(getStoredText(scenario)).toContain(scenario.ticket.code);

  await scenario.reassignUser({
    role: 'volunteer',
    eventIds: [scenario.event.id],
  });

  await waitForSync(scenario, () =>
    expect(screen.queryByText('Dashboard')).not.toBeOnTheScreen(),
  );
  expect(getStoredText(scenario)).not.toContain(scenario.ticket.code);
});
