import { enqueueObjectDeletion } from '../imaging/deleteObjectsJob.ts';
import {
  enqueueTranscoding,
  PRIOR_STUDY_PRIORITY,
} from '../imaging/packs/transcodeSeriesJob.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import type { ObjectReference } from './objectReferences.ts';

/** Discards a frame pack, and has a worker transcode its frames again from the originals. */
export function rebuildPack(
  database: Database,
  { tenantId, parentId: seriesId, objectKey }: ObjectReference,
): Promise<void> {
  return database.runInSystemTransaction(tenantId, async (context) => {
    await context.db
      .updateTable('series')
      .set((eb) => ({
        packRevision: eb('packRevision', '+', 1),
        packedInstanceRevision: 0,
      }))
      .where((eb) => eb.and({ tenantId, id: seriesId }))
      .execute();
    await context.db
      .deleteFrom('framePacks')
      .where((eb) => eb.and({ tenantId, seriesId, objectKey }))
      .execute();
    await enqueueObjectDeletion(context, [{ objectKey }]);
    await enqueueTranscoding(context, [seriesId], PRIOR_STUDY_PRIORITY);
  });
}
