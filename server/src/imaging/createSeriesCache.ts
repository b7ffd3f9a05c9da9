import { setImmediate } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import type { SeriesVersion } from './seriesVersions.ts';

const MAX_CACHED_FRAMES = 60_000;

interface SeriesCacheOptions<Row, Value> {
  revisionName: 'instanceRevision' | 'packRevision';
  queryRows: (context: TenantContext, seriesIds: string[]) => Promise<Row[]>;
  /** Receives the rows of `series`, which may be newer than its revision. */
  buildValue: (rows: Row[], series: SeriesVersion) => Value | Promise<Value>;
  countFrames: (value: NoInfer<Value>) => number;
}

/**
 * Caches a value per series until its revision changes. Concurrent misses of one
 * case share a query, in a transaction of its own, so call the result outside one.
 */
export function createSeriesCache<
  Row extends { seriesId: string },
  Value extends object,
>({
  revisionName,
  queryRows,
  buildValue,
  countFrames,
}: SeriesCacheOptions<Row, Value>): (
  database: Database,
  series: SeriesVersion,
) => Promise<Value> {
  function loadValue(
    database: Database,
    series: SeriesVersion,
  ): Promise<Value> {
    const { tenantId, caseId } = series;
    const batchKey = `${revisionName}:${tenantId}:${caseId}`;
    return database.batcher.addToBatch<SeriesVersion, Value>(
      batchKey,
      series,
      async (seriesList) => {
        const seriesIds = seriesList.map(({ id }) => id);
        const rows = await database.runInSystemTransaction(
          tenantId,
          (context) => queryRows(context, seriesIds),
        );
        const rowsBySeries = Map.groupBy(rows, ({ seriesId }) => seriesId);
        return Array.fromAsync(seriesList, async (item) => {
          await setImmediate();
          return buildValue(rowsBySeries.get(item.id) ?? [], item);
        });
      },
    );
  }

  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: 500,
    maxSize: MAX_CACHED_FRAMES,
    sizeCalculation: (value) =>
      Math.min(countFrames(value) + 1, MAX_CACHED_FRAMES),
    ignoreFetchAbort: true,
    fetchMethod(key, _staleValue, { context: loadEntry }) {
      // A growing series would otherwise fill the cache with its earlier revisions.
      const seriesPrefix = key.slice(0, key.lastIndexOf(':') + 1);
      for (const cachedKey of [...cache.keys()]) {
        if (cachedKey.startsWith(seriesPrefix)) cache.delete(cachedKey);
      }
      return loadEntry();
    },
  });
  return (database, series) =>
    cache.forceFetch(
      `${series.tenantId}:${series.id}:${series[revisionName]}`,
      { context: () => loadValue(database, series) },
    );
}
