import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { Text } from '../../components/Text.tsx';
import { hasErrorCode, isTransientError } from '../../services/api/ApiError.ts';
import {
  useDeleteRecordMutation,
  type DeletableKind,
} from '../../services/correctionService.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { showSuccessToast } from '../../utils/toasts.ts';

interface DeleteRecordDialogProps {
  kind: DeletableKind;
  recordId: string;
  recordName: string;
  onDeleted: () => void;
  onDismiss: () => void;
}

/** Asks first. A refusal stays in the dialog, because it says what to do instead. */
export function DeleteRecordDialog({
  kind,
  recordId,
  recordName,
  onDeleted,
  onDismiss,
}: DeleteRecordDialogProps): ReactNode {
  const { t } = useTranslation();
  const { error, isPending, mutateAsync } = useDeleteRecordMutation(kind);
  const isRefused = error !== null && !isTransientError(error);

  async function deleteRecord(): Promise<void> {
    const isRetry = error !== null;
    try {
      await mutateAsync({ params: { id: recordId } });
    } catch (failure) {
      // The previous attempt succeeded, and only its response was lost.
      if (!isRetry || !hasErrorCode(failure, 'not_found')) return;
    }
    showSuccessToast(t(`deletion.${kind}.done`));
    onDismiss();
    onDeleted();
  }

  return (
    <Dialog
      title={t(`deletion.${kind}.action`)}
      icon={Trash}
      iconTone="error"
      onDismiss={isPending ? undefined : onDismiss}>
      <Text variant="bodyStrong">{recordName}</Text>
      {!isRefused && (
        <Text color="secondary">{t(`deletion.${kind}.message`)}</Text>
      )}
      {error && <Callout tone="warning" message={getErrorMessage(error)} />}
      {!isRefused && (
        <Button
          isCompact
          variant="destructive"
          label={t('deletion.confirm')}
          isBusy={isPending}
          onPress={() => void deleteRecord()}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('deletion.keep')}
        disabled={isPending}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
