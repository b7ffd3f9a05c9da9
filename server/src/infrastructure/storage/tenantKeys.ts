import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { TenantContext } from '../database/contexts.ts';
import type { QueryBuilder } from '../database/createPool.ts';
import { StartupError } from '../startupErrors.ts';
import type { MasterKeys } from './MasterKey.ts';

export class EncryptionKeyMismatchError extends StartupError {
  constructor(subject = 'this database') {
    super(
      `STORAGE_ENCRYPTION_KEY is not the key of ${subject}. Set the original key; to replace it, follow the rotation steps in docs/storage.md.`,
    );
  }
}

/** Uses the master key that the database names, which every running process has. */
export async function createTenantKey(
  { db, tenantId }: TenantContext,
  masterKeys: MasterKeys,
): Promise<void> {
  const { fingerprint } = await db
    .selectNoFrom(sql<string>`lock_master_key_fingerprint()`.as('fingerprint'))
    .executeTakeFirstOrThrow();
  const masterKey = masterKeys.find((key) => key.fingerprint === fingerprint);
  if (!masterKey) throw new EncryptionKeyMismatchError();
  const wrappedKey = masterKey.wrapKey(randomBytes(32));
  await db.insertInto('tenantKeys').values({ tenantId, wrappedKey }).execute();
}

export function unwrapTenantKey(
  masterKeys: MasterKeys,
  { tenantId, wrappedKey }: { tenantId: string; wrappedKey: Buffer },
): Buffer {
  const tenantKey = masterKeys
    .map((key) => key.unwrapKey(wrappedKey))
    .find(Boolean);
  if (!tenantKey) throw new EncryptionKeyMismatchError(`tenant ${tenantId}`);
  return tenantKey;
}

/** A tenant's key never changes, so each process caches it. */
export function createTenantKeyLoader(
  ownerDb: QueryBuilder,
  masterKeys: MasterKeys,
): (tenantId: string) => Promise<Buffer> {
  const cache = new LRUCache<string, Buffer>({
    max: 10_000,
    async fetchMethod(tenantId) {
      const row = await ownerDb
        .selectFrom('tenantKeys')
        .selectAll()
        .where('tenantId', '=', tenantId)
        .executeTakeFirstOrThrow();
      return unwrapTenantKey(masterKeys, row);
    },
  });
  return (tenantId) => cache.forceFetch(tenantId);
}
