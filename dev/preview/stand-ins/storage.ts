import type { SecureTokenStore } from '../../../src/platform/secure-token-store';
import type {
  DeviceStorage,
  KeyValueStore,
} from '../../../src/platform/storage';

const TOKENS_KEY = 'tokens';

/** sessionStorage belongs to one tab and survives a reload. Browsers limit it to about 5 MB. */
function openStore(storeName: string): KeyValueStore {
  const keyPrefix = `store:${storeName}:`;
  const removeKey = (key: string) => sessionStorage.removeItem(keyPrefix + key);
  const getAllKeys = () =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));

  return {
    getString: key => sessionStorage.getItem(keyPrefix + key) ?? undefined,
    setString: (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeKey,
    getAllKeys,
    clearAll: () => getAllKeys().forEach(removeKey),
  };
}

export const storage: DeviceStorage = {
  unlockStores: async () => {},
  openEncryptedStore: storeName => openStore(`encrypted:${storeName}`),
  openDurableStore: storeName => openStore(`durable:${storeName}`),
};

export const tokenStore: SecureTokenStore = {
  getTokens: async () =>
    JSON.parse(sessionStorage.getItem(TOKENS_KEY) ?? 'null'),
  setTokens: async tokens =>
    sessionStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => sessionStorage.removeItem(TOKENS_KEY),
};
