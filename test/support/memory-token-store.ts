import type { AuthTokens } from '../../domain/schemas/account';
import type { SecureTokenStore } from '../../src/platform/secure-token-store';

export class MemoryTokenStore implements SecureTokenStore {
  constructor(private tokens: AuthTokens | null = null) {}

  async getTokens() {
    return this.tokens;
  }

  async setTokens(tokens: AuthTokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}
