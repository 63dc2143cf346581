import { act, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../App';
import type { EmptyScenario } from './scenario';
import { chooseOption, pressButton, submitSignIn } from './user-actions';

const POLL_INTERVAL_MS = 500;

/** No native view reports the insets, so App's provider inherits these. */
const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

export function launchApp({ adapters }: Pick<EmptyScenario, 'adapters'>) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App adapters={adapters} />
    </SafeAreaProvider>,
  );
}

/** Lets the short real timers of redux-persist and of a tab transition fire. */
export function waitForTimers() {
  return act(() => new Promise(resolve => setTimeout(resolve, 200)));
}

export async function closeApp() {
  await waitForTimers();
  await screen.unmountAsync();
}

export async function restartApp(scenario: EmptyScenario) {
  await closeApp();
  launchApp(scenario);
}

export async function openEventList(scenario: EmptyScenario) {
  launchApp(scenario);
  await submitSignIn(scenario.user);
  await screen.findByRole('heading', { name: 'Events' });
}

export async function enterEvent(eventName = 'Harbor Summit') {
  await pressButton(eventName);
  await screen.findByText(/^Ready offline/);
}

export async function openSessionPicker(scenario: EmptyScenario) {
  await openEventList(scenario);
  await enterEvent();
}

export async function openScanner(
  scenario: EmptyScenario,
  sessionName = 'Main hall',
) {
  await openSessionPicker(scenario);
  await chooseOption(sessionName);
}

export function advanceTime({ clock }: EmptyScenario, durationMs: number) {
  return act(async () => clock.advanceTime(durationMs));
}

/** As waitFor, while the clock runs through the pauses between long polls. */
export function waitForSync<Result>(
  { clock }: EmptyScenario,
  checkExpectation: () => Result,
) {
  return waitFor(() => {
    clock.advanceTime(POLL_INTERVAL_MS);
    return checkExpectation();
  });
}

export function restoreNetwork({ server, adapters }: EmptyScenario) {
  server.setFault(null);
  return act(async () => adapters.networkMonitor.emitChange());
}
