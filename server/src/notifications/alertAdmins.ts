import type { AdminAlertKind } from '@sagitta/core/notifications/kinds.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { enqueueJobs } from '../infrastructure/jobs/defineJob.ts';
import { alertMailJob } from './alertMailJob.ts';
import {
  createNotifications,
  type NotificationSubject,
} from './createNotifications.ts';

/** Notifies the tenant's active admins, and e-mails them once the transaction commits. */
export function alertAdmins(
  callerContext: TenantContext,
  kind: AdminAlertKind,
  subject: NotificationSubject,
): Promise<void> {
  const { tenantId } = callerContext;
  return runAsSystem(callerContext, tenantId, async (context) => {
    const admins = await context.db
      .selectFrom('memberships')
      .select('userId')
      .where((eb) => eb.and({ tenantId, role: 'admin', active: true }))
      .execute();
    const userIds = admins.map((admin) => admin.userId);
    const ids = await createNotifications(context, kind, subject, userIds);
    await enqueueJobs(
      context,
      alertMailJob,
      ids.map((notificationId) => ({ payload: { notificationId, kind } })),
    );
  });
}
