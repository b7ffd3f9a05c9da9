import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip.tsx';
import { ListRow } from '../ListRow.tsx';
import { formatPatientCaption } from './patientLabels.ts';

interface PatientRowProps {
  patient: PatientSummary;
  onPress?: () => void;
}

export function PatientRow({ patient, onPress }: PatientRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={formatPatientName(patient)}
      caption={formatPatientCaption(patient)}
      trailing={patient.sex !== 'U' && <Chip label={t(`sex.${patient.sex}`)} />}
      onPress={onPress}
    />
  );
}
