import type { AlertTarget } from './schemas.ts';

/** The web address that switches to the notification's tenant and opens its subject. */
export function buildAlertPath({
  tenantId,
  caseId,
  studyReviewId,
  notificationId,
  kind,
}: AlertTarget): string {
  const ids = { tenantId, caseId, studyReviewId, notificationId };
  const parameters = Object.entries(ids).flatMap(([name, id]) =>
    id ? `${name}=${id}` : [],
  );
  if (kind === 'message') parameters.push(`kind=${kind}`);
  return `/app/?${parameters.join('&')}`;
}
