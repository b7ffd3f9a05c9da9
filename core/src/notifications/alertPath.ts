import type { AlertTarget } from './schemas.ts';

/** The web address that switches to the notification's tenant and opens its subject. */
export function buildAlertPath({
  tenantId,
  caseId,
  studyReviewId,
  notificationId,
}: AlertTarget): string {
  const ids = { tenantId, caseId, studyReviewId, notificationId };
  const parameters = Object.entries(ids).flatMap(([name, id]) =>
    id ? `${name}=${id}` : [],
  );
  return `/app/?${parameters.join('&')}`;
}
