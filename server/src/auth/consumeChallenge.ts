import { MAX_CODE_ATTEMPTS } from '@sagitta/core/auth/codeLimits.ts';
import type { ChallengeResponse } from '@sagitta/core/auth/schemas.ts';
import type { Selectable } from 'kysely';
import type { Challenges } from '../infrastructure/database/schema.generated.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { limitFailures } from '../infrastructure/http/rateLimits.ts';
import { hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { recordFailedSignIn } from './accountEvents.ts';
import { AUTH_LIMITS, listAccountCodeCounters } from './authLimits.ts';
import type { ChallengeKind } from './challengeMails.ts';
import { hashCode } from './issueChallenge.ts';
import { omitUnblockedCounters } from './unblockLinks.ts';

/**
 * Deletes and returns the challenge if the code is right. Counting the attempt
 * and deleting are single statements, so parallel requests share the attempts
 * and only one of them succeeds.
 */
export async function consumeChallenge(
  { database, clock }: Services,
  response: ChallengeResponse,
  acceptedKinds: ChallengeKind[],
  network: string,
): Promise<Selectable<Challenges>> {
  const idHash = hashToken(response.challengeId);
  const attempted = await database.db
    .updateTable('challenges')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('idHash', '=', idHash)
    .where('codeExpiresAt', '>', clock.now().toISOString())
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .returning(['kind', 'email'])
    .$narrowType<{ kind: ChallengeKind }>()
    .executeTakeFirst();
  if (!attempted) {
    throw new ApiError(
      'code_expired',
      `code is used, expired or past ${MAX_CODE_ATTEMPTS} attempts`,
      { fields: { code: 'code_expired' } },
    );
  }

  const { kind, email } = attempted;
  // These counters span challenges, so asking for new codes adds no guesses.
  const counters = await omitUnblockedCounters(
    { database, clock },
    { email, network },
    [
      [AUTH_LIMITS.codesPerNetwork, network],
      ...listAccountCodeCounters(kind, email, network),
    ],
  );
  return limitFailures(database, counters, async () => {
    const challenge = await database.db
      .deleteFrom('challenges')
      .where('idHash', '=', idHash)
      .where('codeHash', '=', hashCode(response))
      .where('kind', 'in', acceptedKinds)
      .returningAll()
      .executeTakeFirst();
    if (challenge) return challenge;
    if (kind === 'sign_in') await recordFailedSignIn(database, email, 'code');
    throw new ApiError('incorrect_code', 'code is incorrect', {
      fields: { code: 'incorrect_code' },
    });
  });
}
