import { type Clock, getTimestamp } from '../clock';

/** Returns the current time plus offsetMs as YYYY-MM-DD, without the time of day. */
export function getUtcDate(clock: Clock, offsetMs = 0): string {
  return getTimestamp(clock, offsetMs).split('T')[0];
}
