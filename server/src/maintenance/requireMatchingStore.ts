import type { Config } from '../config.ts';
import { connectToDatabase } from '../infrastructure/database/connectToDatabase.ts';
import { hasTable } from '../infrastructure/database/hasTable.ts';
import { SettingsError } from '../infrastructure/startupErrors.ts';
import {
  BlobNotFoundError,
  type BlobStore,
} from '../infrastructure/storage/BlobStore.ts';

const SAMPLE_SIZE = 3;

/** Returns originals of the first and last directories. The database need not be migrated. */
async function sampleObjectKeys(databaseUrl: string): Promise<string[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    if (!(await hasTable(client, 'instances'))) return [];
    // Sorted by the expression that `index_object_directory` indexes.
    const selections = ['DESC', 'ASC'].map(
      (direction) => `(SELECT object_key FROM instances
        ORDER BY split_part(object_key, '/', 1) COLLATE "C" ${direction} LIMIT ${SAMPLE_SIZE})`,
    );
    const { rows } = await client.query<{ object_key: string }>(
      selections.join(' UNION ALL '),
    );
    return rows.map((row) => row.object_key);
  } finally {
    await client.end();
  }
}

async function isBlobMissing(
  blobStore: BlobStore,
  key: string,
): Promise<boolean> {
  try {
    await Array.fromAsync(blobStore.readBlob(key, { start: 0, end: 1 }));
    return false;
  } catch (error) {
    return error instanceof BlobNotFoundError;
  }
}

/**
 * Throws SettingsError if the store refuses the settings or isn't the database's:
 * files written to an empty mount point would be acknowledged, and then lost.
 * An outage passes, since the worklist and signing work without the store.
 */
export async function requireMatchingStore(
  config: Config,
  blobStore: BlobStore,
): Promise<void> {
  try {
    await blobStore.checkHealth();
  } catch (error) {
    if (error instanceof SettingsError) throw error;
    return;
  }
  if (config.STORAGE_ALLOW_MISSING_FILES) return;
  const keys = await sampleObjectKeys(config.DATABASE_URL);
  if (keys.length === 0) return;
  for (const key of keys) {
    if (!(await isBlobMissing(blobStore, key))) return;
  }
  throw new SettingsError({
    [config.S3_BUCKET ? 'S3_BUCKET' : 'STORAGE_DIRECTORY']:
      `lacks this database's files, such as ${keys[0]}. Correct it, mount its volume, or restore the files. To run without them, set STORAGE_ALLOW_MISSING_FILES=true`,
  });
}
