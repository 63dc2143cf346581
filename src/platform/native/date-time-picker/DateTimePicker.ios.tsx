import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '../../date-time-picker';

export function DateTimePicker({
  value,
  timeZone,
  languageCode,
  isDark,
  onChange,
  renderInDialog,
}: DateTimePickerProps) {
  return renderInDialog(
    <NativeDateTimePicker
      mode="datetime"
      display="spinner"
      value={value}
      timeZoneName={timeZone}
      locale={languageCode}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />,
  );
}
