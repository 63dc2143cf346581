import { DocumentDirectoryPath, exists, mkdir } from 'react-native-fs';
import { type Configuration, createMMKV } from 'react-native-mmkv';
import type { DeviceStorage, KeyValueStore } from '../../storage';
import { removePath } from '../files/remove-path';
import { keychain } from './keychain';
import { loadEncryptionKey, type StoreDirectory } from './load-encryption-key';

const STORES_PATH = `${DocumentDirectoryPath}/stores`;
const ENCRYPTED_STORES_PATH = `${STORES_PATH}/encrypted`;
const DURABLE_STORES_PATH = `${STORES_PATH}/durable`;

const encryptedStoreDirectory: StoreDirectory = {
  exists: () => exists(ENCRYPTED_STORES_PATH),
  create: () => mkdir(ENCRYPTED_STORES_PATH),
  remove: () => removePath(ENCRYPTED_STORES_PATH),
};

function createStore(configuration: Configuration): KeyValueStore {
  const mmkv = createMMKV(configuration);
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey(key) {
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(
          `Failed to remove a key from store ${configuration.id}`,
        );
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
    // deleteMMKV on an open store would crash the app at its next foreground event.
    clearAll() {
      mmkv.clearAll();
      mmkv.trim();
    },
  };
}

export function createDeviceStorage(): DeviceStorage {
  // Each createMMKV call adds AppState listeners, so a store is created once.
  const storesByPath = new Map<string, KeyValueStore>();
  let encryptionKey: string | undefined;
  let unlockPromise: Promise<void> | undefined;

  async function prepareStores(): Promise<void> {
    // The Android manifest disables backups for the whole app.
    await mkdir(STORES_PATH, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(DURABLE_STORES_PATH);
    encryptionKey = await loadEncryptionKey(keychain, encryptedStoreDirectory);
  }

  function openStore(configuration: Configuration): KeyValueStore {
    if (!encryptionKey) {
      throw new Error(
        `Store ${configuration.id} was opened before unlockStores resolved`,
      );
    }
    const storePath = `${configuration.path}/${configuration.id}`;
    const store = storesByPath.get(storePath) ?? createStore(configuration);
    storesByPath.set(storePath, store);
    return store;
  }

  return {
    // Calls share one attempt, so that they cannot generate two keys.
    unlockStores() {
      unlockPromise ??= prepareStores().catch(error => {
        unlockPromise = undefined;
        throw error;
      });
      return unlockPromise;
    },
    openEncryptedStore: name =>
      openStore({
        id: name,
        path: ENCRYPTED_STORES_PATH,
        encryptionKey,
        encryptionType: 'AES-256',
        recoveryStrategy: 'discard-on-error',
      }),
    openDurableStore: name =>
      openStore({
        id: name,
        path: DURABLE_STORES_PATH,
        recoveryStrategy: 'recover-on-error',
      }),
  };
}
