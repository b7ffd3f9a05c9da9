import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import PQueue from 'p-queue';
import { BlobNotFoundError } from '../infrastructure/storage/BlobStore.ts';
import type { MaintenanceServices } from './MaintenanceServices.ts';
import {
  listObjectReferences,
  listReferencedDirectories,
  requireListedObjectColumns,
  type ObjectReference,
} from './objectReferences.ts';

const CONCURRENT_READ_COUNT = 8;

/** `unreadable` says nothing about the content: the store refused or failed to return it. */
export type ObjectStatus = 'intact' | 'missing' | 'damaged' | 'unreadable';

export interface VerifiedObject extends ObjectReference {
  status: ObjectStatus;
}

/** Decryption authenticates every segment, which covers an object without a checksum too. */
async function isIntact(
  { encryptedStore }: MaintenanceServices,
  object: ObjectReference,
): Promise<boolean> {
  const hash = createHash('sha256');
  try {
    const chunks = encryptedStore.streamObject(object.tenantId, object);
    for await (const chunk of chunks) hash.update(chunk);
  } catch {
    return false;
  }
  return object.sha256 === null || object.sha256 === hash.digest('hex');
}

async function getObjectStatus(
  services: MaintenanceServices,
  object: ObjectReference,
): Promise<ObjectStatus> {
  const { blobStore } = services;
  if (await isIntact(services, object)) return 'intact';
  // Reading without decrypting tells a failure of the store from wrong content.
  try {
    const range = { start: 0, end: Infinity };
    await finished(
      Readable.from(blobStore.readBlob(object.objectKey, range)).resume(),
    );
  } catch (error) {
    if (error instanceof BlobNotFoundError) return 'missing';
    await blobStore.checkHealth();
    return 'unreadable';
  }
  return (await isIntact(services, object)) ? 'intact' : 'damaged';
}

/** Reads every referenced object whose directory starts with `prefix`. Throws if the store is down. */
export async function* verifyStoredObjects(
  services: MaintenanceServices,
  prefix: string,
): AsyncGenerator<VerifiedObject> {
  const { ownerDb } = services;
  await requireListedObjectColumns(ownerDb);
  const queue = new PQueue({ concurrency: CONCURRENT_READ_COUNT });
  for await (const directory of listReferencedDirectories(ownerDb, prefix)) {
    const objects = await listObjectReferences(ownerDb, directory);
    const statusesByKey = new Map<string, ObjectStatus>();
    await queue
      .addAll(
        objects.map((object) => async () => {
          statusesByKey.set(
            object.objectKey,
            await getObjectStatus(services, object),
          );
        }),
      )
      .finally(() => queue.clear());
    // Listed again, because a running server deletes expired packs and discarded files.
    for (const object of await listObjectReferences(ownerDb, directory)) {
      const status = statusesByKey.get(object.objectKey);
      if (status) yield { ...object, status };
    }
  }
}
