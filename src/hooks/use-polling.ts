import { useEffect } from 'react';
import { useIsVisible } from './use-is-visible';
import { useAdapters } from './use-services';

/** Calls `callback` when the screen becomes visible, and every intervalMs while it stays visible. */
export function usePolling(callback: () => unknown, intervalMs: number): void {
  const { clock } = useAdapters();
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    let cancelTimer: () => void;
    function runCallback() {
      callback();
      cancelTimer = clock.startTimer(runCallback, intervalMs);
    }
    runCallback();
    return () => cancelTimer();
  }, [callback, clock, intervalMs, isVisible]);
}
