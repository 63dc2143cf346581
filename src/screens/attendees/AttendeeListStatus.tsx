import { useTranslation } from 'react-i18next';
import { DownloadStatus } from '../../components/feedback/DownloadStatus';
import { Card } from '../../components/layout/Card';
import { Typography } from '../../components/texts/Typography';
import { useEventView } from '../../hooks/use-event-view';

interface AttendeeListStatusProps {
  resultCount: number;
  canSelect: boolean;
}

/** Shows the number of results, or that the list is not complete yet. */
export function AttendeeListStatus({
  resultCount,
  canSelect,
}: AttendeeListStatusProps) {
  const { t } = useTranslation();
  const isIndexReady = useEventView(view => view.isIndexReady());
  if (!isIndexReady) {
    return (
      <Card>
        <Typography variant="label">{t('search.incomplete')}</Typography>
        <DownloadStatus />
      </Card>
    );
  }
  if (resultCount === 0) {
    return null;
  }
  return (
    <Typography variant="caption">
      {t('search.resultCount', { count: resultCount })}
      {canSelect && ` · ${t('bulk.hint')}`}
    </Typography>
  );
}
