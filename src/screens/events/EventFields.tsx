import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  eventStatusSchema,
  type TimeRange,
} from '../../../domain/schemas/event';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { FormTextField } from '../../components/inputs/FormTextField';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { MapPinIcon, PencilIcon } from '../../constants/icons';
import type { EventFormInput } from '../../services/events/event-form';
import { moveToTimeZone } from '../../services/events/time-range';
import { TimeRangeFields } from './TimeRangeFields';
import { TimeZoneField } from './TimeZoneField';
import { useTimeRangeSetter } from './use-time-range-setter';

export function EventFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<EventFormInput>();
  const [timezone, status] = useWatch({
    control,
    name: ['timezone', 'status'],
  });
  const setTimeRange = useTimeRangeSetter();

  /** A session that spans the whole event moves with it. */
  function changeTimeRange(range: TimeRange) {
    const { startsAt, endsAt, sessions } = getValues();
    sessions.forEach((session, index) => {
      if (session.startsAt === startsAt && session.endsAt === endsAt) {
        setTimeRange(`sessions.${index}.`, range);
      }
    });
    setTimeRange('', range);
  }

  /** Every time keeps its wall-clock value, so 09:00 stays 09:00. */
  function changeTimeZone(newZone: string) {
    const values = getValues();
    values.sessions.forEach((session, index) =>
      setTimeRange(
        `sessions.${index}.`,
        moveToTimeZone(session, timezone, newZone),
      ),
    );
    setTimeRange('', moveToTimeZone(values, timezone, newZone));
    setValue('timezone', newZone, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        Icon={PencilIcon}
        label={t('eventEditor.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="venue"
        Icon={MapPinIcon}
        label={t('eventEditor.venue')}
        autoCapitalize="words"
      />
      <TimeZoneField timeZone={timezone} onChange={changeTimeZone} />
      <TimeRangeFields pathPrefix="" onChange={changeTimeRange} />
      <FieldFrame label={t('fields.status')}>
        <SegmentedControl
          options={eventStatusSchema.options.map(value => ({
            value,
            label: t(`events.statuses.${value}`),
          }))}
          value={status}
          onChange={value => setValue('status', value, { shouldDirty: true })}
        />
      </FieldFrame>
    </>
  );
}
