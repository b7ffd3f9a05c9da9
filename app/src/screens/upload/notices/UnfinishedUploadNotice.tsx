import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { CaseFiles } from '@sagitta/core/uploads/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { useCompleteUploadMutation } from '../../../services/uploadService.ts';
import { useHasUnfinishedUpload } from '../../../store/uploadStore.ts';
import { confirmDroppingFiles } from '../queue/confirmDroppingFiles.ts';

/** For a case that is still `uploading`. */
export function UnfinishedUploadNotice({
  caseId,
  transferStatus,
  files,
  canUpload,
}: {
  caseId: string;
  transferStatus: Case['transferStatus'];
  files: CaseFiles;
  canUpload: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUploadingHere = useHasUnfinishedUpload(caseId);
  const { mutate, isPending } = useCompleteUploadMutation();
  const { storedFileCount, withheldFileCount, missingFileCount } = files;
  if (storedFileCount + withheldFileCount === 0 && !isUploadingHere)
    return null;

  async function finishUpload(): Promise<void> {
    if (await confirmDroppingFiles(missingFileCount))
      mutate({ params: { id: caseId }, body: {} });
  }

  if (isUploadingHere) {
    return (
      <Callout
        tone="info"
        title={t('studyNotices.unfinishedTitle')}
        message={t('studyNotices.uploadingHere')}
        actions={[
          {
            label: t('studyNotices.showProgress'),
            onPress: () => navigation.navigate('UploadQueue', { caseId }),
          },
        ]}
      />
    );
  }
  if (transferStatus && transferStatus !== 'complete') {
    return (
      <Callout
        tone="info"
        title={t('reception.arrivingTitle')}
        message={t('reception.arrivingMessage')}
        actions={[
          canUpload && {
            label: t('reception.uploadInstead'),
            onPress: () => navigation.navigate('Upload', { caseId }),
          },
        ]}
      />
    );
  }
  return (
    <Callout
      tone="warning"
      title={t('studyNotices.unfinishedTitle')}
      message={t(
        canUpload
          ? 'studyNotices.unfinishedSender'
          : 'studyNotices.unfinishedReader',
      )}
      actions={[
        canUpload && {
          label: t('studyNotices.continueUpload'),
          onPress: () => navigation.navigate('Upload', { caseId }),
        },
        canUpload &&
          missingFileCount > 0 &&
          withheldFileCount === 0 && {
            label: t('upload.finishWithout', { count: missingFileCount }),
            isBusy: isPending,
            onPress: () => void finishUpload(),
          },
      ]}
    />
  );
}
