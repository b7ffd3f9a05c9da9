import { credentialsSchema } from '@sagitta/core/auth/schemas.ts';
import { useMutation, useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import {
  signOut,
  unlockWithDevice,
  unlockWithPassword,
} from '../../services/authService.ts';
import { useIsOnline } from '../../services/connectivityService.ts';
import { isDeviceUnlockAvailable } from '../../services/platform/deviceUnlock';
import { useSessionStore } from '../../store/sessionStore.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { LockScreenAlarms } from '../notifications/LockScreenAlarms.tsx';
import { PasswordField } from './AccountFields.tsx';
import { AuthLayout } from './AuthLayout.tsx';
import { ErrorCallout } from './ErrorCallout.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

const formSchema = credentialsSchema.pick({ password: true });

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useSessionStore((session) => session.profile);
  const isOnline = useIsOnline();
  const isDesktop = useIsDesktop();
  const form = useZodForm(formSchema, { password: '' });
  const { submitForm, isSubmitting, error } = useAccountSubmit(
    form,
    ({ password }) => unlockWithPassword(password),
  );
  const { data: canUseDevice, refetch: recheckDevice } = useQuery({
    queryKey: ['isDeviceUnlockAvailable'],
    queryFn: isDeviceUnlockAvailable,
    gcTime: 0,
  });
  const deviceUnlock = useMutation({
    mutationFn: unlockWithDevice,
    onError: () => recheckDevice(),
  });

  return (
    <AuthLayout
      title={t('lock.title')}
      subtitle={
        profile ? `${profile.displayName}\n${profile.email}` : undefined
      }>
      <LockScreenAlarms />
      {!isOnline && !canUseDevice ? (
        <Callout tone="warning" message={t('lock.needsConnection')} />
      ) : (
        <ErrorCallout error={error ?? deviceUnlock.error} />
      )}
      {canUseDevice && (
        <Button
          icon={ScanFace}
          label={t('lock.useDevice')}
          isBusy={deviceUnlock.isPending}
          onPress={() => deviceUnlock.mutate()}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        autoFocus={isDesktop}
        onSubmitEditing={submitForm}
      />
      <Button
        variant={canUseDevice ? 'secondary' : 'primary'}
        label={t('lock.unlock')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <SignOutAction />
    </AuthLayout>
  );
}

/** Asks in place, because the app's dialogs are hidden behind the lock. */
function SignOutAction(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useMutation({ mutationFn: signOut });
  return (
    <>
      {isConfirming && (
        <Callout tone="warning" message={t('settings.signOutMessage')} />
      )}
      <Button
        isCompact
        variant={isConfirming ? 'destructive' : 'text'}
        label={t(isConfirming ? 'auth.signOut' : 'lock.switchAccount')}
        isBusy={signingOut.isPending}
        onPress={() =>
          isConfirming ? signingOut.mutate() : setIsConfirming(true)
        }
      />
    </>
  );
}
