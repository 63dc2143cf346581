export interface Clock {
  /** Returns the device's wall-clock time, which can be wrong. */
  getTimeMs(): number;
  /** Calls `callback` once after delayMs. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
