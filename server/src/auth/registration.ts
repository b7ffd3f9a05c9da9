import type { Challenge, Registration } from '@sagitta/core/auth/schemas.ts';
import type { Services } from '../services.ts';
import { hasPendingInvitation } from '../tenants/ownInvitations.ts';
import { issueChallenge, type Requester } from './issueChallenge.ts';
import { hashPassword, rejectCommonPassword } from './passwords.ts';
import { findUserByEmail } from './users.ts';

/** An entry is `*`, an address, or a domain with or without `@`. Subdomains don't match. */
function isAllowlisted(allowlist: string[], email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return ['*', email, domain, `@${domain}`, `*@${domain}`].some((entry) =>
    allowlist.includes(entry),
  );
}

/**
 * The account is created only when the code is verified, from the values of
 * that challenge. Registering another person's address therefore reserves nothing.
 */
export async function startRegistration(
  services: Services,
  { email, password, displayName }: Registration,
  requester: Requester,
): Promise<Challenge> {
  const { db } = services.database;
  const now = services.clock.now().toISOString();
  rejectCommonPassword(password, 'password');
  // Every outcome does the same work, so that its duration reveals nothing.
  const [passwordHash, existingUser, isInvited] = await Promise.all([
    hashPassword(password),
    findUserByEmail(db, email),
    hasPendingInvitation({ db, now }, email),
  ]);
  const mayRegister =
    isInvited || isAllowlisted(services.config.SIGNUP_ALLOWLIST, email);
  return issueChallenge(
    services,
    !existingUser && mayRegister
      ? { kind: 'registration', email, passwordHash, displayName }
      : { kind: existingUser ? 'already_registered' : 'not_invited', email },
    requester,
  );
}
