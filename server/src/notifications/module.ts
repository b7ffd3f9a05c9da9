import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { alertMailHandler } from './alertMailJob.ts';
import { listNotifications } from './listNotifications.ts';
import { listOwnAlerts } from './listUnreadAlerts.ts';
import { markNotificationsRead } from './markNotificationsRead.ts';
import { timedAlertChecks } from './timedAlerts.ts';

export const notificationModule: DomainModule = {
  routes: [
    implementTenantRoute(
      notificationRoutes.listNotifications,
      (context, { query }) => listNotifications(context, query),
    ),
    implementTenantRoute(
      notificationRoutes.markNotificationsRead,
      (context, { body }) =>
        markNotificationsRead(context, {
          userId: context.userId,
          ids: body.id ? [body.id] : undefined,
        }),
    ),
    implementRoute(
      notificationRoutes.listOwnAlerts,
      async ({ services, session }) =>
        createSinglePage(
          await listOwnAlerts(services.database, session.userId),
        ),
    ),
  ],
  jobs: [alertMailHandler],
  checks: timedAlertChecks,
};
