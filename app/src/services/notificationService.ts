import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import type {
  CaseNotification,
  UnreadAlert,
} from '@sagitta/core/notifications/schemas.ts';
import type { QueryMeta } from '@tanstack/react-query';
import { useSessionStore } from '../store/sessionStore.ts';
import { showErrorToast } from '../utils/toasts.ts';
import { callApi } from './api/client.ts';
import { useApiQuery, usePagedQuery, type PagedQuery } from './api/hooks.ts';
import { invalidateRoutes } from './api/queryClient.ts';

const { listNotifications, listOwnAlerts } = notificationRoutes;

/** A locked session gets no case events, so it polls for alarms that have ended. */
const LOCKED_POLL_INTERVAL_MS = 30_000;

const meta: QueryMeta = {
  refetchOn: ['notification:new', 'notification:read'],
};

export function useNotificationsQuery(): PagedQuery<CaseNotification> {
  return usePagedQuery(listNotifications, { query: {} }, { meta });
}

/** Of all the user's tenants, also while locked. Undefined until loaded. */
export function useUnreadAlerts(): UnreadAlert[] | undefined {
  const { isLocked, isExpired } = useSessionStore();
  return useApiQuery(
    listOwnAlerts,
    {},
    {
      meta: { ...meta, allowsLockedSession: true },
      enabled: !isExpired,
      // A locked session also learns of its expiry or revocation from this call's 401.
      refetchInterval: isLocked && LOCKED_POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
    },
  ).data?.items;
}

export function useUnreadNotificationCount(): number {
  return useUnreadAlerts()?.length ?? 0;
}

/** Without `id`, marks all of the tenant's. Shows a failure as a toast. */
export function markNotificationsRead(tenantId: string, id?: string): void {
  callApi(
    notificationRoutes.markNotificationsRead,
    { body: { id } },
    { tenantId },
  ).then(
    () => invalidateRoutes(listNotifications, listOwnAlerts),
    (error: unknown) =>
      showErrorToast(error, () => markNotificationsRead(tenantId, id)),
  );
}
