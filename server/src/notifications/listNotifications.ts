import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import { casePatientColumn } from '../cases/caseHeaderColumns.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';

/** The join hides notifications of cases that the recipient can no longer read. */
export function listNotifications(
  { db, tenantId, userId }: MemberContext,
  page: PageRequest,
): Promise<Page<CaseNotification>> {
  return fetchPage(
    db
      .selectFrom('notifications')
      .innerJoin('cases', 'cases.id', 'notifications.caseId')
      .where('notifications.tenantId', '=', tenantId)
      .where('cases.tenantId', '=', tenantId)
      .where('notifications.userId', '=', userId)
      .selectAll('notifications')
      .select(['modality', 'bodyPart', 'priority', casePatientColumn]),
    {
      columns: ['notifications.createdAt', 'notifications.id'],
      direction: 'desc',
    },
    page,
  );
}
