import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { HardwareScanner } from '../../src/platform/native/HardwareScanner';

const INPUT_TEST_ID = 'hardware-scanner-input';

function renderScanner({ isActive = true } = {}) {
  const scannedTexts = [];
  render(
    <HardwareScanner
      isActive={isActive}
      onCodeScanned={scannedText => scannedTexts.push(scannedText)}
    />,
  );
  return scannedTexts;
}

function queryInput() {
  return screen.queryByTestId(INPUT_TEST_ID, { includeHiddenElements: true });
}

function pressEnter(inputText) {
  fireEvent(queryInput(), 'submitEditing', {
    nativeEvent: { text: inputText },
  });
}

/** inputText is the whole content of the native input. */
function submitText(inputText) {
  fireEvent.changeText(queryInput(), inputText);
  pressEnter(inputText);
}

beforeEach(() => jest.clearAllMocks());

test('reports nothing before Enter', () => {
  const scannedTexts = renderScanner();

  fireEvent.changeText(queryInput(), 'first');

  expect(scannedTexts).toEqual([]);
});

test('reports two codes when the input is cleared between them', () => {
  const scannedTexts = renderScanner();

  submitText('first');
  submitText('second');

  expect(scannedTexts).toEqual(['first', 'second']);
});

test('separates two codes when the second arrives before the input is cleared', () => {
  const scannedTexts = renderScanner();

  submitText('first');
  submitText('firstsecond');

  expect(scannedTexts).toEqual(['first', 'second']);
});

test('reports the same code again when it is scanned twice', () => {
  const scannedTexts = renderScanner();

  submitText('first');
  submitText('first');

  expect(scannedTexts).toEqual(['first', 'first']);
});

test('reports a code once when the scanner sends Enter twice', () => {
  const scannedTexts = renderScanner();

  submitText('first');
  pressEnter('first');

  expect(scannedTexts).toEqual(['first']);
});

test('clears the input after a code', () => {
  renderScanner();
  TextInput.prototype.clear.mockClear();

  submitText('first');

  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
});

test('does not clear the input while the next code is arriving', () => {
  renderScanner();
  TextInput.prototype.clear.mockClear();

  act(() => {
    submitText('first');
    fireEvent.changeText(queryInput(), 'firstsec');
  });

  expect(TextInput.prototype.clear).not.toHaveBeenCalled();
});

test('takes focus without the on-screen keyboard', () => {
  renderScanner();

  expect(queryInput()).toHaveProp('autoFocus', true);
  expect(queryInput()).toHaveProp('showSoftInputOnFocus', false);
});

test('takes focus again after losing it', () => {
  renderScanner();

  fireEvent(queryInput(), 'blur');

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('is hidden from screen readers', () => {
  renderScanner();

  expect(queryInput()).toBeOnTheScreen();
  expect(screen.queryByTestId(INPUT_TEST_ID)).toBeNull();
});

test('renders no input while inactive', () => {
  renderScanner({ isActive: false });

  expect(queryInput()).toBeNull();
});
