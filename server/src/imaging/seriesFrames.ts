import { setImmediate } from 'node:timers/promises';
import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import {
  compactFrames,
  expandFrames,
  getFrameKey,
  type CompactFrames,
} from '@sagitta/core/imaging/frameList.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type {
  DatabaseIdentity,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { orderFrames } from './orderFrames.ts';
import type {
  FrameSource,
  ImageInstance,
} from './transcoding/OriginalReader.ts';

const MAX_CACHED_FRAMES = 60_000;
const BATCH_SIZE = 256;

/** Reading it under the caller's row policies is the access check for all of a series' pixels. */
export interface SeriesVersion {
  tenantId: string;
  id: string;
  caseId: string;
  instanceRevision: number;
  packRevision: number;
}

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

export function selectSeriesVersions({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<DB, 'series', SeriesVersion> {
  return db
    .selectFrom('series')
    .select(['tenantId', 'id', 'caseId', 'instanceRevision', 'packRevision'])
    .where('tenantId', '=', tenantId);
}

export async function getSeriesVersion(
  context: TenantContext,
  seriesId: string,
): Promise<SeriesVersion> {
  const query = selectSeriesVersions(context).where('id', '=', seriesId);
  return requireRow(await query.executeTakeFirst(), 'series');
}

/** The access check before each frame, in one round trip. Call it outside a transaction. */
export async function querySeriesVersion(
  database: Database,
  identity: DatabaseIdentity,
  seriesId: string,
): Promise<SeriesVersion> {
  const series = await database.queryRow(
    identity,
    sql<SeriesVersion>`SELECT * FROM get_series_version(${sql.lit(seriesId)})`,
  );
  return requireRow(series, 'series');
}

/**
 * Caches what `loadValue` reads until the series' revision changes. The result
 * opens a transaction on a miss, so call it outside one.
 */
export function createSeriesCache<Value extends object>(
  revisionName: 'instanceRevision' | 'packRevision',
  loadValue: (context: TenantContext, seriesId: string) => Promise<Value>,
  countFrames: (value: Value) => number,
): (database: Database, series: SeriesVersion) => Promise<Value> {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: 500,
    maxSize: MAX_CACHED_FRAMES,
    sizeCalculation: (value) =>
      Math.min(countFrames(value) + 1, MAX_CACHED_FRAMES),
    ignoreFetchAbort: true,
    fetchMethod(key, _staleValue, { context: load }) {
      // A growing series would otherwise fill the cache with its earlier revisions.
      const seriesPrefix = key.slice(0, key.lastIndexOf(':') + 1);
      for (const cachedKey of [...cache.keys()]) {
        if (cachedKey.startsWith(seriesPrefix)) cache.delete(cachedKey);
      }
      return load();
    },
  });
  return (database, series) =>
    cache.forceFetch(
      `${series.tenantId}:${series.id}:${series[revisionName]}`,
      {
        context: () =>
          database.runInSystemTransaction(series.tenantId, (context) =>
            loadValue(context, series.id),
          ),
      },
    );
}

/** Lets the event loop run between batches. */
async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + BATCH_SIZE);
  }
}

async function querySeriesFrames(
  { db, tenantId }: TenantContext,
  seriesId: string,
): Promise<SeriesFrames> {
  const rows = await db
    .selectFrom('instances')
    .select([
      'id',
      'objectKey',
      'byteCount',
      'content',
      'pixelLayout',
      'frames',
    ])
    .where((eb) => eb.and({ tenantId, seriesId }))
    .where('undisplayableReason', 'is', null)
    // Breaks ties of InstanceNumber: a scanner's UIDs count upwards.
    .orderBy((eb) => eb.fn('length', ['sopInstanceUid']))
    .orderBy('sopInstanceUid')
    .$castTo<ImageInstance & { frames: CompactFrames }>()
    .execute();
  const instances = new Map<string, ImageInstance>();
  const unorderedFrames: FrameInfo[][] = [];
  for await (const batch of iterateBatches(rows)) {
    for (const { frames, ...instance } of batch) {
      instances.set(instance.id, instance);
      unorderedFrames.push(expandFrames(frames));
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

export const getSeriesFrames = createSeriesCache(
  'instanceRevision',
  querySeriesFrames,
  ({ frames }) => frames.length,
);
