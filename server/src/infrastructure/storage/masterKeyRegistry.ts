import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { QueryBuilder } from '../database/createPool.ts';
import { StartupError } from '../startupErrors.ts';
import type { MasterKey, MasterKeys } from './MasterKey.ts';
import { EncryptionKeyMismatchError, unwrapTenantKey } from './tenantKeys.ts';

const RENEWAL_INTERVAL_MS = 15_000;
const REGISTRATION_LIFETIME_SECONDS = 60;

/** Waits for tenants that are being created, for starting processes and for a rotation. */
async function lockFingerprint(db: QueryBuilder): Promise<string | null> {
  const { fingerprint } = await db
    .selectFrom('masterKey')
    .select('fingerprint')
    .forUpdate()
    .executeTakeFirstOrThrow();
  return fingerprint;
}

async function listProcessesWithoutKey(
  db: QueryBuilder,
  { fingerprint }: MasterKey,
): Promise<string[]> {
  const holders = await db
    .selectFrom('masterKeyHolders')
    .select('processName')
    .where(
      sql<boolean>`expires_at > now() AND ${fingerprint} <> ALL (fingerprints)`,
    )
    .execute();
  return holders.map(({ processName }) => processName);
}

async function findActiveKey(
  db: QueryBuilder,
  masterKeys: MasterKeys,
): Promise<MasterKey | undefined> {
  const fingerprint = await lockFingerprint(db);
  const activeKey = masterKeys.find((key) => key.fingerprint === fingerprint);
  if (activeKey) return activeKey;
  const rows = await db.selectFrom('tenantKeys').select('wrappedKey').execute();
  if (rows.length === 0) {
    // Nothing is encrypted yet, so the running processes only have to agree.
    const processNames = await listProcessesWithoutKey(db, masterKeys[0]);
    return processNames.length === 0 ? masterKeys[0] : undefined;
  }
  if (fingerprint !== null) return undefined;
  // A database of version 0.1.0 has tenant keys and no fingerprint.
  return masterKeys.find((key) =>
    rows.some(({ wrappedKey }) => key.unwrapKey(wrappedKey)),
  );
}

/**
 * Throws unless one of `masterKeys` is the database's. Then records which keys
 * this process has, until the result is disposed of.
 */
export async function registerMasterKeys(
  ownerDb: QueryBuilder,
  masterKeys: MasterKeys,
  logger: Logger,
): Promise<AsyncDisposable> {
  const holder = {
    id: randomUUID(),
    processName: `pid ${process.pid} on ${hostname()}`,
    fingerprints: masterKeys.map(({ fingerprint }) => fingerprint),
    expiresAt: sql<string>`now() + make_interval(secs => ${REGISTRATION_LIFETIME_SECONDS})`,
  };
  const saveHolder = (db: QueryBuilder): Promise<unknown> =>
    db
      .insertInto('masterKeyHolders')
      .values(holder)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(holder))
      .execute();
  const logFailure = (error: unknown): void =>
    logger.warn({ error }, 'master key registration was not updated');

  await ownerDb.transaction().execute(async (db) => {
    const activeKey = await findActiveKey(db, masterKeys);
    if (!activeKey) throw new EncryptionKeyMismatchError();
    await db
      .updateTable('masterKey')
      .set('fingerprint', activeKey.fingerprint)
      .execute();
    await saveHolder(db);
  });
  const timer = setInterval(
    () => void saveHolder(ownerDb).catch(logFailure),
    RENEWAL_INTERVAL_MS,
  );
  return {
    async [Symbol.asyncDispose]() {
      clearInterval(timer);
      await ownerDb
        .deleteFrom('masterKeyHolders')
        .where('id', '=', holder.id)
        .execute()
        .catch(logFailure);
    },
  };
}

/** Wraps every tenant's key with `masterKeys[0]` in one transaction. Returns their number. */
export function rotateMasterKey(
  ownerDb: QueryBuilder,
  masterKeys: MasterKeys,
): Promise<number> {
  const [newKey] = masterKeys;
  return ownerDb.transaction().execute(async (db) => {
    await lockFingerprint(db);
    const processNames = await listProcessesWithoutKey(db, newKey);
    if (processNames.length > 0) {
      throw new StartupError(
        `Nothing was changed. Restart these processes with the new STORAGE_ENCRYPTION_KEY first: ${processNames.join(', ')}. A killed process stays listed for ${REGISTRATION_LIFETIME_SECONDS} s.`,
      );
    }
    const rows = await db.selectFrom('tenantKeys').selectAll().execute();
    for (const row of rows) {
      await db
        .updateTable('tenantKeys')
        .set('wrappedKey', newKey.wrapKey(unwrapTenantKey(masterKeys, row)))
        .where('tenantId', '=', row.tenantId)
        .execute();
    }
    await db
      .updateTable('masterKey')
      .set('fingerprint', newKey.fingerprint)
      .execute();
    return rows.length;
  });
}
