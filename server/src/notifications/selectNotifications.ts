import type { Priority } from '@sagitta/core/cases/schemas.ts';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { TenantScope } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';

type SubjectTable = 'cases' | 'fileGroups';
type JoinedSchema = {
  [Table in keyof DB]: Table extends SubjectTable
    ? Nullable<DB[Table]>
    : DB[Table];
};

/** Joins each notification's case or review, and hides it if the caller can no longer read that. */
export function selectNotifications({
  db,
  tenantId,
}: TenantScope): SelectQueryBuilder<
  JoinedSchema,
  'notifications' | SubjectTable,
  { priority: Priority }
> {
  return db
    .selectFrom('notifications')
    .leftJoin('cases', (join) =>
      join
        .on('cases.tenantId', '=', tenantId)
        .onRef('cases.id', '=', 'notifications.caseId'),
    )
    .leftJoin('fileGroups', (join) =>
      join
        .on('fileGroups.tenantId', '=', tenantId)
        .onRef('fileGroups.id', '=', 'notifications.studyReviewId'),
    )
    .select(
      sql<Priority>`coalesce(cases.priority, file_groups.priority, 'routine')`.as(
        'priority',
      ),
    )
    .where('notifications.tenantId', '=', tenantId)
    .where(sql<boolean>`(cases.id IS NOT NULL OR file_groups.id IS NOT NULL OR EXISTS (
      SELECT FROM api_keys WHERE tenant_id = ${tenantId} AND location_id = notifications.location_id))`);
}
