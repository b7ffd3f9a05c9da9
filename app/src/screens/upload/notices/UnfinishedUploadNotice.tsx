import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { CaseFiles } from '@sagitta/core/uploads/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { useCompleteUploadMutation } from '../../../services/uploadService.ts';
import { useHasUnfinishedUpload } from '../../../store/uploadStore.ts';
import { confirmDroppingFiles } from '../queue/confirmDroppingFiles.ts';
import { NoticeActions } from './NoticeActions.tsx';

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
        message={t('studyNotices.uploadingHere')}>
        <NoticeActions>
          <Button
            isCompact
            variant="secondary"
            label={t('studyNotices.showProgress')}
            onPress={() => navigation.navigate('UploadQueue', { caseId })}
          />
        </NoticeActions>
      </Callout>
    );
  }
  if (transferStatus && transferStatus !== 'complete') {
    return (
      <Callout
        tone="info"
        title={t('reception.arrivingTitle')}
        message={t('reception.arrivingMessage')}>
        {canUpload && (
          <NoticeActions>
            <Button
              isCompact
              variant="secondary"
              label={t('reception.uploadInstead')}
              onPress={() => navigation.navigate('Upload', { caseId })}
            />
          </NoticeActions>
        )}
      </Callout>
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
      )}>
      {canUpload && (
        <NoticeActions>
          <Button
            isCompact
            variant="secondary"
            label={t('studyNotices.continueUpload')}
            onPress={() => navigation.navigate('Upload', { caseId })}
          />
          {missingFileCount > 0 && withheldFileCount === 0 && (
            <Button
              isCompact
              variant="secondary"
              label={t('upload.finishWithout', { count: missingFileCount })}
              isBusy={isPending}
              onPress={() => void finishUpload()}
            />
          )}
        </NoticeActions>
      )}
    </Callout>
  );
}
