import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_SESSION_COUNT } from '../../../domain/schemas/event';
import { PillButton } from '../../components/buttons/PillButton';
import { Section } from '../../components/layout/Section';
import { PlusIcon } from '../../constants/icons';
import { useAdapters } from '../../hooks/use-services';
import type { EventFormInput } from '../../services/events/event-form';
import { SessionFields } from './SessionFields';

interface SessionsEditorProps {
  onRemoved(sessionId: string): void;
}

export function SessionsEditor({ onRemoved }: SessionsEditorProps) {
  const { t } = useTranslation();
  const { generateUuid } = useAdapters();
  const { control, getValues } = useFormContext<EventFormInput>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'sessions',
  });

  function addSession() {
    const { startsAt, endsAt, ticketTypes } = getValues();
    const ticketTypeIds = ticketTypes.map(({ id }) => id);
    append({ id: generateUuid(), name: '', startsAt, endsAt, ticketTypeIds });
  }

  function removeSession(index: number) {
    onRemoved(getValues(`sessions.${index}.id`));
    remove(index);
  }

  return (
    <Section title={t('tabs.Sessions')}>
      {fields.map((field, index) => (
        <SessionFields
          key={field.id}
          index={index}
          onRemove={fields.length > 1 ? () => removeSession(index) : undefined}
        />
      ))}
      <PillButton
        variant="secondary"
        Icon={PlusIcon}
        label={t('eventEditor.addSession')}
        disabled={fields.length >= MAX_SESSION_COUNT}
        onPress={addSession}
      />
    </Section>
  );
}
