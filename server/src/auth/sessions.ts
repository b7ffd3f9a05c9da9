import {
  IDLE_LOCK_TIMEOUT_MS,
  SESSION_LIFETIME_MS,
} from '@sagitta/core/auth/sessionLimits.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { AccountContext } from '../infrastructure/database/contexts.ts';
import { generateToken, hashToken } from '../infrastructure/tokens.ts';

/** Returns the bearer token of the new session. */
export async function createSession({
  db,
  userId,
  now,
}: Pick<AccountContext, 'db' | 'userId' | 'now'>): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
      locksAt: addMilliseconds(now, IDLE_LOCK_TIMEOUT_MS),
    })
    .execute();
  return token;
}
