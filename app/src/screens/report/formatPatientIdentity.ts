import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';

export function formatPatientIdentity(patient: PatientSummary): string {
  return joinLabels(
    formatPatientName(patient),
    formatCalendarDate(patient.birthDate),
    patient.mrn,
  );
}
