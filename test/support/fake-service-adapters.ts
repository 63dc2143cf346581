import axios, { type AxiosAdapter } from 'axios';
import { v4 as generateUuid } from 'uuid';
import type { DiagnosticReport } from '../../domain/schemas/anonymous-data';
import type { Clock } from '../../src/platform/clock';
import type { DeviceInfo } from '../../src/platform/device';
import type { Diagnostics } from '../../src/platform/diagnostics';
import type {
  Coordinates,
  LocationProvider,
} from '../../src/platform/location';
import type { PushGateway, PushMessage } from '../../src/platform/push-gateway';
import type { AppLifecycle, NetworkMonitor } from '../../src/platform/system';
import type { ServiceAdapters } from '../../src/services/app-services';
import { FakeClock } from './fake-clock';
import { MemoryStorage } from './memory-storage';
import { MemoryTokenStore } from './memory-token-store';

class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  addListener = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  callListeners = (value: Value) => {
    [...this.listeners].forEach(listener => listener(value));
  };
}

class FakeLifecycle implements AppLifecycle {
  private readonly foregroundListeners = new ListenerSet<boolean>();
  private readonly errorListeners = new ListenerSet<unknown>();
  private isForeground = true;

  onForegroundChange = this.foregroundListeners.addListener;
  onUncaughtError = this.errorListeners.addListener;
  emitUncaughtError = this.errorListeners.callListeners;

  isInForeground = () => this.isForeground;

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    this.foregroundListeners.callListeners(isForeground);
  }
}

class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new ListenerSet();

  onChange = this.listeners.addListener;
  emitChange = this.listeners.callListeners;
}

class FakePushGateway implements PushGateway {
  private readonly listeners = new ListenerSet<PushMessage>();

  registeredTokens: string[] = [];
  onMessage = this.listeners.addListener;
  emitMessage = this.listeners.callListeners;

  async register(token: string) {
    this.registeredTokens.push(token);
  }
}

class FakeLocationProvider implements LocationProvider {
  /** The user's answer to the permission prompt. */
  isPermissionGranted = true;
  location: Coordinates | null = { latitude: 40.70949, longitude: -73.98512 };
  promptCount = 0;

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.promptCount += 1;
    return this.isPermissionGranted;
  }

  async getCoarseLocation() {
    return this.location;
  }
}

class FakeDiagnostics implements Diagnostics {
  isFailing = false;
  reports: DiagnosticReport[] = [];

  async sendReports(serverUrl: string, reports: DiagnosticReport[]) {
    if (this.isFailing) {
      throw new Error(`Injected failure to send reports to ${serverUrl}`);
    }
    this.reports.push(...reports);
  }
}

function createDeviceInfo(): DeviceInfo {
  let deviceId: string | undefined;
  return {
    appVersion: '1.0.0',
    operatingSystem: 'Android 15',
    getDeviceId: async () => (deviceId ??= generateUuid()),
    getLanguageCodes: () => ['en'],
    getTimeZone: () => 'Europe/Berlin',
    getCurrency: () => 'USD',
  };
}

/**
 * Returns axios's Node adapter, with each request's timeout running on `clock`.
 * The React Native build of axios lacks that adapter, and uses Node's fetch.
 */
export function createNodeHttpAdapter(clock: Clock): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const cancelTimeout = clock.startTimer(abortRequest, config.timeout!);
    config.signal?.addEventListener?.('abort', abortRequest);
    try {
      const response = await axios.getAdapter(['http', 'fetch'])({
        ...config,
        proxy: false,
        signal: controller.signal,
        timeout: 0,
      });
      return { ...response, config };
    } finally {
      cancelTimeout();
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  };
}

function createDefaultAdapters() {
  return {
    clock: new FakeClock(),
    deviceInfo: createDeviceInfo(),
    diagnostics: new FakeDiagnostics(),
    generateUuid: () => generateUuid(),
    lifecycle: new FakeLifecycle(),
    locationProvider: new FakeLocationProvider(),
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    storage: new MemoryStorage(),
    tokenStore: new MemoryTokenStore(),
  };
}

type FakeServiceAdapters = ReturnType<typeof createDefaultAdapters> &
  Pick<ServiceAdapters, 'httpAdapter'>;

/** Returns the adapters of one phone. Start the services twice with them to model a restart. */
export function createFakeServiceAdapters<
  Overrides extends Partial<ServiceAdapters>,
>(overrides = {} as Overrides): FakeServiceAdapters & Overrides {
  const adapters = { ...createDefaultAdapters(), ...overrides };
  return { httpAdapter: createNodeHttpAdapter(adapters.clock), ...adapters };
}
