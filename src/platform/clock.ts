export interface Clock {
  /** Returns the device's wall-clock time, which can be wrong. */
  getTimeMs(): number;
  /** Calls `callback` once after delayMs. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** Resolves after delayMs. A delay of 0 yields to the event loop. */
export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, delayMs));
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
