import type { ErrorBody, ErrorCode } from '../../domain/api-errors';

interface ErrorDetails extends Pick<ErrorBody, 'fields' | 'reason'> {
  /** Sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

/** An error that is sent to the client. `message` must not contain a secret. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Returns the `invalid_request` error for one field. */
export function createFieldError(fieldPath: string, message: string): ApiError {
  return new ApiError('invalid_request', `${fieldPath}: ${message}`, {
    fields: { [fieldPath]: message },
  });
}

export function createNotFoundError(parameter: string, id: string): ApiError {
  return new ApiError('not_found', `Unknown ${parameter} ${id}`);
}

export function createIdConflictError(id: string): ApiError {
  return new ApiError(
    'id_conflict',
    `id ${id} belongs to another event or organization`,
  );
}
