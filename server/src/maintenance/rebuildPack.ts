import { discardPacks } from '../imaging/packs/discardPacks.ts';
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
    await discardPacks(context, { id: seriesId }, objectKey);
    await enqueueTranscoding(context, [seriesId], PRIOR_STUDY_PRIORITY);
  });
}
