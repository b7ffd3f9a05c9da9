import i18next from 'i18next';
import { ApiError } from '../services/api/ApiError.ts';
import { formatDuration } from './dateFormats.ts';

/** Returns the text `errors.<code>`, in which the error's `details` can be interpolated. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18next.t('errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  const key: string = `errors.${error.code}`;
  const { retryAfterSeconds } = error.details;
  const retryDelay =
    typeof retryAfterSeconds === 'number'
      ? formatDuration(Math.ceil(retryAfterSeconds / 60))
      : undefined;
  return i18next.t(key, {
    replace: { ...error.details, retryDelay },
    defaultValue,
  });
}

/** `validationCode` is `code` or `code:limit`; see getValidationCode. */
export function getValidationMessage(validationCode: string): string {
  const [code, limit] = validationCode.split(':');
  const key: string = `validation.${code}`;
  return i18next.t(key, {
    limit,
    defaultValue: i18next.t('validation.invalid'),
  });
}
