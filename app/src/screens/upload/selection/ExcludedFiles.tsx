import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import type { Selection } from '../../../upload/selection/groupStudies.ts';
import { isSkipped } from '../../../upload/selection/scannedFiles.ts';
import { FileReasonList, SkippedFiles } from '../FileReasonList.tsx';

export function ExcludedFiles({
  selection: { studies, excludedFiles },
}: {
  selection: Selection;
}): ReactNode {
  const { t } = useTranslation();
  const skippedFiles = excludedFiles.filter(isSkipped);
  const refusedFiles = excludedFiles.filter((file) => !isSkipped(file));
  return (
    <>
      {studies.length === 0 && skippedFiles.length > 0 && (
        <Callout
          tone="warning"
          title={t('upload.noStudyTitle')}
          message={t('upload.noStudyMessage')}
        />
      )}
      {refusedFiles.length > 0 && (
        <Callout
          tone="error"
          title={t('upload.refusedCount', { count: refusedFiles.length })}
          message={studies.length > 0 ? t('upload.refusedMessage') : undefined}>
          <FileReasonList files={refusedFiles} />
        </Callout>
      )}
      <SkippedFiles files={skippedFiles} count={skippedFiles.length} />
    </>
  );
}
