import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { useCaseFilesQuery } from '../../../services/uploadService.ts';
import { useCasePermission } from '../../../store/memberContext.ts';
import { useHasUnfinishedUpload } from '../../../store/uploadStore.ts';
import { FileReasonList, SkippedFiles } from '../FileReasonList.tsx';
import { PatientMismatchPanel } from '../patientCheck/PatientMismatchPanel.tsx';
import { LateImagesNotice } from './LateImagesNotice.tsx';
import { UnfinishedUploadNotice } from './UnfinishedUploadNotice.tsx';

/**
 * Everything that makes a case's images differ from the study as it was acquired
 * or read. It renders siblings, and none for a complete study.
 */
export function StudyNotices({ caseDetail }: { caseDetail: Case }): ReactNode {
  return (
    <>
      <LateImagesNotice caseDetail={caseDetail} />
      {caseDetail.status !== 'cancelled' && (
        <FileNotices caseDetail={caseDetail} />
      )}
    </>
  );
}

function FileNotices({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const { id, status } = caseDetail;
  const canUpload = useCasePermission('cases:write', caseDetail);
  const isUploadingHere = useHasUnfinishedUpload(id);
  const { data: files, error, refetch } = useCaseFilesQuery(id);

  if (!files) {
    // Silence would read as a complete study.
    return (
      error && (
        <Callout
          tone="warning"
          message={t('studyNotices.unknown')}
          actions={[
            {
              label: t('studyNotices.checkAgain'),
              onPress: () => void refetch(),
            },
          ]}
        />
      )
    );
  }

  const { missingFileCount, withheldFileCount, skippedFileCount } = files;
  const problems = files.problems.map((problem) => ({
    ...problem,
    name: problem.fileName,
  }));
  return (
    <>
      {status === 'uploading' && (
        <UnfinishedUploadNotice
          caseId={id}
          transferStatus={caseDetail.transferStatus}
          files={files}
          canUpload={canUpload}
        />
      )}
      {withheldFileCount > 0 &&
        (canUpload ? (
          <PatientMismatchPanel caseId={id} />
        ) : (
          <Callout
            tone="warning"
            title={t('studyNotices.withheldCount', {
              count: withheldFileCount,
            })}
            message={t('studyNotices.withheldMessage')}
          />
        ))}
      {missingFileCount > 0 && !isUploadingHere && (
        <Callout
          tone="warning"
          title={t('studyNotices.missingCount', { count: missingFileCount })}>
          <FileReasonList
            files={problems.filter(({ outcome }) => outcome !== 'skipped')}
          />
        </Callout>
      )}
      <SkippedFiles
        files={problems.filter(({ outcome }) => outcome === 'skipped')}
        count={skippedFileCount}
      />
    </>
  );
}
