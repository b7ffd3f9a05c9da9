import { parsePhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';

/** Returns `text` in E.164 by a location's country, or null if it is empty. */
export function normalizePhoneField(
  fieldPath: string,
  text: string | null | undefined,
  country: string | null,
): string | null {
  if (!text) return null;
  const phoneNumber = parsePhoneNumber(text, country);
  if (!phoneNumber) throw createFieldError(fieldPath, 'invalid_phone');
  return phoneNumber;
}
