import type { SystemUi } from '../../../src/platform/system';
import { logMessage, onDeviceEvent } from '../simulated-device';

const COMMON_TEXTS = import.meta.glob<{ back: string }>(
  '../../../src/i18n/locales/*.json',
  { eager: true, import: 'common' },
);
const BACK_LABELS = Object.values(COMMON_TEXTS).map(({ back }) => back);

const backPressListeners = new Set<() => void>();

/** React Navigation handles the back button only on Android. */
function clickHeaderBackButton() {
  const backButton = [...document.querySelectorAll('button')]
    .filter(button => !button.closest('[aria-hidden="true"]'))
    .find(button => BACK_LABELS.includes(button.ariaLabel ?? ''));
  if (backButton) {
    backButton.click();
  } else {
    logMessage('Android back: this screen has no back action');
  }
}

/** Follows Android's order: an open Modal, the newest listener, the navigator. */
function handleBackPress() {
  const newestListener = [...backPressListeners].at(-1);
  if (document.querySelector('[aria-modal="true"][role="dialog"]')) {
    // react-native-web calls a Modal's onRequestClose for the Escape key.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (newestListener) {
    newestListener();
  } else {
    clickHeaderBackButton();
  }
}

onDeviceEvent('backPress', handleBackPress);

export const systemUi: SystemUi = {
  hideSplashScreen: () => logMessage('App started'),
  openAppSettings: () =>
    logMessage('System settings opened: use the permission switches'),
  setTheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  },
  setKeepAwake: isEnabled =>
    logMessage(`Keep awake: ${isEnabled ? 'on' : 'off'}`),
  onBackPress(listener) {
    backPressListeners.add(listener);
    return () => {
      backPressListeners.delete(listener);
    };
  },
};
