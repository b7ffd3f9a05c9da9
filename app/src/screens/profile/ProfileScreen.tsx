import { profileNamesSchema } from '@sagitta/core/auth/schemas.ts';
import Signature from 'lucide-react-native/icons/signature';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { useSubmit } from '../../components/forms/useSubmit.ts';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { useOpenSection } from '../../navigation/sections.ts';
import { useUpdateProfileMutation } from '../../services/profileService.ts';
import { useMember } from '../../store/memberContext.ts';
import { showSuccessToast } from '../../utils/toasts.ts';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { email, displayName, signatureName } = useMember();
  const mutation = useUpdateProfileMutation();
  const form = useZodForm(profileNamesSchema, {
    displayName,
    signatureName: signatureName ?? '',
  });
  const releaseGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const submitForm = useSubmit(form, async (body) => {
    await mutation.mutateAsync({ body });
    showSuccessToast(t('profile.saved'));
    releaseGuard();
    openSection('Settings');
  });

  return (
    <FormScreen
      title={t('profile.title')}
      subtitle={email}
      icon={UserRound}
      isSubmitting={mutation.isPending}
      onSubmit={submitForm}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('signatureName')}
      />
      <FormTextField
        control={form.control}
        name="signatureName"
        label={t('profile.signatureName')}
        hint={t('profile.signatureNameHint')}
        icon={Signature}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
