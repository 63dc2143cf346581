import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../date-time-picker';

/** Resolves to `value` with its date or time replaced, or to null if the dialog is dismissed. */
function showDialog(
  mode: 'date' | 'time',
  value: Date,
  timeZoneName: string,
): Promise<Date | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined picker, so this shows the date dialog and then the time dialog. */
export function DateTimePicker({
  value,
  timeZone,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const pickDateAndTime = useEffectEvent(async () => {
    const date = await showDialog('date', value, timeZone);
    const dateAndTime = date && (await showDialog('time', date, timeZone));
    if (dateAndTime) {
      onChange(dateAndTime);
    }
    onClose();
  });

  useEffect(() => {
    pickDateAndTime();
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
