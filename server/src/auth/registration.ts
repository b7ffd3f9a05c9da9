import type { Challenge, Registration } from '@sagitta/core/auth/schemas.ts';
import type { Services } from '../services.ts';
import { issueChallenge, type Requester } from './issueChallenge.ts';
import { hashPassword, rejectCommonPassword } from './passwords.ts';
import { resolveRegistrationKind } from './resolveRegistrationKind.ts';

/**
 * The account is created only when the code is verified, from the values of
 * that challenge. Registering another person's address therefore reserves nothing.
 */
export async function startRegistration(
  services: Services,
  { email, password, displayName }: Registration,
  requester: Requester,
): Promise<Challenge> {
  rejectCommonPassword(password, 'password');
  const [passwordHash, kind] = await Promise.all([
    hashPassword(password),
    resolveRegistrationKind(services, email),
  ]);
  return issueChallenge(
    services,
    { kind, email, passwordHash, displayName },
    requester,
  );
}
