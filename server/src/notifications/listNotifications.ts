import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import { casePatientColumn } from '../cases/caseHeaderColumns.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import { selectNotifications } from './selectNotifications.ts';

export function listNotifications(
  context: MemberContext,
  page: PageRequest,
): Promise<Page<CaseNotification>> {
  return fetchPage(
    selectNotifications(context)
      .where('notifications.userId', '=', context.userId)
      .selectAll('notifications')
      .select([
        'cases.status as caseStatus',
        'modality',
        'bodyPart',
        sql<
          CaseNotification['patient']
        >`CASE WHEN cases.id IS NOT NULL THEN ${casePatientColumn.expression} END`.as(
          'patient',
        ),
        sql<
          string | null
        >`(SELECT name FROM locations WHERE tenant_id = notifications.tenant_id
          AND id = coalesce(notifications.location_id, file_groups.location_id))`.as(
          'locationName',
        ),
        sql<string | null>`file_groups.headers -> 0 -> 'patient' ->> 'name'`.as(
          'filePatientName',
        ),
      ]),
    {
      columns: ['notifications.createdAt', 'notifications.id'],
      direction: 'desc',
    },
    page,
  );
}
