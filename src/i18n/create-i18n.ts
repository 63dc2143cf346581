import { createInstance, type i18n as I18n } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { DeviceInfo } from '../platform/device';
import en from './locales/en.json';
import es from './locales/es.json';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export type Language = keyof typeof LANGUAGE_NAMES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the device's languages that the app has, or English. */
export function getDeviceLanguage(deviceInfo: DeviceInfo): string {
  return (
    deviceInfo.getLanguageCodes().find(code => code in LANGUAGE_NAMES) ?? 'en'
  );
}

const numberFormatsByLanguage: Record<string, Intl.NumberFormat> = {};

/**
 * Replaces i18next's formatter, whose cache key includes the formatted value:
 * it would create and retain a native Intl.NumberFormat for every count.
 */
function formatNumber(value: number, language = 'en'): string {
  numberFormatsByLanguage[language] ??= new Intl.NumberFormat(language);
  return numberFormatsByLanguage[language].format(value);
}

export function createI18n(language: string): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
