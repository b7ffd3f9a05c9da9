import {
  newApiKeySchema,
  type CreatedApiKey,
} from '@sagitta/core/reception/schemas.ts';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { Card } from '../../../components/Card.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useGuardedDismiss } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { useCreateApiKeyMutation } from '../../../services/receptionService.ts';
import { copyToClipboard } from '../../../utils/copyToClipboard.ts';
import { CodeText } from './CodeText.tsx';
import { buildGatewaySettings, saveTextFile } from './textExports.ts';

interface NewApiKeyDialogProps {
  locationId: string;
  onDismiss: () => void;
}

export function NewApiKeyDialog({
  locationId,
  onDismiss,
}: NewApiKeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateApiKeyMutation();
  const form = useZodForm(newApiKeySchema, { name: '' });
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = useSubmit(form, (body) =>
    createMutation.mutateAsync({ params: { id: locationId }, body }),
  );
  const dismissDialog = useGuardedDismiss(isDirty, onDismiss);
  if (createMutation.data) {
    return <SecretDialog apiKey={createMutation.data} onDone={onDismiss} />;
  }
  return (
    <Dialog
      title={t('reception.keys.new')}
      icon={KeyRound}
      onDismiss={isSubmitting ? undefined : dismissDialog}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('reception.keys.name')}
        hint={t('reception.keys.nameHint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('reception.keys.create')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Dialog>
  );
}

/** Only its button closes it, because the secret can't be shown again. */
function SecretDialog({
  apiKey: { name, secret },
  onDone,
}: {
  apiKey: CreatedApiKey;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={name} icon={KeyRound} iconTone="success" maxWidth={480}>
      <Callout tone="warning" message={t('reception.keys.shownOnce')} />
      <Card role="group" aria-label={t('reception.keys.secret')}>
        <CodeText text={secret} />
      </Card>
      <Button
        isCompact
        icon={Copy}
        label={t('reception.keys.copy')}
        onPress={() => copyToClipboard(secret)}
      />
      <Button
        isCompact
        variant="tinted"
        icon={Download}
        label={t('reception.download', { fileName: 'gateway.env' })}
        onPress={() =>
          saveTextFile('gateway.env', buildGatewaySettings(secret))
        }
      />
      <Button
        isCompact
        variant="secondary"
        label={t('common.done')}
        onPress={onDone}
      />
    </Dialog>
  );
}
