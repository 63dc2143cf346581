import type { InternalAxiosRequestConfig } from 'axios';
import type { ErrorBody, ErrorCode } from '../../../domain/api-errors';

/** The Gatelight server refused the request. */
export class ApiError extends Error {
  readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly request: InternalAxiosRequestConfig,
  ) {
    super(body.message);
  }
}

/** A network failure, a timeout, a 5xx, or a reply from a proxy or captive portal. */
export class OfflineError extends Error {
  readonly name = 'OfflineError';
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
