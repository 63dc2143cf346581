import { Buffer } from 'node:buffer';
import { loadEncryptionKey } from '../../src/platform/native/storage/load-encryption-key';

/** Returns a device on which the app has a key, tokens and one encrypted store. */
async function setUpSignedInDevice() {
  const secrets = new Map();
  const secretStore = {
    getSecret: jest.fn(async name => secrets.get(name) ?? null),
    setSecret: async (name, value) => secrets.set(name, value),
    removeSecret: jest.fn(async name => secrets.delete(name)),
  };
  const directory = {
    fileNames: null,
    exists: async () => directory.fileNames !== null,
    create: async () => (directory.fileNames ??= []),
    remove: async () => (directory.fileNames = null),
  };
  const loadKey = () => loadEncryptionKey(secretStore, directory);

  const firstKey = await loadKey();
  secrets.set('auth-tokens', 'tokens');
  directory.fileNames.push('settings');
  return { secrets, secretStore, directory, loadKey, firstKey };
}

test('generates a key of 32 bytes', async () => {
  const { firstKey } = await setUpSignedInDevice();

  expect(Buffer.byteLength(firstKey)).toBe(32);
});

test('keeps the key, the stores and the tokens across a restart', async () => {
  const { secrets, directory, loadKey, firstKey } = await setUpSignedInDevice();

  expect(await loadKey()).toBe(firstKey);
  expect(directory.fileNames).toEqual(['settings']);
  expect(secrets.has('auth-tokens')).toBe(true);
});

test('discards the secrets that survive a reinstall', async () => {
  const { secrets, directory, loadKey, firstKey } = await setUpSignedInDevice();
  await directory.remove();

  expect(await loadKey()).not.toBe(firstKey);
  expect(secrets.has('auth-tokens')).toBe(false);
});

test('repeats a reset that was interrupted', async () => {
  const { secrets, secretStore, directory, loadKey } =
    await setUpSignedInDevice();
  await directory.remove();
  secretStore.removeSecret.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(loadKey()).rejects.toThrow('Interrupted');

  await loadKey();

  expect(secrets.has('auth-tokens')).toBe(false);
});

test('removes the stores whose key is lost', async () => {
  const { secrets, directory, loadKey } = await setUpSignedInDevice();
  secrets.delete('encryption-key');

  await loadKey();

  expect(directory.fileNames).toEqual([]);
});

test('replaces an empty key, which would disable encryption', async () => {
  const { secrets, loadKey } = await setUpSignedInDevice();
  secrets.set('encryption-key', '');

  expect(await loadKey()).toHaveLength(32);
});

test('keeps the stores while the keystore is inaccessible', async () => {
  const { secretStore, directory, loadKey } = await setUpSignedInDevice();
  secretStore.getSecret.mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(loadKey()).rejects.toThrow('Keystore is locked');
  expect(directory.fileNames).toEqual(['settings']);
});
