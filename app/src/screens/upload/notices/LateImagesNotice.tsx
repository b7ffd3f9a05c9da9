import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { useAcknowledgeImagesMutation } from '../../../services/uploadService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { useMember, usePermission } from '../../../store/memberContext.ts';

export function hasLateImages({
  status,
  studyRevision,
  acknowledgedStudyRevision,
}: Case): boolean {
  return status !== 'cancelled' && studyRevision > acknowledgedStudyRevision;
}

export function LateImagesNotice({
  caseDetail,
}: {
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, role, locationIds } = useMember();
  const canSign = usePermission('reports:write');
  const { mutate, isPending } = useAcknowledgeImagesMutation();
  if (!hasLateImages(caseDetail)) return null;

  const { id, status, studyRevision, assigneeId, locationId } = caseDetail;
  const isFinal = status === 'final';
  const isReader =
    canSign &&
    (assigneeId === userId ||
      (isFinal && (role === 'admin' || locationIds.includes(locationId))));

  const readerMessageKey = isFinal
    ? 'studyNotices.lateFinalReader'
    : 'studyNotices.lateReader';

  // It sends the revision that was on screen at the tap, so that later images stay unacknowledged.
  async function acknowledgeImages(): Promise<void> {
    const isConfirmed =
      !isFinal ||
      (await requestConfirmation({
        title: t('studyNotices.noChangeTitle'),
        message: t('studyNotices.noChangeMessage'),
        confirmLabel: t('studyNotices.noChange'),
      }));
    if (isConfirmed) mutate({ params: { id }, body: { studyRevision } });
  }

  return (
    <Callout
      tone="warning"
      title={t(
        isFinal ? 'studyNotices.lateFinalTitle' : 'studyNotices.lateTitle',
      )}
      message={t(isReader ? readerMessageKey : 'studyNotices.lateOthers')}
      actions={[
        isReader && {
          label: t(
            isFinal ? 'studyNotices.noChange' : 'studyNotices.acknowledge',
          ),
          isBusy: isPending,
          onPress: () => void acknowledgeImages(),
        },
        isReader &&
          isFinal && {
            label: t('studyNotices.addAddendum'),
            onPress: () => navigation.navigate('Report', { caseId: id }),
          },
      ]}
    />
  );
}
