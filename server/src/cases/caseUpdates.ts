import assert from 'node:assert/strict';
import {
  canTransitionCase,
  type CaseStatus,
} from '@sagitta/core/cases/status.ts';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import type { Cases } from '../infrastructure/database/schema.generated.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { publishEvents } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { markObsoleteAlertsRead } from '../notifications/markObsoleteAlertsRead.ts';

export type CaseRow = Selectable<Cases>;

const CASE_COLUMNS = sql.raw(`
  accession_key, accession_number, acknowledged_study_revision, assigned_at, assignee_id,
  body_part, cancellation_reason, cancelled_at, closed_at, created_at, due_at, finalized_at,
  history, id, is_allocation_blocked, is_auto_allocated, is_entered_in_error, location_id,
  modality, patient_id, priority, priority_rank, queued_at, referrer_name, referrer_phone,
  revision, status, study_instance_uid, study_revision, tenant_id, uploaded_at, visit_id`);

const queryLockedCase = definePreparedQuery(
  ['tenantId', 'caseId'],
  ({ tenantId, caseId }: { tenantId: string; caseId: string }) =>
    sql<CaseRow>`SELECT ${CASE_COLUMNS} FROM cases
      WHERE tenant_id = ${tenantId} AND id = ${caseId} FOR NO KEY UPDATE`,
);

/** Locks a case until the transaction ends. A case that the caller may only read is not found. */
export async function lockCase(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<CaseRow> {
  const [row] = await queryLockedCase({ db, tenantId, caseId });
  return requireRow(row, 'case');
}

/** Does what `lockCase` does for each id, in an order that keeps overlapping calls from deadlocking. */
export async function lockCases(
  { db, tenantId }: TenantContext,
  caseIds: string[],
): Promise<CaseRow[]> {
  const rows = await db
    .selectFrom('cases')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('id', 'in', caseIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return Array.from(new Set(caseIds), (_, index) =>
    requireRow(rows[index], 'case'),
  );
}

export function checkCaseStatus(
  { status }: CaseRow,
  isAllowed: (status: CaseStatus) => boolean,
): void {
  if (isAllowed(status)) return;
  throw new ApiError('invalid_case_status', `case status is ${status}`);
}

/** Changes locked cases, enforcing the status transitions. It tells the clients, and ends the alerts that no longer apply. */
export async function updateCases(
  context: TenantContext,
  lockedCases: CaseRow[],
  changes: Updateable<Cases>,
): Promise<CaseRow[]> {
  for (const { status } of lockedCases) {
    if (changes.status && !canTransitionCase(status, changes.status)) {
      throw new ApiError(
        'invalid_case_status',
        `case status cannot change from ${status} to ${changes.status}`,
      );
    }
  }
  const previousAssigneeIds = new Map(
    lockedCases.map(({ id, assigneeId }) => [id, assigneeId]),
  );
  const caseIds = lockedCases.map(({ id }) => id);
  const updatedCases = await context.db
    .updateTable('cases')
    .set(changes)
    .where('tenantId', '=', context.tenantId)
    .where('id', 'in', caseIds)
    .returningAll()
    .execute();
  assert.equal(updatedCases.length, lockedCases.length);
  if ('status' in changes || 'assigneeId' in changes) {
    await markObsoleteAlertsRead(context, caseIds);
  }
  await publishEvents(
    context,
    'case:updated',
    updatedCases.map((row) =>
      buildCaseEvent(context.tenantId, row, previousAssigneeIds.get(row.id)),
    ),
  );
  return updatedCases;
}

export async function updateCase(
  context: TenantContext,
  lockedCase: CaseRow,
  changes: Updateable<Cases>,
): Promise<CaseRow> {
  const [updatedCase] = await updateCases(context, [lockedCase], changes);
  return updatedCase!;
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

/** `extraUserId` is someone outside the case's rooms, such as its previous assignee or a grant's recipient. */
function buildCaseEvent(
  tenantId: string,
  caseRow: CaseAudience,
  extraUserId: string | null | undefined,
): { roomNames: string[]; payload: { caseId: string } } {
  const roomNames = listCaseRooms(tenantId, caseRow);
  if (extraUserId) roomNames.push(rooms.forUser(tenantId, extraUserId));
  return { roomNames, payload: { caseId: caseRow.id } };
}

export function publishCaseUpdate(
  context: TenantContext,
  cases: CaseAudience | CaseAudience[],
  extraUserId: string | null = null,
): Promise<void> {
  return publishEvents(
    context,
    'case:updated',
    [cases]
      .flat()
      .map((row) => buildCaseEvent(context.tenantId, row, extraUserId)),
  );
}
