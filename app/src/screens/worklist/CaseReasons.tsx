import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { formatDateTime } from '../../utils/dateFormats.ts';

/** Why the case was cancelled or released. */
export function CaseReasons({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const { cancelledAt, cancellationReason, releases, locationTimezone } =
    caseDetail;
  return (
    <>
      {cancelledAt !== null && (
        <Callout
          tone="neutral"
          title={t('worklist.cancel.record', {
            time: formatDateTime(cancelledAt, locationTimezone),
          })}
          message={cancellationReason ?? undefined}
        />
      )}
      {releases.map(({ id, authorName, reason, createdAt }) => (
        <Callout
          key={id}
          tone="info"
          title={t('worklist.release.record', {
            authorName,
            time: formatDateTime(createdAt, locationTimezone),
          })}
          message={reason}
        />
      ))}
    </>
  );
}
