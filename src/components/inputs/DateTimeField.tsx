import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarDaysIcon } from '../../constants/icons';
import { useAdapters } from '../../hooks/use-services';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { Dialog } from '../modals/Dialog';
import { SelectField } from './SelectField';

interface DateTimeFieldProps {
  label: string;
  timestamp: string;
  timeZone: string;
  errorText?: string;
  onChange(timestamp: string): void;
}

export function DateTimeField({
  label,
  timestamp,
  timeZone,
  errorText,
  onChange,
}: DateTimeFieldProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDateTime } = useTimeFormatter(timeZone);
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  return (
    <>
      <SelectField
        Icon={CalendarDaysIcon}
        label={label}
        valueText={formatDateTime(timestamp)}
        errorText={errorText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          value={new Date(timestamp)}
          timeZone={timeZone}
          languageCode={i18n.language}
          isDark={theme.dark}
          onChange={date => onChange(date.toISOString())}
          onClose={closePicker}
          renderInDialog={picker => (
            <Dialog
              title={label}
              closeLabel={t('common.done')}
              onClose={closePicker}
            >
              {picker}
            </Dialog>
          )}
        />
      )}
    </>
  );
}
