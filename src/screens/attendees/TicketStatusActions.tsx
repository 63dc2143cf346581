import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  TicketRecord,
  TicketStatus,
} from '../../../domain/schemas/attendee';
import { DestructiveButton } from '../../components/buttons/DestructiveButton';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Notice } from '../../components/feedback/Notice';
import { BanIcon, RotateCcwIcon, TrashIcon } from '../../constants/icons';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useEvent } from '../../hooks/use-event-view';
import { useAccountServices } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';

interface TicketStatusActionsProps {
  ticket: TicketRecord;
  onDeleted(): void;
}

/** Cancels, reactivates or deletes a ticket at once, independently of the form above it. */
export function TicketStatusActions({
  ticket,
  onDeleted,
}: TicketStatusActionsProps) {
  const { t } = useTranslation();
  const { id: eventId } = useEvent();
  const { attendeeApi } = useAccountServices();
  const showToast = useToast();
  const { runAction, isRunning, failureCode } = useAsyncAction();
  const [status, setStatus] = useState(ticket.status);
  const { id: attendeeId, name } = ticket.attendee;

  async function changeStatus(ticketStatus: TicketStatus) {
    await attendeeApi.updateAttendee(eventId, attendeeId, { ticketStatus });
    setStatus(ticketStatus);
    showToast(t(`attendeeEditor.statusChanged.${ticketStatus}`));
  }

  async function deleteAttendee() {
    await attendeeApi.deleteAttendee(eventId, attendeeId);
    onDeleted();
  }

  return (
    <>
      <FailureNotice failureCode={failureCode} />
      {status === 'active' ? (
        <DestructiveButton
          Icon={BanIcon}
          label={t('attendeeEditor.cancelTicket')}
          title={t('attendeeEditor.cancelTitle', { name })}
          message={t('attendeeEditor.cancelMessage')}
          closeLabel={t('attendeeEditor.keepTicket')}
          confirmLabel={t('attendeeEditor.confirmCancel')}
          onConfirm={() => changeStatus('cancelled')}
        />
      ) : (
        <PillButton
          variant="text"
          Icon={RotateCcwIcon}
          label={t('attendeeEditor.reactivate')}
          isLoading={isRunning}
          onPress={() => runAction(() => changeStatus('active'))}
        />
      )}
      {ticket.checkIns.length > 0 ? (
        <Notice text={t('attendeeEditor.deleteBlocked')} />
      ) : (
        <DestructiveButton
          Icon={TrashIcon}
          label={t('attendeeEditor.delete')}
          title={t('common.deleteTitle', { name })}
          message={t('attendeeEditor.deleteMessage')}
          confirmLabel={t('common.delete')}
          failureTexts={{ has_check_ins: t('attendeeEditor.deleteBlocked') }}
          onConfirm={deleteAttendee}
        />
      )}
    </>
  );
}
