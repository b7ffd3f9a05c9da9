import { challengeResponseSchema } from '@sagitta/core/auth/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { hasErrorCode } from '../../services/api/ApiError.ts';
import { completeSignIn } from '../../services/authService.ts';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { ChallengeActions } from './ChallengeActions.tsx';
import { CodeField } from './CodeField.tsx';
import { ErrorCallout } from './ErrorCallout.tsx';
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

  const { submitForm, isSubmitting, error } = useAccountSubmit(form, (values) =>
    completeSignIn(values).catch((failure: unknown) => {
      if (hasErrorCode(failure, 'incorrect_code', 'code_expired')) clearCode();
      throw failure;
    }),
  );
  return (
    <AuthLayout
      isCompact
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email: origin.email })}>
      <CodeField control={form.control} name="code" onComplete={submitForm} />
      <ErrorCallout error={error} />
      <Button
        label={t('auth.code.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <ChallengeActions
        challengeId={challengeId}
        onResent={clearCode}
        onBack={onBack}
      />
    </AuthLayout>
  );
}
