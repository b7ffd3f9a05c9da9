import { z } from 'zod';
import { getPortableZoneName } from '../time/getPortableZoneName.ts';

// The message of a check is a validation code; see getValidationCode.

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in ISO 8601. Responses always use UTC. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar date, `YYYY-MM-DD`, without a time zone. */
export const dateSchema = z.iso.date('invalid_date');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(z.regexes.html5Email, 'invalid_email')
  .regex(/@.+\./, 'invalid_email');

export const timezoneSchema = z
  .string()
  .min(1)
  .max(64)
  .refine(isTimezoneName, 'invalid_timezone');

/** Trimmed, NFC-normalized text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().normalize('NFC').max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

export const searchQuerySchema = createTextSchema(200);

/** A phone number as typed. It becomes E.164 once the location's country is known. */
export const phoneInputSchema = createTextSchema(40).nullish();

function isTimezoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: getPortableZoneName(timeZone) });
    // Intl also accepts offsets such as +02:00, which PostgreSQL reads with the opposite sign.
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}
