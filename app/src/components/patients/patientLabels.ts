import { computeAge } from '@sagitta/core/patients/computeAge.ts';
import {
  formatPatientName,
  formatPatientTitle,
} from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import i18next from 'i18next';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';

export function formatPatientLabel(patient: PatientSummary): string {
  return joinLabels(formatPatientTitle(patient), patient.mrn);
}

export function formatPatientIdentity(patient: PatientSummary): string {
  return joinLabels(
    formatPatientName(patient),
    formatCalendarDate(patient.birthDate),
    patient.mrn,
  );
}

/** What tells two patients of one name apart. */
export function formatPatientCaption(patient: PatientSummary): string {
  return joinLabels(patient.mrn, formatCalendarDate(patient.birthDate));
}

/** The age on `date`. Both are `YYYY-MM-DD`. */
export function formatAge(birthDate: string, date: string): string {
  const { unit, count } = computeAge(birthDate, date);
  return i18next.t(`patientAge.${unit}`, { count });
}
