import type { Config } from '../../config.ts';
import type { Adapters } from '../../services.ts';
import { createOwnerDb } from '../database/createPool.ts';
import { requireOwnerAccess } from '../database/requireOwnerAccess.ts';
import { wrapStoreErrors } from '../outages/wrapStoreErrors.ts';
import { EncryptedStore } from './EncryptedStore.ts';
import { listMasterKeys } from './MasterKey.ts';
import { registerMasterKeys } from './masterKeyRegistry.ts';
import { createDirectoryAllocator } from './objectDirectories.ts';
import { createTenantKeyLoader } from './tenantKeys.ts';

/** Throws a StartupError unless the settings hold the database's master key. */
export async function openEncryptedStore(
  config: Config,
  { blobStore, logger }: Pick<Adapters, 'blobStore' | 'logger'>,
): Promise<EncryptedStore & AsyncDisposable> {
  await using resources = new AsyncDisposableStack();
  // Its own connection, so that the store can be used from inside a transaction.
  const ownerDb = resources.use(createOwnerDb(config.DATABASE_URL, logger));
  await requireOwnerAccess(ownerDb);
  const masterKeys = listMasterKeys(config);
  resources.use(await registerMasterKeys(ownerDb, masterKeys, logger));
  const store = new EncryptedStore(
    wrapStoreErrors(blobStore),
    createTenantKeyLoader(ownerDb, masterKeys),
    createDirectoryAllocator(ownerDb),
  );
  const ownedResources = resources.move();
  return Object.assign(store, {
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  });
}
