import { passwordChangeSchema } from '@sagitta/core/auth/schemas.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { useOpenSection } from '../../navigation/sections.ts';
import { useChangePasswordMutation } from '../../services/profileService.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { PasswordField } from '../auth/AccountFields.tsx';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const mutation = useChangePasswordMutation();
  const form = useZodForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submitForm = useSubmit(form, async (body) => {
    await mutation.mutateAsync({ body });
    showSuccessToast(t('changePassword.saved'));
    openSection('Settings');
  });

  return (
    <FormScreen
      title={t('changePassword.title')}
      icon={KeyRound}
      submitLabel={t('changePassword.submit')}
      isSubmitting={mutation.isPending}
      onSubmit={submitForm}>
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
    </FormScreen>
  );
}
