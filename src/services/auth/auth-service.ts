import { EventEmitter } from 'eventemitter3';
import type {
  AcceptInviteRequest,
  AuthTokens,
  LoginRequest,
  LoginResponse,
} from '../../../domain/schemas/account';
import { createHttpClient } from '../api/http-client';
import type { CheckInQueue } from '../queue/check-in-queue';
import {
  createAccountServices,
  type Account,
  type AccountDependencies,
  type AccountServices,
} from './account-services';

export type SignOutReason = 'requested' | 'expired';

interface AuthEvents {
  signedIn: [services: AccountServices];
  signedOut: [reason: SignOutReason];
}

/** Signs a user in and out, and owns that user's services. */
export class AuthService extends EventEmitter<AuthEvents> {
  private accountServices: AccountServices | null = null;
  private pendingLogin: Promise<void> | null = null;

  constructor(private readonly dependencies: AccountDependencies) {
    super();
  }

  getAccountServices(): AccountServices | null {
    return this.accountServices;
  }

  signIn(serverUrl: string, request: LoginRequest): Promise<void> {
    return this.startLogin(serverUrl, '/auth/login', request);
  }

  acceptInvite(serverUrl: string, request: AcceptInviteRequest): Promise<void> {
    return this.startLogin(serverUrl, '/auth/accept-invite', request);
  }

  /** Restores the stored account without the network, or completes an interrupted sign-out. */
  async restoreAccount(account: Account | null): Promise<void> {
    const tokens = await this.dependencies.tokenStore.getTokens();
    if (account && tokens) {
      this.startAccount(account, tokens);
    } else {
      await this.clearAccount(account ? 'expired' : 'requested');
    }
  }

  /** Deletes the caches and the tokens. Unsent records stay in the user's queue. */
  signOut(): Promise<void> {
    // Sign-out must work offline. An unrevoked refresh token expires by itself.
    this.accountServices?.accountApi.revokeLogin().catch(() => {});
    return this.clearAccount('requested');
  }

  /** A call during another login shares its result, so two logins never overlap. */
  private startLogin(serverUrl: string, path: string, body: object) {
    this.pendingLogin ??= this.requestLogin(serverUrl, path, body).finally(
      () => {
        this.pendingLogin = null;
      },
    );
    return this.pendingLogin;
  }

  private async requestLogin(serverUrl: string, path: string, body: object) {
    const { httpAdapter, tokenStore } = this.dependencies;
    const client = createHttpClient(httpAdapter, serverUrl);
    const { data } = await client.post<LoginResponse>(path, body);
    const { accessToken, refreshToken, user } = data;
    if (this.accountServices) {
      // A restart must never pair the previous account with the new tokens.
      await this.signOut();
    }
    await tokenStore.setTokens({ accessToken, refreshToken });
    // A sign-out that hit a storage error has left the previous user's caches.
    this.deleteCaches();
    this.startAccount({ serverUrl, user }, { accessToken, refreshToken });
  }

  private startAccount(account: Account, tokens: AuthTokens): void {
    const services = createAccountServices(
      this.dependencies,
      account,
      tokens,
      () => {
        // A late response to an earlier login must not end the current one.
        if (this.accountServices === services) {
          // The next start or sign-in deletes whatever a storage error leaves.
          this.clearAccount('expired').catch(() => {});
        }
      },
    );
    this.accountServices = services;
    this.emit('signedIn', services);
    services.syncEngine.syncNow();
  }

  private async clearAccount(reason: SignOutReason): Promise<void> {
    const services = this.accountServices;
    this.accountServices = null;
    services?.syncEngine.stopSync();
    this.emit('signedOut', reason);
    try {
      this.deleteCaches(services?.queue);
    } finally {
      await this.dependencies.tokenStore.clearTokens();
    }
  }

  private deleteCaches(queue?: CheckInQueue): void {
    const { caches } = this.dependencies;
    for (const eventId of caches.getCachedEventIds()) {
      caches.deleteCache(eventId);
      queue?.removeAcknowledgedEntries(eventId);
    }
  }
}
