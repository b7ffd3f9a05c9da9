import {
  ADMIN_ALERT_KINDS,
  type AdminAlertKind,
} from '@sagitta/core/notifications/kinds.ts';
import { z } from 'zod';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJobs,
  implementJob,
} from '../infrastructure/jobs/defineJob.ts';
import { buildAlertMail } from './buildAlertMail.ts';
import {
  createNotifications,
  type NotificationSubject,
} from './createNotifications.ts';

const alertMailJob = defineJob({
  name: 'send_alert_mail',
  pool: 'mail',
  payloadSchema: z.object({
    notificationId: z.uuid(),
    kind: z.enum(ADMIN_ALERT_KINDS),
  }),
  maxAttempts: 10,
});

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

export const alertMailHandler = implementJob(
  alertMailJob,
  async ({ services, tenantId, payload }) => {
    const { database, mailer, config } = services;
    const recipient = await database.runInSystemTransaction(
      tenantId,
      ({ db }) =>
        db
          .selectFrom('notifications')
          .innerJoin('tenants', 'tenants.id', 'notifications.tenantId')
          .innerJoin('users', 'users.id', 'notifications.userId')
          .innerJoin('memberships', 'memberships.userId', 'users.id')
          .select([
            'email',
            'language',
            'caseId',
            'studyReviewId',
            'tenants.name as tenantName',
          ])
          .where('notifications.tenantId', '=', tenantId)
          .where('notifications.id', '=', payload.notificationId)
          .where('memberships.tenantId', '=', tenantId)
          .where('memberships.active', '=', true)
          .executeTakeFirst(),
    );
    if (!recipient) return;
    await mailer.sendMail(
      buildAlertMail({ ...recipient, ...payload, tenantId }, config.PUBLIC_URL),
    );
  },
);
