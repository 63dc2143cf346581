import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from './secret-store';

/** Android rejects with these codes if its keystore has lost the key of an item. */
const UNDECRYPTABLE_ERROR_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
];

export const keychain: SecretStore = {
  async getSecret(name) {
    try {
      const credentials = await getGenericPassword({ service: name });
      return credentials ? credentials.password : null;
    } catch (error) {
      const { code } = error as { code: ERROR_CODE };
      if (UNDECRYPTABLE_ERROR_CODES.includes(code)) {
        return null;
      }
      throw error;
    }
  },
  async setSecret(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
