import type { QueryBuilder } from '../infrastructure/database/createPool.ts';

export function findUserByEmail(
  db: QueryBuilder,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}
