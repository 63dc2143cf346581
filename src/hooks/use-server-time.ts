import { useCallback, useState } from 'react';
import { usePolling } from './use-polling';
import { useAccountServices } from './use-services';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns the corrected time in milliseconds, updated every 15 s. */
export function useServerTime(): number {
  const { serverClock } = useAccountServices();
  const [timeMs, setTimeMs] = useState(() => serverClock.getTimeMs());
  const updateTime = useCallback(
    () => setTimeMs(serverClock.getTimeMs()),
    [serverClock],
  );
  usePolling(updateTime, UPDATE_INTERVAL_MS);
  return timeMs;
}
