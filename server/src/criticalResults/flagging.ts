import { randomUUID } from 'node:crypto';
import type {
  CriticalResult,
  NewCriticalResult,
} from '@sagitta/core/criticalResults/schemas.ts';
import { getDisplayName } from '../auth/getDisplayName.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { notifyCentre } from '../notifications/notifyLocationMembers.ts';
import { recordPhoneCall } from './communications.ts';
import {
  getCriticalResult,
  type CriticalResultRow,
} from './criticalResultQueries.ts';
import { computeEscalationTime, escalateResult } from './escalation.ts';
import { recordResultEvent } from './recordResultEvent.ts';

/** A centre without active staff has nobody to wait for, so the admins are told at once. */
async function alertCentre(
  context: TenantContext,
  lockedCase: CaseRow,
  { id, kind }: CriticalResultRow,
): Promise<void> {
  const recipientCount = await notifyCentre(context, kind, lockedCase);
  if (recipientCount === 0) await escalateResult(context, lockedCase, id);
}

/** Returns undefined if a result with that `id` or `reportVersion` exists. */
async function insertResult(
  context: MemberContext,
  lockedCase: CaseRow,
  fields: Pick<CriticalResultRow, 'id' | 'kind' | 'finding' | 'reportVersion'>,
): Promise<CriticalResultRow | undefined> {
  const { db, tenantId, userId, now } = context;
  const row = await db
    .insertInto('criticalResults')
    .values({
      ...fields,
      tenantId,
      caseId: lockedCase.id,
      authorId: userId,
      authorName: await getDisplayName(context),
      createdAt: now,
      escalatesAt: computeEscalationTime(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row)
    await recordResultEvent(context, lockedCase, row.id, `${row.kind}_flagged`);
  return row;
}

/** Idempotent for one `id` and finding. */
export async function flagCriticalResult(
  context: MemberContext,
  caseId: string,
  { id = randomUUID(), finding, recipientName }: NewCriticalResult,
): Promise<CriticalResult> {
  const { db, tenantId, userId: authorId } = context;
  const lockedCase = await lockCase(context, caseId);
  const row = await insertResult(context, lockedCase, {
    id,
    kind: 'critical_result',
    finding,
    reportVersion: null,
  });
  if (!row) {
    await db
      .selectFrom('criticalResults')
      .select('id')
      .where((eb) => eb.and({ tenantId, id, caseId, authorId, finding }))
      .executeTakeFirstOrThrow(
        () =>
          new ApiError('id_conflict', 'id belongs to another critical result'),
      );
  }
  if (recipientName) return recordPhoneCall(context, id, { id, recipientName });
  if (row) await alertCentre(context, lockedCase, row);
  return getCriticalResult(context, id);
}

/** Requires the centre to acknowledge a signature or an addendum. Idempotent for one `reportVersion`. */
export async function flagChangedFindings(
  context: MemberContext,
  lockedCase: CaseRow,
  reportVersion: number,
): Promise<void> {
  const row = await insertResult(context, lockedCase, {
    id: randomUUID(),
    kind: 'findings_changed',
    finding: '',
    reportVersion,
  });
  if (row) await alertCentre(context, lockedCase, row);
}

/** After a case moves to another patient: whoever was told heard the wrong patient's name. */
export async function reopenCriticalResults(
  context: TenantContext,
  movedCase: CaseRow,
): Promise<void> {
  const { db, tenantId, now } = context;
  const rows = await db
    .updateTable('criticalResults')
    .set({
      acknowledgedAt: null,
      escalatedAt: null,
      escalatesAt: computeEscalationTime(now),
    })
    .where((eb) => eb.and({ tenantId, caseId: movedCase.id }))
    .returningAll()
    .execute();
  for (const row of rows) {
    await recordResultEvent(
      context,
      movedCase,
      row.id,
      'critical_result_reopened',
    );
    await alertCentre(context, movedCase, row);
  }
}
