import { useFormContext } from 'react-hook-form';
import type { TimeRange } from '../../../domain/schemas/event';
import type { EventFormInput } from '../../services/events/event-form';

/** The empty prefix addresses the event's own range. */
export type TimeRangePathPrefix = '' | `sessions.${number}.`;

export function useTimeRangeSetter() {
  const { setValue } = useFormContext<EventFormInput>();
  return (pathPrefix: TimeRangePathPrefix, { startsAt, endsAt }: TimeRange) => {
    setValue(`${pathPrefix}startsAt`, startsAt, { shouldDirty: true });
    setValue(`${pathPrefix}endsAt`, endsAt, {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
}
