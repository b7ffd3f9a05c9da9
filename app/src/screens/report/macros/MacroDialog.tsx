import {
  macroFieldsSchema,
  type Macro,
} from '@sagitta/core/reports/schemas.ts';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import {
  useDeleteMacroMutation,
  useSaveMacroMutation,
} from '../../../services/reportService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';

interface MacroDialogProps {
  /** A new macro has an id and no shortcut. */
  macro: Macro;
  onDismiss: () => void;
}

export function MacroDialog({
  macro: { id, shortcut, text },
  onDismiss,
}: MacroDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(macroFieldsSchema, { shortcut, text });
  const { isDirty, isSubmitting } = form.formState;
  const saveMutation = useSaveMacroMutation();
  const deleteMutation = useDeleteMacroMutation();
  const submitForm = useSubmit(form, (body) =>
    saveMutation.mutateAsync({ params: { id }, body }).then(onDismiss),
  );

  const dismissDialog = useGuardedDismiss(isDirty, onDismiss);

  async function deleteMacro(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('report.macros.deleteTitle', { shortcut }),
      message: t('report.macros.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      deleteMutation.mutate({ params: { id } }, { onSuccess: onDismiss });
  }

  return (
    <Dialog
      title={
        shortcut
          ? t('report.macros.edit', { shortcut })
          : t('report.macros.new')
      }
      icon={Zap}
      maxWidth={480}
      onDismiss={dismissDialog}>
      <FormTextField
        control={form.control}
        name="shortcut"
        label={t('report.macros.shortcut')}
        autoFocus={!shortcut}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('report.macros.text')}
        hint={t('report.macros.textHint')}
        multiline
      />
      <Button
        isCompact
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      {shortcut !== '' && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.delete')}
          isBusy={deleteMutation.isPending}
          onPress={() => void deleteMacro()}
        />
      )}
    </Dialog>
  );
}
