export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };

/** Returns the current time plus offsetMs in ISO 8601 UTC. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}
