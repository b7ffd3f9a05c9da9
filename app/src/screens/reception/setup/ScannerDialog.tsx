import {
  scannerSchema,
  type Scanner,
} from '@sagitta/core/reception/schemas.ts';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { showErrorToast } from '../../../utils/toasts.ts';
import {
  AE_TITLE_INPUT_PROPS,
  useSaveReceiver,
  type ReceiverProps,
} from './receiverForms.ts';

interface ScannerDialogProps extends ReceiverProps {
  /** Absent for a new one. */
  scanner?: Scanner;
  onDismiss: () => void;
}

export function ScannerDialog({
  scanner,
  onDismiss,
  ...props
}: ScannerDialogProps): ReactNode {
  const { t } = useTranslation();
  const saveReceiver = useSaveReceiver(props);
  const { scanners } = props.receiver;
  // By title, because a colleague's change can move it while the dialog is open.
  const editedIndex = scanners.findIndex(
    ({ aeTitle }) => aeTitle === scanner?.aeTitle,
  );
  const otherScanners = scanners.filter((_, index) => index !== editedIndex);
  const form = useZodForm(scannerSchema, scanner ?? { aeTitle: '', host: '' });
  const submitForm = useSubmit(form, async (values) => {
    const aeTitle = values.aeTitle.toUpperCase();
    if (
      otherScanners.some((other) => other.aeTitle.toUpperCase() === aeTitle)
    ) {
      return form.setError('aeTitle', { message: 'duplicate_ae_title' });
    }
    await saveReceiver({
      scanners:
        editedIndex === -1
          ? [...scanners, values]
          : scanners.map((other, index) =>
              index === editedIndex ? values : other,
            ),
    });
    onDismiss();
  });
  const dismissDialog = useGuardedDismiss(form.formState.isDirty, onDismiss);

  async function confirmRemoval({ aeTitle }: Scanner): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reception.scanners.removeTitle', { aeTitle }),
      message: t('reception.scanners.removeMessage'),
      confirmLabel: t('reception.scanners.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveReceiver({ scanners: otherScanners });
    onDismiss();
  }

  return (
    <Dialog
      title={scanner?.aeTitle ?? t('reception.scanners.add')}
      icon={ScanLine}
      onDismiss={dismissDialog}>
      <FormTextField
        control={form.control}
        name="aeTitle"
        label={t('reception.aeTitle')}
        hint={t('reception.scanners.aeTitleHint')}
        {...AE_TITLE_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('host')}
      />
      <FormTextField
        control={form.control}
        name="host"
        label={t('reception.scanners.host')}
        hint={t('reception.scanners.hostHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      {scanner && (
        <Button
          isCompact
          variant="secondary"
          icon={Trash}
          label={t('reception.scanners.remove')}
          onPress={() => void confirmRemoval(scanner).catch(showErrorToast)}
        />
      )}
    </Dialog>
  );
}
