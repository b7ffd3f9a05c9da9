import {
  caseReasonSchema,
  type CaseSummary,
} from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { Text } from '../../../components/Text.tsx';
import {
  useCancelCaseMutation,
  useReleaseCaseMutation,
} from '../../../services/caseService.ts';
import { formatCaseReference } from '../../../utils/caseLabels.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { findDraftSession } from '../../report/drafts/draftSessions.ts';

interface CaseDialogProps {
  caseSummary: CaseSummary;
  onDismiss: () => void;
}

interface ReasonDialogProps extends CaseDialogProps {
  action: 'release' | 'cancel';
  onSubmit: (input: {
    params: { id: string };
    body: { reason: string };
  }) => Promise<unknown>;
}

export function CancelDialog(props: CaseDialogProps): ReactNode {
  const cancelMutation = useCancelCaseMutation();
  return (
    <ReasonDialog
      action="cancel"
      onSubmit={cancelMutation.mutateAsync}
      {...props}
    />
  );
}

export function ReleaseDialog({
  onReleased,
  ...props
}: CaseDialogProps & { onReleased?: () => void }): ReactNode {
  const releaseMutation = useReleaseCaseMutation();
  return (
    <ReasonDialog
      action="release"
      onSubmit={async (input) => {
        // The server takes a draft only from the assignee.
        await findDraftSession(input.params.id)?.saveNow();
        await releaseMutation.mutateAsync(input);
        onReleased?.();
      }}
      {...props}
    />
  );
}

function ReasonDialog({
  action,
  caseSummary,
  onSubmit,
  onDismiss,
}: ReasonDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(caseReasonSchema, { reason: '' });
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = useSubmit(form, async (body) => {
    await onSubmit({ params: { id: caseSummary.id }, body });
    showSuccessToast(t(`worklist.${action}.done`));
    onDismiss();
  });

  const dismissDialog = useGuardedDismiss(isDirty, onDismiss);

  return (
    <Dialog title={t(`worklist.${action}.title`)} onDismiss={dismissDialog}>
      <Text variant="bodyStrong">{formatCaseReference(caseSummary)}</Text>
      <Text color="secondary">{t(`worklist.${action}.effect`)}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('worklist.reason')}
        hint={t('worklist.reasonHint')}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button
        variant={action === 'cancel' ? 'destructive' : 'primary'}
        label={t(`worklist.${action}.title`)}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
