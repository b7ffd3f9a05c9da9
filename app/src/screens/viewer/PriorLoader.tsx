import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { isTransientError } from '../../services/api/ApiError.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import { closePrior } from '../../viewer/state/arrangement.ts';
import type { Viewer } from '../../viewer/Viewer.ts';
import { NoticeBar } from './NoticeBar.tsx';
import { useStudy } from './useViewer.ts';

interface PriorLoaderProps {
  viewer: Viewer;
  priorCaseId: string;
  /** Of the case being read. */
  patientId: string;
}

/** Loads a prior into the viewer, and closes it if it is refused or has moved to another patient. */
export function PriorLoader({
  viewer,
  priorCaseId,
  patientId,
}: PriorLoaderProps): ReactNode {
  const { t } = useTranslation();
  const caseQuery = useCaseQuery(priorCaseId);
  const priorCase = getVisibleData(caseQuery);
  const isOtherPatient =
    priorCase !== undefined && priorCase.patientId !== patientId;
  const manifestQuery = useStudy(
    viewer,
    priorCaseId,
    isOtherPatient ? undefined : priorCase,
  );
  const error = caseQuery.error ?? manifestQuery.error;
  const isUnavailable =
    isOtherPatient || (error !== null && !isTransientError(error));
  useLayoutEffect(() => {
    if (!isUnavailable) return;
    closePrior(viewer.store, priorCaseId);
    showInfoToast(t('viewer.prior.unavailable'));
  }, [isUnavailable, viewer, priorCaseId, t]);

  if (priorCase && manifestQuery.data) return null;
  return (
    <NoticeBar
      tone={error ? 'error' : 'neutral'}
      message={
        error
          ? t('viewer.prior.failed', { reason: getErrorMessage(error) })
          : t('viewer.prior.loading')
      }>
      {error && (
        <IconButton
          icon={RefreshCw}
          label={t('common.retry')}
          onPress={() =>
            [caseQuery, manifestQuery].forEach((query) => void query.refetch())
          }
        />
      )}
      <IconButton
        isPlain
        icon={X}
        label={t('common.cancel')}
        onPress={() => closePrior(viewer.store, priorCaseId)}
      />
    </NoticeBar>
  );
}
