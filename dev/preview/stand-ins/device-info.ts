import { version } from '../../../package.json';
import type { DeviceInfo } from '../../../src/platform/device';

const DEVICE_ID_KEY = 'device-id';

export const deviceInfo: DeviceInfo = {
  appVersion: version,
  operatingSystem: 'Browser preview',
  async getDeviceId() {
    const deviceId =
      sessionStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
    sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
  getLanguageCodes: () =>
    navigator.languages.map(languageTag => languageTag.split('-')[0]),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getCurrency: () => 'USD',
};
