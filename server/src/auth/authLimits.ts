import type { RateLimit } from '../infrastructure/http/rateLimits.ts';

function defineLimit(
  name: string,
  maxAttempts: number,
  windowMinutes: number,
): RateLimit {
  return { name, maxAttempts, windowSeconds: windowMinutes * 60 };
}

/**
 * Requests that anyone can make never share a per-account counter with those
 * that need the password or a session, so a stranger can't block a signature
 * or an unlock. One network can't exhaust `signInsPerAccount` either.
 */
export const AUTH_LIMITS = {
  // Wrong passwords
  signInsPerNetwork: defineLimit('sign_ins_per_network', 500, 15),
  signInsPerClient: defineLimit('sign_ins_per_account_and_network', 10, 15),
  signInsPerAccount: defineLimit('sign_ins_per_account', 30, 15),
  passwordChecksPerUser: defineLimit('password_checks_per_user', 10, 15),

  // Wrong codes
  codesPerNetwork: defineLimit('codes_per_network', 500, 15),
  signInCodesPerAccount: defineLimit('sign_in_codes_per_account', 25, 24 * 60),
  publicCodesPerAccount: defineLimit('public_codes_per_account', 25, 24 * 60),

  // E-mails
  mailsPerNetwork: defineLimit('mails_per_network', 1000, 60),
  signInMailsPerAccount: defineLimit('sign_in_mails_per_account', 20, 60),
  publicMailsPerAccount: defineLimit('public_mails_per_account', 10, 60),
};
