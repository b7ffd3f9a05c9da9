import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import type {
  RateCounter,
  RateLimit,
} from '../infrastructure/http/rateLimits.ts';
import type { ChallengeKind } from './challengeMails.ts';

function defineLimit(
  name: string,
  maxAttempts: number,
  windowMinutes: number,
): RateLimit {
  return { name, maxAttempts, windowSeconds: windowMinutes * 60 };
}

export const MAX_ATTEMPTS_PER_CLIENT = 10;

/**
 * Requests that anyone can make never share a per-account counter with those
 * that need the password or a session, so a stranger can't block a signature
 * or an unlock. A client is one network's requests for one account. Its limit is
 * checked first and is under half the account's, because two of its windows can
 * overlap one of the account's. So one network can't exhaust an account's limit.
 */
export const AUTH_LIMITS = {
  // Wrong passwords
  signInsPerNetwork: defineLimit('sign_ins_per_network', 500, 15),
  signInsPerClient: defineLimit(
    'sign_ins_per_account_and_network',
    MAX_ATTEMPTS_PER_CLIENT,
    15,
  ),
  signInsPerAccount: defineLimit('sign_ins_per_account', 30, 15),
  passwordChecksPerUser: defineLimit('password_checks_per_user', 10, 15),

  // Wrong codes
  codesPerNetwork: defineLimit('codes_per_network', 500, 15),
  signInCodesPerAccount: defineLimit(
    'sign_in_codes_per_account',
    25,
    MINUTES_PER_DAY,
  ),
  publicCodesPerClient: defineLimit(
    'public_codes_per_account_and_network',
    MAX_ATTEMPTS_PER_CLIENT,
    MINUTES_PER_DAY,
  ),
  publicCodesPerAccount: defineLimit(
    'public_codes_per_account',
    25,
    MINUTES_PER_DAY,
  ),

  // E-mails
  mailsPerNetwork: defineLimit('mails_per_network', 1000, 60),
  signInMailsPerAccount: defineLimit('sign_in_mails_per_account', 20, 60),
  publicMailsPerClient: defineLimit(
    'public_mails_per_account_and_network',
    MAX_ATTEMPTS_PER_CLIENT,
    60,
  ),
  publicMailsPerAccount: defineLimit('public_mails_per_account', 25, 60),
};

/** Several networks together can exhaust these, so an e-mailed link exempts the owner from them. */
export const PUBLIC_ACCOUNT_LIMITS = [
  AUTH_LIMITS.signInsPerAccount,
  AUTH_LIMITS.publicCodesPerAccount,
  AUTH_LIMITS.publicMailsPerAccount,
];

function listPublicCounters(
  prefix: 'signIns' | 'publicCodes' | 'publicMails',
  email: string,
  network: string,
): RateCounter[] {
  return [
    [AUTH_LIMITS[`${prefix}PerClient`], `${email} ${network}`],
    [AUTH_LIMITS[`${prefix}PerAccount`], email],
  ];
}

export function listAccountSignInCounters(
  email: string,
  network: string,
): RateCounter[] {
  return listPublicCounters('signIns', email, network);
}

export function listAccountCodeCounters(
  kind: ChallengeKind,
  email: string,
  network: string,
): RateCounter[] {
  return kind === 'sign_in'
    ? [[AUTH_LIMITS.signInCodesPerAccount, email]]
    : listPublicCounters('publicCodes', email, network);
}

export function listAccountMailCounters(
  kind: ChallengeKind,
  email: string,
  network: string,
): RateCounter[] {
  return kind === 'sign_in'
    ? [[AUTH_LIMITS.signInMailsPerAccount, email]]
    : listPublicCounters('publicMails', email, network);
}
