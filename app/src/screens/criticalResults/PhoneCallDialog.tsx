import {
  phoneCallSchema,
  type CaseContact,
} from '@sagitta/core/criticalResults/schemas.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { FormDateTimeField } from '../../components/fields/DateTimeField.tsx';
import { FormCheckbox } from '../../components/forms/FormFields.tsx';
import { useAttemptId } from '../../components/forms/useAttemptId.ts';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { useCriticalResultMutation } from '../../services/criticalResultService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { CaseContacts, CaseIdentity } from './CaseContacts.tsx';
import { FormRecipientField } from './FormRecipientField.tsx';

const formSchema = z
  .object({
    recipientName: z.string(),
    isEarlier: z.boolean(),
    calledAt: z.string(),
  })
  .transform(
    ({
      recipientName,
      isEarlier,
      calledAt,
    }): z.input<typeof phoneCallSchema> => ({
      recipientName,
      calledAt: isEarlier ? calledAt : undefined,
    }),
  )
  .pipe(phoneCallSchema);

interface PhoneCallDialogProps {
  resultId: string;
  caseContact: CaseContact;
  onDismiss: () => void;
}

export function PhoneCallDialog({
  resultId,
  caseContact,
  onDismiss,
}: PhoneCallDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, {
    recipientName: '',
    isEarlier: false,
    calledAt: new Date().toISOString(),
  });
  const { control, formState } = form;
  const isEarlier = useWatch({ control, name: 'isEarlier' });
  const mutation = useCriticalResultMutation('recordPhoneCall');
  const { getAttemptId } = useAttemptId();
  const submitForm = useSubmit(form, async (values) => {
    await mutation.mutateAsync({
      params: { id: resultId },
      body: { ...values, id: getAttemptId(values) },
    });
    showSuccessToast(t('criticalResults.callRecorded'));
    onDismiss();
  });
  return (
    <Dialog
      title={t('criticalResults.recordCall')}
      icon={Phone}
      maxWidth={440}
      onDismiss={useGuardedDismiss(formState.isDirty, onDismiss)}>
      <CaseIdentity caseContact={caseContact} />
      <CaseContacts caseContact={caseContact} />
      <FormRecipientField
        control={control}
        name="recipientName"
        label={t('criticalResults.recipient')}
        hint={t('criticalResults.recipientHint')}
        autoFocus
        referrerName={caseContact.referrerName}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormCheckbox
        control={control}
        name="isEarlier"
        label={t('criticalResults.calledEarlier')}
      />
      {isEarlier && (
        <FormDateTimeField
          control={control}
          name="calledAt"
          timeZone={caseContact.locationTimezone}
        />
      )}
      <Button
        label={t('criticalResults.saveCall')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
