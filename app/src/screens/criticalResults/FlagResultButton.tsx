import {
  ESCALATION_DELAY_MINUTES,
  newCriticalResultSchema,
  type CaseContact,
} from '@sagitta/core/criticalResults/schemas.ts';
import { canSignCase } from '@sagitta/core/reports/access.ts';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Dialog } from '../../components/Dialog.tsx';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useAttemptId } from '../../components/forms/useAttemptId.ts';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { useCriticalResultMutation } from '../../services/criticalResultService.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { useMember } from '../../store/memberContext.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { CaseContacts, CaseIdentity } from './CaseContacts.tsx';
import { FormRecipientField } from './FormRecipientField.tsx';

export function FlagResultButton({
  caseDetail,
  isIconOnly,
}: {
  caseDetail: CaseContact;
  isIconOnly?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  // The dialog keeps its case if the screen behind it moves to another.
  const [flaggedCase, setFlaggedCase] = useState<CaseContact>();
  // Loads the centre's number now, so that the dialog has it offline.
  useLocationsQuery();
  if (!canSignCase(caseDetail, useMember())) return null;
  const props = {
    icon: Siren,
    label: t('criticalResults.flag'),
    onPress: () => setFlaggedCase(caseDetail),
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...props} />
      ) : (
        <Button isCompact variant="secondary" {...props} />
      )}
      {flaggedCase && (
        <FlagResultDialog
          caseContact={flaggedCase}
          onDismiss={() => setFlaggedCase(undefined)}
        />
      )}
    </>
  );
}

function FlagResultDialog({
  caseContact,
  onDismiss,
}: {
  caseContact: CaseContact;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(newCriticalResultSchema, {
    finding: '',
    recipientName: '',
  });
  const { control, formState } = form;
  const isPhoned = Boolean(
    useWatch({ control, name: 'recipientName' })?.trim(),
  );
  const mutation = useCriticalResultMutation('flagCriticalResult');
  // The dialog still opens offline, because it has the numbers to call.
  const isOffline = useIsOffline();
  const { getAttemptId } = useAttemptId();
  const submitForm = useSubmit(form, async (values) => {
    await mutation.mutateAsync({
      params: { id: caseContact.id },
      body: { ...values, id: getAttemptId(values) },
    });
    showSuccessToast(
      t(
        values.recipientName
          ? 'criticalResults.callRecorded'
          : 'criticalResults.flagged',
      ),
    );
    onDismiss();
  });
  return (
    <Dialog
      title={t('criticalResults.flag')}
      icon={Siren}
      iconTone="error"
      maxWidth={440}
      onDismiss={useGuardedDismiss(formState.isDirty, onDismiss)}>
      <CaseIdentity caseContact={caseContact} />
      {isOffline && (
        <Callout tone="error" message={t('criticalResults.offline')} />
      )}
      <FormTextField
        control={control}
        name="finding"
        label={t('criticalResults.finding')}
        hint={t('criticalResults.findingHint', {
          minutes: ESCALATION_DELAY_MINUTES,
        })}
        multiline
        autoFocus
      />
      <CaseContacts caseContact={caseContact} />
      <FormRecipientField
        control={control}
        name="recipientName"
        label={t('criticalResults.alreadyTold')}
        hint={t('criticalResults.alreadyToldHint')}
        referrerName={caseContact.referrerName}
      />
      {mutation.isError && !isPhoned && (
        <Callout tone="error" message={t('criticalResults.flagFailed')} />
      )}
      <Button
        variant={isPhoned ? 'primary' : 'destructive'}
        label={t(
          isPhoned ? 'criticalResults.saveCall' : 'criticalResults.alertCentre',
        )}
        disabled={isOffline}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}
