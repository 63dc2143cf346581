import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { STATUS_BY_ERROR_CODE } from '../../domain/api-errors';
import { describeError, describeRoute } from '../logging';
import { ApiError, createFieldError } from './api-error';

/** The properties that Express and its body parsers set on their errors. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

/** The original messages are not used, because they quote the body or the URL. */
function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { status = 500, type, limit } = error as HttpError;
  if (status === 413) {
    return new ApiError('payload_too_large', `body exceeds ${limit} bytes`);
  }
  if (type === 'entity.parse.failed') {
    return createFieldError('body', 'Malformed JSON');
  }
  if (status >= 400 && status < 500) {
    return createFieldError('request', 'The URL or body cannot be decoded');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    if (code === 'internal_error') {
      logger.error(
        { route: describeRoute(request), error: describeError(error) },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSeconds, ...bodyDetails } = details;
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response
      .status(STATUS_BY_ERROR_CODE[code])
      .type('json')
      .json({ error: { code, message, ...bodyDetails } });
  };
}
