import {
  canTransitionCase,
  type CaseStatus,
} from '@sagitta/core/cases/status.ts';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Cases } from '../infrastructure/database/schema.generated.ts';
import { executePrepared } from '../infrastructure/database/Transaction.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

export type CaseRow = Selectable<Cases>;

// Not *, because a prepared statement fails once an upgrade adds a column to its result.
const CASE_COLUMNS = sql.raw(`
  accession_key, accession_number, acknowledged_study_revision, assigned_at, assignee_id,
  body_part, cancellation_reason, cancelled_at, closed_at, created_at, due_at, finalized_at,
  history, id, is_allocation_blocked, is_auto_allocated, is_entered_in_error, location_id,
  modality, patient_id, priority, priority_rank, queued_at, referrer_name, referrer_phone,
  revision, status, study_instance_uid, study_revision, tenant_id, uploaded_at, visit_id`);

/** Locks a case until the transaction ends. A case that the caller may only read is not found. */
export async function lockCase(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<CaseRow> {
  const [row] = await executePrepared(
    db,
    sql<CaseRow>`SELECT ${CASE_COLUMNS} FROM cases
      WHERE tenant_id = ${tenantId} AND id = ${caseId} FOR NO KEY UPDATE`,
  );
  return requireRow(row, 'case');
}

export function checkCaseStatus(
  { status }: CaseRow,
  isAllowed: (status: CaseStatus) => boolean,
): void {
  if (isAllowed(status)) return;
  throw new ApiError('invalid_case_status', `case status is ${status}`);
}

/** Changes a case from `lockCase`, enforcing the status transitions, and tells the clients. */
export async function updateCase(
  context: TenantContext,
  lockedCase: CaseRow,
  changes: Updateable<Cases>,
): Promise<CaseRow> {
  const { status } = lockedCase;
  if (changes.status && !canTransitionCase(status, changes.status)) {
    throw new ApiError(
      'invalid_case_status',
      `case status cannot change from ${status} to ${changes.status}`,
    );
  }
  const updatedCase = await context.db
    .updateTable('cases')
    .set(changes)
    .where('tenantId', '=', context.tenantId)
    .where('id', '=', lockedCase.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishCaseUpdate(context, updatedCase, lockedCase.assigneeId);
  return updatedCase;
}

type CaseAudience = Pick<CaseRow, 'id' | 'locationId' | 'assigneeId'>;

export function listCaseRooms(
  tenantId: string,
  { id, locationId, assigneeId }: CaseAudience,
): string[] {
  return [
    rooms.forAdmins(tenantId),
    rooms.forLocation(tenantId, locationId),
    rooms.forCase(tenantId, id),
    ...(assigneeId ? [rooms.forUser(tenantId, assigneeId)] : []),
  ];
}

export function publishCaseUpdate(
  context: TenantContext,
  caseRow: CaseAudience,
  previousAssigneeId: string | null = null,
): Promise<void> {
  const { tenantId } = context;
  const roomNames = listCaseRooms(tenantId, caseRow);
  if (previousAssigneeId)
    roomNames.push(rooms.forUser(tenantId, previousAssigneeId));
  return publishEvent(context, roomNames, 'case:updated', {
    caseId: caseRow.id,
  });
}
