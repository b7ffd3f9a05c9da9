import { buildAlertMessage } from '@sagitta/core/notifications/alertMessage.ts';
import { isAlarm } from '@sagitta/core/notifications/kinds.ts';
import type { Alert } from '@sagitta/core/notifications/schemas.ts';
import { z } from 'zod';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJobs,
  implementJob,
} from '../infrastructure/jobs/defineJob.ts';
import { listUnreadAlerts } from '../notifications/listUnreadAlerts.ts';

const pushJob = defineJob({
  name: 'send_push',
  pool: 'alerts',
  payloadSchema: z.object({
    notificationId: z.uuid(),
    subscriptionId: z.uuid(),
  }),
  maxAttempts: 8,
});

/** One job per device, so that a retry repeats no other device's message. */
export async function enqueuePushes(
  context: TenantContext,
  alerts: (Alert & { userId: string })[],
): Promise<void> {
  if (alerts.length === 0) return;
  const subscriptions = await context.db
    .selectFrom('pushSubscriptions')
    .select(['id', 'userId'])
    .where('userId', 'in', [...new Set(alerts.map(({ userId }) => userId))])
    .execute();
  const subscriptionsByUser = Map.groupBy(subscriptions, (row) => row.userId);
  const calls = alerts.flatMap((alert) =>
    (subscriptionsByUser.get(alert.userId) ?? []).map(({ id }) => ({
      payload: { notificationId: alert.notificationId, subscriptionId: id },
      key: `${alert.notificationId}:${id}`,
      priority: isAlarm(alert) ? 0 : 1,
    })),
  );
  await enqueueJobs(context, pushJob, calls);
}

export const pushHandler = implementJob(
  pushJob,
  async ({ services: { database, pushSender, logger }, tenantId, payload }) => {
    const [alert] = await database.runInSystemTransaction(tenantId, (context) =>
      listUnreadAlerts(context, { ids: [payload.notificationId] }),
    );
    if (!alert || alert.isSilenced) return;
    const subscription = await database.runInAccountTransaction(
      alert.userId,
      ({ db }) =>
        db
          .selectFrom('pushSubscriptions')
          .select(['address', 'destination', 'language'])
          .where('id', '=', payload.subscriptionId)
          .executeTakeFirst(),
    );
    if (!subscription) return;
    const { address, destination, language } = subscription;
    const { platform } = destination;
    if (!pushSender.settings.platforms.includes(platform)) return;

    const message = buildAlertMessage(alert, language);
    if ((await pushSender.sendPush(destination, message)) === 'sent') return;
    logger.info({ platform }, 'push destination is unregistered');
    await database.runInAccountTransaction(alert.userId, ({ db }) =>
      db
        .deleteFrom('pushSubscriptions')
        .where('address', '=', address)
        .execute(),
    );
  },
);
