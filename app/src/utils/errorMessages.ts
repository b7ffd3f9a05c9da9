import i18next from 'i18next';
import { ApiError } from '../services/api/ApiError.ts';

/** Returns the text `errors.<code>`, in which the error's `details` can be interpolated. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18next.t('errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  const key: string = `errors.${error.code}`;
  return i18next.t(key, { replace: error.details, defaultValue });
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
