import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import {
  getAttemptCount,
  type RateCounter,
} from '../infrastructure/http/rateLimits.ts';
import { generateToken, hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import {
  MAX_ATTEMPTS_PER_CLIENT,
  PUBLIC_ACCOUNT_LIMITS,
} from './authLimits.ts';

/** As long as the longest window of `PUBLIC_ACCOUNT_LIMITS`. */
const LINK_LIFETIME_MS = DAY_MS;

/**
 * Returns a URL for an e-mail to `email`, or undefined while its account has
 * had no more attempts than one network can make. Whoever exhausts the limit of
 * e-mails thereby sends the owner links.
 */
export async function createUnblockLinkIfNeeded(
  { database, clock, config }: Services,
  email: string,
): Promise<string | undefined> {
  const attemptCounts = await Promise.all(
    PUBLIC_ACCOUNT_LIMITS.map((limit) =>
      getAttemptCount(database, [limit, email]),
    ),
  );
  if (Math.max(...attemptCounts) <= MAX_ATTEMPTS_PER_CLIENT) return undefined;

  const token = generateToken();
  const now = clock.now().toISOString();
  await database.db
    .insertInto('unblockLinks')
    .values({
      tokenHash: hashToken(token),
      email,
      expiresAt: addMilliseconds(now, LINK_LIFETIME_MS),
    })
    .execute();
  return (
    config.PUBLIC_URL +
    buildRoutePath(authRoutes.getUnblockPage, { params: { token } })
  );
}

/** Returns false for an unknown or expired token. */
export async function confirmUnblockLink(
  { database, clock }: Services,
  token: string,
  network: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database.db
    .updateTable('unblockLinks')
    .set({ network })
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Drops the counters that strangers can exhaust, if the owner of `email` has confirmed a link from `network`. */
export async function omitUnblockedCounters(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { email, network }: { email: string; network: string },
  counters: RateCounter[],
): Promise<RateCounter[]> {
  const link = await database.db
    .selectFrom('unblockLinks')
    .select('email')
    .where((eb) => eb.and({ email, network }))
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  return link
    ? counters.filter(([limit]) => !PUBLIC_ACCOUNT_LIMITS.includes(limit))
    : counters;
}
