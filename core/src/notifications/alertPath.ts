import type { AlertTarget } from './schemas.ts';

/** The web address that switches to the notification's tenant and opens its case. */
export function buildAlertPath({
  tenantId,
  caseId,
  notificationId,
}: AlertTarget): string {
  return `/app/?tenantId=${tenantId}&caseId=${caseId}&notificationId=${notificationId}`;
}
