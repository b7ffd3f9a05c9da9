import type {
  UnlockedSession,
  UnlockProof,
} from '@sagitta/core/auth/schemas.ts';
import { IDLE_LOCK_TIMEOUT_MS } from '@sagitta/core/auth/sessionLimits.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';
import { disconnectSockets } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { confirmPassword } from './confirmPassword.ts';
import { getUnlockedSession } from './users.ts';

/** In the past on every server's clock. */
const EPOCH = new Date(0).toISOString();

function buildActivityColumns(
  lastActiveAt: string,
): Record<'lastActiveAt' | 'locksAt', string> {
  const locksAt = addMilliseconds(lastActiveAt, IDLE_LOCK_TIMEOUT_MS);
  return { lastActiveAt, locksAt };
}

/** Never unlocks, and never moves the lock earlier. */
export async function recordSessionActivity(
  { database, clock }: Services,
  { sessionId }: Session,
  idleMs: number,
): Promise<void> {
  const now = clock.now().toISOString();
  const columns = buildActivityColumns(addMilliseconds(now, -idleMs));
  await database.db
    .updateTable('sessions')
    .set(columns)
    .where('id', '=', sessionId)
    .where('locksAt', '>', now)
    .where('locksAt', '<', columns.locksAt)
    .execute();
}

export async function lockSession(
  { database }: Services,
  { sessionId }: Session,
): Promise<void> {
  await database.db
    .updateTable('sessions')
    .set({ locksAt: EPOCH })
    .where('id', '=', sessionId)
    .execute();
  await disconnectSockets(database, [rooms.forSession(sessionId)]);
}

/** A phone never mistypes its secret, so one wrong attempt disables it. */
async function confirmUnlockSecret(
  { database }: Services,
  sessionId: string,
  unlockSecret: string,
): Promise<void> {
  const { numUpdatedRows } = await database.db
    .updateTable('sessions')
    .set({ unlockSecretHash: null })
    .where('id', '=', sessionId)
    .where('unlockSecretHash', 'is distinct from', hashToken(unlockSecret))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    throw new ApiError('incorrect_unlock_secret', 'unlockSecret is incorrect');
  }
}

export async function unlockSession(
  services: Services,
  { sessionId, userId }: Session,
  proof: UnlockProof,
): Promise<UnlockedSession> {
  const { db } = services.database;
  await ('password' in proof
    ? confirmPassword(services, userId, proof.password)
    : confirmUnlockSecret(services, sessionId, proof.unlockSecret));
  const session = await db
    .updateTable('sessions')
    .set(buildActivityColumns(services.clock.now().toISOString()))
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', 'session has ended');
  return getUnlockedSession({ db, userId });
}
