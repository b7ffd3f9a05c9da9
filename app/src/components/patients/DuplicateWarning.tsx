import type { PatientListItem } from '@sagitta/core/patients/schemas.ts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDuplicatePatients } from '../../services/patientService.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { Callout } from '../Callout.tsx';
import type { PatientForm } from './patientForm.ts';
import { PatientRow } from './PatientRow.tsx';

export interface DuplicateWarningProps {
  form: PatientForm;
  /** The patient whom the form saves, who is no duplicate. */
  patientId?: string;
  onDuplicatePress?: (patient: PatientListItem) => void;
}

export function DuplicateWarning({
  form: { control },
  patientId,
  onDuplicatePress,
}: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const [firstName, lastName, birthDate] = useWatch({
    control,
    name: ['firstName', 'lastName', 'birthDate'],
  });
  const duplicates = useDuplicatePatients({
    firstName: useDebouncedValue(firstName),
    lastName: useDebouncedValue(lastName),
    birthDate,
  }).filter(({ id }) => id !== patientId);
  if (duplicates.length === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('patients.duplicateTitle')}
      message={t('patients.duplicateMessage')}>
      {duplicates.map((patient) => (
        <PatientRow
          key={patient.id}
          patient={patient}
          onPress={onDuplicatePress && (() => onDuplicatePress(patient))}
        />
      ))}
    </Callout>
  );
}
