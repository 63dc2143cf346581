import { useTranslation } from 'react-i18next';
import { CircleCheckIcon, DownloadIcon } from '../../constants/icons';
import { useEventView } from '../../hooks/use-event-view';
import { ProgressBar } from '../charts/ProgressBar';
import { IconText } from '../texts/IconText';

export function DownloadStatus() {
  const { t } = useTranslation();
  const { isComplete, downloadedTicketCount } = useEventView(view =>
    view.getCacheMetadata(),
  );
  const ticketCount = useEventView(view => view.getTicketCount());

  if (isComplete) {
    return (
      <IconText
        Icon={CircleCheckIcon}
        text={t('sync.readyOffline', { count: ticketCount })}
      />
    );
  }
  return (
    <>
      <IconText
        Icon={DownloadIcon}
        text={
          ticketCount > 0
            ? t('sync.downloadProgress', { downloadedTicketCount, ticketCount })
            : t('sync.downloading')
        }
      />
      <ProgressBar count={downloadedTicketCount} totalCount={ticketCount} />
    </>
  );
}
