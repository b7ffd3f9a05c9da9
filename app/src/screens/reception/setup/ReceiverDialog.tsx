import { receiverSchema } from '@sagitta/core/reception/schemas.ts';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { Text } from '../../../components/Text.tsx';
import {
  AE_TITLE_INPUT_PROPS,
  useSaveReceiver,
  type ReceiverProps,
} from './receiverForms.ts';

const formSchema = z.object({
  aeTitle: receiverSchema.shape.aeTitle,
  port: z
    .string()
    .trim()
    .regex(/^\d+$/, 'invalid_port')
    .transform(Number)
    .pipe(receiverSchema.shape.port),
});

export function ReceiverDialog({
  onDismiss,
  ...props
}: ReceiverProps & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveReceiver = useSaveReceiver(props);
  const { aeTitle, port } = props.receiver;
  const form = useZodForm(formSchema, { aeTitle, port: String(port) });
  const submitForm = useSubmit(form, async (values) => {
    await saveReceiver(values);
    onDismiss();
  });
  const dismissDialog = useGuardedDismiss(form.formState.isDirty, onDismiss);
  return (
    <Dialog
      title={t('reception.orthanc.receiver')}
      icon={Server}
      onDismiss={dismissDialog}>
      <Text color="secondary">{t('reception.orthanc.receiverHint')}</Text>
      <FormTextField
        control={form.control}
        name="aeTitle"
        label={t('reception.aeTitle')}
        {...AE_TITLE_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('port')}
      />
      <FormTextField
        control={form.control}
        name="port"
        label={t('reception.port')}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common.save')}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
