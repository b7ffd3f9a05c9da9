import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';

/** What tells two patients of one name apart. */
export function formatPatientCaption(patient: PatientSummary): string {
  return joinLabels(patient.mrn, formatCalendarDate(patient.birthDate));
}
