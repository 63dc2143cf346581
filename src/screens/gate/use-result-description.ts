import { useTranslation } from 'react-i18next';
import { findTicketType } from '../../../domain/event-lookup';
import { getPercentage } from '../../components/charts/get-percentage';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  CircleXIcon,
  DownloadIcon,
  InfoIcon,
  LogOutIcon,
  SearchIcon,
  TriangleAlertIcon,
} from '../../constants/icons';
import { useEvent } from '../../hooks/use-event-view';
import { useEventServices } from '../../hooks/use-services';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import type { ScanResult } from '../../services/check-in/scan-ticket';
import { FILLS } from '../../themes/theme';

const APPEARANCES = {
  valid: { fill: FILLS.green, Icon: CircleCheckIcon },
  duplicate: { fill: FILLS.amber, Icon: TriangleAlertIcon },
  invalid: { fill: FILLS.red, Icon: CircleXIcon },
  checked_out: { fill: FILLS.blue, Icon: LogOutIcon },
  not_checked_in: { fill: FILLS.grey, Icon: InfoIcon },
  found: { fill: FILLS.violet, Icon: SearchIcon },
  downloading: { fill: FILLS.grey, Icon: DownloadIcon },
  storage_error: { fill: FILLS.grey, Icon: CircleAlertIcon },
};

interface ResultTexts {
  title: string;
  subtitle?: string;
  detail?: string;
}

/** Returns a function that gives a scan result its colour, icon and texts. */
export function useResultDescription() {
  const { t } = useTranslation();
  const { eventView, syncEngine } = useEventServices();
  const event = useEvent();
  const { formatTime, formatElapsedTime } = useTimeFormatter(event.timezone);

  function describeListAge(): string | undefined {
    const { syncedAt } = eventView.getCacheMetadata();
    return syncedAt && !syncEngine.getStatus().isOnline
      ? t('scanner.listAge', { elapsedTime: formatElapsedTime(syncedAt) })
      : undefined;
  }

  function getTexts(result: ScanResult): ResultTexts {
    switch (result.status) {
      case 'duplicate': {
        const { at, staffName } = result.originalCheckIn;
        return {
          title: t('scanner.duplicate'),
          subtitle: t('scanner.originalCheckIn', {
            time: formatTime(at),
            staffName,
          }),
          detail: formatElapsedTime(at),
        };
      }
      case 'invalid':
        return {
          title: t('scanner.invalid'),
          subtitle: t(`scanner.reasons.${result.reason}`),
          detail: result.reason === 'not_found' ? describeListAge() : undefined,
        };
      case 'downloading': {
        const { downloadedTicketCount, totalTicketCount } =
          eventView.getCacheMetadata();
        const percentage = getPercentage(
          downloadedTicketCount,
          totalTicketCount,
        );
        return {
          title: t('scanner.downloading'),
          detail: t('scanner.downloadingHelp', { percentage }),
        };
      }
      case 'storage_error':
        return {
          title: t('scanner.storageError'),
          detail: t('scanner.storageErrorHelp'),
        };
      default:
        return { title: t(`scanner.results.${result.status}`) };
    }
  }

  return (result: ScanResult) => ({
    ...APPEARANCES[result.status],
    ...getTexts(result),
    attendeeName: result.ticket?.attendee.name,
    ticketTypeName: result.ticket && findTicketType(event, result.ticket)?.name,
  });
}
