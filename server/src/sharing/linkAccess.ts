import { timingSafeEqual } from 'node:crypto';
import type { LinkErrorCode } from '@sagitta/core/sharing/errors.ts';
import { MAX_FAILED_PIN_COUNT } from '@sagitta/core/sharing/rules.ts';
import type { ShareLink } from '@sagitta/core/sharing/schemas.ts';
import { sql, type Selectable } from 'kysely';
import type { ShareLinks } from '../infrastructure/database/schema.generated.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';

export type LinkRow = Selectable<ShareLinks>;

/** The database identity of a request with a valid link. */
export interface LinkIdentity extends Pick<
  LinkRow,
  'tenantId' | 'caseId' | 'includeReport' | 'expiresAt'
> {
  databaseRole: 'sagitta_link';
  userId: null;
  shareLinkId: string;
}

export function getLinkStatus(link: LinkRow, now: Date): ShareLink['status'] {
  if (link.revoked) return 'revoked';
  if (new Date(link.expiresAt) <= now) return 'expired';
  return link.failedPinCount >= MAX_FAILED_PIN_COUNT ? 'locked' : 'active';
}

export function createLinkError(code: LinkErrorCode): ApiError {
  return new ApiError(code, `share link was refused: ${code}`);
}

/** Throws for an unknown, revoked or expired token. It doesn't check the PIN. */
export async function getValidLink(
  { database, clock }: Services,
  token: string,
): Promise<LinkRow> {
  const {
    rows: [link],
  } =
    await sql<LinkRow>`SELECT * FROM find_share_link(${hashToken(token)})`.execute(
      database.db,
    );
  if (!link) throw createLinkError('link_unknown');
  const status = getLinkStatus(link, clock.now());
  if (status === 'revoked' || status === 'expired') {
    throw createLinkError(`link_${status}`);
  }
  return link;
}

/** The database lacks `token`, and the link's holder lacks the random salt in `pinHash`. */
export function buildUnlockedToken(token: string, pinHash: string): string {
  return `${token}.${hashToken(token + pinHash).toString('base64url')}`;
}

/** `bearerToken` is the link's token or, if the link has a PIN, the result of `unlockLink`. */
export async function authenticateLink(
  services: Services,
  bearerToken = '',
): Promise<LinkIdentity> {
  const [token = ''] = bearerToken.split('.');
  const link = await getValidLink(services, token);
  const isUnlocked =
    link.pinHash === null ||
    timingSafeEqual(
      hashToken(bearerToken),
      hashToken(buildUnlockedToken(token, link.pinHash)),
    );
  if (!isUnlocked) {
    const isLocked = getLinkStatus(link, services.clock.now()) === 'locked';
    throw createLinkError(isLocked ? 'link_locked' : 'link_pin_required');
  }
  return {
    databaseRole: 'sagitta_link',
    userId: null,
    shareLinkId: link.id,
    tenantId: link.tenantId,
    caseId: link.caseId,
    includeReport: link.includeReport,
    expiresAt: link.expiresAt,
  };
}
