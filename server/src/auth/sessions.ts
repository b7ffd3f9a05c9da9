import type { SessionSummary } from '@sagitta/core/auth/schemas.ts';
import {
  IDLE_LOCK_TIMEOUT_MS,
  SESSION_LIFETIME_MS,
} from '@sagitta/core/auth/sessionLimits.ts';
import { sql } from 'kysely';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { AccountContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { disconnectSockets } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { generateToken, hashToken } from '../infrastructure/tokens.ts';
import { recordAccountEvent } from './accountEvents.ts';
import type { Device } from './describeDevice.ts';
import { publishAccountUpdate } from './users.ts';

/** Such a session is kept and listed after its expiry, so that the user can revoke its push. */
export const hasPushSubscription = sql<boolean>`EXISTS (SELECT FROM push_subscriptions WHERE session_id = sessions.id)`;

/** Returns the bearer token of the new session. */
export async function createSession(
  { db, userId, now }: Pick<AccountContext, 'db' | 'userId' | 'now'>,
  device?: Device,
): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      unlockSecretHash: device?.unlockSecret
        ? hashToken(device.unlockSecret)
        : null,
      deviceName: device?.name,
      isMobile: device?.isMobile,
      createdAt: now,
      lastActiveAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
      locksAt: addMilliseconds(now, IDLE_LOCK_TIMEOUT_MS),
    })
    .execute();
  return token;
}

export function listSessions(
  { db, userId, now }: AccountContext,
  currentSessionId: string,
): Promise<SessionSummary[]> {
  return db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'isMobile', 'createdAt', 'lastActiveAt'])
    .select(hasPushSubscription.as('receivesPush'))
    .select((expression) =>
      expression('id', '=', currentSessionId)
        .$castTo<boolean>()
        .as('isCurrent'),
    )
    .where('userId', '=', userId)
    .where((eb) => eb.or([eb('expiresAt', '>', now), hasPushSubscription]))
    .orderBy('isCurrent', 'desc')
    .orderBy('lastActiveAt', 'desc')
    .execute();
}

/** Ends one of the user's sessions and closes its sockets. */
export async function endSession(
  context: AccountContext,
  sessionId: string,
  action: 'signed_out' | 'device_revoked',
): Promise<void> {
  const session = await context.db
    .deleteFrom('sessions')
    .where('userId', '=', context.userId)
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirst();
  requireRow(session, 'session');
  await recordAccountEvent(context, action, { entityId: sessionId });
  await disconnectSockets(context, [rooms.forSession(sessionId)]);
  await publishAccountUpdate(context);
}

/** Closes all of the user's sockets; those of `keptSessionId` reconnect. */
export async function endAllSessions(
  context: AccountContext,
  keptSessionId: string | null,
): Promise<void> {
  await context.db
    .deleteFrom('sessions')
    .where('userId', '=', context.userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  await disconnectSockets(context, [rooms.forAccount(context.userId)]);
}
