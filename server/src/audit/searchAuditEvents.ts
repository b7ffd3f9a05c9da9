import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import {
  fieldChangeSchema,
  refusalSchema,
  type AuditEvent,
  type AuditFilter,
  type FieldChange,
  type FieldValue,
} from '@sagitta/core/audit/schemas.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { loadAuditNames, type AuditNames } from './loadAuditNames.ts';

export interface AuditEntry extends AuditEvent {
  /** What remains of the stored details besides the event's own fields. */
  otherDetails: Record<string, unknown>;
}

const changesSchema = fieldChangeSchema.array().catch([]);

export function selectAuditEvents(
  { db, tenantId }: TenantContext,
  { userId, patientId, action, since, until }: AuditFilter,
): SelectQueryBuilder<DB, 'auditEvents', object> {
  let query = db.selectFrom('auditEvents').where('tenantId', '=', tenantId);
  if (userId) query = query.where('userId', '=', userId);
  if (patientId) query = query.where('patientId', '=', patientId);
  if (action) query = query.where('action', '=', action);
  if (since) query = query.where('at', '>=', since);
  if (until) query = query.where('at', '<', until);
  return query;
}

export async function searchAuditEvents(
  context: TenantContext,
  request: AuditFilter & PageRequest,
): Promise<Page<AuditEntry>> {
  const { items: rows, nextCursor } = await fetchPage(
    selectAuditEvents(context, request).selectAll(),
    { columns: ['at', 'id'], direction: 'desc' },
    request,
  );
  const names = await loadAuditNames(context, rows);
  const items = rows.map((row): AuditEntry => {
    const { changes, refusal, inviteeEmail, ...otherDetails } =
      row.details as Record<string, unknown>;
    const invitee = typeof inviteeEmail === 'string' ? inviteeEmail : null;
    // Someone who declined an invitation is not a member, and is known by address.
    const user = names.users.get(row.userId);
    return {
      ...row,
      userName: user?.displayName ?? invitee,
      userEmail: user?.email ?? invitee,
      patient: names.patients.get(row.patientId) ?? null,
      entityName: invitee ?? names.entities.get(row.entityId) ?? null,
      changes: changesSchema
        .parse(changes ?? [])
        .map((change) => replaceLocationIds(change, names)),
      refusal: refusal ? refusalSchema.parse(refusal) : null,
      otherDetails,
    };
  });
  return { items, nextCursor };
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
