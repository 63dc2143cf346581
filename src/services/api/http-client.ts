import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { Buffer } from 'buffer';
import { API_VERSION_HEADER, type ErrorBody } from '../../../domain/api-errors';
import { ApiError, OfflineError } from './api-errors';

const DEFAULT_TIMEOUT_MS = 10_000;

function readErrorBody({ config, data }: AxiosResponse): ErrorBody {
  const isBinary = config.responseType === 'arraybuffer';
  return (isBinary ? JSON.parse(Buffer.from(data).toString()) : data).error;
}

function checkResponse(response: AxiosResponse) {
  const { status, headers, config } = response;
  if (!headers[API_VERSION_HEADER]) {
    throw new OfflineError(`Status ${status} without ${API_VERSION_HEADER}`);
  }
  if (status >= 500) {
    throw new OfflineError(`The server responded with status ${status}`);
  }
  if (status >= 400) {
    throw new ApiError(status, readErrorBody(response), config);
  }
  return response;
}

/** Creates a client whose requests reject only with ApiError or OfflineError. */
export function createHttpClient(
  httpAdapter: AxiosAdapter,
  serverUrl: string,
): AxiosInstance {
  const client = axios.create({
    adapter: httpAdapter,
    baseURL: serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: null,
  });
  client.interceptors.response.use(checkResponse, (error: Error) => {
    throw new OfflineError(error.message);
  });
  return client;
}
