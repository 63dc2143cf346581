import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { OptionRow } from '../../components/list-rows/OptionRow';
import { RowGroup } from '../../components/list-rows/RowGroup';
import { SwitchRow } from '../../components/list-rows/SwitchRow';
import { LanguagesIcon, SunMoonIcon, VolumeIcon } from '../../constants/icons';
import { LANGUAGE_NAMES, type Language } from '../../i18n/create-i18n';
import { useSettings } from './use-settings';

const THEMES = ['dark', 'light', 'system'] as const;
const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function PreferencesSection() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <SwitchRow
          Icon={VolumeIcon}
          title={t('settings.sound')}
          isOn={settings.isSoundEnabled}
          onChange={isSoundEnabled => changeSettings({ isSoundEnabled })}
        />
        <OptionRow
          Icon={SunMoonIcon}
          title={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => changeSettings({ theme })}
        />
        <OptionRow
          Icon={LanguagesIcon}
          title={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.deviceLanguage') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={settings.language}
          onChange={language => changeSettings({ language })}
        />
      </RowGroup>
    </Section>
  );
}
