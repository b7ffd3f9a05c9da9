import type { Case } from '@sagitta/core/cases/schemas.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import { base64 } from '@scure/base';
import {
  onlineManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { findPrefetchedCase } from '../store/prefetchStore.ts';
import {
  subscribeToScopeChange,
  useSessionStore,
} from '../store/sessionStore.ts';
import { createFrameCache } from '../viewer/loading/createFrameCache.ts';
import { FrameLoader } from '../viewer/loading/FrameLoader.ts';
import type { FrameTransport } from '../viewer/loading/FrameTransport.ts';
import { isTransientError } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import { fetchBinary, streamBinary } from './api/fetchBinary.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';
import { buildQueryKey } from './api/queryClient.ts';
import { useCaseQuery } from './caseService.ts';
import { frameDecoder, hasDesktopMemory } from './platform/frameDecoding';

const MANIFEST_RETRY_MS = 5000;

const frameTransport: FrameTransport = {
  streamFirstFrame: ({ caseId: id, seriesId }, onChunk, signal) =>
    streamBinary(
      imagingRoutes.getFirstFrame,
      { params: { id }, query: { seriesId } },
      onChunk,
      signal,
    ),
  streamFrames: ({ seriesId: id, ...body }, onChunk, signal) =>
    streamBinary(
      imagingRoutes.getFrameBatch,
      { params: { id }, body },
      onChunk,
      signal,
    ),
  isTransientError,
};

export const frameLoader = new FrameLoader(
  createFrameCache(hasDesktopMemory),
  frameTransport,
  frameDecoder,
);

/** The frame count of each series that this window has shown, whether or not the server knows yet. */
const useShownSeriesStore = create<Record<string, number>>()(() => ({}));
const unsentSeriesIds = new Set<string>();

function sendOpenedSeries(): void {
  const { tenantId } = useSessionStore.getState();
  for (const [id, frameCount] of Object.entries(
    useShownSeriesStore.getState(),
  )) {
    if (!unsentSeriesIds.delete(id)) continue;
    callApi(
      measurementRoutes.markSeriesOpened,
      { params: { id }, body: { frameCount } },
      { tenantId },
    ).catch(
      (error: unknown) => isTransientError(error) && unsentSeriesIds.add(id),
    );
  }
}

subscribeToScopeChange(() => {
  frameLoader.clearFrames();
  unsentSeriesIds.clear();
  useShownSeriesStore.setState({}, true);
});

onlineManager.subscribe((isOnline) => {
  if (!isOnline) return;
  frameLoader.retryFrames('offline');
  sendOpenedSeries();
});

export function getStudySignature({
  studyRevision,
  series,
}: Pick<Case, 'studyRevision' | 'series'>): string {
  return `${studyRevision} ${series.map(({ id, frameCount }) => `${id}:${frameCount}`).join()}`;
}

/**
 * The server audits each fetch as an opening of the study, so a cached manifest
 * is refetched only when the viewer opens or the case's images have changed.
 */
export function useManifestQuery(
  caseId: string,
  { enabled = true, refetchOnMount = true } = {},
): ApiQuery<typeof imagingRoutes.getManifest> {
  const query = useApiQuery(
    imagingRoutes.getManifest,
    { params: { id: caseId }, query: {} },
    {
      enabled,
      refetchOnMount,
      // Shown only while the request is under way, and gone if it fails.
      placeholderData: enabled
        ? findPrefetchedCase(caseId)?.manifest
        : undefined,
      refetchOnWindowFocus: false,
      refetchOnReconnect: ({ state }) => state.error !== null,
      refetchInterval: ({ state }) =>
        state.data !== undefined &&
        isTransientError(state.error) &&
        MANIFEST_RETRY_MS,
    },
  );
  const { data: manifest, refetch } = query;
  const caseDetail = useCaseQuery(caseId).data;
  const caseSignature = caseDetail && getStudySignature(caseDetail);
  const isOutdated = Boolean(
    enabled &&
    manifest &&
    caseSignature &&
    getStudySignature(manifest) !== caseSignature,
  );
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, caseSignature, refetch]);
  return query;
}

/** A data URI, because an image loaded by URL carries no token and would be cached on disk. */
export function useThumbnailQuery(
  seriesId: string,
  enabled: boolean,
): UseQueryResult<string> {
  const input = { params: { id: seriesId } };
  return useQuery({
    queryKey: buildQueryKey(imagingRoutes.getSeriesThumbnail, input),
    queryFn: async ({ signal }) =>
      `data:image/png;base64,${base64.encode(await fetchBinary(imagingRoutes.getSeriesThumbnail, input, signal))}`,
    staleTime: Infinity,
    refetchOnReconnect: true,
    enabled,
  });
}

export function markSeriesOpened({ id, frameCount }: Series): void {
  if (useShownSeriesStore.getState()[id] === frameCount) return;
  useShownSeriesStore.setState({ [id]: frameCount });
  unsentSeriesIds.add(id);
  sendOpenedSeries();
}

/** The diagnostic series that the user hasn't opened since they last gained images. Empty while loading. */
export function useUnopenedSeries({
  id,
  series,
}: Pick<Case, 'id' | 'series'>): Series[] {
  const { data, isPending } = useApiQuery(measurementRoutes.listOpenedSeries, {
    params: { id },
  });
  const shownFrameCounts = useShownSeriesStore();
  if (isPending) return [];
  return series.filter((item) => {
    const storedFrameCount = data?.items.find(
      ({ seriesId }) => seriesId === item.id,
    )?.frameCount;
    return (
      item.kind === 'diagnostic' &&
      Math.max(storedFrameCount ?? 0, shownFrameCounts[item.id] ?? 0) <
        item.frameCount
    );
  });
}
