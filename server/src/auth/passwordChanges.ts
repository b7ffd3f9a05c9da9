import type {
  Challenge,
  PasswordChange,
  PasswordReset,
} from '@sagitta/core/auth/schemas.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';
import { resetCounters } from '../infrastructure/http/rateLimits.ts';
import type { Services } from '../services.ts';
import { recordAccountEvent } from './accountEvents.ts';
import { AUTH_LIMITS, listAccountSignInCounters } from './authLimits.ts';
import { confirmPassword } from './confirmPassword.ts';
import { consumeChallenge } from './consumeChallenge.ts';
import { findUserByEmail } from './findUserByEmail.ts';
import { issueChallenge, type Requester } from './issueChallenge.ts';
import { hashPassword, rejectCommonPassword } from './passwords.ts';
import { endAllSessions } from './sessions.ts';

interface PasswordReplacement {
  userId: string;
  password: string;
  network: string;
  /** Absent for a reset, which keeps no session and overrides any password. */
  change?: { sessionId: string; confirmedHash: string };
}

async function replacePassword(
  { database }: Services,
  { userId, password, network, change }: PasswordReplacement,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const { email } = await database.runInAccountTransaction(
    userId,
    async (context) => {
      const { db } = context;
      let update = db
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', userId);
      // A change that races a reset must not overwrite it.
      if (change) {
        update = update.where('passwordHash', '=', change.confirmedHash);
      }
      const user = await update.returning('email').executeTakeFirst();
      if (!user)
        throw createFieldError('currentPassword', 'incorrect_password');

      await db
        .deleteFrom('challenges')
        .where('email', '=', user.email)
        .execute();
      await endAllSessions(context, change?.sessionId ?? null);
      await recordAccountEvent(
        context,
        change ? 'password_changed' : 'password_reset',
      );
      return user;
    },
  );
  // Failures under the previous password must not keep its owner out.
  await resetCounters(database, [
    ...listAccountSignInCounters(email, network),
    [AUTH_LIMITS.signInCodesPerAccount, email],
    [AUTH_LIMITS.signInMailsPerAccount, email],
    [AUTH_LIMITS.passwordChecksPerUser, userId],
  ]);
}

export async function startPasswordReset(
  services: Services,
  email: string,
  requester: Requester,
): Promise<Challenge> {
  const user = await findUserByEmail(services.database.db, email);
  const kind = user ? 'reset' : 'no_account';
  return issueChallenge(services, { kind, email }, requester);
}

/** Opens no session: the user then signs in with the new password and a new code. */
export async function resetPassword(
  services: Services,
  { password, ...response }: PasswordReset,
  network: string,
): Promise<void> {
  // Checked first, so that a refused password doesn't use up the code.
  rejectCommonPassword(password, 'password');
  const { email } = await consumeChallenge(
    services,
    response,
    ['reset'],
    network,
  );
  const user = await findUserByEmail(services.database.db, email);
  const userId = requireRow(user, 'user').id;
  await replacePassword(services, { userId, password, network });
}

export async function changePassword(
  services: Services,
  { userId, sessionId }: Session,
  { currentPassword, newPassword }: PasswordChange,
  network: string,
): Promise<void> {
  rejectCommonPassword(newPassword, 'newPassword');
  const confirmedHash = await confirmPassword(
    services,
    userId,
    currentPassword,
    'currentPassword',
  );
  await replacePassword(services, {
    userId,
    password: newPassword,
    network,
    change: { sessionId, confirmedHash },
  });
}
