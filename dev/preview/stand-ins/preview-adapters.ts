import type { PlatformAdapters } from '../../../src/platform/adapters';
import { systemClock } from '../../../src/platform/clock';
import { badgePrinter } from './badge-printer';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { deviceInfo } from './device-info';
import { diagnostics } from './diagnostics';
import { soundPlayer, vibrator } from './feedback';
import { filePicker, shareSheet } from './files';
import { HardwareScanner } from './HardwareScanner';
import { lifecycle } from './lifecycle';
import { locationProvider } from './location-provider';
import { httpAdapter, networkMonitor, SERVER_URL } from './network';
import { pushGateway } from './push-gateway';
import { storage, tokenStore } from './storage';
import { systemUi } from './system-ui';

export const previewAdapters: PlatformAdapters = {
  badgePrinter,
  buildConfig: { defaultServerUrl: SERVER_URL, isHttpsRequired: false },
  camera,
  clock: systemClock,
  DateTimePicker,
  deviceInfo,
  diagnostics,
  filePicker,
  generateUuid: () => crypto.randomUUID(),
  HardwareScanner,
  httpAdapter,
  lifecycle,
  locationProvider,
  networkMonitor,
  pushGateway,
  shareSheet,
  soundPlayer,
  storage,
  systemUi,
  tokenStore,
  vibrator,
};
