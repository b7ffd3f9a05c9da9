import {
  errorResponseSchema,
  type ErrorCode,
  type ErrorContext,
} from '@sagitta/core/api/errors.ts';

export type ClientErrorCode = ErrorCode | 'network_error' | 'timeout';

export class ApiError extends Error {
  readonly code: ClientErrorCode;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(code: ClientErrorCode, { fields, details }: ErrorContext = {}) {
    super(`API call failed with ${code}`);
    this.code = code;
    this.fields = fields ?? {};
    this.details = details ?? {};
  }
}

/** A body that isn't the API's error object comes from a proxy in front of it. */
export function parseErrorBody(body: unknown): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  return error
    ? new ApiError(error.code as ErrorCode, error)
    : new ApiError('service_unavailable');
}

export function hasErrorCode(
  error: unknown,
  ...codes: ClientErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the call failed to reach the server. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout', 'service_unavailable');
}

export function isStorageError(error: unknown): boolean {
  return hasErrorCode(error, 'storage_unavailable', 'storage_full');
}

/** Whether the same call may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    isStorageError(error) ||
    hasErrorCode(
      error,
      'internal_error',
      'rate_limited',
      'session_locked',
      'unauthenticated',
    )
  );
}
