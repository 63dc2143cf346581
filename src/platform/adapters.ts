import type { AxiosAdapter } from 'axios';
import type { BadgePrinter } from './badge-printer';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { BuildConfig, DeviceInfo } from './device';
import type { Diagnostics } from './diagnostics';
import type { SoundPlayer, Vibrator } from './feedback';
import type { FilePicker, ShareSheet } from './files';
import type { HardwareScanner } from './hardware-scanner';
import type { LocationProvider } from './location';
import type { PushGateway } from './push-gateway';
import type { SecureTokenStore } from './secure-token-store';
import type { DeviceStorage } from './storage';
import type { AppLifecycle, NetworkMonitor, SystemUi } from './system';

/** Everything that the app needs from a device. An entry point passes it to App. */
export interface PlatformAdapters {
  badgePrinter: BadgePrinter;
  buildConfig: BuildConfig;
  camera: Camera;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  deviceInfo: DeviceInfo;
  diagnostics: Diagnostics;
  filePicker: FilePicker;
  generateUuid(): string;
  HardwareScanner: HardwareScanner;
  httpAdapter: AxiosAdapter;
  lifecycle: AppLifecycle;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  pushGateway?: PushGateway;
  shareSheet: ShareSheet;
  soundPlayer: SoundPlayer;
  storage: DeviceStorage;
  systemUi: SystemUi;
  tokenStore: SecureTokenStore;
  vibrator: Vibrator;
}
