import type { PatientMismatches } from '@sagitta/core/uploads/schemas.ts';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import {
  usePatientMismatchesQuery,
  useResolveMismatchMutation,
} from '../../../services/uploadService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { AttestationCheckbox } from './AttestationCheckbox.tsx';
import { PatientComparison } from './PatientComparison.tsx';

interface MismatchCardProps extends Pick<PatientMismatches, 'record'> {
  caseId: string;
  mismatch: PatientMismatches['mismatches'][number];
}

function MismatchCard({
  caseId,
  record,
  mismatch,
}: MismatchCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isChecked, setIsChecked] = useState(false);
  const { mutate, isPending, variables } = useResolveMismatchMutation(caseId);
  const pendingResolution = isPending ? variables.resolution : null;

  async function discardFiles(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('upload.mismatch.discardTitle'),
      message: t('upload.mismatch.discardMessage'),
      confirmLabel: t('upload.mismatch.discard'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ ...mismatch, resolution: 'discard' });
  }

  return (
    <Card
      role="region"
      aria-label={t('upload.mismatch.title')}
      style={{ borderColor: theme.fills.warning }}>
      <Column gap="xs" role="alert">
        <Text variant="heading" color="warning">
          {t('upload.mismatch.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('upload.mismatch.message')}
        </Text>
      </Column>
      <PatientComparison record={record} {...mismatch} />
      <AttestationCheckbox value={isChecked} onChange={setIsChecked} />
      <Row wraps>
        <Button
          isCompact
          label={t('upload.mismatch.confirm')}
          disabled={!isChecked || pendingResolution === 'discard'}
          isBusy={pendingResolution === 'confirm'}
          onPress={() => mutate({ ...mismatch, resolution: 'confirm' })}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('upload.mismatch.discard')}
          disabled={pendingResolution === 'confirm'}
          isBusy={pendingResolution === 'discard'}
          onPress={() => void discardFiles()}
        />
      </Row>
    </Card>
  );
}

interface PatientMismatchPanelProps {
  caseId: string;
  /** Offered when nothing is left to decide, as after a colleague's decision. */
  onContinue?: () => void;
}

/** Asks for a decision on each group of a case's withheld files. */
export function PatientMismatchPanel({
  caseId,
  onContinue,
}: PatientMismatchPanelProps): ReactNode {
  const { t } = useTranslation();
  const query = usePatientMismatchesQuery(caseId);
  const { refetch } = query;
  // No event announces the files that are withheld while a case is still uploading.
  const isUploadWaiting = onContinue !== undefined;
  useEffect(() => {
    if (isUploadWaiting) void refetch();
  }, [isUploadWaiting, refetch]);

  return (
    <QueryContent
      query={query}
      skeleton={<CardSkeletons count={1} minHeight={160} />}>
      {({ record, mismatches }) =>
        mismatches.length > 0
          ? mismatches.map((mismatch) => (
              // A tick must not carry over to another record, after the case was moved.
              <MismatchCard
                key={record.id + mismatch.mismatchId}
                caseId={caseId}
                record={record}
                mismatch={mismatch}
              />
            ))
          : onContinue && (
              <Button
                isCompact
                label={t('common.continue')}
                onPress={onContinue}
              />
            )
      }
    </QueryContent>
  );
}
