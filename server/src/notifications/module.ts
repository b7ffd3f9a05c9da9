import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { alertMailHandler } from './alertAdmins.ts';
import { markNotificationsRead } from './markNotificationsRead.ts';
import {
  countUnreadNotifications,
  listNotifications,
} from './notificationInbox.ts';

export const notificationModule: DomainModule = {
  routes: [
    implementTenantRoute(
      notificationRoutes.listNotifications,
      (context, { query }) => listNotifications(context, query),
    ),
    implementTenantRoute(
      notificationRoutes.countUnreadNotifications,
      countUnreadNotifications,
    ),
    implementTenantRoute(
      notificationRoutes.markNotificationsRead,
      (context, { body }) =>
        markNotificationsRead(context, { userId: context.userId, id: body.id }),
    ),
  ],
  jobs: [alertMailHandler],
};
