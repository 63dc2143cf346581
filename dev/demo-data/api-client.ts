import axios, { type AxiosInstance } from 'axios';
import type { LoginRequest, LoginResponse } from '../../domain/schemas/account';

/** Ignores the HTTP_PROXY environment variable, because serverUrl is a loopback URL. */
export function createApiClient(
  serverUrl: string,
  accessToken?: string,
): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    proxy: false,
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });
}

export async function logInToApi(
  serverUrl: string,
  { email, password }: LoginRequest,
): Promise<AxiosInstance> {
  const { data } = await createApiClient(serverUrl).post<LoginResponse>(
    '/auth/login',
    { email, password },
  );
  return createApiClient(serverUrl, data.accessToken);
}
