import { challengeResponseSchema } from '@sagitta/core/auth/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { completeSignIn, isCodeRefusal } from '../../services/authService.ts';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { ChallengeActions } from './ChallengeActions.tsx';
import { CodeField } from './CodeField.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

export function CodeScreen({
  step: { challengeId, origin },
  onBack,
}: StepProps<'code'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(challengeResponseSchema, { challengeId, code: '' });

  function clearCode(): void {
    form.resetField('code');
    form.setFocus('code');
  }

  const submission = useAccountSubmit(form, (values) =>
    completeSignIn(values).catch((failure: unknown) => {
      if (isCodeRefusal(failure)) clearCode();
      throw failure;
    }),
  );
  return (
    <AuthLayout
      isCompact
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email: origin.email })}>
      <CodeField
        control={form.control}
        name="code"
        onComplete={submission.submitForm}
      />
      <SubmitButton label={t('auth.code.submit')} {...submission} />
      <ChallengeActions
        challengeId={challengeId}
        onResent={clearCode}
        onBack={onBack}
      />
    </AuthLayout>
  );
}
