import type { KeyValueStore } from '../../src/platform/storage';
import type { ServiceAdapters } from '../../src/services/app-services';

/**
 * One run of the app. Once it is killed its remaining code has no effect: no
 * write, request, timer or callback passes guardCallback.
 */
export class AppProcess {
  private isKilled = false;
  private remainingWriteCount = Infinity;

  constructor(private readonly onKilled: () => void) {}

  /** Allows writeCount more storage writes, and kills the process in place of the next one. */
  killAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  guardCallback<Args extends unknown[]>(callback: (...args: Args) => unknown) {
    return (...args: Args): void => {
      if (!this.isKilled) {
        callback(...args);
      }
    };
  }

  guardAdapters(adapters: ServiceAdapters): ServiceAdapters {
    const { clock, httpAdapter, storage, tokenStore } = adapters;
    return {
      ...adapters,
      clock: {
        getTimeMs: () => clock.getTimeMs(),
        startTimer: (callback, delayMs) =>
          clock.startTimer(this.guardCallback(callback), delayMs),
      },
      httpAdapter: request =>
        new Promise(
          this.guardCallback((resolve, reject) =>
            httpAdapter(request).then(
              this.guardCallback(resolve),
              this.guardCallback(reject),
            ),
          ),
        ),
      storage: {
        unlockStores: () => storage.unlockStores(),
        openDurableStore: name =>
          this.guardStore(storage.openDurableStore(name)),
        openEncryptedStore: name =>
          this.guardStore(storage.openEncryptedStore(name)),
      },
      tokenStore: {
        getTokens: () => tokenStore.getTokens(),
        setTokens: async tokens =>
          this.runWrite(() => tokenStore.setTokens(tokens)),
        clearTokens: async () => this.runWrite(() => tokenStore.clearTokens()),
      },
    };
  }

  private guardStore(store: KeyValueStore): KeyValueStore {
    return {
      ...store,
      setString: (key, value) =>
        this.runWrite(() => store.setString(key, value)),
      removeKey: key => this.runWrite(() => store.removeKey(key)),
      clearAll: () => this.runWrite(() => store.clearAll()),
    };
  }

  private runWrite(write: () => unknown): void {
    if (this.isKilled) {
      return;
    }
    if (this.remainingWriteCount === 0) {
      this.isKilled = true;
      this.onKilled();
    } else {
      this.remainingWriteCount -= 1;
      write();
    }
  }
}
