import { passwordChangeSchema } from '@sagitta/core/auth/schemas.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Screen } from '../../components/screen/Screen.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { useChangePasswordMutation } from '../../services/profileService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { PasswordField } from '../auth/AccountFields.tsx';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const change = useChangePasswordMutation();
  const form = useZodForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submitForm = useSubmit(form, async (body) => {
    await change.mutateAsync({ body });
    showSuccessToast(t('changePassword.saved'));
    openSection('Settings');
  });

  return (
    <Screen title={t('changePassword.title')} icon={KeyRound} width="form">
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.current')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submitForm}
      />
      <Callout tone="info" message={t('changePassword.note')} />
      <Button
        label={t('changePassword.submit')}
        isBusy={change.isPending}
        onPress={submitForm}
      />
    </Screen>
  );
}
