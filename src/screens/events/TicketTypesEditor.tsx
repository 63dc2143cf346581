import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TICKET_TYPE_COUNT } from '../../../domain/schemas/event';
import { PillButton } from '../../components/buttons/PillButton';
import { Section } from '../../components/layout/Section';
import { AcceptingSessionsDialog } from '../../components/modals/AcceptingSessionsDialog';
import { PlusIcon } from '../../constants/icons';
import { useAdapters } from '../../hooks/use-services';
import type { EventFormInput } from '../../services/events/event-form';
import { TicketTypeFields } from './TicketTypeFields';

interface TicketTypesEditorProps {
  onRemoved(ticketTypeId: string): void;
}

export function TicketTypesEditor({ onRemoved }: TicketTypesEditorProps) {
  const { t } = useTranslation();
  const { deviceInfo, generateUuid } = useAdapters();
  const { control, getValues, setValue } = useFormContext<EventFormInput>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ticketTypes',
  });
  const [isAdding, setIsAdding] = useState(false);

  function setAcceptingSessions(ticketTypeId: string, sessionIds: string[]) {
    getValues('sessions').forEach((session, index) => {
      const otherIds = session.ticketTypeIds.filter(id => id !== ticketTypeId);
      const ticketTypeIds = sessionIds.includes(session.id)
        ? [...otherIds, ticketTypeId]
        : otherIds;
      setValue(`sessions.${index}.ticketTypeIds`, ticketTypeIds);
    });
  }

  function addTicketType(sessionIds: string[]) {
    const id = generateUuid();
    const currency =
      getValues('ticketTypes')[0]?.currency ?? deviceInfo.getCurrency();
    append({ id, name: '', price: '', currency, capacity: '' });
    setAcceptingSessions(id, sessionIds);
    setIsAdding(false);
  }

  function removeTicketType(index: number) {
    const id = getValues(`ticketTypes.${index}.id`);
    remove(index);
    setAcceptingSessions(id, []);
    onRemoved(id);
  }

  return (
    <Section title={t('eventEditor.ticketTypes')}>
      {fields.map((field, index) => (
        <TicketTypeFields
          key={field.id}
          index={index}
          onRemove={
            fields.length > 1 ? () => removeTicketType(index) : undefined
          }
        />
      ))}
      <PillButton
        variant="secondary"
        Icon={PlusIcon}
        label={t('eventEditor.addTicketType')}
        disabled={fields.length >= MAX_TICKET_TYPE_COUNT}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AcceptingSessionsDialog
          ticketTypeCount={1}
          sessions={getValues('sessions')}
          onConfirm={addTicketType}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
