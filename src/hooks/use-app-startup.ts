import { useEffect, useState } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import { connectServices } from '../redux/connect-services';
import { createStore, type AppStore } from '../redux/store';
import { startAppServices, type AppServices } from '../services/app-services';
import { NewerStorageFormatError } from '../services/storage/storage-format';

interface AppRuntime extends AppServices {
  store: AppStore;
}

interface StartupState {
  runtime?: AppRuntime;
  failureCause?: 'startup' | 'newerFormat';
}

async function startRuntime(adapters: PlatformAdapters): Promise<AppRuntime> {
  const services = await startAppServices(adapters);
  const { authService } = services;
  try {
    const stateStore = adapters.storage.openEncryptedStore('state');
    const store = await createStore(stateStore, authService);
    connectServices(store, authService);
    await authService.restoreAccount(store.getState().account.account);
    return { ...services, store };
  } catch (error) {
    services.stopServices();
    throw error;
  }
}

/** Starts the services and the store, without the network, and then hides the splash screen. */
export function useAppStartup(adapters: PlatformAdapters) {
  const [startup, setStartup] = useState<StartupState>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingRuntime = startRuntime(adapters);
    pendingRuntime
      .then(runtime => setStartup({ runtime }))
      .catch(error =>
        setStartup({
          failureCause:
            error instanceof NewerStorageFormatError
              ? 'newerFormat'
              : 'startup',
        }),
      )
      .finally(() => adapters.systemUi.hideSplashScreen());
    return () => {
      pendingRuntime.then(runtime => runtime.stopServices()).catch(() => {});
    };
  }, [adapters, attemptCount]);

  return { ...startup, retryStartup: () => setAttemptCount(attemptCount + 1) };
}
