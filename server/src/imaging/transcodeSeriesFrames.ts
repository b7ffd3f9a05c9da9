import { lockCase, publishCaseUpdate } from '../cases/caseUpdates.ts';
import type { Services } from '../services.ts';
import type { SeriesFrame } from './seriesFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import {
  transcodeFrames,
  type TranscodeResult,
} from './transcoding/transcodeFrames.ts';
import type { TranscodePriority } from './transcoding/Transcoder.ts';

/** Takes an instance's frames out of its series and lists it for the reader. The original stays. */
async function markUndisplayable(
  { database, logger }: Services,
  { tenantId, id: seriesId, caseId }: SeriesVersion,
  instanceId: string,
): Promise<void> {
  logger.warn({ tenantId, instanceId }, 'instance cannot be decoded');
  await database.runInSystemTransaction(tenantId, async (context) => {
    const lockedCase = await lockCase(context, caseId);
    const instance = await context.db
      .updateTable('instances')
      .set({ undisplayableReason: 'decoding_failed' })
      .where((eb) => eb.and({ tenantId, id: instanceId }))
      .where('undisplayableReason', 'is', null)
      .returning('frameCount')
      .executeTakeFirst();
    if (!instance) return;
    await context.db
      .updateTable('series')
      .set((eb) => ({
        frameCount: eb('frameCount', '-', instance.frameCount),
        instanceRevision: eb('instanceRevision', '+', 1),
      }))
      .where((eb) => eb.and({ tenantId, id: seriesId }))
      .execute();
    await publishCaseUpdate(context, lockedCase);
  });
}

/** The one path from originals to frames, for the job and for a request that is ahead of it. */
export async function* transcodeSeriesFrames(
  services: Services,
  series: SeriesVersion,
  frames: SeriesFrame[],
  priority: TranscodePriority,
): AsyncGenerator<TranscodeResult<SeriesFrame>> {
  const markedIds = new Set<string>();
  const results = transcodeFrames(services, series.tenantId, frames, priority);
  for await (const result of results) {
    const { id } = result.source.instance;
    if (!result.frame && !markedIds.has(id)) {
      markedIds.add(id);
      await markUndisplayable(services, series, id);
    }
    yield result;
  }
}
