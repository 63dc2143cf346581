import type { KeyValueStore } from '../../platform/storage';

/** Returns the parsed value of `key`: undefined if it is absent, null if it is corrupt. */
export function readJson<Value extends object>(
  store: KeyValueStore,
  key: string,
): Value | null | undefined {
  const json = store.getString(key);
  if (json === undefined) {
    return undefined;
  }
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
