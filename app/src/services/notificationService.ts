import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type PagedQuery,
} from './api/hooks.ts';

const { listNotifications, countUnreadNotifications, markNotificationsRead } =
  notificationRoutes;

export function useNotificationsQuery(): PagedQuery<CaseNotification> {
  return usePagedQuery(
    listNotifications,
    { query: {} },
    { meta: { refetchOn: ['notification:new'] } },
  );
}

export function useUnreadNotificationCount(): number {
  const { data } = useApiQuery(
    countUnreadNotifications,
    {},
    { meta: { refetchOn: ['notification:new'] } },
  );
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationsReadMutation(): ApiMutation<
  typeof markNotificationsRead
> {
  return useApiMutation(markNotificationsRead, {
    invalidates: [listNotifications, countUnreadNotifications],
  });
}
