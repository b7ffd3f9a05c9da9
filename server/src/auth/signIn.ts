import { setTimeout } from 'node:timers/promises';
import type {
  Challenge,
  ChallengeResponse,
  Credentials,
  NewSession,
} from '@sagitta/core/auth/schemas.ts';
import type { AccountContext } from '../infrastructure/database/contexts.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import {
  limitFailures,
  refundAttempt,
} from '../infrastructure/http/rateLimits.ts';
import type { Services } from '../services.ts';
import { recordAccountEvent, recordFailedSignIn } from './accountEvents.ts';
import { AUTH_LIMITS, listAccountSignInCounters } from './authLimits.ts';
import { consumeChallenge } from './consumeChallenge.ts';
import type { Device } from './describeDevice.ts';
import { findUserByEmail } from './findUserByEmail.ts';
import { issueChallenge, type Requester } from './issueChallenge.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import { omitUnblockedCounters } from './unblockLinks.ts';
import { getUnlockedSession, publishAccountUpdate } from './users.ts';

/** Hides the time of writing audit events, which only an existing account has. */
const REFUSAL_DELAY_MS = 200;

/** Returns the password hash that matched. */
async function checkCredentials(
  { database }: Services,
  { email, password }: Credentials,
): Promise<string> {
  const user = await findUserByEmail(database.db, email);
  // Hashing takes as long as verifying.
  if (!user) await hashPassword(password);
  else if (await verifyPassword(user.passwordHash, password)) {
    return user.passwordHash;
  }
  await Promise.all([
    recordFailedSignIn(database, email, 'password'),
    setTimeout(REFUSAL_DELAY_MS),
  ]);
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}

export async function startSignIn(
  services: Services,
  credentials: Credentials,
  requester: Requester,
): Promise<Challenge> {
  const { email } = credentials;
  const { network } = requester;
  const counters = await omitUnblockedCounters(services, { email, network }, [
    [AUTH_LIMITS.signInsPerNetwork, network],
    ...listAccountSignInCounters(email, network),
  ]);
  const passwordHash = await limitFailures(services.database, counters, () =>
    checkCredentials(services, credentials),
  );
  return issueChallenge(
    services,
    { kind: 'sign_in', email, passwordHash },
    requester,
  );
}

/**
 * Refuses a challenge whose password is no longer the account's: it was changed,
 * or another registration came first. The row lock makes a concurrent reset
 * wait for the new session, which it then ends.
 */
async function requireCurrentPasswordHash(
  { db, userId }: AccountContext,
  passwordHash: string | null,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (user.passwordHash !== passwordHash) {
    throw new ApiError(
      'challenge_expired',
      'password changed after the challenge was issued',
    );
  }
}

export async function completeSignIn(
  services: Services,
  response: ChallengeResponse,
  device: Device,
  network: string,
): Promise<NewSession> {
  const { database, clock } = services;
  const { email, passwordHash, displayName, language } = await consumeChallenge(
    services,
    response,
    ['sign_in', 'registration'],
    network,
  );
  const isRegistration = displayName !== null && passwordHash !== null;
  if (isRegistration) {
    const createdAt = clock.now().toISOString();
    await database.db
      .insertInto('users')
      .values({ email, passwordHash, displayName, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await refundAttempt(database, [
      [AUTH_LIMITS.mailsPerNetwork, network],
      [AUTH_LIMITS.signInMailsPerAccount, email],
    ]);
  }

  const user = requireRow(await findUserByEmail(database.db, email), 'user');
  await database.db
    .updateTable('users')
    .set({ language })
    .where('id', '=', user.id)
    .where('language', '<>', language)
    .execute();
  return database.runInAccountTransaction(user.id, async (context) => {
    await requireCurrentPasswordHash(context, passwordHash);
    const token = await createSession(context, device);
    await recordAccountEvent(context, 'signed_in');
    await publishAccountUpdate(context);
    const { unlockSecret } = device;
    return { token, unlockSecret, ...(await getUnlockedSession(context)) };
  });
}
