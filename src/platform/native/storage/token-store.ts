import type { SecureTokenStore } from '../../secure-token-store';
import { keychain } from './keychain';

export const tokenStore: SecureTokenStore = {
  async getTokens() {
    const json = await keychain.getSecret('auth-tokens');
    return json === null ? null : JSON.parse(json);
  },
  setTokens: tokens =>
    keychain.setSecret('auth-tokens', JSON.stringify(tokens)),
  clearTokens: () => keychain.removeSecret('auth-tokens'),
};
