import type { AccountContext } from '../infrastructure/database/contexts.ts';

/** The caller's name, for a record that keeps it as it was. */
export async function getDisplayName({
  db,
  userId,
}: AccountContext): Promise<string> {
  const { displayName } = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return displayName;
}
