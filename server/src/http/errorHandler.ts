import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import type { Logger } from 'pino';
import { ApiError, createFieldError } from './apiError.js';

// Socket errors, and the SQLSTATE classes for connection (08), rollback (40), resources (53) and shutdown (57).
const TRANSIENT_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|(08|40|53|57)\w{3})$/;
// pg raises these without a code.
const TRANSIENT_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|not queryable/;

function toApiError(error: Error & { code?: string; status?: number }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError('validation', 'file: exceeds the size limit', {
      status: 413,
      fields: { file: 'exceeds the size limit' },
    });
  }
  // Express and its body parser mark a malformed or oversized request with a 4xx status.
  if (error.status && error.status >= 400 && error.status < 500) {
    return new ApiError('validation', error.message, { status: error.status === 413 ? 413 : 400 });
  }
  if (error instanceof MulterError) {
    return createFieldError('file', error.message);
  }
  if (TRANSIENT_CODE_PATTERN.test(error.code ?? '') || TRANSIENT_MESSAGE_PATTERN.test(error.message)) {
    return new ApiError('unavailable', 'The database is unavailable', { cause: error });
  }
  return new ApiError('internal', 'Unexpected server error', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: Error, _request, response, _next) => {
    const { code, message, fields, status, retryAfterSeconds, cause } = toApiError(error);
    if (status >= 500) {
      logger.error({ err: cause ?? error }, message);
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).set('Cache-Control', 'no-store').json({ error: { code, message, fields } });
  };
}
