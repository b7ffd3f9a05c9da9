import { credentialsSchema } from '@sagitta/core/auth/schemas.ts';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { Column } from '../../components/Layout.tsx';
import { startSignIn } from '../../services/authService.ts';
import {
  canChangeServer,
  useServerUrl,
} from '../../services/platform/serverUrl';
import { formatServerUrl } from '../../services/serverSetting/serverAddress.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { EmailField, PasswordField } from './AccountFields.tsx';
import { AuthLayout } from './AuthLayout.tsx';
import type { StepProps } from './authSteps.ts';
import { ErrorCallout } from './ErrorCallout.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

export function SignInScreen({
  step: { email, notice },
  onStepChange,
}: StepProps<'signIn'>): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const serverAddress = formatServerUrl(useServerUrl() ?? '');
  const form = useZodForm(credentialsSchema, { email, password: '' });
  const { submitForm, isSubmitting, error } = useAccountSubmit(
    form,
    async (values) => {
      const challenge = await startSignIn(values);
      onStepChange({
        ...challenge,
        name: 'code',
        origin: { name: 'signIn', email: values.email },
      });
    },
  );
  const openStep = (name: 'register' | 'requestReset' | 'server'): void =>
    onStepChange({ name, email: form.getValues('email') });

  return (
    <AuthLayout title={t('auth.signIn.title')}>
      {notice && !error && (
        <Callout
          tone={notice === 'passwordReset' ? 'success' : 'info'}
          message={t(`auth.notices.${notice}`)}
        />
      )}
      <ErrorCallout error={error} />
      <EmailField
        control={form.control}
        name="email"
        autoFocus={isDesktop && !email}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoFocus={isDesktop && Boolean(email)}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.signIn.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Column>
        <Button
          isCompact
          variant="text"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => openStep('requestReset')}
        />
        <Button
          isCompact
          variant="text"
          label={t('auth.signIn.register')}
          onPress={() => openStep('register')}
        />
      </Column>
      {canChangeServer && (
        <Column align="center">
          <Button
            isCompact
            variant="secondary"
            icon={Server}
            label={serverAddress}
            aria-label={t('server.changeFrom', { address: serverAddress })}
            onPress={() => openStep('server')}
          />
        </Column>
      )}
    </AuthLayout>
  );
}
