import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { PriorityChip } from '../../../components/cases/CaseChips.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { formatPatientLabel } from '../../../components/patients/patientLabels.ts';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Text } from '../../../components/Text.tsx';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { isUploadUnfinished, uploadQueue } from '../../../store/uploadStore.ts';
import type { UploadSnapshot } from '../../../upload/queue/types.ts';
import { formatStudyName } from '../../../utils/caseLabels.ts';
import { getErrorMessage } from '../../../utils/errorMessages.ts';
import { formatByteCount } from '../../../utils/formatByteCount.ts';
import { PatientMismatchPanel } from '../patientCheck/PatientMismatchPanel.tsx';
import { confirmDroppingFiles } from './confirmDroppingFiles.ts';
import { computeSentFraction, PHASE_TONES } from './uploadLabels.ts';

const PHASE_ICONS = {
  sending: CloudUpload,
  reconnecting: WifiOff,
  awaitsStorage: CircleAlert,
  hasFailedFiles: CircleAlert,
  awaitsPatientCheck: ShieldAlert,
  stopped: CircleAlert,
  discarded: CircleSlash,
  complete: CircleCheck,
};

interface UploadCardProps {
  upload: UploadSnapshot;
  /** Absent while this upload's files are the ones listed. */
  onShowFiles?: () => void;
}

export function UploadCard({
  upload,
  onShowFiles,
}: UploadCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caseSummary, phase, fileCounts } = upload;
  const caseId = caseSummary.id;
  const tone = PHASE_TONES[phase];
  const title = formatStudyName(caseSummary);
  const receivedCount =
    fileCounts.stored + fileCounts.duplicate + fileCounts.withheld;
  const fileCount =
    receivedCount + fileCounts.queued + fileCounts.sending + fileCounts.failed;
  const isFinished = !isUploadUnfinished(upload);
  const canRetry =
    fileCounts.failed > 0 ||
    ['reconnecting', 'awaitsStorage', 'stopped'].includes(phase);
  const retryUpload = (): void => uploadQueue.getUpload(caseId)?.retryFiles();

  async function removeUpload(): Promise<void> {
    const isConfirmed =
      isFinished ||
      (await requestConfirmation({
        title: t('upload.cancel.title'),
        message: t('upload.cancel.message'),
        confirmLabel: t('upload.cancel.confirm'),
        cancelLabel: t('upload.cancel.keep'),
        isDestructive: true,
      }));
    if (isConfirmed) uploadQueue.removeUpload(caseId);
  }

  async function dropFailedFiles(): Promise<void> {
    if (await confirmDroppingFiles(fileCounts.failed))
      uploadQueue.getUpload(caseId)?.dropFiles();
  }

  return (
    <Column gap="sm" role="region" aria-label={title}>
      <Card>
        <Row gap="md">
          <IconTile icon={PHASE_ICONS[phase]} tone={tone} />
          <Column grows>
            <Row>
              <Text variant="rowTitle" numberOfLines={1}>
                {title}
              </Text>
              {caseSummary.priority !== 'routine' && (
                <PriorityChip priority={caseSummary.priority} />
              )}
            </Row>
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {formatPatientLabel(caseSummary.patient)}
            </Text>
          </Column>
          <IconButton
            isPlain
            icon={X}
            label={t(isFinished ? 'upload.dismiss' : 'upload.cancel.confirm')}
            onPress={() => void removeUpload()}
          />
        </Row>
        <Column gap="sm">
          <Text role="status" variant="bodyStrong" color={tone}>
            {t(`upload.phase.${phase}`)}
          </Text>
          <ProgressBar
            label={t('upload.overallProgress')}
            fraction={computeSentFraction([upload])}
            tone={tone}
          />
          <Row justify="space-between">
            <Text variant="caption" color="secondary">
              {t('upload.fileProgress', { receivedCount, count: fileCount })}
            </Text>
            <Text variant="caption" color="secondary">
              {t('upload.byteProgress', {
                sent: formatByteCount(upload.sentByteCount),
                total: formatByteCount(upload.byteCount),
              })}
            </Text>
          </Row>
        </Column>
        {phase !== 'awaitsPatientCheck' && phase !== 'complete' && (
          <Text variant="caption" color="secondary">
            {phase === 'stopped'
              ? getErrorMessage(upload.error)
              : t(`upload.phaseHint.${phase}`)}
          </Text>
        )}
        <Row wraps>
          {canRetry && (
            <Button
              isCompact
              variant={phase === 'hasFailedFiles' ? 'primary' : 'secondary'}
              icon={RotateCw}
              label={t(
                fileCounts.failed > 0 ? 'upload.retryAll' : 'common.retry',
              )}
              onPress={retryUpload}
            />
          )}
          {phase === 'hasFailedFiles' ? (
            <Button
              isCompact
              variant="secondary"
              label={t('upload.finishWithout', { count: fileCounts.failed })}
              onPress={() => void dropFailedFiles()}
            />
          ) : (
            <Button
              isCompact
              variant={phase === 'complete' ? 'primary' : 'secondary'}
              label={t('upload.openCase')}
              onPress={() => navigation.navigate('Case', { caseId })}
            />
          )}
          {onShowFiles && (
            <Button
              isCompact
              variant="text"
              label={t('upload.showFiles')}
              onPress={onShowFiles}
            />
          )}
        </Row>
      </Card>
      {(phase === 'awaitsPatientCheck' ||
        (fileCounts.withheld > 0 && phase !== 'stopped')) && (
        <PatientMismatchPanel
          caseId={caseId}
          onContinue={phase === 'awaitsPatientCheck' ? retryUpload : undefined}
        />
      )}
    </Column>
  );
}
