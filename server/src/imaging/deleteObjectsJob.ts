import { z } from 'zod';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJob,
  implementJob,
} from '../infrastructure/jobs/defineJob.ts';

const deleteObjectsJob = defineJob({
  name: 'delete_objects',
  pool: 'imaging',
  payloadSchema: z.object({ objectKeys: z.array(z.string()) }),
  maxAttempts: 15,
});

/** Deletes stored objects once the transaction that deleted their rows has committed. */
export function enqueueObjectDeletion(
  context: TenantContext,
  objects: { objectKey: string }[],
): Promise<void> {
  const objectKeys = objects.map(({ objectKey }) => objectKey);
  return objectKeys.length > 0
    ? enqueueJob(context, deleteObjectsJob, { objectKeys })
    : Promise.resolve();
}

export const deleteObjectsHandler = implementJob(
  deleteObjectsJob,
  async ({ services, payload }) => {
    for (const objectKey of payload.objectKeys) {
      await services.encryptedStore.deleteObject({ objectKey });
    }
  },
);
