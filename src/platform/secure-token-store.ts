import type { AuthTokens } from '../../domain/schemas/account';

export interface SecureTokenStore {
  getTokens(): Promise<AuthTokens | null>;
  setTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
