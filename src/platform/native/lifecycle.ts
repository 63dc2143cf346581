import { AppState } from 'react-native';
import type { AppLifecycle } from '../system';

/** iOS reports `inactive` behind a permission prompt, where the app keeps running. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: AppLifecycle = {
  isInForeground,

  onForegroundChange(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        listener(wasInForeground);
      }
    });
    return () => subscription.remove();
  },

  onUncaughtError(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      try {
        listener(error);
      } finally {
        previousHandler(error, isFatal);
      }
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
