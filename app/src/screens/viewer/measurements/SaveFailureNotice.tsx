import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.tsx';
import { isTransientError } from '../../../services/api/ApiError.ts';
import {
  discardChange,
  retryChanges,
  useOutboxStore,
} from '../../../services/measurements/outbox.ts';
import { getErrorMessage } from '../../../utils/errorMessages.ts';
import { NoticeBar } from '../NoticeBar.tsx';

/** Covers every case, because a reader may have moved on by the time a save fails. */
export function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const failures = Object.values(useOutboxStore()).filter(({ error }) => error);
  const refusals = failures.filter(({ error }) => !isTransientError(error));
  if (failures.length === 0) return null;
  const reason = refusals[0]
    ? getErrorMessage(refusals[0].error)
    : t('viewer.measurements.willRetry');
  return (
    <NoticeBar
      tone="error"
      message={t('viewer.measurements.saveFailed', {
        count: failures.length,
        reason,
      })}>
      <IconButton
        icon={RefreshCw}
        label={t('viewer.measurements.saveNow')}
        onPress={retryChanges}
      />
      {refusals.length > 0 && (
        <IconButton
          icon={Trash}
          label={t('unsavedChanges.discard')}
          onPress={() =>
            refusals.forEach(({ measurement }) => discardChange(measurement.id))
          }
        />
      )}
    </NoticeBar>
  );
}
