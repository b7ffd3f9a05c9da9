import { idSchema } from '@sagitta/core/api/fields.ts';
import type { Services } from '../../services.ts';
import type { Member } from '../database/contexts.ts';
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
}

type SessionRow = Session & { membership: Omit<Member, 'userId'> | null };

export async function authenticateCaller(
  { database, clock }: Services,
  token: unknown,
  tenantId: unknown,
): Promise<Caller> {
  if (typeof token !== 'string') {
    throw new ApiError('unauthenticated', 'session token is missing');
  }
  const validTenantId = idSchema.safeParse(tenantId).data ?? null;
  const { rows } = await database.batcher.shareCall(
    `session:${validTenantId}:${token}`,
    () =>
      database.pool.query<SessionRow>({
        name: 'authenticate_session',
        text: `SELECT * FROM authenticate_session($1, $2, $3)
          AS session ("sessionId", "userId", "expiresAt", "isLocked", membership)`,
        values: [hashToken(token), validTenantId, clock.now()],
      }),
  );
  if (!rows[0]) {
    throw new ApiError(
      'unauthenticated',
      'session token is unknown or expired',
    );
  }
  const { membership, ...session } = rows[0];
  return {
    session,
    member: membership && { ...membership, userId: session.userId },
  };
}
