import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Checkbox } from '../../components/Checkbox.tsx';
import { Column } from '../../components/Layout.tsx';
import { PatientOptions } from '../../components/patients/PatientOptions.tsx';
import { PatientRow } from '../../components/patients/PatientRow.tsx';
import { SectionTitle } from '../../components/Section.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { useMergePatientsMutation } from '../../services/correctionService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';

const COMPARED_FIELDS = ['firstName', 'lastName', 'birthDate', 'sex'] as const;

interface MergePatientsSheetProps {
  /** The patient who remains. */
  patient: PatientSummary;
  onDismiss: () => void;
}

export function MergePatientsSheet(props: MergePatientsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { patient, onDismiss } = props;
  const [duplicate, setDuplicate] = useState<PatientSummary>();
  return (
    <Sheet title={t('merge.title')} onDismiss={onDismiss}>
      {duplicate ? (
        <MergeConfirmation duplicate={duplicate} {...props} />
      ) : (
        <>
          <Text color="secondary">
            {t('merge.choose', { name: formatPatientName(patient) })}
          </Text>
          <PatientOptions
            initialQuery={patient.lastName}
            excludedId={patient.id}
            onChange={setDuplicate}
          />
        </>
      )}
    </Sheet>
  );
}

function MergeConfirmation({
  patient,
  duplicate,
  onDismiss,
}: MergePatientsSheetProps & { duplicate: PatientSummary }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMergePatientsMutation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const differences = COMPARED_FIELDS.filter(
    (field) => patient[field] !== duplicate[field],
  ).map((field) => t(`patientFields.${field}`).toLowerCase());

  function mergePatients(): void {
    mutation.mutate(
      { params: { id: patient.id }, body: { duplicateId: duplicate.id } },
      {
        onSuccess() {
          showSuccessToast(t('merge.done'));
          onDismiss();
        },
      },
    );
  }

  return (
    <>
      <Column gap="sm">
        <SectionTitle title={t('merge.kept')} />
        <PatientRow patient={patient} />
        <SectionTitle title={t('merge.removed')} />
        <PatientRow patient={duplicate} />
      </Column>
      {differences.length > 0 && (
        <Callout
          tone="warning"
          message={t('merge.differences', { fields: differences.join(', ') })}
        />
      )}
      <Text color="secondary">{t('merge.effects')}</Text>
      <Checkbox
        label={t('merge.attestation')}
        caption={t('merge.irreversible')}
        value={isConfirmed}
        onChange={setIsConfirmed}
      />
      <Button
        variant="destructive"
        label={t('merge.confirm')}
        disabled={!isConfirmed}
        isBusy={mutation.isPending}
        onPress={mergePatients}
      />
    </>
  );
}
