import { sql, type Selectable } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { FileGroups } from '../infrastructure/database/schema.generated.ts';
import type { ReceivedStudy } from './receivedStudies.ts';

export type FileGroup = Selectable<FileGroups>;

/** Whether a row of `file_groups` still takes files. Its case may have been cancelled, or given up the study. */
export const isActiveGroup = sql<boolean>`NOT is_closed AND (file_groups.case_id IS NULL OR EXISTS (
  SELECT FROM cases WHERE tenant_id = file_groups.tenant_id AND id = file_groups.case_id
    AND status <> 'cancelled' AND NOT is_entered_in_error
    AND study_instance_uid = file_groups.headers -> 0 ->> 'studyInstanceUid' OFFSET 0))`;

export function listFileGroups(
  { db, tenantId }: TenantContext,
  { id: receivedStudyId }: ReceivedStudy,
): Promise<(FileGroup & { isActive: boolean })[]> {
  return db
    .selectFrom('fileGroups')
    .selectAll()
    .select(isActiveGroup.as('isActive'))
    .where((eb) => eb.and({ tenantId, receivedStudyId }))
    .orderBy('createdAt')
    .execute();
}
