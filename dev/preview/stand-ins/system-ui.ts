import type { SystemUi } from '../../../src/platform/system';
import { logMessage, onDeviceEvent } from '../simulated-device';

const backPressListeners = new Set<() => void>();

/** Follows Android's order: an open Modal, the newest listener, the navigator. */
function handleBackPress() {
  const newestListener = [...backPressListeners].at(-1);
  if (document.querySelector('[aria-modal="true"][role="dialog"]')) {
    // react-native-web calls a Modal's onRequestClose for the Escape key.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (newestListener) {
    newestListener();
  }
}

onDeviceEvent('backPress', handleBackPress);

export const systemUi: SystemUi = {
  hideSplashScreen: () => logMessage('App started'),
  openAppSettings: () =>
    logMessage('System settings opened: use the permission switches'),
  setKeepAwake: isEnabled =>
    logMessage(`Keep awake: ${isEnabled ? 'on' : 'off'}`),
  onBackPress(listener) {
    backPressListeners.add(listener);
    return () => {
      backPressListeners.delete(listener);
    };
  },
};
