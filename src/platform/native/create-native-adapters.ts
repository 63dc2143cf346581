import axios from 'axios';
import { v4 as generateUuid } from 'uuid';
import type { PlatformAdapters } from '../adapters';
import type { BadgePrinter } from '../badge-printer';
import { systemClock } from '../clock';
import { buildConfig } from './build-config';
import { createCamera } from './camera/camera';
import { DateTimePicker } from './date-time-picker/DateTimePicker';
import { deviceInfo } from './device-info';
import { createDiagnostics } from './diagnostics';
import { filePicker } from './files/file-picker';
import { createShareSheet } from './files/share-sheet';
import { HardwareScanner } from './HardwareScanner';
import { lifecycle } from './lifecycle';
import { createLocationProvider } from './location-provider';
import { createNetworkMonitor } from './network-monitor';
import { createSoundPlayer } from './sound-player';
import { createDeviceStorage } from './storage/device-storage';
import { tokenStore } from './storage/token-store';
import { systemUi } from './system-ui';
import { vibrator } from './vibrator';

/** badgePrinter is a parameter, because it is built on a service, which this layer cannot import. */
export function createNativeAdapters(
  badgePrinter: BadgePrinter,
): PlatformAdapters {
  const httpAdapter = axios.getAdapter('xhr');
  return {
    badgePrinter,
    buildConfig,
    camera: createCamera(),
    clock: systemClock,
    DateTimePicker,
    deviceInfo,
    diagnostics: createDiagnostics(httpAdapter),
    filePicker,
    generateUuid: () => generateUuid(),
    HardwareScanner,
    httpAdapter,
    lifecycle,
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    shareSheet: createShareSheet(),
    soundPlayer: createSoundPlayer(),
    storage: createDeviceStorage(),
    systemUi,
    tokenStore,
    vibrator,
  };
}
