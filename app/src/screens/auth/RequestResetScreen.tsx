import { credentialsSchema } from '@sagitta/core/auth/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { startPasswordReset } from '../../services/authService.ts';
import { EmailField } from './AccountFields.tsx';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { BackToSignInButton } from './BackToSignInButton.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

const formSchema = credentialsSchema.pick({ email: true });

export function RequestResetScreen({
  step,
  onStepChange,
  onBack,
}: StepProps<'requestReset'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { email: step.email });
  const submission = useAccountSubmit(form, async ({ email }) =>
    onStepChange({
      ...(await startPasswordReset(email)),
      name: 'resetPassword',
      origin: { name: 'requestReset', email },
    }),
  );
  return (
    <AuthLayout
      isCompact
      title={t('auth.reset.requestTitle')}
      subtitle={t('auth.reset.requestSubtitle')}>
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('auth.reset.sendCode')} {...submission} />
      <BackToSignInButton onPress={onBack} />
    </AuthLayout>
  );
}
