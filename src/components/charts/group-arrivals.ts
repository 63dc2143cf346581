import moment from 'moment-timezone';
import {
  ARRIVAL_BUCKET_MS,
  type ArrivalBucket,
} from '../../../domain/schemas/dashboard';

export const BUCKETS_PER_HOUR = 4;

const HOUR_MS = BUCKETS_PER_HOUR * ARRIVAL_BUCKET_MS;

export interface ArrivalHour {
  startMs: number;
  arrivalCounts: number[];
  /** True if hours without arrivals were omitted before this one. */
  isAfterGap: boolean;
}

/** Groups buckets by their hour in timeZone. Empty hours are omitted, so a night takes no width. */
export function groupArrivalsByHour(
  buckets: ArrivalBucket[],
  timeZone: string,
): ArrivalHour[] {
  const hours: ArrivalHour[] = [];
  for (const { startsAt, arrivalCount } of buckets) {
    const offsetInHourMs = moment.tz(startsAt, timeZone).minutes() * 60_000;
    const startMs = Date.parse(startsAt) - offsetInHourMs;
    let hour: ArrivalHour | undefined = hours[hours.length - 1];
    if (hour?.startMs !== startMs) {
      hour = {
        startMs,
        arrivalCounts: Array(BUCKETS_PER_HOUR).fill(0),
        isAfterGap: hour !== undefined && startMs - hour.startMs > HOUR_MS,
      };
      hours.push(hour);
    }
    hour.arrivalCounts[offsetInHourMs / ARRIVAL_BUCKET_MS] = arrivalCount;
  }
  return hours;
}
