import type { DeviceStorage } from '../../platform/storage';

/** Covers the queue, the event caches and the persisted Redux slices. */
export const STORAGE_FORMAT_VERSION = 1;

const VERSION_KEY = 'version';

export class NewerStorageFormatError extends Error {
  readonly name = 'NewerStorageFormatError';
}

/** Stamps new storage with the format version, and refuses storage from a newer app. */
export function checkStorageFormat(storage: DeviceStorage): void {
  const store = storage.openDurableStore('format');
  const storedVersion = store.getString(VERSION_KEY);
  if (storedVersion === undefined) {
    store.setString(VERSION_KEY, String(STORAGE_FORMAT_VERSION));
  } else if (Number(storedVersion) > STORAGE_FORMAT_VERSION) {
    throw new NewerStorageFormatError(
      `Storage format ${storedVersion} is newer than the supported format ${STORAGE_FORMAT_VERSION}`,
    );
  }
}
