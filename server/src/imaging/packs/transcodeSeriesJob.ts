import { z } from 'zod';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import {
  defineJob,
  enqueueJobs,
  implementJob,
} from '../../infrastructure/jobs/defineJob.ts';
import type { Services } from '../../services.ts';
import { getSeriesFrames, type SeriesFrame } from '../seriesFrames.ts';
import { getSeriesVersion, type SeriesVersion } from '../seriesVersions.ts';
import { transcodeSeriesFrames } from '../transcodeSeriesFrames.ts';
import type { TranscodedFrame } from '../transcoding/transcodeWorker.ts';
import { schedulePackExpiry } from './expirePacksJob.ts';
import { getPackedFrames, writePack, type FramePack } from './framePacks.ts';

const MAX_PACK_BYTES = 16 * 1024 * 1024;
const MAX_PACK_FRAMES = 256;

/** After the priority ranks of cases, 0 to 2. */
export const PRIOR_STUDY_PRIORITY = 3;

const transcodeSeriesJob = defineJob({
  name: 'transcode_series',
  pool: 'imaging',
  payloadSchema: z.object({ seriesId: z.uuid(), priority: z.int() }),
  maxAttempts: 10,
});

/** Replaces the waiting job of each series, so `delayMs` debounces. */
export async function enqueueTranscoding(
  context: TenantContext,
  seriesIds: string[],
  priority: number,
  delayMs = 0,
): Promise<void> {
  // One order for all transactions, which lock the jobs' rows.
  const calls = seriesIds.toSorted().map((seriesId) => ({
    payload: { seriesId, priority },
    key: seriesId,
    priority,
    delayMs,
  }));
  await enqueueJobs(context, transcodeSeriesJob, calls);
}

/** Enqueues each series of a case whose packs are incomplete or have expired. */
export async function enqueueCaseTranscoding(
  context: TenantContext,
  caseId: string,
  priority: number,
): Promise<void> {
  const { db, tenantId } = context;
  const series = await db
    .selectFrom('series')
    .select('id')
    .where((eb) => eb.and({ tenantId, caseId }))
    .whereRef('packedInstanceRevision', '<', 'instanceRevision')
    .execute();
  await enqueueTranscoding(
    context,
    series.map(({ id }) => id),
    priority,
  );
}

/** In display order of their files, and in stored order within a file. */
async function listUnpackedFrames(
  { database }: Services,
  series: SeriesVersion,
): Promise<SeriesFrame[]> {
  const { frames } = await getSeriesFrames(database, series);
  const packedFrames = await getPackedFrames(database, series);
  const unpackedFrames = frames.filter(({ key }) => !packedFrames.has(key));
  return [
    ...Map.groupBy(unpackedFrames, (frame) => frame.instance).values(),
  ].flatMap((group) => group.sort((a, b) => a.frameNumber - b.frameNumber));
}

/** Returns false if another job has changed the series' packs since `series` was read. */
async function commitPack(
  context: TenantContext,
  { id, caseId, packRevision, instanceRevision }: SeriesVersion,
  pack: FramePack | null,
  isLastPack: boolean,
): Promise<boolean> {
  const { db, tenantId, now } = context;
  const { numUpdatedRows } = await db
    .updateTable('series')
    .set({
      packRevision: packRevision + (pack ? 1 : 0),
      packedInstanceRevision: isLastPack ? instanceRevision : 0,
    })
    .where((eb) => eb.and({ tenantId, id, packRevision }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;
  if (!pack) return true;
  const entries = JSON.stringify(pack.entries);
  await db
    .insertInto('framePacks')
    .values({ ...pack, entries, tenantId, seriesId: id, createdAt: now })
    .execute();
  await schedulePackExpiry(context, caseId);
  return true;
}

/** Writes one pack per run, so that neither a STAT case nor a shutdown waits for a long series. */
export const transcodeSeriesHandler = implementJob(
  transcodeSeriesJob,
  async ({ services, tenantId, payload: { seriesId, priority } }) => {
    const { database, encryptedStore } = services;
    const series = await database.runInSystemTransaction(tenantId, (context) =>
      getSeriesVersion(context, seriesId),
    );
    const unpackedFrames = await listUnpackedFrames(services, series);
    const results = transcodeSeriesFrames(
      services,
      series,
      unpackedFrames.slice(0, MAX_PACK_FRAMES),
      'background',
    );
    const framesByKey = new Map<string, TranscodedFrame>();
    let remainingCount = unpackedFrames.length;
    let byteCount = 0;
    for await (const { source, frame } of results) {
      remainingCount--;
      if (frame) framesByKey.set(source.key, frame);
      byteCount += frame?.full.bytes.length ?? 0;
      if (byteCount >= MAX_PACK_BYTES) break;
    }

    const pack =
      framesByKey.size > 0
        ? await writePack(encryptedStore, tenantId, framesByKey)
        : null;
    const isCommitted = await database.runInSystemTransaction(
      tenantId,
      async (context) => {
        const isLastPack = remainingCount === 0;
        const isCurrent = await commitPack(context, series, pack, isLastPack);
        if (!isCurrent || !isLastPack) {
          // The delay lets the job that is ahead replace this one.
          await enqueueTranscoding(
            context,
            [seriesId],
            priority,
            isCurrent ? 0 : 1500,
          );
        }
        return isCurrent;
      },
    );
    if (pack && !isCommitted) await encryptedStore.deleteObject(pack);
  },
);
