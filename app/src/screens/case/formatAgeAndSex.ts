import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import i18next from 'i18next';
import { formatAge } from '../../components/patients/patientLabels.ts';
import { joinLabels } from '../../utils/caseLabels.ts';

/** The age is the patient's at the time of the case. */
export function formatAgeAndSex(caseSummary: CaseSummary): string {
  const { patient, uploadedAt, createdAt, locationTimezone } = caseSummary;
  const date = getZonedDate(uploadedAt ?? createdAt, locationTimezone);
  return joinLabels(
    formatAge(patient.birthDate, date),
    patient.sex !== 'U' && i18next.t(`sex.${patient.sex}`),
  );
}
