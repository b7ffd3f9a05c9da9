import { passwordResetSchema } from '@sagitta/core/auth/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { isCodeRefusal, resetPassword } from '../../services/authService.ts';
import { PasswordField } from './AccountFields.tsx';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { ChallengeActions } from './ChallengeActions.tsx';
import { CodeField } from './CodeField.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

export function ResetPasswordScreen({
  step: { challengeId, origin },
  onStepChange,
  onBack,
}: StepProps<'resetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { email } = origin;
  const form = useZodForm(passwordResetSchema, {
    challengeId,
    code: '',
    password: '',
  });
  const submission = useAccountSubmit(form, async (values) => {
    await resetPassword(values).catch((failure: unknown) => {
      if (isCodeRefusal(failure)) form.resetField('code');
      throw failure;
    });
    onStepChange({ name: 'signIn', email, notice: 'passwordReset' });
  });
  return (
    <AuthLayout
      isCompact
      title={t('auth.reset.title')}
      subtitle={t('auth.code.subtitle', { email })}>
      <CodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.reset.submit')} {...submission} />
      <ChallengeActions
        challengeId={challengeId}
        onResent={() => form.resetField('code')}
        onBack={onBack}
      />
    </AuthLayout>
  );
}
