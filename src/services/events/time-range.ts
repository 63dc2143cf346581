import moment from 'moment-timezone';
import type { TimeRange } from '../../../domain/schemas/event';

/** Returns the range that has, in newZone, the wall-clock times that `range` has in oldZone. */
export function moveToTimeZone(
  range: TimeRange,
  oldZone: string,
  newZone: string,
): TimeRange {
  function moveTimestamp(timestamp: string) {
    const wallClockTime = moment
      .tz(timestamp, oldZone)
      .format('YYYY-MM-DDTHH:mm:ss');
    return moment.tz(wallClockTime, newZone).toISOString();
  }
  return {
    startsAt: moveTimestamp(range.startsAt),
    endsAt: moveTimestamp(range.endsAt),
  };
}

/** Returns `range` with a new start. If the start passes the end, the range keeps its duration. */
export function changeRangeStart(
  range: TimeRange,
  startsAt: string,
): TimeRange {
  if (startsAt < range.endsAt) {
    return { startsAt, endsAt: range.endsAt };
  }
  const durationMs = moment(range.endsAt).diff(range.startsAt);
  return { startsAt, endsAt: moment(startsAt).add(durationMs).toISOString() };
}
