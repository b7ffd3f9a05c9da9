import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { PushDestination } from '@sagitta/core/push/schemas.ts';
import { sql } from 'kysely';
import type { AccountContext } from '../infrastructure/database/contexts.ts';

/** Moves the device from whichever session had it, and replaces this session's earlier address. */
export async function savePushSubscription(
  { db, userId }: AccountContext,
  sessionId: string,
  {
    destination,
    language,
  }: { destination: PushDestination; language: Language },
): Promise<void> {
  const address =
    destination.platform === 'web' ? destination.endpoint : destination.token;
  await sql`SELECT remove_replaced_push_subscriptions(${sessionId}, ${address})`.execute(
    db,
  );
  const columns = {
    address,
    destination: JSON.stringify(destination),
    language,
  };
  await db
    .insertInto('pushSubscriptions')
    .values({ sessionId, userId, ...columns })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(columns))
    .execute();
}
