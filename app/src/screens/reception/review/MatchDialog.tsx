import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { AttestationCheckbox } from '../../upload/patientCheck/AttestationCheckbox.tsx';
import { PatientComparison } from '../../upload/patientCheck/PatientComparison.tsx';
import { getCandidateKind, type Candidate } from './useCandidates.ts';

const CONFIRM_LABELS = {
  openOrder: 'studyReview.addToOrder',
  existingCase: 'studyReview.addToCase',
  newCase: 'studyReview.createCase',
} as const;

interface MatchDialogProps {
  filePatient: DicomPatient;
  candidate: Candidate;
  isBusy: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function MatchDialog({
  filePatient,
  candidate,
  isBusy,
  onConfirm,
  onDismiss,
}: MatchDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isAttested, setIsAttested] = useState(false);
  return (
    <Dialog
      title={t('upload.mismatch.title')}
      maxWidth={480}
      onDismiss={onDismiss}>
      <PatientComparison
        filePatient={filePatient}
        record={candidate.patient}
        mismatchedFields={candidate.mismatchedFields}
      />
      <AttestationCheckbox value={isAttested} onChange={setIsAttested} />
      <Button
        label={t(CONFIRM_LABELS[getCandidateKind(candidate)])}
        disabled={!isAttested}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </Dialog>
  );
}
