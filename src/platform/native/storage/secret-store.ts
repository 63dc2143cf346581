type SecretName = 'auth-tokens' | 'encryption-key';

export interface SecretStore {
  /** Resolves to null if the secret is absent or can no longer be decrypted. */
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}
