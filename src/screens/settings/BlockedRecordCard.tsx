import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../components/buttons/DestructiveButton';
import { RowContent } from '../../components/list-rows/RowContent';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { Typography } from '../../components/texts/Typography';
import { TrashIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { useStoreSelector } from '../../redux/hooks';
import { selectEventSummary } from '../../redux/slices/account-slice';
import type { QueueEntry } from '../../services/queue/check-in-queue';

interface BlockedRecordCardProps {
  entry: QueueEntry;
}

/** The attendee and the event are named only while the user still has access to them. */
export function BlockedRecordCard({ entry }: BlockedRecordCardProps) {
  const { t } = useTranslation();
  const { caches, queue } = useAccountServices();
  const { eventId, codeHash, checkIn, blockedReason } = entry;
  const event = useStoreSelector(state => selectEventSummary(state, eventId));
  const { formatTime } = useTimeFormatter(event?.timezone);
  const attendeeName =
    event && caches.getCache(eventId).getTicket(codeHash)?.attendee.name;

  return (
    <RowGroup>
      <RowContent
        title={t(`blocked.records.${checkIn.action}`, {
          time: formatTime(checkIn.at),
        })}
        subtitle={[attendeeName, event?.name].filter(Boolean).join(' · ')}
      >
        {blockedReason && (
          <Typography variant="caption" tone="errorText">
            {t(`blocked.reasons.${blockedReason}`)}
          </Typography>
        )}
      </RowContent>
      <DestructiveButton
        Icon={TrashIcon}
        label={t('blocked.discard')}
        title={t('blocked.discardTitle')}
        message={t('blocked.discardMessage')}
        confirmLabel={t('blocked.confirmDiscard')}
        onConfirm={() => queue.removeEntry(entry)}
      />
    </RowGroup>
  );
}
