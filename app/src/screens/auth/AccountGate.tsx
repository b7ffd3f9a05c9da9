import { useEffect, useState, type ReactNode } from 'react';
import { useStorageKeyQuery } from '../../services/authService.ts';
import { useProfileQuery } from '../../services/profileService.ts';
import { updateSession, useSessionStore } from '../../store/sessionStore.ts';
import { DisclaimerScreen } from './DisclaimerScreen.tsx';
import { PendingGate } from './PendingGate.tsx';

interface GateProps {
  children: ReactNode;
}

/**
 * Mounts `children` once the user's session has been unlocked and the disclaimer
 * accepted. They then stay mounted, through locks and expiry, until the user changes.
 */
export function AccountGate({ children }: GateProps): ReactNode {
  const { profile, storageKey } = useSessionStore();
  const keyQuery = useStorageKeyQuery();
  const [openedUserId, setOpenedUserId] = useState<string | null>(null);
  if (profile && storageKey && profile.userId !== openedUserId) {
    setOpenedUserId(profile.userId);
  }

  if (profile?.userId === openedUserId) {
    return <DisclaimerGate key={openedUserId}>{children}</DisclaimerGate>;
  }
  return <PendingGate query={keyQuery} />;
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
