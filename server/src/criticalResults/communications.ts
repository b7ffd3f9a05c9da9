import { randomUUID } from 'node:crypto';
import { canAcknowledgeResult } from '@sagitta/core/criticalResults/access.ts';
import type {
  Communication,
  CriticalResult,
  PhoneCall,
} from '@sagitta/core/criticalResults/schemas.ts';
import { CRITICAL_KINDS } from '@sagitta/core/notifications/kinds.ts';
import { getDisplayName } from '../auth/getDisplayName.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import {
  getCriticalResult,
  listCriticalResults,
} from './criticalResultQueries.ts';
import { recordResultEvent } from './recordResultEvent.ts';

/** A call's time is entered to the minute, from a clock that isn't the server's. */
const CALL_TIME_TOLERANCE_MS = 120_000;

const AUDIT_ACTIONS = {
  app: 'critical_result_acknowledged',
  phone: 'critical_result_phoned',
} as const;

interface LockedResult {
  lockedCase: CaseRow;
  result: CriticalResult;
}

/** The case's lock orders every change of its critical results. */
async function lockResult(
  context: MemberContext,
  id: string,
): Promise<LockedResult> {
  const { caseId } = await getCriticalResult(context, id);
  const lockedCase = await lockCase(context, caseId);
  return { lockedCase, result: await getCriticalResult(context, id) };
}

async function addCommunication(
  context: MemberContext,
  { lockedCase, result }: LockedResult,
  communication: Communication,
): Promise<CriticalResult> {
  const { db, tenantId, userId, now } = context;
  const { id, caseId } = result;
  await db
    .insertInto('criticalResultCommunications')
    .values({
      ...communication,
      tenantId,
      criticalResultId: id,
      recorderId: userId,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id belongs to another call'),
    );
  await db
    .updateTable('criticalResults')
    .set({ acknowledgedAt: now })
    .where((eb) => eb.and({ tenantId, id, acknowledgedAt: null }))
    .execute();
  await recordResultEvent(
    context,
    lockedCase,
    id,
    AUDIT_ACTIONS[communication.method],
    {
      changes: [
        { field: 'recipientName', after: communication.recipientName },
        { field: 'communicatedAt', after: communication.communicatedAt },
      ],
    },
  );
  const results = await listCriticalResults(context, caseId);
  if (results.every(({ acknowledgedAt }) => acknowledgedAt !== null)) {
    await markNotificationsRead(context, {
      caseId,
      kinds: CRITICAL_KINDS,
    });
  }
  return getCriticalResult(context, id);
}

/** Only the first acknowledgement is recorded. A later one returns the result as it is. */
export async function acknowledgeCriticalResult(
  context: MemberContext,
  resultId: string,
): Promise<CriticalResult> {
  const locked = await lockResult(context, resultId);
  if (!canAcknowledgeResult(locked.result, context.member)) {
    throw new ApiError(
      'forbidden',
      'the author of a critical result cannot acknowledge it',
    );
  }
  if (locked.result.acknowledgedAt !== null) return locked.result;
  const name = await getDisplayName(context);
  return addCommunication(context, locked, {
    id: randomUUID(),
    method: 'app',
    recipientName: name,
    recorderName: name,
    communicatedAt: context.now,
  });
}

function validateCallTime(
  calledAt: string,
  caseCreatedAt: string,
  now: string,
): void {
  const callTime = Date.parse(calledAt);
  if (callTime > Date.parse(now) + CALL_TIME_TOLERANCE_MS)
    throw createFieldError('calledAt', 'call_in_future');
  if (callTime < Date.parse(caseCreatedAt) - CALL_TIME_TOLERANCE_MS)
    throw createFieldError('calledAt', 'call_before_case');
}

/** Idempotent for one `id` and content. An acknowledged result takes further calls, such as the centre's to the referrer. */
export async function recordPhoneCall(
  context: MemberContext,
  resultId: string,
  { id = randomUUID(), recipientName, calledAt }: PhoneCall,
): Promise<CriticalResult> {
  const locked = await lockResult(context, resultId);
  const communicatedAt = new Date(calledAt ?? context.now).toISOString();
  const isRepeated = locked.result.communications.some(
    (stored) =>
      stored.id === id &&
      stored.recipientName === recipientName &&
      (!calledAt || stored.communicatedAt === communicatedAt),
  );
  if (isRepeated) return locked.result;
  if (calledAt)
    validateCallTime(calledAt, locked.lockedCase.createdAt, context.now);
  return addCommunication(context, locked, {
    id,
    method: 'phone',
    recipientName,
    recorderName: await getDisplayName(context),
    communicatedAt,
  });
}
