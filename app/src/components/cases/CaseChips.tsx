import type { CaseSummary, Priority } from '@sagitta/core/cases/schemas.ts';
import type { CaseStatus } from '@sagitta/core/cases/status.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme.ts';
import { Chip } from '../Chip.tsx';

export const PRIORITY_TONES: Record<Priority, Tone> = {
  stat: 'error',
  urgent: 'warning',
  routine: 'neutral',
};

export const CASE_STATUS_TONES: Record<CaseStatus, Tone> = {
  uploading: 'neutral',
  unassigned: 'accent',
  assigned: 'info',
  in_progress: 'info',
  preliminary: 'warning',
  final: 'success',
  cancelled: 'neutral',
};

export function PriorityChip({ priority }: { priority: Priority }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip label={t(`priority.${priority}`)} tone={PRIORITY_TONES[priority]} />
  );
}

type CaseState = Pick<
  CaseSummary,
  | 'status'
  | 'isEnteredInError'
  | 'hasImages'
  | 'studyRevision'
  | 'acknowledgedStudyRevision'
>;

export function CaseStatusChip({
  caseState,
}: {
  caseState: CaseState;
}): ReactNode {
  const { t } = useTranslation();
  const { status, hasImages, studyRevision, acknowledgedStudyRevision } =
    caseState;
  if (caseState.isEnteredInError) {
    return <Chip label={t('caseStatus.enteredInError')} tone="error" />;
  }
  if (status === 'uploading' && !hasImages) {
    return <Chip label={t('caseStatus.awaitingImages')} />;
  }
  if (status === 'final' && studyRevision > acknowledgedStudyRevision) {
    return (
      <Chip label={t('caseStatus.newImagesAfterSigning')} tone="warning" />
    );
  }
  return (
    <Chip label={t(`caseStatus.${status}`)} tone={CASE_STATUS_TONES[status]} />
  );
}
