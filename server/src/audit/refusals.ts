import type { RouteDefinition } from '@sagitta/core/api/defineRoute.ts';
import { idSchema } from '@sagitta/core/api/fields.ts';
import type { Refusal, RefusalReason } from '@sagitta/core/audit/schemas.ts';
import { sql } from 'kysely';
import { addMilliseconds } from '../infrastructure/clock.ts';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import {
  runAsSystem,
  type Member,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { recordAuditEvent, type AuditSubject } from './recordAuditEvent.ts';

/** A viewer that loses access has hundreds of frame requests refused. They make one event. */
const DEDUPLICATION_WINDOW_MS = 60_000;

export type RefusedOperation = Omit<Refusal, 'reason'>;

interface FoundRecord {
  recordId: string;
  caseId: string | null;
  patientId: string | null;
}

export function describeOperation(route: RouteDefinition): RefusedOperation {
  return { route: `${route.method} ${route.path}`, permission: route.access };
}

export function recordMissingPermission(
  database: Database,
  member: Member,
  operation: RefusedOperation,
): Promise<void> {
  return runAsUser(database, member, (context) =>
    recordRefusal(context, 'missing_permission', operation),
  );
}

/** Records nothing for a user who was never a member, who could otherwise write to any tenant's log. */
export async function recordDeactivatedAccess(
  database: Database,
  caller: { userId: string; tenantId: unknown },
  operation: RefusedOperation,
): Promise<void> {
  const { userId } = caller;
  const tenantId = idSchema.safeParse(caller.tenantId).data;
  if (!tenantId) return;
  await runAsUser(database, { tenantId, userId }, async (context) => {
    const membership = await context.db
      .selectFrom('memberships')
      .select('id')
      .where((eb) => eb.and({ tenantId, userId, active: false }))
      .executeTakeFirst();
    if (membership) await recordRefusal(context, 'deactivated', operation);
  });
}

/**
 * Follows a "not found". It is a refusal if one of `inputValues` is the id of a
 * record that the tenant has and that the row policies hide from the member.
 */
export async function recordHiddenRecordAccess(
  database: Database,
  member: Member,
  operation: RefusedOperation,
  inputValues: unknown[],
): Promise<void> {
  const ids = inputValues.flatMap((id) => idSchema.safeParse(id).data ?? []);
  if (ids.length === 0 || member.role === 'admin') return;
  await database.runInTenantTransaction(member, async (context) => {
    const visibleIds = (await findRecords(context, ids)).map(
      (record) => record.recordId,
    );
    const otherIds = ids.filter((id) => !visibleIds.includes(id));
    if (otherIds.length === 0) return;
    await runAsSystem(context, member.tenantId, async (systemContext) => {
      const [record] = await findRecords(systemContext, otherIds);
      if (!record) return;
      await recordRefusal(systemContext, 'hidden_record', operation, {
        entityId: record.caseId ?? record.recordId,
        patientId: record.patientId ?? undefined,
      });
    });
  });
}

/** Records that concern a patient come first. */
async function findRecords(
  { db }: TenantContext,
  ids: string[],
): Promise<FoundRecord[]> {
  const { rows } = await sql<FoundRecord>`
    SELECT * FROM find_records(${ids}::uuid[]) ORDER BY patient_id`.execute(db);
  return rows;
}

/** Uses the system role, because the refused user can't read the log. */
function runAsUser(
  database: Database,
  { tenantId, userId }: Pick<Member, 'tenantId' | 'userId'>,
  runQueries: (context: TenantContext) => Promise<void>,
): Promise<void> {
  return database.runInSystemTransaction(tenantId, (context) =>
    runQueries({ ...context, userId }),
  );
}

async function recordRefusal(
  context: TenantContext,
  reason: RefusalReason,
  operation: RefusedOperation,
  subject: AuditSubject = {},
): Promise<void> {
  const { db, tenantId, userId, now } = context;
  const details = { refusal: { reason, ...operation } };
  await acquireTransactionLock(context, `refusals:${userId}`);
  const recentDuplicate = await db
    .selectFrom('auditEvents')
    .select('id')
    .where((eb) => eb.and({ tenantId, userId, action: 'access_refused' }))
    .where('at', '>', addMilliseconds(now, -DEDUPLICATION_WINDOW_MS))
    .where('entityId', 'is not distinct from', subject.entityId ?? null)
    .where(sql<boolean>`details = ${JSON.stringify(details)}::jsonb`)
    .executeTakeFirst();
  if (recentDuplicate) return;
  await recordAuditEvent(context, 'access_refused', { ...subject, details });
}
