import { randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
} from '@sagitta/core/auth/codeLimits.ts';
import type {
  Challenge,
  ChallengeResponse,
  Language,
} from '@sagitta/core/auth/schemas.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import {
  consumeAttempt,
  refundAttempt,
} from '../infrastructure/http/rateLimits.ts';
import { generateDigits, hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { AUTH_LIMITS, listAccountMailCounters } from './authLimits.ts';
import {
  buildChallengeMail,
  DECOY_KINDS,
  type ChallengeKind,
} from './challengeMails.ts';
import {
  REGISTRATION_KINDS,
  resolveRegistrationKind,
} from './resolveRegistrationKind.ts';
import {
  createUnblockLinkIfNeeded,
  omitUnblockedCounters,
} from './unblockLinks.ts';

/** How long a challenge's code can be resent. */
const RESEND_WINDOW_MS = HOUR_MS;
export const CHALLENGE_LIFETIME_MS = RESEND_WINDOW_MS + CODE_LIFETIME_MS;

/** The origin of a request that has no session. */
export interface Requester {
  /** See getClientNetwork. */
  network: string;
  language: Language;
}

interface NewChallenge {
  kind: ChallengeKind;
  email: string;
  passwordHash?: string;
  displayName?: string;
}

interface CodeColumns {
  codeHash: Buffer | null;
  codeExpiresAt: string;
  attemptCount: number;
  language: Language;
}

export function hashCode({ challengeId, code }: ChallengeResponse): Buffer {
  return hashToken(`${challengeId}:${code}`);
}

/**
 * Every kind of challenge sends exactly one e-mail, so neither the response
 * time nor a mail failure shows whether the address has an account.
 */
async function sendCode(
  services: Services,
  { challengeId, kind, email }: Challenge & NewChallenge,
  { network, language }: Requester,
): Promise<CodeColumns> {
  const { database, mailer, config, clock, logger } = services;
  const accountCounters = await omitUnblockedCounters(
    services,
    { email, network },
    listAccountMailCounters(kind, email, network),
  );
  await consumeAttempt(database, [
    [AUTH_LIMITS.mailsPerNetwork, network],
    ...accountCounters,
  ]);

  const code = generateDigits(CODE_LENGTH);
  const appUrl = `${config.PUBLIC_URL}/app/`;
  const unblockUrl =
    kind === 'sign_in'
      ? undefined
      : await createUnblockLinkIfNeeded(services, email);
  try {
    await mailer.sendMail({
      to: email,
      ...buildChallengeMail(kind, language, { code, appUrl, unblockUrl }),
    });
  } catch (error) {
    logger.error({ error }, 'code e-mail was not sent');
    await refundAttempt(database, accountCounters);
    throw new ApiError('code_not_sent', 'SMTP server did not accept the mail');
  }
  const isDecoy = DECOY_KINDS.some((decoyKind) => decoyKind === kind);
  return {
    codeHash: isDecoy ? null : hashCode({ challengeId, code }),
    codeExpiresAt: addMilliseconds(clock.now().toISOString(), CODE_LIFETIME_MS),
    attemptCount: 0,
    language,
  };
}

export async function issueChallenge(
  services: Services,
  challenge: NewChallenge,
  requester: Requester,
): Promise<Challenge> {
  const { db } = services.database;
  const challengeId = randomUUID();
  const codeColumns = await sendCode(
    services,
    { ...challenge, challengeId },
    requester,
  );
  const now = services.clock.now().toISOString();
  await db
    .insertInto('challenges')
    .values({
      ...challenge,
      ...codeColumns,
      idHash: hashToken(challengeId),
      createdAt: now,
    })
    .execute();
  return { challengeId };
}

/** The previous code stays valid if the new one can't be sent. */
export async function resendCode(
  services: Services,
  challengeId: string,
  requester: Requester,
): Promise<void> {
  const { db } = services.database;
  const idHash = hashToken(challengeId);
  const now = services.clock.now().toISOString();
  const challenge = await db
    .selectFrom('challenges')
    .select(['kind', 'email'])
    .where('idHash', '=', idHash)
    .where('createdAt', '>', addMilliseconds(now, -RESEND_WINDOW_MS))
    .$narrowType<{ kind: ChallengeKind }>()
    .executeTakeFirst();
  if (!challenge) {
    throw new ApiError(
      'challenge_expired',
      'challengeId is unknown, used or expired',
    );
  }
  const { email } = challenge;
  // The address may have gained or lost an invitation since the first e-mail.
  const kind = REGISTRATION_KINDS.includes(challenge.kind)
    ? await resolveRegistrationKind(services, email)
    : challenge.kind;
  const codeColumns = await sendCode(
    services,
    { challengeId, kind, email },
    requester,
  );
  await db
    .updateTable('challenges')
    .set({ ...codeColumns, kind })
    .where('idHash', '=', idHash)
    .execute();
}
