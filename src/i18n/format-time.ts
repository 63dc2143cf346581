import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { TimeRange } from '../../domain/schemas/event';

/**
 * Returns functions that format timestamps in timeZone. moment-timezone does
 * the conversion, because Hermes's Intl rejects some valid zones; Intl receives
 * the wall-clock time as UTC and only supplies the names of months and days.
 */
export function createTimeFormatter(
  t: TFunction,
  timeZone: string,
  getTimeMs: () => number,
) {
  const toZonedTime = (time: string | number) => moment.tz(time, timeZone);

  function formatDate(timestamp: string): string {
    const zonedTime = toZonedTime(timestamp);
    // i18next retains one Intl.DateTimeFormat for each distinct `date`.
    const date = zonedTime.clone().utc(true).startOf('day').toDate();
    return zonedTime.isSame(getTimeMs(), 'year')
      ? t('time.date', { date })
      : t('time.dateWithYear', { date });
  }

  function formatClockTime(timestamp: string): string {
    return toZonedTime(timestamp).format('HH:mm');
  }

  function formatDateTime(timestamp: string): string {
    return `${formatDate(timestamp)}, ${formatClockTime(timestamp)}`;
  }

  /** Includes the date unless it is today in timeZone. */
  function formatTime(timestamp: string): string {
    return toZonedTime(timestamp).isSame(getTimeMs(), 'day')
      ? formatClockTime(timestamp)
      : `${formatClockTime(timestamp)} (${formatDate(timestamp)})`;
  }

  function formatRange({ startsAt, endsAt }: TimeRange): string {
    const isOneDay = toZonedTime(startsAt).isSame(endsAt, 'day');
    const end = isOneDay ? formatClockTime(endsAt) : formatDateTime(endsAt);
    return `${formatDateTime(startsAt)} – ${end}`;
  }

  function formatElapsedTime(timestamp: string): string {
    const elapsedMs = Math.max(getTimeMs() - Date.parse(timestamp), SECOND_MS);
    if (elapsedMs < MINUTE_MS) {
      return t('time.secondsAgo', { count: Math.floor(elapsedMs / SECOND_MS) });
    }
    if (elapsedMs < HOUR_MS) {
      return t('time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
      return t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    }
    return t('time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
  }

  return {
    formatClockTime,
    formatDate,
    formatDateTime,
    formatTime,
    formatRange,
    formatElapsedTime,
  };
}

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;
