import Config from 'react-native-config';
import type { BuildConfig } from '../device';

const FALLBACK_SERVER_URL = __DEV__ ? 'http://localhost:3000' : '';

export const buildConfig: BuildConfig = {
  defaultServerUrl: Config.SERVER_URL || FALLBACK_SERVER_URL,
  isHttpsRequired: !__DEV__,
};
