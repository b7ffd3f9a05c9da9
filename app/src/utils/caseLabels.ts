import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { formatInitials } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Without LRM, FSI and PDI, an Arabic name reorders the date or number after it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Joins the parts that aren't empty with a middle dot. */
export function joinLabels(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts
    .flatMap((part) => (part ? isolateDirection(part) : []))
    .join(' · ');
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
