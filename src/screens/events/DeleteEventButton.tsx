import { useTranslation } from 'react-i18next';
import type { EventSummary } from '../../../domain/schemas/event';
import { DestructiveButton } from '../../components/buttons/DestructiveButton';
import { Notice } from '../../components/feedback/Notice';
import { TrashIcon } from '../../constants/icons';
import { useAccountServices } from '../../hooks/use-services';

interface DeleteEventButtonProps {
  event: EventSummary;
}

export function DeleteEventButton({ event }: DeleteEventButtonProps) {
  const { t } = useTranslation();
  const { eventApi, syncEngine } = useAccountServices();

  /** The event's screens close by themselves once it leaves the event list. */
  async function deleteEvent() {
    await eventApi.deleteEvent(event.id);
    await syncEngine.reloadEventList();
  }

  if (event.counts.checkedInCount > 0) {
    return <Notice text={t('eventEditor.deleteBlocked')} />;
  }
  return (
    <DestructiveButton
      Icon={TrashIcon}
      label={t('eventEditor.delete')}
      title={t('common.deleteTitle', { name: event.name })}
      message={t('eventEditor.deleteMessage')}
      confirmLabel={t('common.delete')}
      failureTexts={{ has_check_ins: t('eventEditor.deleteBlocked') }}
      onConfirm={deleteEvent}
    />
  );
}
