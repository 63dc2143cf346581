import { Buffer } from 'buffer';
import type { SecretStore } from './secret-store';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** MMKV takes at most 32 bytes for AES-256, and an empty key disables encryption. */
const KEY_LENGTH = 32;

/** The directory of the encrypted stores. */
export interface StoreDirectory {
  exists(): Promise<boolean>;
  create(): Promise<void>;
  remove(): Promise<void>;
}

function generateKey(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  return Buffer.from(randomBytes).toString('base64').slice(0, KEY_LENGTH);
}

/**
 * Returns the key of the stores in `directory`. After an installation or the loss
 * of the key, it starts again with a new key, no stores and no tokens.
 *
 * iOS keeps keychain items after an uninstall, so `directory` is also the
 * installation marker. It is created last, so an interrupted reset is repeated.
 */
export async function loadEncryptionKey(
  secretStore: SecretStore,
  directory: StoreDirectory,
): Promise<string> {
  const storedKey = await secretStore.getSecret('encryption-key');
  if (storedKey?.length === KEY_LENGTH && (await directory.exists())) {
    return storedKey;
  }

  const newKey = generateKey();
  await directory.remove();
  await secretStore.removeSecret('auth-tokens');
  await secretStore.setSecret('encryption-key', newKey);
  await directory.create();
  return newKey;
}
