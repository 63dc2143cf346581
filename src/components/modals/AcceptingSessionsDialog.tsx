import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxGroup } from '../inputs/CheckboxGroup';
import { ConfirmDialog } from './ConfirmDialog';

interface AcceptingSessionsDialogProps {
  ticketTypeCount: number;
  sessions: { id: string; name: string }[];
  onConfirm(sessionIds: string[]): unknown;
  onClose(): void;
}

/** Asks which sessions accept the ticket types that are about to be created. */
export function AcceptingSessionsDialog({
  ticketTypeCount,
  sessions,
  onConfirm,
  onClose,
}: AcceptingSessionsDialogProps) {
  const { t } = useTranslation();
  const [sessionIds, setSessionIds] = useState(sessions.map(({ id }) => id));
  const options = sessions.map(({ id, name }) => ({
    value: id,
    label: name || t('eventEditor.newSession'),
  }));
  return (
    <ConfirmDialog
      title={t('eventEditor.acceptingSessions', { count: ticketTypeCount })}
      confirmLabel={t('common.continue')}
      onConfirm={() => onConfirm(sessionIds)}
      onClose={onClose}
    >
      <CheckboxGroup
        options={options}
        values={sessionIds}
        onChange={setSessionIds}
      />
    </ConfirmDialog>
  );
}
