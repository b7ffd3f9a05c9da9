import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import { isCaseLinkable, PIN_LENGTH } from '@sagitta/core/sharing/rules.ts';
import type {
  CreatedShareLink,
  NewShareLink,
  ShareLink,
} from '@sagitta/core/sharing/schemas.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { hashPassword } from '../auth/passwords.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { lockCase } from '../cases/caseUpdates.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type {
  Member,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import {
  generateDigits,
  generateToken,
  hashToken,
} from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { attachCases } from './attachCases.ts';
import { getLinkStatus } from './linkAccess.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';

export function publishLinkUpdate(
  context: TenantContext,
  caseId: string,
): Promise<void> {
  const { tenantId } = context;
  return publishEvent(
    context,
    [rooms.forAdmins(tenantId), rooms.forCase(tenantId, caseId)],
    'shareLink:updated',
    { caseId },
  );
}

/** Messengers treat `_` as emphasis and leave a trailing `-` out of a link. */
function generateLinkToken(): string {
  return generateToken().replaceAll(/[-_]/g, '0');
}

export async function createShareLink(
  { database, config }: Services,
  member: Member,
  { caseId, expiresInHours, hasPin, ...contentOptions }: NewShareLink,
): Promise<CreatedShareLink> {
  const token = generateLinkToken();
  const pin = hasPin ? generateDigits(PIN_LENGTH) : null;
  const pinHash = pin && (await hashPassword(pin));
  return database.runInTenantTransaction(member, async (context) => {
    // The lock orders this against a move or a cancellation, which revokes the case's links.
    if (!isCaseLinkable(await lockCase(context, caseId))) {
      throw new ApiError(
        'invalid_case_status',
        'case is uploading, cancelled or entered in error',
      );
    }
    const link = await context.db
      .insertInto('shareLinks')
      .values({
        tenantId: context.tenantId,
        caseId,
        tokenHash: hashToken(token),
        pinHash,
        ...contentOptions,
        createdBy: context.userId,
        createdAt: context.now,
        expiresAt: addMilliseconds(context.now, expiresInHours * HOUR_MS),
      })
      .returning(['id', 'expiresAt'])
      .executeTakeFirstOrThrow();
    await recordSharingEvent(context, 'share_link_created', caseId, {
      shareLinkId: link.id,
      expiresInHours,
      ...contentOptions,
      hasPin,
    });
    await publishLinkUpdate(context, caseId);
    return { ...link, pin, url: `${config.PUBLIC_URL}/s/${token}` };
  });
}

export async function revokeShareLink(
  context: TenantContext,
  id: string,
): Promise<void> {
  const { db, tenantId } = context;
  const { caseId, revoked } = requireRow(
    await db
      .selectFrom('shareLinks')
      .select(['caseId', 'revoked'])
      .where((eb) => eb.and({ tenantId, id }))
      .forNoKeyUpdate()
      .executeTakeFirst(),
    'share link',
  );
  if (revoked) return;
  await db
    .updateTable('shareLinks')
    .set({ revoked: true })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  await recordSharingEvent(context, 'share_link_revoked', caseId, {
    shareLinkId: id,
  });
  await publishLinkUpdate(context, caseId);
}

/** Lists every link of `caseId` or, without it, the tenant's unexpired and unrevoked links. */
export async function listShareLinks(
  context: TenantContext,
  pageRequest: PageRequest,
  caseId?: string,
): Promise<Page<ShareLink>> {
  const { db, tenantId, now } = context;
  if (caseId) await requireReadableCase(context, caseId);
  const links = db
    .selectFrom('shareLinks')
    .leftJoin('users', 'users.id', 'shareLinks.createdBy')
    .selectAll('shareLinks')
    .select('users.displayName as creatorName')
    .where('tenantId', '=', tenantId);
  const page = await fetchPage(
    caseId
      ? links.where('caseId', '=', caseId)
      : links.where('revoked', '=', false).where('expiresAt', '>', now),
    { columns: ['shareLinks.createdAt', 'shareLinks.id'], direction: 'desc' },
    pageRequest,
  );
  return attachCases(context, {
    ...page,
    items: page.items.map((link) => ({
      ...link,
      status: getLinkStatus(link, new Date(now)),
      hasPin: link.pinHash !== null,
    })),
  });
}
