import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TimeRange } from '../../../domain/schemas/event';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import type { EventFormInput } from '../../services/events/event-form';
import { changeRangeStart } from '../../services/events/time-range';
import type { TimeRangePathPrefix } from './use-time-range-setter';

interface TimeRangeFieldsProps {
  pathPrefix: TimeRangePathPrefix;
  onChange(range: TimeRange): void;
}

export function TimeRangeFields({
  pathPrefix,
  onChange,
}: TimeRangeFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<EventFormInput>();
  const [timeZone, startsAt] = useWatch({
    control,
    name: ['timezone', `${pathPrefix}startsAt`],
  });
  const { field, fieldState } = useController({
    control,
    name: `${pathPrefix}endsAt`,
  });
  const range = { startsAt, endsAt: field.value };
  return (
    <>
      <DateTimeField
        label={t('eventEditor.start')}
        timestamp={range.startsAt}
        timeZone={timeZone}
        onChange={newStart => onChange(changeRangeStart(range, newStart))}
      />
      <DateTimeField
        label={t('eventEditor.end')}
        timestamp={range.endsAt}
        timeZone={timeZone}
        errorText={fieldState.error && t('validation.endBeforeStart')}
        onChange={endsAt => onChange({ startsAt, endsAt })}
      />
    </>
  );
}
