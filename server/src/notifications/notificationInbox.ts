import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

const MAX_UNREAD_COUNT = 100;

/** The join hides notifications of cases that the recipient can no longer read. */
function selectOwnNotifications({
  db,
  tenantId,
  userId,
}: MemberContext): SelectQueryBuilder<DB, 'notifications' | 'cases', object> {
  return db
    .selectFrom('notifications')
    .innerJoin('cases', 'cases.id', 'notifications.caseId')
    .where('notifications.tenantId', '=', tenantId)
    .where('cases.tenantId', '=', tenantId)
    .where('notifications.userId', '=', userId);
}

export function listNotifications(
  context: MemberContext,
  page: PageRequest,
): Promise<Page<CaseNotification>> {
  return fetchPage(
    selectOwnNotifications(context)
      .innerJoin('patients', 'patients.id', 'cases.patientId')
      .where('patients.tenantId', '=', context.tenantId)
      .selectAll('notifications')
      .select(['modality', 'bodyPart', 'priority', patientSummaryColumn]),
    {
      columns: ['notifications.createdAt', 'notifications.id'],
      direction: 'desc',
    },
    page,
  );
}

export async function countUnreadNotifications(
  context: MemberContext,
): Promise<{ unreadCount: number }> {
  const rows = await selectOwnNotifications(context)
    .select('notifications.id')
    .where('read', '=', false)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return { unreadCount: rows.length };
}
