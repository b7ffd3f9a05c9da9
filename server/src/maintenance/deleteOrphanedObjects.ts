import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { sql } from 'kysely';
import { requireOwnerAccess } from '../infrastructure/database/requireOwnerAccess.ts';
import { databaseIncarnation } from '../infrastructure/storage/objectDirectories.ts';
import type { MaintenanceServices } from './MaintenanceServices.ts';
import {
  listObjectReferences,
  requireListedObjectColumns,
} from './objectReferences.ts';

/** An object is unreferenced while it is being uploaded, which can take hours. */
const GRACE_PERIOD_MS = 7 * DAY_MS;

export interface OrphanCounts {
  deletedCount: number;
  /** Kept, because a newer copy of the database may refer to them. */
  unconfirmedCount: number;
}

export interface OrphanOptions {
  /** Also searches the directories that an earlier run left to the operator. */
  includesUnconfirmed?: boolean;
  /** The operator states that no other copy of the database uses the store. */
  isConfirmed?: boolean;
  signal?: AbortSignal;
}

/** Returns null if an unreferenced object was written within the grace period. */
async function listOrphanedKeys(
  { blobStore, clock, ownerDb }: MaintenanceServices,
  directory: string,
): Promise<string[] | null> {
  // In this order, an object that is committed in between counts as referenced.
  const blobs = await Array.fromAsync(blobStore.listBlobs(directory));
  const references = await listObjectReferences(ownerDb, directory);
  await requireOwnerAccess(ownerDb);
  await requireListedObjectColumns(ownerDb);
  const referencedKeys = new Set(references.map(({ objectKey }) => objectKey));
  const orphans = blobs.filter(({ key }) => !referencedKeys.has(key));
  const cutoff = new Date(clock.now().getTime() - GRACE_PERIOD_MS);
  return orphans.every(({ modifiedAt }) => modifiedAt < cutoff)
    ? orphans.map(({ key }) => key)
    : null;
}

/**
 * Deletes what a crash left between storing an object and committing its row.
 * Each directory is searched once, so the cost follows the rate of new objects
 * and not their total. The database's clock and this process's must agree that
 * the grace period is over.
 */
export async function deleteOrphanedObjects(
  services: MaintenanceServices,
  { includesUnconfirmed, isConfirmed, signal }: OrphanOptions = {},
): Promise<OrphanCounts> {
  const { blobStore, ownerDb } = services;
  const directories = await ownerDb
    .selectFrom('objectDirectories')
    .select('name')
    .where(
      sql<boolean>`created_at < now() - ${GRACE_PERIOD_MS} * interval '1 millisecond'`,
    )
    .$if(!includesUnconfirmed, (query) =>
      query.where('needsConfirmation', '=', false),
    )
    // Newest first, so that a directory that always fails blocks no later one.
    .orderBy('createdAt', 'desc')
    .execute();

  const counts = { deletedCount: 0, unconfirmedCount: 0 };
  for (const { name } of directories) {
    if (signal?.aborted) break;
    const orphanedKeys = await listOrphanedKeys(services, name);
    if (!orphanedKeys) continue;
    // Compared after the references were read, in case of a failover meanwhile.
    const directory = await ownerDb
      .updateTable('objectDirectories')
      .set(
        'needsConfirmation',
        sql`database_incarnation <> ${databaseIncarnation}`,
      )
      .where('name', '=', name)
      .returning('needsConfirmation')
      .executeTakeFirst();
    if (!directory) continue;
    if (
      directory.needsConfirmation &&
      !isConfirmed &&
      orphanedKeys.length > 0
    ) {
      await blobStore.pruneDirectory(name);
      counts.unconfirmedCount += orphanedKeys.length;
      continue;
    }
    for (const key of orphanedKeys) await blobStore.deleteBlob(key);
    await blobStore.pruneDirectory(name);
    await ownerDb
      .deleteFrom('objectDirectories')
      .where('name', '=', name)
      .execute();
    counts.deletedCount += orphanedKeys.length;
  }
  return counts;
}
