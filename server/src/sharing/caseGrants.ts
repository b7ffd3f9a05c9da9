import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  CaseAccessGrant,
  GrantRecipient,
  ReceivedGrant,
} from '@sagitta/core/sharing/schemas.ts';
import type { SelectQueryBuilder } from 'kysely';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { lockCase, publishCaseUpdate } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { attachCases } from './attachCases.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';

function selectGrants({
  db,
  tenantId,
}: MemberContext): SelectQueryBuilder<
  DB,
  'caseAccessGrants',
  CaseAccessGrant & { caseId: string }
> {
  return db
    .selectFrom('caseAccessGrants')
    .select((eb) => {
      const names = eb.selectFrom('users').select('displayName');
      return [
        'id',
        'caseId',
        'createdAt',
        names.whereRef('users.id', '=', 'recipientId').as('recipientName'),
        names.whereRef('users.id', '=', 'createdBy').as('creatorName'),
      ];
    })
    .where('tenantId', '=', tenantId);
}

/** The row policy of `memberships` hides another centre's staff from staff. */
function selectColleagues({
  db,
  tenantId,
  userId,
}: MemberContext): SelectQueryBuilder<
  DB,
  'memberships' | 'users',
  GrantRecipient
> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'email', 'role'])
    .where((eb) => eb.and({ tenantId, active: true }))
    .where('userId', '<>', userId);
}

export async function listGrantRecipients(
  context: MemberContext,
  caseId: string,
): Promise<GrantRecipient[]> {
  await requireReadableCase(context, caseId);
  const recipientIds = selectGrants(context)
    .clearSelect()
    .select('recipientId')
    .where('caseId', '=', caseId);
  return selectColleagues(context)
    .where('userId', 'not in', recipientIds)
    .orderBy('displayName')
    .execute();
}

export async function listCaseGrants(
  context: MemberContext,
  caseId: string,
): Promise<CaseAccessGrant[]> {
  await requireReadableCase(context, caseId);
  return selectGrants(context)
    .where('caseId', '=', caseId)
    .orderBy('createdAt')
    .execute();
}

export async function listReceivedGrants(
  context: MemberContext,
  pageRequest: PageRequest,
): Promise<Page<ReceivedGrant>> {
  const page = await fetchPage(
    selectGrants(context).where('recipientId', '=', context.userId),
    { columns: ['createdAt', 'id'], direction: 'desc' },
    pageRequest,
  );
  return attachCases(context, page);
}

/** A repeated call returns the existing grant. */
export async function createCaseGrant(
  context: MemberContext,
  caseId: string,
  recipientId: string,
): Promise<CaseAccessGrant> {
  const { db, tenantId, userId: createdBy, now: createdAt } = context;
  const lockedCase = await lockCase(context, caseId);
  const recipient = requireRow(
    await selectColleagues(context)
      .where('userId', '=', recipientId)
      .executeTakeFirst(),
    'recipient',
  );
  const insertedGrant = await db
    .insertInto('caseAccessGrants')
    .values({ tenantId, caseId, recipientId, createdBy, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedGrant) {
    await recordSharingEvent(context, 'case_shared', caseId, { recipientId });
    await createNotifications(context, 'case_shared', caseId, [
      recipient.userId,
    ]);
    await publishCaseUpdate(context, lockedCase, recipientId);
  }
  return selectGrants(context)
    .where((eb) => eb.and({ caseId, recipientId }))
    .executeTakeFirstOrThrow();
}

export async function withdrawCaseGrant(
  context: MemberContext,
  id: string,
): Promise<void> {
  const { db, tenantId } = context;
  const { caseId } = requireRow(
    await selectGrants(context).where('id', '=', id).executeTakeFirst(),
    'grant',
  );
  const lockedCase = await lockCase(context, caseId);
  const grant = await db
    .deleteFrom('caseAccessGrants')
    .where((eb) => eb.and({ tenantId, id }))
    .returning('recipientId')
    .executeTakeFirst();
  if (!grant) return;
  await recordSharingEvent(context, 'case_share_withdrawn', caseId, grant);
  await publishCaseUpdate(context, lockedCase, grant.recipientId);
}
