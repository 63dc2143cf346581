import moment from 'moment-timezone';
import type { DateTimePickerProps } from '../../../src/platform/date-time-picker';

const INPUT_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL;

export function DateTimePicker({
  value,
  timeZone,
  isDark,
  onChange,
  renderInDialog,
}: DateTimePickerProps) {
  const inputStyle = {
    colorScheme: isDark ? 'dark' : 'light',
    font: '18px system-ui',
    padding: 12,
  };

  function handleChange(localTime: string) {
    const time = moment.tz(localTime, INPUT_FORMAT, true, timeZone);
    if (time.isValid()) {
      onChange(time.toDate());
    }
  }

  return renderInDialog(
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={moment.tz(value, timeZone).format(INPUT_FORMAT)}
      style={inputStyle}
      onChange={event => handleChange(event.target.value)}
    />,
  );
}
