import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import { formatPersonName } from '@sagitta/core/dicom/personNames.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type {
  DemographicField,
  PatientRecord,
} from '@sagitta/core/uploads/demographics.ts';
import i18next from 'i18next';
import { formatCalendarDate } from '../../../utils/dateFormats.ts';

export function formatFileDemographics({
  name,
  birthDate,
  sex,
  externalId,
}: DicomPatient): Record<DemographicField, string> {
  const missingText = i18next.t('upload.mismatch.notStated');
  return {
    name: formatPersonName(name) || missingText,
    birthDate: birthDate ? formatCalendarDate(birthDate) : missingText,
    sex: sex ? i18next.t(`sex.${sex}`) : missingText,
    externalId: externalId || missingText,
  };
}

export function formatRecordDemographics(
  record: PatientRecord,
): Record<DemographicField, string> {
  return {
    name: formatPatientName(record),
    birthDate: formatCalendarDate(record.birthDate),
    sex: i18next.t(`sex.${record.sex}`),
    externalId: record.externalIds.join(', ') || record.mrn,
  };
}
