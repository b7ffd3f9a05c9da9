import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import { formatPersonName } from '@sagitta/core/dicom/personNames.ts';
import i18next from 'i18next';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../../utils/dateFormats.ts';

export function formatFilePatientName({ name }: DicomPatient): string {
  return formatPersonName(name) || i18next.t('studyReview.noName');
}

export function formatFilePatientCaption(patient: DicomPatient): string {
  return joinLabels(
    patient.externalId,
    patient.birthDate && formatCalendarDate(patient.birthDate),
  );
}
