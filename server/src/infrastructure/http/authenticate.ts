import { idSchema } from '@sagitta/core/api/fields.ts';
import { sql } from 'kysely';
import type { SeriesVersion } from '../../imaging/seriesVersions.ts';
import type { Services } from '../../services.ts';
import type { Member } from '../database/contexts.ts';
import { definePreparedQuery } from '../database/definePreparedQuery.ts';
import { hashToken } from '../tokens.ts';
import { ApiError } from './ApiError.ts';

export interface Session {
  sessionId: string;
  userId: string;
  expiresAt: string;
  isLocked: boolean;
}

export interface Caller {
  session: Session;
  /** Null unless the user has an active membership of the requested tenant. */
  member: Member | null;
  /** Null unless the member may read the requested series. */
  series: SeriesVersion | null;
}

interface SessionRow extends Session, Pick<Caller, 'series'> {
  membership: Omit<Member, 'userId'> | null;
}

const querySession = definePreparedQuery(
  ['tokenHash', 'tenantId', 'seriesId', 'now'],
  (values: {
    tokenHash: Buffer;
    tenantId?: string;
    seriesId?: string;
    now: string;
  }) => sql<SessionRow>`
    SELECT *, get_member_series_version(${values.tenantId}, user_id, ${values.seriesId}) AS series
    FROM authenticate_session(${values.tokenHash}, ${values.tenantId}, ${values.now})`,
);

/** Checks the access to `seriesId` in the same statement, because most requests are for frames. */
export async function authenticateCaller(
  { database, clock }: Services,
  token: unknown,
  tenantId: unknown,
  seriesId?: string,
): Promise<Caller> {
  if (typeof token !== 'string') {
    throw new ApiError('unauthenticated', 'session token is missing');
  }
  const validTenantId = idSchema.safeParse(tenantId).data;
  const rows = await database.batcher.shareCall(
    `session:${validTenantId}:${seriesId}:${token}`,
    () =>
      querySession({
        db: database.db,
        tokenHash: hashToken(token),
        tenantId: validTenantId,
        seriesId,
        now: clock.now().toISOString(),
      }),
  );
  if (!rows[0]) {
    throw new ApiError(
      'unauthenticated',
      'session token is unknown or expired',
    );
  }
  const { membership, series, ...session } = rows[0];
  return {
    session,
    series,
    member: membership && { ...membership, userId: session.userId },
  };
}
