import { registrationSchema } from '@sagitta/core/auth/schemas.ts';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { startRegistration } from '../../services/authService.ts';
import { EmailField, PasswordField } from './AccountFields.tsx';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { BackToSignInButton } from './BackToSignInButton.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

export function RegisterScreen({
  step,
  onStepChange,
  onBack,
}: StepProps<'register'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(registrationSchema, {
    displayName: step.displayName ?? '',
    email: step.email,
    password: '',
  });
  const submission = useAccountSubmit(form, async (values) => {
    const { email, displayName } = values;
    onStepChange({
      ...(await startRegistration(values)),
      name: 'code',
      origin: { name: 'register', email, displayName },
    });
  });
  return (
    <AuthLayout
      isCompact
      title={t('auth.register.title')}
      subtitle={t('auth.register.subtitle')}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.register.name')}
        icon={UserRound}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(step.email ? 'password' : 'email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.register.submit')} {...submission} />
      <BackToSignInButton onPress={onBack} />
    </AuthLayout>
  );
}
