import type { AuditFilter } from '@sagitta/core/audit/schemas.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { calendarDateSchema } from '@sagitta/core/time/calendarDates.ts';
import { getDayBounds } from '@sagitta/core/time/zonedTime.ts';

export const DATE_NAMES = ['firstDate', 'lastDate'] as const;
export type DateName = (typeof DATE_NAMES)[number];

/** The dates are as DateField gives them, and both are inclusive. */
export interface AuditFilterValues
  extends
    Pick<AuditFilter, 'userId' | 'action'>,
    Partial<Record<DateName, string>> {
  patient?: PatientSummary;
}

function parseDate(text: string | undefined): string | undefined {
  return calendarDateSchema.safeParse(text).data;
}

/** Returns a validation code, or undefined for a valid or empty date. */
export function validateDate(
  values: AuditFilterValues,
  name: DateName,
): string | undefined {
  const text = values[name];
  if (!text) return undefined;
  if (!parseDate(text)) return 'invalid_date';
  const firstDate = parseDate(values.firstDate) ?? text;
  return text < firstDate ? 'before_first_date' : undefined;
}

export function buildAuditFilter(
  values: AuditFilterValues,
  timezone: string,
): AuditFilter {
  const firstDate = parseDate(values.firstDate);
  const lastDate = parseDate(values.lastDate);
  return {
    userId: values.userId,
    action: values.action,
    patientId: values.patient?.id,
    since: firstDate && getDayBounds(firstDate, timezone).start,
    until: lastDate && getDayBounds(lastDate, timezone).end,
  };
}
