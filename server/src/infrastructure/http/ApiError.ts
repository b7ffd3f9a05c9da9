import type { ErrorCode, ErrorContext } from '@sagitta/core/api/errors.ts';

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly context: ErrorContext;

  constructor(code: ErrorCode, message: string, context: ErrorContext = {}) {
    super(message);
    this.code = code;
    this.context = context;
  }
}

/** A row that the policies hide is indistinguishable from one that doesn't exist. */
export function requireRow<Row>(row: Row | undefined, entityName: string): Row {
  if (row === undefined) {
    throw new ApiError('not_found', `${entityName} was not found`);
  }
  return row;
}

export function createFieldError(
  fieldPath: string,
  validationCode: string,
): ApiError {
  return new ApiError('validation_failed', `${fieldPath}: ${validationCode}`, {
    fields: { [fieldPath]: validationCode },
  });
}
