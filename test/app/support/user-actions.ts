import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

type Name = string | RegExp;

/** Presses the last enabled match, because a dialog follows the screen that it covers. */
export async function pressControl(role: string, name: Name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: Name) => pressControl('tab', name);
export const chooseOption = (name: Name) => pressControl('radio', name);

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function longPressRow({ codeHash }: { codeHash: string }) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`long-press-${codeHash}`)),
  );
}

export async function scanCode(
  scannedText: string,
  source: 'camera' | 'hardware-scanner' = 'camera',
) {
  const scanner = await screen.findByTestId(source);
  await act(async () => scanner.props.onCodeScanned(scannedText));
}

export function getOverlay() {
  return within(screen.getByTestId('scan-overlay'));
}

export function dismissOverlay() {
  fireEvent.press(screen.getByTestId('scan-overlay'));
}

export async function scanAndDismiss(scannedText: string) {
  await scanCode(scannedText);
  dismissOverlay();
}

export async function switchSession(sessionName: string) {
  await pressButton(/Switch session:/);
  await chooseOption(sessionName);
}

export async function searchAttendees(query: string) {
  await pressTab('Search');
  await fillField('Name, email, phone or order', query);
}

export async function openAttendee(name: string) {
  await searchAttendees(name);
  await pressButton(name);
}

export async function submitSignIn({
  email,
  password,
}: {
  email: string;
  password: string;
}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
