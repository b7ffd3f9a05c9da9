import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  AuditEvent,
  AuditFilter,
  FieldChange,
  FieldValue,
} from '@sagitta/core/audit/schemas.ts';
import type { SelectQueryBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { loadAuditNames, type AuditNames } from './loadAuditNames.ts';
import type { AuditDetails } from './recordAuditEvent.ts';

export interface AuditEntry extends AuditEvent {
  /** What remains of the stored details besides the event's own fields. */
  otherDetails: Record<string, unknown>;
}

/** The filter's patient and the duplicates that were merged into them. */
export async function listFilteredPatientIds(
  { db, tenantId }: TenantContext,
  { patientId }: AuditFilter,
): Promise<string[]> {
  if (!patientId) return [];
  const tombstones = await db
    .selectFrom('patientTombstones')
    .select('patientId')
    .where((eb) => eb.and({ tenantId, successorId: patientId }))
    .execute();
  return [patientId, ...tombstones.map((tombstone) => tombstone.patientId)];
}

export function selectAuditEvents(
  { db, tenantId }: TenantContext,
  { userId, action, since, until }: AuditFilter,
  patientIds: string[],
): SelectQueryBuilder<DB, 'auditEvents', object> {
  let query = db.selectFrom('auditEvents').where('tenantId', '=', tenantId);
  if (userId) query = query.where('userId', '=', userId);
  if (patientIds.length > 0) query = query.where('patientId', 'in', patientIds);
  if (action) query = query.where('action', '=', action);
  if (since) query = query.where('at', '>=', since);
  if (until) query = query.where('at', '<', until);
  return query;
}

export async function searchAuditEvents(
  context: TenantContext,
  request: AuditFilter & PageRequest,
): Promise<Page<AuditEntry>> {
  const patientIds = await listFilteredPatientIds(context, request);
  const page = await fetchPage(
    selectAuditEvents(context, request, patientIds).selectAll(),
    { columns: ['at', 'id'], direction: 'desc' },
    request,
  );
  const rows = page.items.map((row) => {
    const details = row.details as AuditDetails;
    return { ...row, details, caseId: details.caseId ?? null };
  });
  const names = await loadAuditNames(context, rows);
  const items = rows.map((row): AuditEntry => {
    const {
      changes = [],
      refusal = null,
      inviteeEmail = null,
      name = inviteeEmail,
      ...otherDetails
    } = row.details;
    // Someone who declined an invitation is not a member, and is known by address.
    const user = names.users.get(row.userId);
    return {
      ...row,
      userName: user?.displayName ?? inviteeEmail,
      userEmail: user?.email ?? inviteeEmail,
      patient: names.patients.get(row.patientId) ?? null,
      entityName:
        names.entities.get(row.entityId) ??
        names.entities.get(row.caseId) ??
        name,
      changes: changes.map((change) => replaceLocationIds(change, names)),
      refusal,
      otherDetails,
    };
  });
  return { ...page, items };
}

function replaceLocationIds(
  change: FieldChange,
  { entities }: AuditNames,
): FieldChange {
  if (change.field !== 'locationIds') return change;
  const mapToNames = (ids: FieldValue): FieldValue =>
    Array.isArray(ids)
      ? ids.flatMap((id) => entities.get(id) ?? []).sort()
      : [];
  return {
    field: 'locations',
    before: change.before && mapToNames(change.before),
    after: mapToNames(change.after),
  };
}
