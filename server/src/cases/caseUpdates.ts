import {
  canTransitionCase,
  type CaseStatus,
} from '@sagitta/core/cases/status.ts';
import type { Selectable, Updateable } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Cases } from '../infrastructure/database/schema.generated.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

export type CaseRow = Selectable<Cases>;

/** Locks a case until the transaction ends. A case that the caller may only read is not found. */
export async function lockCase(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<CaseRow> {
  const row = await db
    .selectFrom('cases')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('id', '=', caseId)
    .forNoKeyUpdate()
    .executeTakeFirst();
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
