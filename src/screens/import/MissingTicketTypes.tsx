import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TICKET_TYPE_COUNT } from '../../../domain/schemas/event';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/layout/Card';
import { AcceptingSessionsDialog } from '../../components/modals/AcceptingSessionsDialog';
import { Typography } from '../../components/texts/Typography';
import { useEvent } from '../../hooks/use-event-view';
import { useAccountServices, useAdapters } from '../../hooks/use-services';
import { addTicketTypes } from '../../services/events/save-event';

interface MissingTicketTypesProps {
  names: string[];
  onCreated(): void;
}

export function MissingTicketTypes({
  names,
  onCreated,
}: MissingTicketTypesProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const { deviceInfo } = useAdapters();
  const { eventApi, generateUuid } = useAccountServices();
  const [isCreating, setIsCreating] = useState(false);
  const currency = event.ticketTypes[0]?.currency ?? deviceInfo.getCurrency();
  // The ids are kept, so that a retry creates no ticket type twice.
  const [ticketTypes] = useState(() =>
    event.ticketTypes.length + names.length <= MAX_TICKET_TYPE_COUNT
      ? names.map(name => ({ id: generateUuid(), name, currency }))
      : [],
  );
  const count = names.length;

  async function createTicketTypes(sessionIds: string[]) {
    await addTicketTypes(eventApi, event, ticketTypes, sessionIds);
    setIsCreating(false);
    onCreated();
  }

  return (
    <Card>
      <Typography variant="strong">
        {t('import.missingTypes', { count })}
      </Typography>
      <Typography variant="caption" numberOfLines={4}>
        {names.join(', ')}
      </Typography>
      {ticketTypes.length > 0 ? (
        <PillButton
          variant="secondary"
          label={t('import.createTypes', { count })}
          onPress={() => setIsCreating(true)}
        />
      ) : (
        <Typography variant="caption" tone="errorText">
          {t('import.tooManyTypes')}
        </Typography>
      )}
      {isCreating && (
        <AcceptingSessionsDialog
          ticketTypeCount={count}
          sessions={event.sessions}
          onConfirm={createTicketTypes}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Card>
  );
}
