import { useEffect, type ReactNode } from 'react';
import { systemNotifications } from '../../services/platform/systemNotifications';
import { usePushRegistration } from '../../services/pushService.ts';
import { openAlert } from '../../store/alertStore.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { useAlertAnnouncements } from './useAlertAnnouncements.ts';

/** Receives alerts and taps on them, whichever tenant is open and also behind the lock. */
export function AlertHost(): ReactNode {
  const token = useSessionStore((session) => session.token);
  useEffect(() => systemNotifications.subscribeToTaps(openAlert), []);
  return token !== null && <SessionAlerts key={token} />;
}

function SessionAlerts(): ReactNode {
  usePushRegistration();
  useAlertAnnouncements();
  return null;
}
