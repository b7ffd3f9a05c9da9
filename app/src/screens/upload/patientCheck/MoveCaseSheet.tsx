import type { Case } from '@sagitta/core/cases/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import {
  findMismatchedFields,
  type DemographicField,
} from '@sagitta/core/uploads/demographics.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { PatientField } from '../../../components/patients/PatientField.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { hasErrorCode } from '../../../services/api/ApiError.ts';
import {
  useCaseFilesQuery,
  useMoveCaseMutation,
} from '../../../services/uploadService.ts';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts.ts';
import { AttestationCheckbox } from './AttestationCheckbox.tsx';
import { PatientComparison } from './PatientComparison.tsx';

interface Choice {
  patient: PatientSummary;
  /** The server's finding, which covers every file and the centre's patient IDs. */
  refusedFields?: DemographicField[];
  isConfirmed?: boolean;
}

/** For a member with `cases:manage`, on a case that `isCaseMovable`. */
export function MoveCaseSheet({
  caseDetail,
  onDismiss,
}: {
  caseDetail: Case;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<Choice>();
  const filePatient = useCaseFilesQuery(caseDetail.id).data?.filePatient;
  const moveMutation = useMoveCaseMutation();
  const record = choice && { ...choice.patient, externalIds: [] };
  const mismatchedFields =
    choice?.refusedFields ??
    (record && filePatient ? findMismatchedFields(filePatient, record) : []);
  const isCurrentPatient = record?.id === caseDetail.patientId;

  async function moveCase({ patient, isConfirmed }: Choice): Promise<void> {
    try {
      await moveMutation.mutateAsync({
        params: { id: caseDetail.id },
        body: { patientId: patient.id, confirmPatientMismatch: isConfirmed },
      });
      showSuccessToast(t('moveCase.done'));
      onDismiss();
    } catch (error) {
      if (!hasErrorCode(error, 'patient_mismatch'))
        return showErrorToast(error);
      setChoice({
        patient,
        refusedFields: error.details.mismatchedFields as DemographicField[],
      });
    }
  }

  return (
    <Sheet title={t('moveCase.title')} onDismiss={onDismiss}>
      <Text color="secondary">
        {t('moveCase.message', { name: formatPatientName(caseDetail.patient) })}
      </Text>
      <PatientField
        value={choice?.patient}
        locationId={caseDetail.locationId}
        error={isCurrentPatient ? t('moveCase.samePatient') : undefined}
        onChange={(patient) => setChoice({ patient })}
      />
      {record && filePatient && (
        <PatientComparison
          filePatient={filePatient}
          record={record}
          mismatchedFields={mismatchedFields}
        />
      )}
      {choice && mismatchedFields.length > 0 && (
        <AttestationCheckbox
          value={Boolean(choice.isConfirmed)}
          onChange={(isConfirmed) => setChoice({ ...choice, isConfirmed })}
        />
      )}
      <Button
        label={t('moveCase.confirm')}
        disabled={
          !choice ||
          isCurrentPatient ||
          (mismatchedFields.length > 0 && !choice.isConfirmed)
        }
        isBusy={moveMutation.isPending}
        onPress={() => choice && void moveCase(choice)}
      />
    </Sheet>
  );
}
