import type { Theme } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { getDeviceLanguage } from '../i18n/create-i18n';
import { useStoreSelector } from '../redux/hooks';
import { DARK_THEME, LIGHT_THEME } from '../themes/theme';
import { useAdapters } from './use-services';

export function useThemeSetting(): Theme {
  const setting = useStoreSelector(state => state.settings.theme);
  const { systemUi } = useAdapters();
  useLayoutEffect(() => {
    systemUi.setTheme(setting);
  }, [setting, systemUi]);
  const systemScheme = useColorScheme();
  const scheme = setting === 'system' ? systemScheme : setting;
  return scheme === 'light' ? LIGHT_THEME : DARK_THEME;
}

/** Keeps i18next in the language that Settings selects. */
export function useLanguageSetting(): void {
  const { i18n } = useTranslation();
  const { deviceInfo } = useAdapters();
  const setting = useStoreSelector(state => state.settings.language);
  const language =
    setting === 'system' ? getDeviceLanguage(deviceInfo) : setting;
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
}
