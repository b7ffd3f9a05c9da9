import { REAUTH_TOKEN_LIFETIME_MS } from '@sagitta/core/auth/sessionLimits.ts';
import { sql } from 'kysely';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { TransactionContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';
import { generateToken, hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { confirmPassword } from './confirmPassword.ts';

export async function createReauthToken(
  services: Services,
  { sessionId, userId }: Session,
  password: string,
): Promise<{ reauthToken: string }> {
  await confirmPassword(services, userId, password);
  const reauthToken = generateToken();
  const now = services.clock.now().toISOString();
  await services.database.db
    .insertInto('reauthTokens')
    .values({
      tokenHash: hashToken(reauthToken),
      sessionId,
      expiresAt: addMilliseconds(now, REAUTH_TOKEN_LIFETIME_MS),
    })
    .execute();
  return { reauthToken };
}

export async function consumeReauthToken(
  { db, now }: TransactionContext,
  { sessionId }: Session,
  reauthToken: string,
): Promise<void> {
  const { rows } = await sql<{ isValid: boolean }>`
    SELECT consume_reauth_token(${hashToken(reauthToken)}, ${sessionId}, ${now}) AS is_valid
  `.execute(db);
  if (!rows[0]?.isValid) {
    throw new ApiError(
      'reauth_required',
      'reauthToken is unknown, used or expired',
    );
  }
}
