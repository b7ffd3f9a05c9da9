import {
  ERROR_STATUSES,
  type ErrorResponse,
} from '@sagitta/core/api/errors.ts';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { convertOutage } from '../outages/convertOutage.ts';
import { ApiError } from './ApiError.ts';

// SQLSTATEs of values that PostgreSQL can't take, such as a NUL character or a
// cursor that holds the wrong type.
const INVALID_VALUE_STATES = [
  '22003',
  '22007',
  '22008',
  '22021',
  '22P02',
  '22P05',
];

/** Returns null for an error that the request didn't cause. */
function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) {
    return INVALID_VALUE_STATES.includes(error.code ?? '')
      ? new ApiError(
          'malformed_request',
          `request holds a value that cannot be stored (SQLSTATE ${error.code})`,
        )
      : null;
  }
  // Errors of Express and its middleware follow the http-errors convention.
  const { status = 500, limit } = (error ?? {}) as {
    status?: number;
    limit?: number;
  };
  if (status === 404) return new ApiError('not_found', 'path was not found');
  if (status === 413) {
    return new ApiError('body_too_large', `body exceeds ${limit} bytes`);
  }
  return status < 500
    ? new ApiError('malformed_request', 'URL or JSON body cannot be parsed')
    : null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    let apiError = convertToApiError(error);
    if (!apiError) {
      const isClientAbort =
        request.socket.destroyed &&
        /ECONNRESET|ERR_STREAM_/.test((error as { code?: string }).code ?? '');
      if (!isClientAbort) logger.error({ error }, 'request failed');
      apiError =
        convertOutage(error) ??
        new ApiError('internal_error', 'internal server error');
    }
    if (response.headersSent) {
      // A truncated body must not look complete.
      response.destroy();
      return;
    }
    for (const name of response.getHeaderNames()) {
      if (/^content-(?!security)/.test(name)) response.removeHeader(name);
    }
    const { code, message, context } = apiError;
    const body: ErrorResponse = { error: { code, message, ...context } };
    const retryAfterSeconds = context.details?.retryAfterSeconds;
    if (typeof retryAfterSeconds === 'number') {
      response.set('Retry-After', `${retryAfterSeconds}`);
    }
    response.locals.errorCode = code;
    response.set('Cache-Control', 'no-store');
    response.status(ERROR_STATUSES[code]).json(body);
  };
}
