import { consumeReauthToken } from '../auth/reauthTokens.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { Session } from '../infrastructure/http/authenticate.ts';

/** Spends `reauthToken`, and returns who signs and under which name. */
export async function authenticateSigner(
  context: MemberContext,
  session: Session,
  reauthToken: string,
): Promise<{ authorId: string; signerName: string }> {
  await consumeReauthToken(context, session, reauthToken);
  const { signatureName, displayName } = await context.db
    .selectFrom('users')
    .select(['signatureName', 'displayName'])
    .where('id', '=', context.userId)
    .executeTakeFirstOrThrow();
  return { authorId: context.userId, signerName: signatureName || displayName };
}
