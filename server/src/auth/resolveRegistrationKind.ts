import type { Services } from '../services.ts';
import { hasPendingInvitation } from '../tenants/ownInvitations.ts';
import type { ChallengeKind } from './challengeMails.ts';
import { findUserByEmail } from './findUserByEmail.ts';

export const REGISTRATION_KINDS: ChallengeKind[] = [
  'registration',
  'already_registered',
  'not_invited',
];

/** An entry is `*`, an address, or a domain with or without `@`. Subdomains don't match. */
function isAllowlisted(allowlist: string[], email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return ['*', email, domain, `@${domain}`, `*@${domain}`].some((entry) =>
    allowlist.includes(entry),
  );
}

/** Runs the same queries for every result, so that its duration reveals nothing. */
export async function resolveRegistrationKind(
  { database: { db }, clock, config }: Services,
  email: string,
): Promise<ChallengeKind> {
  const [existingUser, isInvited] = await Promise.all([
    findUserByEmail(db, email),
    hasPendingInvitation({ db, now: clock.now().toISOString() }, email),
  ]);
  if (existingUser) return 'already_registered';
  return isInvited || isAllowlisted(config.SIGNUP_ALLOWLIST, email)
    ? 'registration'
    : 'not_invited';
}
