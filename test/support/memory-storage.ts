import type { DeviceStorage, KeyValueStore } from '../../src/platform/storage';

/** Every stored value, by store name and key. */
export type StorageContents = Record<string, Record<string, string>>;

/** Keeps the stores in memory. Pass one instance to a second app to model a restart. */
export class MemoryStorage implements DeviceStorage {
  private readonly valuesByStoreName = new Map<string, Map<string, string>>();
  private failingStorePattern: RegExp | null = null;

  constructor(initialContents: StorageContents = {}) {
    for (const [name, values] of Object.entries(initialContents)) {
      this.valuesByStoreName.set(name, new Map(Object.entries(values)));
    }
  }

  async unlockStores() {}

  openEncryptedStore(name: string): KeyValueStore {
    return this.openStore(name);
  }

  openDurableStore(name: string): KeyValueStore {
    return this.openStore(name);
  }

  /** Makes each write throw in the stores whose name matches storeNamePattern. */
  failWrites(storeNamePattern = /./) {
    this.failingStorePattern = storeNamePattern;
  }

  allowWrites() {
    this.failingStorePattern = null;
  }

  getContents(): StorageContents {
    return Object.fromEntries(
      [...this.valuesByStoreName].map(([name, values]) => [
        name,
        Object.fromEntries(values),
      ]),
    );
  }

  private assertWritable(name: string) {
    if (this.failingStorePattern?.test(name)) {
      throw new Error(`Injected write failure in store ${name}`);
    }
  }

  private openStore(name: string): KeyValueStore {
    const values =
      this.valuesByStoreName.get(name) ?? new Map<string, string>();
    this.valuesByStoreName.set(name, values);
    return {
      getString: key => values.get(key),
      getAllKeys: () => [...values.keys()],
      setString: (key, value) => {
        this.assertWritable(name);
        values.set(key, value);
      },
      removeKey: key => {
        this.assertWritable(name);
        values.delete(key);
      },
      clearAll: () => {
        this.assertWritable(name);
        values.clear();
      },
    };
  }
}
