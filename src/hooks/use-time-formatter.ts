import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormatter, type TimeFormatter } from '../i18n/format-time';
import { useAccountServices, useAdapters } from './use-services';

/** Formats times in timeZone, or in the device's zone if no event applies. */
export function useTimeFormatter(timeZone?: string): TimeFormatter {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  const { serverClock } = useAccountServices();
  return useMemo(
    () =>
      createTimeFormatter(t, timeZone ?? deviceInfo.getTimeZone(), () =>
        serverClock.getTimeMs(),
      ),
    [t, timeZone, deviceInfo, serverClock],
  );
}
