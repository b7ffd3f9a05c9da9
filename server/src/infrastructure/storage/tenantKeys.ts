import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { TenantContext } from '../database/contexts.ts';
import type { Database } from '../database/Database.ts';

// AES Key Wrap with its default initial value (RFC 3394, 2.2.3.1).
const WRAP_ALGORITHM = 'id-aes256-wrap';
const WRAP_INITIAL_VALUE = Buffer.alloc(8, 0xa6);

export async function createTenantKey(
  { db, tenantId }: TenantContext,
  masterKey: Buffer,
): Promise<void> {
  const cipher = createCipheriv(WRAP_ALGORITHM, masterKey, WRAP_INITIAL_VALUE);
  const wrappedKey = Buffer.concat([
    cipher.update(randomBytes(32)),
    cipher.final(),
  ]);
  await db.insertInto('tenantKeys').values({ tenantId, wrappedKey }).execute();
}

/** A tenant's key never changes, so each process caches it. */
export function createTenantKeyLoader(
  database: Database,
  masterKey: Buffer,
): (tenantId: string) => Promise<Buffer> {
  const cache = new LRUCache<string, Buffer>({
    max: 10_000,
    async fetchMethod(tenantId) {
      const { wrappedKey } = await database.runInSystemTransaction(
        tenantId,
        ({ db }) =>
          db
            .selectFrom('tenantKeys')
            .select('wrappedKey')
            .where('tenantId', '=', tenantId)
            .executeTakeFirstOrThrow(),
      );
      const decipher = createDecipheriv(
        WRAP_ALGORITHM,
        masterKey,
        WRAP_INITIAL_VALUE,
      );
      return Buffer.concat([decipher.update(wrappedKey), decipher.final()]);
    },
  });
  return (tenantId) => cache.forceFetch(tenantId);
}
