/** A synchronous string store. Each write is atomic and throws if it fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** Opens stores by name. A name consists of `[0-9a-z-]`. No store is backed up. */
export interface DeviceStorage {
  /** Loads the encryption key. Must resolve before a store is opened or a token is read. */
  unlockStores(): Promise<void>;
  /** Encrypted with a key from the platform keystore. Opens empty if the file is damaged. */
  openEncryptedStore(name: string): KeyValueStore;
  /** Independent of the keystore, and recovers what it can from a damaged file. */
  openDurableStore(name: string): KeyValueStore;
}
