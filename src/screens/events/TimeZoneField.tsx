import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '../../components/inputs/RadioGroup';
import { SearchField } from '../../components/inputs/SearchField';
import { SelectField } from '../../components/inputs/SelectField';
import { Dialog } from '../../components/modals/Dialog';
import { Typography } from '../../components/texts/Typography';
import { GlobeIcon } from '../../constants/icons';
import {
  formatTimeZoneName,
  searchTimeZones,
} from '../../services/events/time-zones';

const MAX_OPTION_COUNT = 70;

interface TimeZoneFieldProps {
  timeZone: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ timeZone, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation();
  // Null while the dialog is closed.
  const [query, setQuery] = useState<string | null>(null);
  const matches = query === null ? [] : searchTimeZones(query);
  const options = matches
    .slice(0, MAX_OPTION_COUNT)
    .map(value => ({ value, label: formatTimeZoneName(value) }));

  function selectTimeZone(selectedZone: string) {
    setQuery(null);
    onChange(selectedZone);
  }

  return (
    <>
      <SelectField
        Icon={GlobeIcon}
        label={t('eventEditor.timeZone')}
        valueText={formatTimeZoneName(timeZone)}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Dialog
          title={t('eventEditor.timeZone')}
          closeLabel={t('common.cancel')}
          onClose={() => setQuery(null)}
        >
          <SearchField
            placeholder={t('eventEditor.searchTimeZones')}
            query={query}
            onChangeQuery={setQuery}
          />
          <RadioGroup
            options={options}
            value={timeZone}
            onChange={selectTimeZone}
          />
          {(matches.length === 0 || matches.length > MAX_OPTION_COUNT) && (
            <Typography variant="caption" isCentered>
              {t('eventEditor.timeZoneHelp')}
            </Typography>
          )}
        </Dialog>
      )}
    </>
  );
}
