import { ADMIN_ALERT_KINDS } from '@sagitta/core/notifications/kinds.ts';
import { z } from 'zod';
import { defineJob, implementJob } from '../infrastructure/jobs/defineJob.ts';
import { buildAlertMail } from './buildAlertMail.ts';

export const alertMailJob = defineJob({
  name: 'send_alert_mail',
  pool: 'mail',
  payloadSchema: z.object({
    notificationId: z.uuid(),
    kind: z.enum(ADMIN_ALERT_KINDS),
  }),
  maxAttempts: 10,
});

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
