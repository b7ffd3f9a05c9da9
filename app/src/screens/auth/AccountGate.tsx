import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { ErrorState } from '../../components/states/ErrorState.tsx';
import { Skeleton } from '../../components/states/Skeleton.tsx';
import { signOut, useStorageKeyQuery } from '../../services/authService.ts';
import { useProfileQuery } from '../../services/profileService.ts';
import { updateSession, useSessionStore } from '../../store/sessionStore.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { BrandHeader } from './BrandHeader.tsx';
import { DisclaimerScreen } from './DisclaimerScreen.tsx';

interface GateProps {
  children: ReactNode;
}

/**
 * Mounts `children` once the user's session has been unlocked and the disclaimer
 * accepted. They then stay mounted, through locks and expiry, until the user changes.
 */
export function AccountGate({ children }: GateProps): ReactNode {
  const { t } = useTranslation();
  const { profile, storageKey } = useSessionStore();
  const { error, isFetching, refetch } = useStorageKeyQuery();
  const [openedUserId, setOpenedUserId] = useState<string | null>(null);
  if (profile && storageKey && profile.userId !== openedUserId) {
    setOpenedUserId(profile.userId);
  }

  if (profile?.userId === openedUserId) {
    return <DisclaimerGate key={openedUserId}>{children}</DisclaimerGate>;
  }
  if (!error || isFetching) {
    return (
      <Column grows justify="center">
        <Skeleton>
          <BrandHeader />
        </Skeleton>
      </Column>
    );
  }
  return (
    <AuthLayout isCompact>
      <ErrorState error={error} onRetry={refetch} />
      <Button
        isCompact
        variant="text"
        label={t('auth.signOut')}
        onPress={() => void signOut()}
      />
    </AuthLayout>
  );
}

function DisclaimerGate({ children }: GateProps): ReactNode {
  const profile = useProfileQuery().data;
  // The session's copy names the user on the lock screen and in other windows.
  useEffect(() => {
    const userId = useSessionStore.getState().profile?.userId;
    if (profile && profile.userId === userId) updateSession({ profile });
  }, [profile]);
  return profile?.disclaimerAcceptedAt ? children : <DisclaimerScreen />;
}
