import { screen } from '@testing-library/react-native';
import { launchApp, openScanner } from './support/launch-app';
import { createEmptyScenario, createScenario } from './support/scenario';
import { pressButton } from './support/user-actions';

afterEach(() => jest.spyOn(console, 'error').mockRestore());

async function crashScanner() {
  const scenario = await createScenario();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  scenario.adapters.camera.CameraView.mockImplementation(() => {
    throw new TypeError(`Ada Lovelace ada@example.com ${scenario.ticket.code}`);
  });
  await openScanner(scenario);
  await screen.findByText('Something went wrong');
  return scenario;
}

test('a render error is reported without the name, email address or ticket code in its message', async () => {
  const { adapters, ticket } = await crashScanner();

  const { reports } = adapters.diagnostics;

  expect(reports).toMatchObject([
    { source: 'error_boundary', errorName: 'TypeError' },
  ]);
  expect(JSON.stringify(reports)).not.toMatch(
    new RegExp(`Lovelace|ada@|${ticket.code}`),
  );
});

test('"Try again" after a render error returns to Event List', async () => {
  await crashScanner();

  await pressButton('Try again');

  expect(
    await screen.findByRole('heading', { name: 'Events' }),
  ).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  const scenario = await createEmptyScenario();
  jest
    .spyOn(scenario.adapters.storage, 'unlockStores')
    .mockRejectedValueOnce(new Error('The keystore is locked'));
  launchApp(scenario);

  await pressButton('Try again');

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

test('storage from a newer version asks for an update', async () => {
  const scenario = await createEmptyScenario();
  scenario.adapters.storage
    .openDurableStore('format')
    .setString('version', '2');

  launchApp(scenario);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});
