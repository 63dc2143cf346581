import { useCallback, useRef } from 'react';
import {
  useManualAction,
  type RunManualAction,
} from '../../hooks/use-manual-action';
import { useAdapters } from '../../hooks/use-services';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * As useManualAction, but ignores the second tap of a double tap. A filtered
 * list removes a row at its check-in, so that tap lands on the next attendee.
 */
export function useRowCheckIn(): RunManualAction {
  const { clock } = useAdapters();
  const runManualAction = useManualAction();
  const isThrottledRef = useRef(false);

  return useCallback(
    command => {
      if (isThrottledRef.current) {
        return;
      }
      isThrottledRef.current = true;
      clock.startTimer(() => {
        isThrottledRef.current = false;
      }, DOUBLE_TAP_INTERVAL_MS);
      runManualAction(command);
    },
    [clock, runManualAction],
  );
}
