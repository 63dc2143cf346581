import type { ErrorCode } from '../../domain/api-errors';
import { ApiError, OfflineError } from '../services/api/api-errors';

/** The serializable form of an error. Each code has a text under `failures`. */
export type FailureCode = ErrorCode | 'offline' | 'unexpected';

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof ApiError) {
    return error.body.code;
  }
  return error instanceof OfflineError ? 'offline' : 'unexpected';
}
