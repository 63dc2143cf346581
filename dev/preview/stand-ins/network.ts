import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor } from '../../../src/platform/system';
import { API_PROXY_PATH } from '../preview-routes';
import { getSwitch, onSwitchChange } from '../simulated-device';

export const SERVER_URL: string = import.meta.env.SERVER_URL;

const xhrAdapter = axios.getAdapter('xhr');

/** The server sends no CORS headers, so a browser reaches it through the preview's proxy. */
function getProxiedUrl(url: string | undefined) {
  return url?.replace(SERVER_URL, API_PROXY_PATH);
}

export const networkMonitor: NetworkMonitor = {
  onChange: listener => onSwitchChange('isOffline', listener),
};

/** The offline switch fails new requests and requests in flight with a network error. */
export const httpAdapter: AxiosAdapter = async config => {
  const networkError = new AxiosError(
    'Network Error',
    AxiosError.ERR_NETWORK,
    config,
  );
  if (getSwitch('isOffline')) {
    throw networkError;
  }

  const connection = new AbortController();
  const unsubscribe = networkMonitor.onChange(() => connection.abort());
  const signals = [connection.signal, config.signal].filter(
    signal => signal instanceof AbortSignal,
  );
  try {
    const response = await xhrAdapter({
      ...config,
      baseURL: getProxiedUrl(config.baseURL),
      url: getProxiedUrl(config.url),
      signal: AbortSignal.any(signals),
    });
    return { ...response, config };
  } catch (error) {
    throw connection.signal.aborted ? networkError : error;
  } finally {
    unsubscribe();
  }
};
