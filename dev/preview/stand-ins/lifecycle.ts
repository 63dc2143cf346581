import type { AppLifecycle } from '../../../src/platform/system';
import { onSwitchChange, onWindowEvent } from '../simulated-device';

export const lifecycle: AppLifecycle = {
  // A hidden tab represents another phone that is still in use.
  isInForeground: () => true,

  // To change a permission, a user leaves for the system settings and returns.
  onForegroundChange: listener =>
    onSwitchChange('hasCameraPermission', () => {
      listener(false);
      listener(true);
    }),

  onUncaughtError: listener =>
    onWindowEvent('error', event => listener((event as ErrorEvent).error)),
};
