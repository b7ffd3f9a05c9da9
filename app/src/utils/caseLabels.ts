import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { formatInitials } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';

/** Joins the parts that aren't empty with a middle dot. */
export function joinLabels(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatStudyName({
  modality,
  bodyPart,
}: Pick<CaseSummary, 'modality' | 'bodyPart'>): string {
  return `${modality} ${bodyPart}`;
}

/** Initials and MRN, for lists that a passer-by may see. */
export function formatPatientReference(patient: PatientSummary): string {
  return joinLabels(formatInitials(patient), patient.mrn);
}

export function formatCaseReference(caseSummary: CaseSummary): string {
  return joinLabels(
    formatStudyName(caseSummary),
    formatPatientReference(caseSummary.patient),
  );
}
