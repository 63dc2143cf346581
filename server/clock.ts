export interface Clock {
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };

/** Returns the current time plus offsetMs in ISO 8601 UTC. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}
