import { buildAlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import { isActiveAlarm } from '@sagitta/core/notifications/kinds.ts';
import type { Alert } from '@sagitta/core/notifications/schemas.ts';
import { useEffect, useRef, useState } from 'react';
import { useIsOnline } from '../../services/connectivityService.ts';
import { useUnreadAlerts } from '../../services/notificationService.ts';
import { playAlarm } from '../../services/platform/playAlarm';
import { systemNotifications } from '../../services/platform/systemNotifications';
import { viewerWindow } from '../../services/platform/viewerWindow';
import { subscribeToServerEvent } from '../../services/realtimeService.ts';
import { openAlert, useAlertStore } from '../../store/alertStore.ts';
import { usePreferencesStore } from '../../store/preferencesStore.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { showAlertToast } from '../../utils/toasts.ts';

/** A notification that is raised again keeps its id. */
function getAlertKey({ notificationId, createdAt }: Alert): string {
  return `${notificationId} ${createdAt}`;
}

/** In the open tenant, these have their own dialog. */
function hasDialog({ kind, tenantId }: Alert): boolean {
  return (
    (kind === 'critical_result' || kind === 'findings_changed') &&
    tenantId === useSessionStore.getState().tenantId
  );
}

/** A phone hides the Alerts badge while a case is open, so a reader would miss these. */
function isUrgentWork({ kind, priority }: Alert): boolean {
  return priority === 'urgent' && (kind === 'urgent' || kind === 'new');
}

function announceAlert(alert: Alert, announcedKeys: Set<string>): void {
  if (announcedKeys.has(getAlertKey(alert))) return;
  announcedKeys.add(getAlertKey(alert));
  if (alert.isSilenced || viewerWindow.isSecondWindow()) return;

  const { permission, isPushActive } = useAlertStore.getState();
  const { isLocked } = useSessionStore.getState();
  const message = buildAlertMessage(
    alert,
    usePreferencesStore.getState().language,
  );
  if (
    (message.isAlarm || isUrgentWork(alert)) &&
    !isLocked &&
    !hasDialog(alert)
  ) {
    showAlertToast(message, () => openAlert(alert));
  }
  // The system may refuse either one. The badge and the lock screen still show the alert.
  void Promise.allSettled([
    message.isAlarm ? playAlarm() : Promise.resolve(),
    permission === 'granted' && !isPushActive
      ? systemNotifications.showMessage(message)
      : Promise.resolve(),
  ]);
}

/** Announces each alert from the socket, and each alarm or urgent case that was raised while it was disconnected. */
export function useAlertAnnouncements(): void {
  const [announcedKeys] = useState(() => new Set<string>());
  const initialKeysRef = useRef<Set<string>>(undefined);
  const alerts = useUnreadAlerts();
  const isOnline = useIsOnline();

  useEffect(() => {
    // After an offline start, the first list can hold alarms raised since then.
    if (!isOnline) initialKeysRef.current ??= new Set();
    if (!alerts) return;
    initialKeysRef.current ??= new Set(alerts.map(getAlertKey));
    for (const alert of alerts) {
      if (
        (isActiveAlarm(alert) || isUrgentWork(alert)) &&
        !initialKeysRef.current.has(getAlertKey(alert))
      )
        announceAlert(alert, announcedKeys);
    }
  }, [alerts, isOnline, announcedKeys]);

  useEffect(
    () =>
      subscribeToServerEvent('notification:new', (alert) =>
        announceAlert(alert, announcedKeys),
      ),
    [announcedKeys],
  );
}
