import type {
  AxiosAdapter,
  AxiosRequestConfig,
  InternalAxiosRequestConfig,
} from 'axios';
import type { AuthTokens } from '../../../domain/schemas/account';
import { hasErrorCode } from './api-errors';
import { createHttpClient } from './http-client';
import { EVENT_LIST_PATH } from './sync-api';

/** Sends a request as the signed-in user and resolves to the response body. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

interface AuthorizedClientOptions {
  httpAdapter: AxiosAdapter;
  serverUrl: string;
  tokens: AuthTokens;
  onLoginExpired(): void;
  onForbidden(): void;
}

/**
 * Adds the access token to each request, and refreshes it once for any number
 * of concurrent 401s. The refresh token does not rotate, so a refreshed access
 * token is held in memory only.
 */
export function createAuthorizedClient({
  httpAdapter,
  serverUrl,
  tokens,
  onLoginExpired,
  onForbidden,
}: AuthorizedClientOptions): SendRequest {
  const client = createHttpClient(httpAdapter, serverUrl);
  // Refreshes and retries bypass the interceptors below, so they cannot loop.
  const baseClient = createHttpClient(httpAdapter, serverUrl);
  let authorization = `Bearer ${tokens.accessToken}`;
  let pendingRefresh: Promise<void> | null = null;

  function addAuthorization(request: InternalAxiosRequestConfig) {
    request.headers.Authorization = authorization;
    return request;
  }

  async function refreshAccessToken() {
    try {
      const { data } = await baseClient.post<{ accessToken: string }>(
        '/auth/refresh',
        { refreshToken: tokens.refreshToken },
      );
      authorization = `Bearer ${data.accessToken}`;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        onLoginExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function retryWithNewToken(error: unknown) {
    if (!hasErrorCode(error, 'invalid_token')) {
      throw error;
    }
    if (error.request.headers.Authorization === authorization) {
      pendingRefresh ??= refreshAccessToken();
      await pendingRefresh;
    }
    return baseClient.request(addAuthorization(error.request));
  }

  function reportForbidden(error: unknown): never {
    const isForbidden =
      hasErrorCode(error, 'access_revoked') ||
      hasErrorCode(error, 'role_forbidden');
    // onForbidden reloads the event list, so the list's own 403 would loop.
    if (isForbidden && error.request.url !== EVENT_LIST_PATH) {
      onForbidden();
    }
    throw error;
  }

  client.interceptors.request.use(addAuthorization);
  client.interceptors.response.use(null, retryWithNewToken);
  client.interceptors.response.use(null, reportForbidden);

  return async config => (await client.request(config)).data;
}
