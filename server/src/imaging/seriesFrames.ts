import { setImmediate } from 'node:timers/promises';
import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import {
  compactFrames,
  expandFrames,
  getFrameKey,
  type CompactFrames,
} from '@sagitta/core/imaging/frameList.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { createSeriesCache } from './createSeriesCache.ts';
import { orderFrames } from './orderFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import type {
  FrameSource,
  ImageInstance,
} from './transcoding/OriginalReader.ts';

const BATCH_SIZE = 256;
/** For the fields that version 0.2 didn't store. In a compact list, a frame without one would inherit its neighbour's. */
const FRAME_DEFAULTS: Partial<FrameInfo> = { shutters: [] };

export interface SeriesFrame extends FrameSource {
  key: string;
  info: FrameInfo;
}

export interface SeriesFrames {
  /** In display order. */
  frames: SeriesFrame[];
  framesByKey: Map<string, SeriesFrame>;
  manifestFrames: CompactFrames;
}

interface InstanceRow extends ImageInstance {
  seriesId: string;
  frames: CompactFrames;
  mayShowIdentifiers: boolean;
}

/** Lets the event loop run between batches. */
async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + BATCH_SIZE);
  }
}

export function queryInstances(
  { db, tenantId }: TenantContext,
  seriesIds: string[],
): Promise<InstanceRow[]> {
  return (
    db
      .selectFrom('instances')
      .select([
        'id',
        'seriesId',
        'objectKey',
        'byteCount',
        'content',
        'pixelLayout',
        'frames',
        'mayShowIdentifiers',
      ])
      .where('tenantId', '=', tenantId)
      .where('seriesId', 'in', seriesIds)
      .where('undisplayableReason', 'is', null)
      // Breaks ties of InstanceNumber: a scanner's UIDs count upwards.
      .orderBy((eb) => eb.fn('length', ['sopInstanceUid']))
      .orderBy('sopInstanceUid')
      .$castTo<InstanceRow>()
      .execute()
  );
}

async function buildSeriesFrames(
  rows: InstanceRow[],
  series: SeriesVersion,
): Promise<SeriesFrames> {
  const instances = new Map<string, ImageInstance>();
  const unorderedFrames: FrameInfo[][] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const { frames, mayShowIdentifiers, ...instance } of batch) {
      // It was committed after the access check, which a link would now fail.
      if (mayShowIdentifiers && !series.mayShowIdentifiers) continue;
      instances.set(instance.id, instance);
      unorderedFrames.push(expandFrames(frames, FRAME_DEFAULTS));
    }
  }
  const manifestFrames: CompactFrames = [];
  const frames: SeriesFrame[] = [];
  for await (const batch of iterateBatches(
    orderFrames(unorderedFrames.flat()),
  )) {
    const precedingFrame = frames.at(-1)?.info;
    const compactBatch = compactFrames(batch, precedingFrame);
    manifestFrames.push(...compactBatch);
    // Expanded anew, so that the frames share their equal values.
    for (const info of expandFrames(compactBatch, precedingFrame)) {
      frames.push({
        key: getFrameKey(info),
        info,
        instance: instances.get(info.instanceId)!,
        frameNumber: info.frameNumber,
      });
    }
  }
  return {
    frames,
    framesByKey: new Map(frames.map((frame) => [frame.key, frame])),
    manifestFrames,
  };
}

export const getSeriesFrames = createSeriesCache({
  revisionName: 'instanceRevision',
  queryRows: queryInstances,
  buildValue: buildSeriesFrames,
  countFrames: ({ frames }) => frames.length,
});

/** Does what `getSeriesFrames` does for each series of a case, in one query. */
export function listSeriesFrames<Item extends SeriesVersion>(
  database: Database,
  seriesList: Item[],
): Promise<(SeriesFrames & { series: Item })[]> {
  return Promise.all(
    seriesList.map(async (series) => ({
      series,
      ...(await getSeriesFrames(database, series)),
    })),
  );
}
