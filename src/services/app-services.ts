import type { PlatformAdapters } from '../platform/adapters';
import { AuthService } from './auth/auth-service';
import { CacheRegistry } from './cache/cache-registry';
import { DiagnosticsReporter } from './diagnostics/diagnostics-reporter';
import { checkStorageFormat } from './storage/storage-format';

export type ServiceAdapters = Pick<
  PlatformAdapters,
  | 'clock'
  | 'deviceInfo'
  | 'diagnostics'
  | 'generateUuid'
  | 'httpAdapter'
  | 'lifecycle'
  | 'locationProvider'
  | 'networkMonitor'
  | 'pushGateway'
  | 'storage'
  | 'tokenStore'
>;

export interface AppServices {
  authService: AuthService;
  diagnosticsReporter: DiagnosticsReporter;
  stopServices(): void;
}

/** Opens the storage and creates the services that live as long as the app. */
export async function startAppServices(
  adapters: ServiceAdapters,
): Promise<AppServices> {
  const { storage, lifecycle, networkMonitor, pushGateway } = adapters;
  await storage.unlockStores();
  checkStorageFormat(storage);

  const deviceId = await adapters.deviceInfo.getDeviceId();
  const diagnosticsReporter = new DiagnosticsReporter(adapters);
  const authService = new AuthService({
    ...adapters,
    deviceId,
    caches: new CacheRegistry(storage),
    latencyRecorder: diagnosticsReporter,
  });

  function triggerSync() {
    authService.getAccountServices()?.syncEngine.syncNow();
  }

  function reportError(error: unknown) {
    diagnosticsReporter.reportCrash(error, 'global_handler');
  }

  authService.on('signedIn', ({ serverUrl, syncEngine }) => {
    diagnosticsReporter.setServerUrl(serverUrl);
    syncEngine.on('unexpectedError', reportError);
  });
  const subscriptions = [
    networkMonitor.onChange(triggerSync),
    pushGateway?.onMessage(triggerSync),
    lifecycle.onUncaughtError(reportError),
    lifecycle.onForegroundChange(isInForeground =>
      isInForeground
        ? triggerSync()
        : diagnosticsReporter.flushLatencySamples(),
    ),
  ];
  // Polling delivers every change, so the app works without the gateway.
  pushGateway?.register(deviceId).catch(() => {});

  function stopServices() {
    subscriptions.forEach(unsubscribe => unsubscribe?.());
    authService.getAccountServices()?.syncEngine.stopSync();
  }

  return { authService, diagnosticsReporter, stopServices };
}
