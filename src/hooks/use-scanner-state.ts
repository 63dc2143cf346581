import { useCallback, useSyncExternalStore } from 'react';
import type { ScannerState } from '../services/check-in/scanner';
import { useEventServices } from './use-services';

/** Re-renders only when the field `key` of the scanner's state changes. */
export function useScannerState<Key extends keyof ScannerState>(
  key: Key,
): ScannerState[Key] {
  const { scanner } = useEventServices();
  const subscribeToScanner = useCallback(
    (listener: () => void) => {
      scanner.on('changed', listener);
      return () => scanner.off('changed', listener);
    },
    [scanner],
  );
  return useSyncExternalStore(
    subscribeToScanner,
    () => scanner.getState()[key],
  );
}
