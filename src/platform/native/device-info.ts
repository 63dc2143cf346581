import {
  getSystemName,
  getSystemVersion,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import { getCurrencies, getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceInfo } from '../device';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  operatingSystem: `${getSystemName()} ${getSystemVersion()}`,
  getDeviceId: getUniqueId,
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
  getCurrency: () => getCurrencies()[0],
};
