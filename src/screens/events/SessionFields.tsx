import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxGroup } from '../../components/inputs/CheckboxGroup';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { FormTextField } from '../../components/inputs/FormTextField';
import { LayersIcon } from '../../constants/icons';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import type { EventFormInput } from '../../services/events/event-form';
import { CollapsibleItem } from './CollapsibleItem';
import { TimeRangeFields } from './TimeRangeFields';
import { useTimeRangeSetter } from './use-time-range-setter';

interface SessionFieldsProps {
  index: number;
  onRemove?(): void;
}

export function SessionFields({ index, onRemove }: SessionFieldsProps) {
  const { t } = useTranslation();
  const { control, formState, setValue } = useFormContext<EventFormInput>();
  const path = `sessions.${index}` as const;
  const [session, ticketTypes, timeZone] = useWatch({
    control,
    name: [path, 'ticketTypes', 'timezone'],
  });
  const { formatRange } = useTimeFormatter(timeZone);
  const setTimeRange = useTimeRangeSetter();
  const options = ticketTypes.map(({ id, name }) => ({
    value: id,
    label: name || t('eventEditor.newTicketType'),
  }));

  return (
    <CollapsibleItem
      name={session.name}
      placeholderName={t('eventEditor.newSession')}
      summary={formatRange(session)}
      hasError={formState.errors.sessions?.[index] !== undefined}
      removeLabel={t('eventEditor.removeSession')}
      onRemove={onRemove}
    >
      <FormTextField
        control={control}
        name={`${path}.name`}
        Icon={LayersIcon}
        label={t('eventEditor.sessionName')}
      />
      <TimeRangeFields
        pathPrefix={`${path}.`}
        onChange={range => setTimeRange(`${path}.`, range)}
      />
      <FieldFrame
        label={t('eventEditor.acceptedTicketTypes')}
        helpText={
          session.ticketTypeIds.length === 0
            ? t('eventEditor.noAcceptedTicketTypes')
            : undefined
        }
      >
        <CheckboxGroup
          options={options}
          values={session.ticketTypeIds}
          onChange={ids =>
            setValue(`${path}.ticketTypeIds`, ids, { shouldDirty: true })
          }
        />
      </FieldFrame>
    </CollapsibleItem>
  );
}
