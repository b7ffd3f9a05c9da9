import { ApiError } from '../infrastructure/http/ApiError.ts';
import { limitFailures } from '../infrastructure/http/rateLimits.ts';
import type { Services } from '../services.ts';
import { recordAccountEvent } from './accountEvents.ts';
import { AUTH_LIMITS } from './authLimits.ts';
import { verifyPassword } from './passwords.ts';

/**
 * Checks a signed-in user's password for a signature, an unlock or a password
 * change, which share one rate limit. Returns the hash that matched.
 */
export function confirmPassword(
  { database }: Services,
  userId: string,
  password: string,
  fieldPath = 'password',
): Promise<string> {
  return limitFailures(
    database,
    [[AUTH_LIMITS.passwordChecksPerUser, userId]],
    async () => {
      const { passwordHash } = await database.db
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      if (await verifyPassword(passwordHash, password)) return passwordHash;
      await database.runInAccountTransaction(userId, (context) =>
        recordAccountEvent(context, 'password_refused'),
      );
      throw new ApiError('incorrect_password', `${fieldPath} is incorrect`, {
        fields: { [fieldPath]: 'incorrect_password' },
      });
    },
  );
}
