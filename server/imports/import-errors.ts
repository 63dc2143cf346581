import type {
  InvalidCsvErrorBody,
  InvalidCsvReason,
} from '../../domain/schemas/import';
import { ApiError } from '../http/api-error';

export function createInvalidCsvError(
  reason: InvalidCsvReason,
  message: string,
  details: Pick<InvalidCsvErrorBody, 'columns' | 'rowNumber'> = {},
): ApiError {
  return new ApiError('invalid_csv', message, { reason, ...details });
}

export function createTooLargeError(
  maxCount: number,
  unit: 'tickets' | 'lines' | 'columns',
): ApiError {
  return new ApiError(
    'payload_too_large',
    `The file has more than ${maxCount} ${unit}. Split it into smaller files.`,
  );
}
